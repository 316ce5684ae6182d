import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ListRow from '../../../components/ListRow';
import ProgressBar from '../../../components/ProgressBar';
import { colors, spacing } from '../../../theme/theme';
import { formatCount } from '../../../utils/text';

/** The Settings row for `csvExport`, the result of useCsvExport. */
const ExportCsvRow = ({ csvExport }) => {
  const { cardCount, isExporting, progressFraction, exportCards } = csvExport;
  const cardCountText = formatCount(cardCount, 'card');

  return (
    <>
      <ListRow
        icon="export-variant"
        title="Export CSV"
        subtitle={
          cardCount === 0 ? 'No cards to export yet' : `${cardCountText}, for taxes or insurance`
        }
        trailing={isExporting && <ActivityIndicator aria-hidden color={colors.accent} />}
        hasChevron={!isExporting}
        aria-busy={isExporting}
        disabled={isExporting}
        onPress={exportCards}
      />
      {progressFraction !== null && (
        <View style={styles.progress}>
          <ProgressBar label={`Exporting ${cardCountText}`} fraction={progressFraction} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  progress: { paddingBottom: spacing.panel },
});

export default ExportCsvRow;
