import { fireEvent, screen } from '@testing-library/react-native';
import { advanceClock, delayCalls, setClock, settleApp } from '../../../../test/clock';
import { failWrites } from '../../../../test/fakeStorage';
import { renderApp } from '../../../../test/renderApp';
import { getFocusedFieldLabel } from '../../../../test/screenQueries';
import { readStoredCards } from '../../../../test/storedData';
import {
  fillCardForm,
  fillFields,
  getField,
  pressButton,
  pressTab,
  selectDate,
  selectOption,
  typeText,
} from '../../../../test/userActions';

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressTab('Add');
});

test('stores every field', async () => {
  await selectOption('Sport', 'Other');
  await selectOption('Condition', 'Graded');
  await selectDate('Purchase date', '2026-12-06');
  await fillFields({
    Player: ' V.  Moreau ',
    Year: '2021-22',
    Brand: 'Topps',
    'Card type or set': 'Chrome',
    'Sport name': 'Racing',
    Grade: 'PSA 9',
    'Purchase price': '$1,659.84',
  });

  await pressButton('Save');

  expect(await readStoredCards(services)).toMatchObject([
    {
      playerName: 'V. Moreau',
      year: 2021,
      brand: 'Topps',
      cardType: 'Chrome',
      sport: 'Other',
      sportOther: 'Racing',
      condition: 'Graded',
      gradeLabel: 'PSA 9',
      purchasePrice: '1659.84',
      purchaseDate: '2026-12-06',
      status: 'Inventory',
    },
  ]);
});

test('Save opens Card Detail', async () => {
  await fillCardForm();

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'J. Rivera' })).toBeVisible();
});

describe('after a save', () => {
  beforeEach(async () => {
    await fillCardForm();
    await pressButton('Save');
    await pressButton('Back');
  });

  test('the form is blank', () => {
    expect(getField('Player')).toHaveDisplayValue('');
    expect(screen.getAllByText('Choose')).toHaveLength(2);
  });

  test('the form has no errors', () => {
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test.each(['Grade', 'Sport name'])('hides %s until it applies', (label) => {
  expect(screen.queryByLabelText(label)).toBeNull();
});

test('leaves an amount as typed while the field has focus', async () => {
  await typeText('Purchase price', '12,5');

  expect(getField('Purchase price')).toHaveDisplayValue('12,5');
});

test('normalizes an amount when the field loses focus', async () => {
  await fillFields({ 'Purchase price': '12,5' });

  expect(getField('Purchase price')).toHaveDisplayValue('12.50');
});

test('shows an error when an invalid field loses focus', async () => {
  await fillFields({ Year: '219' });

  expect(screen.getByRole('alert')).toHaveTextContent('Use 1860–2028');
});

test('Save focuses the first invalid field', async () => {
  await fillCardForm({ Year: '219', 'Purchase price': 'abc' });

  await pressButton('Save');

  expect(getFocusedFieldLabel()).toBe('Year');
});

test.each([
  ['Graded', 'Grade'],
  ['Raw · Mint', 'Purchase price'],
])(
  'with the condition %s, the return key moves from the card type to %s',
  async (condition, expectedLabel) => {
    await selectOption('Condition', condition);

    fireEvent(getField('Card type or set'), 'submitEditing');
    await settleApp();

    expect(getFocusedFieldLabel()).toBe(expectedLabel);
  },
);

test('a suggestion chip fills its field', async () => {
  await typeText('Brand', 'To');

  await pressButton('Topps Chrome');

  expect(getField('Brand')).toHaveDisplayValue('Topps Chrome');
});

test("a failed write shows Couldn't save and keeps the form", async () => {
  await fillCardForm();
  failWrites(services.storage);

  await pressButton('Save');

  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(getField('Player')).toHaveDisplayValue('J. Rivera');
});

test('three taps during a 5-second write store one card with one event', async () => {
  await fillCardForm();
  delayCalls(services.storage.setMany, 5000);
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  await advanceClock(100);
  fireEvent.press(saveButton);
  await advanceClock(1900);
  fireEvent.press(saveButton);
  await advanceClock(20000);

  expect(await readStoredCards(services)).toMatchObject([{ events: [{ type: 'Added' }] }]);
});

test('a form left open overnight saves the new date', async () => {
  await fillCardForm();
  setClock('2027-01-10T07:00:00');

  await pressButton('Save');

  expect(await readStoredCards(services)).toMatchObject([{ purchaseDate: '2027-01-10' }]);
});

test('Clear form empties the form after confirmation', async () => {
  await fillFields({ Player: 'J. Rivera' });

  await pressButton('Clear form');
  await pressButton('Clear');

  expect(getField('Player')).toHaveDisplayValue('');
});
