import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { selectCurrencySymbol } from '../settingsSlice';
import CurrencyForm from './CurrencyForm';

const CurrencyRow = ({ isDisabled }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        icon="currency-usd"
        title="Currency symbol"
        subtitle="Amounts are not converted"
        trailing={<AppText variant="row">{currencySymbol}</AppText>}
        disabled={isDisabled}
        onPress={sheet.open}
      />
      <Sheet isVisible={sheet.isVisible} onClose={sheet.close}>
        <CurrencyForm currencySymbol={currencySymbol} onClose={sheet.close} />
      </Sheet>
    </>
  );
};

export default CurrencyRow;
