import { Keyboard, StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useToday } from '../../hooks/useToday';
import { useServices } from '../../services/ServicesContext';
import { colors, spacing } from '../../theme/theme';
import { formatIsoDate, formatRelativeDate, parseDate } from '../../utils/dates';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldFrame, { getFieldPadding } from './FieldFrame';
import { usePickerFrameRef } from './usePickerFrameRef';

/** A labelled date up to today. A null `value` shows `placeholder`, or means today without one. */
const DateField = ({ ref, value, placeholder, onChange, onBlur, ...frameProps }) => {
  const { label, error, isCompact } = frameProps;
  const { DatePicker } = useServices();
  const frameRef = usePickerFrameRef(ref);
  const picker = useDisclosure();
  const isNarrow = useIsNarrowWindow();

  const today = useToday();
  const date = value ?? today;
  const isPlaceholderShown = value === null && placeholder !== undefined;
  const text = isPlaceholderShown ? placeholder : formatRelativeDate(date);
  // In a compact field, only "Today" fits at the input size and beside the icon.
  const hasSmallText = isCompact && date !== today;
  const hasIcon = !hasSmallText && !(isCompact && isNarrow);

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  function selectDate(dateObject) {
    onChange(formatIsoDate(dateObject));
    onBlur?.();
    picker.close();
  }

  return (
    <FieldFrame ref={frameRef} isFocused={picker.isVisible} {...frameProps}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        accessibilityHint={error}
        onPress={openPicker}
        style={[
          styles.control,
          { paddingLeft: getFieldPadding(isCompact) },
          hasIcon && styles.controlWithIcon,
        ]}
      >
        <AppText
          variant={hasSmallText ? 'label' : 'input'}
          color={isPlaceholderShown ? colors.placeholder : colors.text}
          style={styles.text}
        >
          {text}
        </AppText>
        {hasIcon && <Icon name="calendar-blank-outline" size={18} color={colors.placeholder} />}
      </Touchable>
      <DatePicker
        isVisible={picker.isVisible}
        title={label}
        date={parseDate(date)}
        maximumDate={new Date()}
        onSelect={selectDate}
        onCancel={picker.close}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  control: { alignItems: 'center', flex: 1, flexDirection: 'row' },
  controlWithIcon: { paddingRight: spacing.stack },
  text: { flex: 1 },
});

export default DateField;
