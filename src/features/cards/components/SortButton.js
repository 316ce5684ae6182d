import IconButton from '../../../components/IconButton';
import OptionSheet from '../../../components/OptionSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { colors } from '../../../theme/theme';

export const DEFAULT_SORT_ORDER = 'newest';

const SORT_OPTIONS = [
  { value: 'newest', label: 'Newest first', icon: 'sort-clock-descending-outline' },
  { value: 'oldest', label: 'Oldest first', icon: 'sort-clock-ascending-outline' },
  { value: 'player', label: 'Player, A to Z', icon: 'sort-alphabetical-ascending' },
  { value: 'price', label: 'Purchase price, high to low', icon: 'sort-numeric-descending' },
];

const SortButton = ({ sortOrder, onChange }) => {
  const sheet = useDisclosure();
  const options = SORT_OPTIONS.map((option) => ({
    ...option,
    isSelected: option.value === sortOrder,
    onSelect: () => onChange(option.value),
  }));

  return (
    <>
      <IconButton
        icon="sort"
        label="Sort"
        color={sortOrder === DEFAULT_SORT_ORDER ? colors.text : colors.accent}
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        title="Sort by"
        options={options}
        onClose={sheet.close}
      />
    </>
  );
};

export default SortButton;
