import { StyleSheet, TextInput } from 'react-native';
import { colors, sizes, textStyles } from '../theme/theme';

/** A borderless TextInput. Autocorrect is off, because almost every input is a name or a number. */
const AppTextInput = ({ style, ...inputProps }) => (
  <TextInput
    autoComplete="off"
    autoCorrect={false}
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
