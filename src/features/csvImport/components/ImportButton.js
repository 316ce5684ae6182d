import Button from '../../../components/Button';
import { formatCount } from '../../../utils/formatText';

/** The preview's main button. Its label and action are the next step that `plan` allows. */
const ImportButton = ({ plan, isBusy, onAnswer, onChooseFile, onImport }) => {
  const { cardCount, hasTooManyCards, openQuestions } = plan;
  if (cardCount === 0 || hasTooManyCards) {
    return <Button label="Choose Another File" isBusy={isBusy} onPress={onChooseFile} />;
  }
  if (openQuestions.length > 0) {
    const label = `Answer ${formatCount(openQuestions.length, 'question')} to import`;
    return <Button label={label} isBusy={isBusy} onPress={onAnswer} />;
  }
  return (
    <Button label={`Import ${formatCount(cardCount, 'card')}`} isBusy={isBusy} onPress={onImport} />
  );
};

export default ImportButton;
