import noop from 'lodash/noop';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import Sheet from '../../../components/Sheet';
import { useToast } from '../../../components/ToastContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useCommit } from '../../../store/useCommit';
import CardHistory from '../../activity/components/CardHistory';
import PhotoHeader from '../../photos/components/PhotoHeader';
import { useCardPhotoCapture } from '../../photos/useCardPhotoCapture';
import SaleActions from '../../sales/components/SaleActions';
import SaleForm from '../../sales/components/SaleForm';
import SalePanel from '../../sales/components/SalePanel';
import UnsoldCardTiles from '../../sales/components/UnsoldCardTiles';
import { deleteCard } from '../cardsSlice';
import CardAttributes from '../components/CardAttributes';
import CardTitle from '../components/CardTitle';
import DeleteCardButton from '../components/DeleteCardButton';
import ListingButton from '../components/ListingButton';
import { useCard } from '../useCard';

const CardDetailScreen = ({ navigation, route }) => {
  const card = useCard(route.params.cardId);
  const saleSheet = useDisclosure();
  const photoCapture = useCardPhotoCapture(card.id);
  const { commitAction, isPending: isDeleting } = useCommit();
  const { showSuccess } = useToast();
  const isLocked = isDeleting || photoCapture.isBusy;
  const allowLeaving = useLeaveGuard(isLocked, noop);

  async function commitDeletion() {
    if (await commitAction(deleteCard(card.id))) {
      allowLeaving();
      navigation.popTo('Tabs');
      showSuccess('Card deleted');
    }
  }

  return (
    <>
      <Screen
        isLocked={isLocked}
        header={
          <ScreenHeader onBack={navigation.goBack}>
            <IconButton
              icon="pencil-outline"
              label="Edit card"
              onPress={() => navigation.navigate('EditCard', { cardId: card.id })}
            />
            <DeleteCardButton card={card} onConfirm={commitDeletion} />
          </ScreenHeader>
        }
        footer={
          card.sale ? (
            <SaleActions card={card} onEdit={saleSheet.open} />
          ) : (
            <ButtonRow>
              <ListingButton card={card} />
              <Button label="Sell" onPress={saleSheet.open} style={styles.sellButton} />
            </ButtonRow>
          )
        }
      >
        <PhotoHeader card={card} photoCapture={photoCapture} />
        <CardTitle card={card} />
        {card.sale ? <SalePanel card={card} /> : <UnsoldCardTiles card={card} />}
        <CardAttributes card={card} />
        <CardHistory events={card.events} />
      </Screen>
      <Sheet isVisible={saleSheet.isVisible} onClose={saleSheet.close}>
        <SaleForm initialCard={card} onClose={saleSheet.close} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  // ButtonRow sizes a button by its label, which would make the main action the narrower one.
  sellButton: { minWidth: 112 },
});

export default CardDetailScreen;
