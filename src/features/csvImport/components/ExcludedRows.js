import truncate from 'lodash/truncate';
import { memo } from 'react';
import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';
import ListSheet from '../../../components/ListSheet';
import SectionHeader from '../../../components/SectionHeader';
import TextButton from '../../../components/TextButton';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { colors } from '../../../theme/theme';
import { formatCount, joinParts } from '../../../utils/formatText';

const INLINE_ROW_COUNT = 4;
// ListRow's numberOfLines would also truncate the cause.
const MAX_NAME_LENGTH = 28;

const APPEARANCE_BY_KIND = {
  failed: { title: 'Left out until fixed', icon: 'alert-outline', color: colors.loss },
  skipped: { title: 'Skipped', icon: 'minus-circle-outline', color: colors.textSecondary },
};

/** The first of the 'failed' or 'skipped' `rows`, and a sheet with all of them. */
const ExcludedRows = ({ kind, rows }) => {
  const { title, icon, color } = APPEARANCE_BY_KIND[kind];
  const sheet = useDisclosure();
  if (rows.length === 0) {
    return null;
  }

  const rowCountText = formatCount(rows.length, 'row');
  const renderRow = ({ rowNumber, name, cause }) => (
    <ListRow
      key={rowNumber}
      icon={icon}
      iconColor={color}
      title={joinParts([
        `Row ${rowNumber}`,
        truncate(name, { length: MAX_NAME_LENGTH, omission: '…' }),
      ])}
      subtitle={cause}
    />
  );

  return (
    <>
      <SectionHeader title={title} />
      <ListPanel>
        {rows.slice(0, INLINE_ROW_COUNT).map(renderRow)}
        {rows.length > INLINE_ROW_COUNT && (
          <TextButton label={`Show all ${rowCountText}`} onPress={sheet.open} />
        )}
      </ListPanel>
      <ListSheet
        isVisible={sheet.isVisible}
        title={title}
        subtitle={rowCountText}
        data={rows}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={({ item }) => renderRow(item)}
        onClose={sheet.close}
      />
    </>
  );
};

export default memo(ExcludedRows);
