import { Text } from 'react-native';
import { colors, textStyles } from '../theme/theme';

/** Text in one of the theme's `textStyles`. */
const AppText = ({ variant = 'body', color = colors.text, align, style, ...textProps }) => (
  <Text style={[textStyles[variant], { color, textAlign: align }, style]} {...textProps} />
);

export default AppText;
