import { useSelector } from 'react-redux';
import StatTile from '../../../components/StatTile';
import TileRow from '../../../components/TileRow';
import { useToday } from '../../../hooks/useToday';
import { formatAmount, ZERO_AMOUNT } from '../../../utils/money';
import { formatDaysHeld } from '../../cards/cardText';
import { selectDefaultFeeProfile } from '../../feeProfiles/feeProfilesSlice';
import { truncatePlatformName } from '../../feeProfiles/feeText';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import { calculateBreakEven } from '../saleMath';
import { getPlatformTerms } from '../saleTerms';

/** The cost of `card`, its days held, and its break-even price on the default platform. */
const UnsoldCardTiles = ({ card }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);
  const profile = useSelector(selectDefaultFeeProfile);
  const today = useToday();
  const terms = { ...getPlatformTerms(profile), shippingCost: ZERO_AMOUNT };

  return (
    <TileRow>
      <StatTile label="Paid" value={formatAmount(card.purchasePrice, currencySymbol)} />
      <StatTile label="Held" value={formatDaysHeld(card, today)} />
      <StatTile
        label={`${truncatePlatformName(profile.name)} break-even`}
        value={formatAmount(calculateBreakEven(terms, card.purchasePrice), currencySymbol)}
      />
    </TileRow>
  );
};

export default UnsoldCardTiles;
