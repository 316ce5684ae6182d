import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { colors } from '../../theme/theme';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import FieldFrame, { getFieldPadding } from './FieldFrame';

const Affix = ({ text, style }) => (
  <AppText aria-hidden variant="input" color={colors.placeholder} style={style}>
    {text}
  </AppText>
);

/** A labelled text input whose ref has `focus()`. Other props go to TextInput. */
const TextField = ({
  ref,
  label,
  labelIcon,
  error,
  prefix,
  suffix,
  isCompact,
  hasScrollMargin,
  style,
  inputStyle,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const frameRef = useRef(null);
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const padding = getFieldPadding(isCompact);

  useImperativeHandle(ref, () => ({
    focus() {
      inputRef.current.focus();
      // An input that already has focus emits no focus event.
      frameRef.current.keepInView();
    },
  }));

  // An effect, because autoFocus can emit its event before frameRef is attached.
  useEffect(() => {
    if (isFocused) {
      frameRef.current.keepInView();
    }
  }, [isFocused]);

  function startEditing() {
    setIsFocused(true);
    onFocus?.();
  }

  function endEditing() {
    setIsFocused(false);
    frameRef.current?.releaseView();
    onBlur?.();
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      labelIcon={labelIcon}
      error={error}
      isFocused={isFocused}
      isCompact={isCompact}
      hasScrollMargin={hasScrollMargin}
      style={style}
    >
      {prefix && <Affix text={prefix} style={{ paddingLeft: padding }} />}
      <AppTextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error}
        onChangeText={onChange}
        onFocus={startEditing}
        onBlur={endEditing}
        style={[{ paddingHorizontal: prefix ? padding / 2 : padding }, inputStyle]}
        {...inputProps}
      />
      {suffix && <Affix text={suffix} style={{ paddingRight: padding }} />}
    </FieldFrame>
  );
};

export default TextField;
