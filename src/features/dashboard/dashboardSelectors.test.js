import fc from 'fast-check';
import times from 'lodash/times';
import {
  buildCard,
  buildCardFields,
  buildListedCard,
  buildSaleTerms,
  buildSoldCard,
} from '../../../test/builders';
import {
  calculateReferenceMonthlyProfit,
  calculateReferenceTotals,
  formatHundredths,
} from '../../../test/referenceDashboard';
import { createDatabase, databaseReducer } from '../../store/databaseReducer';
import {
  addCard,
  deleteCard,
  listCard,
  revertSale,
  sellCard,
  unlistCard,
  updateCard,
  updateSale,
} from '../cards/cardsSlice';
import { selectDashboard } from './dashboardSelectors';

const TODAY = '2027-01-31';
const CHART_MONTHS = ['2026-08', '2026-09', '2026-10', '2026-11', '2026-12', '2027-01'];

function convertToSaleTerms(sale) {
  const feeTerms =
    sale.typedFeeCents === null
      ? {
          feePercentAtSale: formatHundredths(sale.basisPoints),
          feeFixedAtSale: formatHundredths(sale.fixedCents),
        }
      : {
          feePercentAtSale: null,
          feeFixedAtSale: null,
          feeAmount: formatHundredths(sale.typedFeeCents),
        };
  return buildSaleTerms({
    ...feeTerms,
    salePrice: formatHundredths(sale.priceCents),
    shippingCost: formatHundredths(sale.shippingCents),
    saleDate: `${sale.month}-${sale.day}`,
  });
}

// Each operation mutates the reference `cards` and returns the equivalent Redux action.
const OPERATIONS = {
  addCard({ cards, costCents }) {
    const action = addCard(buildCardFields({ purchasePrice: formatHundredths(costCents) }));
    cards.push({ id: action.payload.card.id, costCents, isListed: false, sale: null });
    return action;
  },
  toggleListing({ card }) {
    card.isListed = !card.isListed;
    return card.isListed ? listCard(card.id) : unlistCard(card.id);
  },
  sellCard({ card, sale }) {
    card.sale = sale;
    return sellCard(card.id, convertToSaleTerms(sale));
  },
  editCard({ card, costCents }) {
    card.costCents = costCents;
    return updateCard(card.id, { purchasePrice: formatHundredths(costCents) });
  },
  editSale({ card, sale }) {
    card.sale = sale;
    return updateSale(card.id, convertToSaleTerms(sale));
  },
  undoSale({ card }) {
    card.sale = null;
    return revertSale(card.id);
  },
  deleteCard({ cards, card }) {
    cards.splice(cards.indexOf(card), 1);
    return deleteCard(card.id);
  },
};

/** Lists the operations that are valid for `card`. A repeated name is chosen more often. */
function listOperationNames(card) {
  if (card === undefined) {
    return ['addCard'];
  }
  const statusOperationNames = card.sale
    ? ['editSale', 'undoSale']
    : ['toggleListing', 'sellCard', 'sellCard'];
  return ['addCard', 'addCard', 'editCard', 'deleteCard', ...statusOperationNames];
}

function applyStep(cards, { cardOffset, operationOffset, costCents, sale }) {
  const card = cards[cardOffset % cards.length];
  const operationNames = listOperationNames(card);
  const applyOperation = OPERATIONS[operationNames[operationOffset % operationNames.length]];
  return applyOperation({ cards, card, costCents, sale });
}

const centsArbitrary = fc.oneof(
  fc.bigInt(0n, 5n),
  fc.bigInt(0n, 20000n),
  fc.bigInt(0n, 100000000n),
);

const stepArbitrary = fc.record({
  cardOffset: fc.nat(),
  operationOffset: fc.nat(),
  costCents: centsArbitrary,
  sale: fc.record({
    priceCents: centsArbitrary,
    shippingCents: centsArbitrary,
    basisPoints: fc.bigInt(0n, 5000n),
    fixedCents: fc.bigInt(0n, 10000n),
    typedFeeCents: fc.option(centsArbitrary, { freq: 2 }),
    month: fc.constantFrom('2026-01', '2026-07', ...CHART_MONTHS),
    day: fc.constantFrom('01', '15', '30'),
  }),
});

function expectReferenceFiguresAfterEachStep(steps) {
  const referenceCards = [];
  let database = createDatabase();

  for (const step of steps) {
    database = databaseReducer(database, applyStep(referenceCards, step));

    const { totals, monthlyProfits } = selectDashboard({ committed: database }, TODAY);
    expect(totals).toEqual(calculateReferenceTotals(referenceCards));
    expect(monthlyProfits).toEqual(
      CHART_MONTHS.map((month) => calculateReferenceMonthlyProfit(referenceCards, month)),
    );
  }
}

test('every figure equals the reference calculation after each action of a random sequence', () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  fc.assert(fc.property(stepsArbitrary, expectReferenceFiguresAfterEachStep), {
    seed: 2027,
    numRuns: 200,
  });
});

test('selects the four newest unsold cards for the thumbnails', () => {
  const cards = [
    ...['A', 'B', 'C', 'D'].map((playerName) => buildCard({ playerName })),
    buildListedCard({ playerName: 'E' }),
    buildSoldCard({ playerName: 'F' }),
  ];

  const { newestUnsoldCards } = selectDashboard({ committed: createDatabase({ cards }) }, TODAY);

  expect(newestUnsoldCards.map((card) => card.playerName)).toEqual(['E', 'D', 'C', 'B']);
});

describe('with 101 sold cards on two pages', () => {
  const selectFigures = (database) => selectDashboard({ committed: database }, TODAY);
  let cards;
  let database;

  beforeEach(() => {
    cards = times(101, () => buildSoldCard());
    database = createDatabase({ cards });
  });

  test('the totals include both pages', () => {
    expect(selectFigures(database).totals.profit).toBe('2949.20');
  });

  test('the chart includes both pages', () => {
    expect(selectFigures(database).monthlyProfits.at(-1).profit).toBe('2949.20');
  });

  test('a change to a memoized page changes the totals', () => {
    selectFigures(database);

    const nextDatabase = databaseReducer(database, revertSale(cards[0].id));

    expect(selectFigures(nextDatabase).totals.profit).toBe('2920.00');
  });
});
