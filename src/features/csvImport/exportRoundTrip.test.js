import fc from 'fast-check';
import pick from 'lodash/pick';
import { buildCard, buildListedCard, buildSoldCard } from '../../../test/builders';
import { importCsv, planCsv } from '../../../test/importPipeline';
import { convertToAmount } from '../../utils/money';
import { cleanText } from '../../utils/text';
import { CONDITIONS, SPORTS } from '../cards/cardModel';
import { createCardSchema } from '../cards/cardSchema';
import { calculateTotals } from '../cards/cardTotals';
import { formatCardsCsv } from '../csvExport/cardsCsv';

const KEPT_FIELDS = [
  'id',
  'playerName',
  'year',
  'brand',
  'cardType',
  'sport',
  'sportOther',
  'condition',
  'gradeLabel',
  'purchasePrice',
  'purchaseDate',
  'status',
  'sale.platformNameAtSale',
  'sale.feeAmount',
  'sale.shippingCost',
  'sale.saleDate',
];

const textArbitrary = fc
  .oneof(
    fc.constantFrom(
      'Total',
      'N/A',
      '-',
      '#N/A',
      '=SUM(A1)',
      "'=1",
      'Alvarez, "Jr."',
      'a;b',
      'Raw',
      'psa 9,0',
    ),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
  )
  .map(cleanText)
  .filter((text) => text !== '');

const amountArbitrary = fc
  .oneof(fc.constant(0), fc.nat(5000), fc.nat(100000000))
  .map(convertToAmount);

const fieldsArbitrary = fc
  .record({
    playerName: textArbitrary,
    year: fc.constantFrom('', '1971', '2028'),
    brand: textArbitrary,
    cardType: textArbitrary,
    sport: fc.constantFrom(...SPORTS),
    sportOther: textArbitrary,
    condition: fc.constantFrom(...CONDITIONS),
    gradeLabel: textArbitrary,
    purchasePrice: amountArbitrary,
    purchaseDate: fc.constantFrom('1999-12-31', '2026-03-04'),
  })
  .map((values) => createCardSchema().validateSync({ ...values }));

const termsArbitrary = fc.record({
  salePrice: amountArbitrary,
  platformNameAtSale: fc.oneof(fc.constant('eBay'), textArbitrary),
  feePercentAtSale: fc.constantFrom('0', '13.25', '50'),
  shippingCost: amountArbitrary,
  saleDate: fc.constantFrom('2026-03-04', '2027-01-09'),
});

const cardsArbitrary = fc.array(
  fc.oneof(
    fieldsArbitrary.map(buildCard),
    fieldsArbitrary.map(buildListedCard),
    fc
      .tuple(fieldsArbitrary, termsArbitrary)
      .map(([fields, terms]) => buildSoldCard(fields, terms)),
  ),
  { minLength: 1 },
);

const assertForAllCards = (assertion) =>
  fc.assert(fc.asyncProperty(cardsArbitrary, assertion), { seed: 1 });
const getKeptFields = (cards) => cards.map((card) => pick(card, KEPT_FIELDS));

test('an export imported into an empty app keeps every Dashboard figure', () =>
  assertForAllCards(async (cards) => {
    const imported = await importCsv(formatCardsCsv(cards));

    expect(calculateTotals(imported.cards)).toEqual(calculateTotals(cards));
  }));

test('an export imported into an empty app keeps every exported field', () =>
  assertForAllCards(async (cards) => {
    const imported = await importCsv(formatCardsCsv(cards));

    expect(getKeptFields(imported.cards)).toEqual(getKeptFields(cards));
  }));

test('an export raises no question', () =>
  assertForAllCards(async (cards) => {
    expect((await planCsv(formatCardsCsv(cards))).questions).toEqual([]);
  }));

test('an export imported into the same app adds nothing', () =>
  assertForAllCards(async (cards) => {
    const plan = await planCsv(formatCardsCsv(cards), { storedCards: cards });

    expect(plan).toMatchObject({ cardCount: 0, existingCount: cards.length });
  }));
