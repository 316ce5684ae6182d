import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import SectionHeader from '../../../components/SectionHeader';
import { colors } from '../../../theme/theme';
import { formatCount, joinParts } from '../../../utils/formatText';
import { getMissingPhotosMessage } from '../backupText';
import ContentTiles from './ContentTiles';

function formatCounts({ cardCount, saleCount, photoCount }) {
  return joinParts([
    formatCount(cardCount, 'card'),
    saleCount > 0 && formatCount(saleCount, 'sale'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ]);
}

/** Says what a backup holds and what it replaces. */
const RestoreSummary = ({
  summary: { counts, missingPhotoCount },
  currentCounts,
  isDestructive,
}) => (
  <>
    <SectionHeader title="In this backup" />
    <ContentTiles counts={counts} />
    {missingPhotoCount > 0 && (
      <Notice icon="image-off-outline" message={getMissingPhotosMessage(missingPhotoCount)} />
    )}
    <SectionHeader title="Replaces on this phone" />
    <ListPanel>
      {isDestructive && (
        <ListRow
          icon="cards-outline"
          iconColor={colors.loss}
          title={currentCounts ? formatCounts(currentCounts) : "The cards that won't open"}
          subtitle="Anything that isn't in the backup is lost. This can't be undone."
        />
      )}
      <ListRow
        icon="cog-outline"
        title="Fee profiles and settings"
        subtitle="Unsaved drafts are cleared"
      />
    </ListPanel>
  </>
);

export default RestoreSummary;
