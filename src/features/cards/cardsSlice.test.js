import {
  buildCard,
  buildCards,
  buildCardFields,
  buildListedCard,
  buildSaleTerms,
  buildSoldCard,
} from '../../../test/builders';
import {
  addCard,
  cardsReducer,
  deleteCard,
  importCards,
  listCard,
  revertSale,
  sellCard,
  unlistCard,
  updateCard,
} from './cardsSlice';

const reduceCard = (card, actions) => actions.reduce(cardsReducer, [[card]])[0][0];

test('starts a new page after 100 cards', () => {
  const pages = cardsReducer([buildCards(100)], addCard(buildCardFields()));

  expect(pages.map((page) => page.length)).toEqual([100, 1]);
});

test('an import fills the last page before it starts new pages', () => {
  const pages = cardsReducer([buildCards(100), buildCards(30)], importCards(buildCards(175)));

  expect(pages.map((page) => page.length)).toEqual([100, 100, 100, 5]);
});

test('an import does not replace a full page', () => {
  const fullPage = buildCards(100);

  expect(cardsReducer([fullPage], importCards(buildCards(1)))[0]).toBe(fullPage);
});

test('keeps later pages at their index when a page becomes empty', () => {
  const [firstCard, secondCard] = [buildCard(), buildCard()];

  expect(cardsReducer([[firstCard], [secondCard]], deleteCard(firstCard.id))).toEqual([
    [],
    [secondCard],
  ]);
});

test('records an event for every status change', () => {
  const card = buildCard();

  const { events } = reduceCard(card, [
    listCard(card.id),
    unlistCard(card.id),
    sellCard(card.id, buildSaleTerms()),
    revertSale(card.id),
  ]);

  expect(events.map((event) => event.type)).toEqual([
    'Added',
    'Listed',
    'Unlisted',
    'Sold',
    'SaleReverted',
  ]);
});

test.each([
  ['Inventory', buildCard],
  ['Listed', buildListedCard],
])('reverting a sale restores the status %s', (status, buildUnsoldCard) => {
  const card = buildUnsoldCard();

  const revertedCard = reduceCard(card, [sellCard(card.id, buildSaleTerms()), revertSale(card.id)]);

  expect(revertedCard).toMatchObject({ status, sale: null });
});

test('rejects a second sale of a sold card', () => {
  const card = buildSoldCard();

  expect(() => reduceCard(card, [sellCard(card.id, buildSaleTerms())])).toThrow('has status Sold');
});

test("a sold card's new purchase price changes its profit and keeps its fee", () => {
  const card = buildSoldCard();

  const { sale } = reduceCard(card, [updateCard(card.id, { purchasePrice: '20.00' })]);

  expect(sale).toMatchObject({ feeAmount: '6.80', profit: '19.20' });
});

test('keeps updatedAt when the clock has moved back', () => {
  const card = buildCard();
  jest.setSystemTime(new Date('2020-01-01T12:00:00'));

  expect(reduceCard(card, [listCard(card.id)]).updatedAt).toBe('2027-01-09T17:00:00.000Z');
});
