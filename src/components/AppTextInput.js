import { StyleSheet, TextInput } from 'react-native';
import { colors, sizes, textStyles } from '../theme/theme';

// Far above every field's own limit, which has a message. It bounds the size of a stored draft.
const MAX_INPUT_LENGTH = 1000;

/** A borderless TextInput. Autocorrect is off, because almost every input is a name or a number. */
const AppTextInput = ({ style, ...inputProps }) => (
  <TextInput
    autoComplete="off"
    autoCorrect={false}
    maxLength={MAX_INPUT_LENGTH}
    spellCheck={false}
    keyboardAppearance="dark"
    placeholderTextColor={colors.placeholder}
    selectionColor={colors.selection}
    cursorColor={colors.accent}
    style={[styles.input, style]}
    {...inputProps}
  />
);

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});

export default AppTextInput;
