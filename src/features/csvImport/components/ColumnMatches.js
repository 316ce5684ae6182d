import chunk from 'lodash/chunk';
import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import FieldRow from '../../../components/fields/FieldRow';
import SelectField from '../../../components/fields/SelectField';
import SectionHeader from '../../../components/SectionHeader';
import TextButton from '../../../components/TextButton';
import { colors, spacing } from '../../../theme/theme';
import { FIELD_NAMES, IMPORT_FIELDS } from '../importFields';
import { assignColumn } from '../matchColumns';
import { listTableColumns } from '../tableColumns';

const NO_COLUMN_OPTION = { value: 'none', label: 'No column' };

function listMainFields(columns) {
  const isNamedByDescription = columns.playerName === null && columns.description !== null;
  return [
    isNamedByDescription ? 'description' : 'playerName',
    'purchasePrice',
    'purchaseDate',
    'sport',
  ];
}

/** One picker for the column of each field. Calls `onChange` with the new Columns. */
const ColumnMatches = ({ table, columns, onChange }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const columnOptions = useMemo(
    () =>
      listTableColumns(table).map(({ columnIndex, name }) => ({ value: columnIndex, label: name })),
    [table],
  );
  const options = useMemo(() => [NO_COLUMN_OPTION, ...columnOptions], [columnOptions]);

  const matchedIndexes = Object.values(columns);
  const unusedNames = columnOptions
    .filter((option) => !matchedIndexes.includes(option.value))
    .map((option) => option.label);

  function selectColumn(field, value) {
    onChange(assignColumn(columns, field, value === NO_COLUMN_OPTION.value ? null : value));
  }

  return (
    <>
      <SectionHeader title="Columns" />
      {chunk(isExpanded ? FIELD_NAMES : listMainFields(columns), 2).map((fields) => (
        <FieldRow key={fields[0]}>
          {fields.map((field) => (
            <SelectField
              key={field}
              label={IMPORT_FIELDS[field].label}
              options={options}
              value={columns[field]}
              placeholder={NO_COLUMN_OPTION.label}
              onChange={(value) => selectColumn(field, value)}
            />
          ))}
        </FieldRow>
      ))}
      {unusedNames.length > 0 && (
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={4}>
          Not imported: {unusedNames.join(', ')}
        </AppText>
      )}
      <TextButton
        label={isExpanded ? 'Show fewer columns' : 'Show all columns'}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // The touch target extends into the gaps above and below the button.
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.stack },
});

export default memo(ColumnMatches);
