import { buildSaleTerms } from '../../../test/builders';
import { sellCard, updateCard } from '../cards/cardsSlice';
import { bulkBatchReducer } from './bulkBatchSlice';

const OPEN_BATCH = {
  cardIds: ['card-1'],
  lot: { price: '90.00', members: [{ cardId: 'card-1', typedPrice: null }] },
};

test.each([
  ['selling', () => sellCard('card-1', buildSaleTerms())],
  ['editing', () => updateCard('card-1', { purchasePrice: '5.00' })],
])('%s a card finishes the open lot', (description, createAction) => {
  expect(bulkBatchReducer(OPEN_BATCH, createAction()).lot).toBeNull();
});
