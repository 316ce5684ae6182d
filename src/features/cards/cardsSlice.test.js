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
  setPurchasePrices,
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

describe('setPurchasePrices', () => {
  const repriceCards = (pages, cards, purchasePrice) =>
    cardsReducer(pages, setPurchasePrices(cards.map(({ id }) => ({ cardId: id, purchasePrice }))));

  test('changes only the given cards, across pages', () => {
    const pages = [buildCards(2), [], buildCards(2)];

    const newPages = repriceCards(pages, [pages[0][1], pages[2][0]], '2.50');

    expect(newPages.flat().map((card) => card.purchasePrice)).toEqual([
      '10.00',
      '2.50',
      '2.50',
      '10.00',
    ]);
  });

  test('does not replace a page whose prices stay the same', () => {
    const page = buildCards(2);

    expect(repriceCards([page], page, '10.00')[0]).toBe(page);
  });

  test('rejects the id of a card that is not stored', () => {
    expect(() => repriceCards([buildCards(2)], [buildCard()], '2.50')).toThrow('belong to no card');
  });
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
