import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/theme';
import Chip from './Chip';

/** One Chip per element of `chips`, scrolling sideways to the edges of the screen. */
const ChipRow = ({ chips }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="always"
    showsHorizontalScrollIndicator={false}
    style={styles.row}
    contentContainerStyle={styles.chips}
  >
    {chips.map((chipProps) => (
      <Chip key={chipProps.label} style={styles.chip} {...chipProps} />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  // The chips' touch targets extend into the gaps above and below the row.
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: { maxWidth: 340 },
});

export default ChipRow;
