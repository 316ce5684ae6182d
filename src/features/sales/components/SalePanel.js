import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import Panel from '../../../components/Panel';
import { colors } from '../../../theme/theme';
import { formatDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/formatText';
import { calculateRoi } from '../../../utils/money';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import ProfitRow from './ProfitRow';
import SaleBreakdown from './SaleBreakdown';

/** The stored sale of a sold `card`. */
const SalePanel = ({ card: { sale, purchasePrice } }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);
  return (
    <Panel>
      <AppText role="heading" variant="overline" color={colors.textSecondary}>
        {joinParts([`Sold on ${sale.platformNameAtSale}`, formatDate(sale.saleDate)])}
      </AppText>
      <SaleBreakdown sale={sale} purchasePrice={purchasePrice} currencySymbol={currencySymbol} />
      <Divider />
      <ProfitRow
        profit={sale.profit}
        roi={calculateRoi(sale.profit, purchasePrice)}
        currencySymbol={currencySymbol}
      />
    </Panel>
  );
};

export default SalePanel;
