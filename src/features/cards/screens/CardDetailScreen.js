import { useSelector } from 'react-redux';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import StatTile from '../../../components/StatTile';
import TileRow from '../../../components/TileRow';
import { formatAmount } from '../../../utils/money';
import CardHistory from '../../activity/components/CardHistory';
import PhotoHeader from '../../photos/components/PhotoHeader';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import { formatDaysHeld } from '../cardText';
import CardAttributes from '../components/CardAttributes';
import CardTitle from '../components/CardTitle';
import DeleteCardButton from '../components/DeleteCardButton';
import ListingButton from '../components/ListingButton';
import { useCard } from '../useCard';

const CardDetailScreen = ({ navigation, route }) => {
  const card = useCard(route.params.cardId);
  const currencySymbol = useSelector(selectCurrencySymbol);

  return (
    <Screen
      header={
        <ScreenHeader onBack={navigation.goBack}>
          <IconButton
            icon="pencil-outline"
            label="Edit card"
            onPress={() => navigation.navigate('EditCard', { cardId: card.id })}
          />
          <DeleteCardButton card={card} onDeleted={() => navigation.popTo('Tabs')} />
        </ScreenHeader>
      }
      footer={card.sale === null && <ListingButton card={card} />}
    >
      <PhotoHeader card={card} />
      <CardTitle card={card} />
      <TileRow>
        <StatTile label="Paid" value={formatAmount(card.purchasePrice, currencySymbol)} />
        {card.sale === null && <StatTile label="Held" value={formatDaysHeld(card)} />}
      </TileRow>
      <CardAttributes card={card} />
      <CardHistory events={card.events} />
    </Screen>
  );
};

export default CardDetailScreen;
