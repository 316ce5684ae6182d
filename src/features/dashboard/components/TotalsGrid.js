import chunk from 'lodash/chunk';
import { useSelector } from 'react-redux';
import StatTile from '../../../components/StatTile';
import TileRow from '../../../components/TileRow';
import { getProfitColor } from '../../../theme/theme';
import { formatInteger } from '../../../utils/formatText';
import { formatAmount, formatPercent, formatProfit } from '../../../utils/money';
import { Segment } from '../../cards/cardSegments';
import { selectCurrencySymbol } from '../../settings/settingsSlice';

const COLUMN_COUNT = 2;

function listTiles(totals, currencySymbol) {
  // With cards, Profit/Loss and Inventory Count have their own full-width panels.
  const isEmpty = totals.cardCount === 0;
  return [
    {
      label: 'Total Investment',
      value: formatAmount(totals.totalInvestment, currencySymbol),
      segment: Segment.All,
    },
    {
      label: 'Revenue',
      value: formatAmount(totals.revenue, currencySymbol),
      segment: Segment.Sold,
    },
    isEmpty && {
      label: 'Profit/Loss',
      value: formatProfit(totals.profit, currencySymbol),
      segment: Segment.Sold,
    },
    {
      label: 'ROI %',
      value: formatPercent(totals.roi),
      valueColor: getProfitColor(totals.roi),
      segment: Segment.Sold,
    },
    {
      label: 'Avg Profit per Sold Card',
      value: formatProfit(totals.averageProfit, currencySymbol),
      valueColor: getProfitColor(totals.averageProfit),
      segment: Segment.Sold,
    },
    isEmpty && {
      label: 'Inventory Count',
      value: formatInteger(totals.inventoryCount),
      segment: Segment.Inventory,
    },
  ].filter(Boolean);
}

const TotalsGrid = ({ totals, onOpenSegment }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);

  return chunk(listTiles(totals, currencySymbol), COLUMN_COUNT).map((tiles, rowIndex) => (
    <TileRow key={rowIndex}>
      {tiles.map(({ segment, ...tileProps }) => (
        <StatTile key={tileProps.label} {...tileProps} onPress={() => onOpenSegment(segment)} />
      ))}
    </TileRow>
  ));
};

export default TotalsGrid;
