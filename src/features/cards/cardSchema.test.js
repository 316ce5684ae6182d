import { buildCard, buildSoldCard } from '../../../test/builders';
import { createCardSchema } from './cardSchema';

const VALID_INPUT = {
  playerName: 'J. Rivera',
  sport: 'Baseball',
  condition: 'Raw-Mint',
  purchasePrice: '12,5',
};

const validateInput = (overrides, schemaOptions) =>
  createCardSchema(schemaOptions).validateSync({ ...VALID_INPUT, ...overrides });

test('fills in every optional field', () => {
  expect(validateInput()).toEqual({
    playerName: 'J. Rivera',
    year: null,
    brand: '',
    cardType: '',
    sport: 'Baseball',
    sportOther: '',
    condition: 'Raw-Mint',
    gradeLabel: '',
    purchasePrice: '12.50',
    purchaseDate: '2027-01-09',
    photoPath: null,
  });
});

test.each([
  ['2019-20', 2019],
  ['2019/20', 2019],
  [' 1860 ', 1860],
  ['2028', 2028],
])('reads the year "%s" as %i', (year, expected) => {
  expect(validateInput({ year }).year).toBe(expected);
});

test.each([
  ["Enter the player's name.", { playerName: '   ' }],
  ['Use 80 characters or fewer.', { playerName: 'x'.repeat(81) }],
  ['Use 80 characters or fewer.', { cardType: 'x'.repeat(81) }],
  ['Use 60 characters or fewer.', { brand: 'x'.repeat(61) }],
  ['Use 40 characters or fewer.', { condition: 'Graded', gradeLabel: 'x'.repeat(41) }],
  ['Use 1860–2028', { year: '1859' }],
  ['Use 1860–2028', { year: '2029' }],
  ['Choose a sport.', { sport: null }],
  ['Choose a condition.', { condition: null }],
  ['Enter what you paid. 0 is OK.', { purchasePrice: '' }],
  ["Pick a date that isn't in the future.", { purchaseDate: '2027-01-10' }],
])('reports "%s" for %j', (expectedMessage, overrides) => {
  expect(() => validateInput(overrides)).toThrow(expectedMessage);
});

test('clears a grade and a sport name that no longer apply', () => {
  const fields = validateInput({ gradeLabel: 'x'.repeat(41), sportOther: 'Racing' });

  expect(fields).toMatchObject({ gradeLabel: '', sportOther: '' });
});

test('names the sale date when the purchase date is after it', () => {
  const storedCard = buildSoldCard({}, { saleDate: '2027-01-05' });

  expect(() => validateInput({ purchaseDate: '2027-01-06' }, { storedCard })).toThrow(
    'Pick a date on or before the sale, Jan 5, 2027.',
  );
});

test('accepts an unchanged purchase date that a clock change put in the future', () => {
  const storedCard = buildCard({ purchaseDate: '2027-01-10' });

  expect(validateInput({ purchaseDate: '2027-01-10' }, { storedCard }).purchaseDate).toBe(
    '2027-01-10',
  );
});
