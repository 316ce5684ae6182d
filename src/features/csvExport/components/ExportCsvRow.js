import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ListRow from '../../../components/ListRow';
import ProgressBar from '../../../components/ProgressBar';
import { useFocusedSelector } from '../../../store/useFocusedSelector';
import { colors, spacing } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatText';
import { selectCards } from '../../cards/cardSelectors';
import { useCsvExport } from '../useCsvExport';

const ExportCsvRow = ({ isExporting, onExportingChange }) => {
  const cards = useFocusedSelector(selectCards);
  const { progressFraction, exportCards } = useCsvExport(cards, onExportingChange);
  const cardCountText = formatCount(cards.length, 'card');

  return (
    <>
      <ListRow
        icon="export-variant"
        title="Export CSV"
        subtitle={
          cards.length === 0 ? 'No cards to export yet' : `${cardCountText}, for taxes or insurance`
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
