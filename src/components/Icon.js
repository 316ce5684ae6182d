import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../theme/theme';

/** A decorative Material Design icon, hidden from screen readers. */
const Icon = ({ name, size = 20, color = colors.text }) => (
  <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
