import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import MessageView from '../../../components/MessageView';
import StatTile from '../../../components/StatTile';
import TileRow from '../../../components/TileRow';
import { openCardsTab } from '../../../navigation/openCardsTab';
import { colors, getProfitColor } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatText';
import { formatAmount, formatProfit } from '../../../utils/money';
import { Segment } from '../../cards/cardSegments';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import ExcludedRows from './ExcludedRows';
import ImportLayout from './ImportLayout';

const COMPLETE_MESSAGE = 'Your Cards and Dashboard are up to date.';
const INCOMPLETE_MESSAGE =
  'Fix the rows below and import the file again. Only those will be added.';

const ImportDone = ({ totals, failedRows }) => {
  const navigation = useNavigation();
  const currencySymbol = useSelector(selectCurrencySymbol);

  return (
    <ImportLayout
      footer={<Button label="View Cards" onPress={() => openCardsTab(navigation, Segment.All)} />}
    >
      <MessageView
        icon="check"
        iconColor={colors.gain}
        title={`${formatCount(totals.cardCount, 'card')} imported`}
        message={failedRows.length > 0 ? INCOMPLETE_MESSAGE : COMPLETE_MESSAGE}
      >
        <TileRow>
          <StatTile
            label="Total cost"
            value={formatAmount(totals.totalInvestment, currencySymbol)}
          />
          {totals.soldCount > 0 && (
            <StatTile
              label="Profit/Loss"
              value={formatProfit(totals.profit, currencySymbol)}
              valueColor={getProfitColor(totals.profit)}
            />
          )}
        </TileRow>
      </MessageView>
      <ExcludedRows kind="failed" rows={failedRows} />
    </ImportLayout>
  );
};

export default ImportDone;
