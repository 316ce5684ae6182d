import ChipRow from '../../../components/ChipRow';
import { useSuggestionChips } from '../useSuggestionChips';

const SuggestionRow = ({ cardForm }) => {
  const chips = useSuggestionChips(cardForm);
  return chips.length > 0 && <ChipRow chips={chips} />;
};

export default SuggestionRow;
