import { screen } from '@testing-library/react-native';
import { addEntries, renderBulkAdd } from '../../../../test/bulkAddActions';
import { relaunchApp } from '../../../../test/renderApp';
import { readStoredCards } from '../../../../test/storedData';
import {
  fillFields,
  openBulkAdd,
  pressButton,
  pressSystemBack,
} from '../../../../test/userActions';

let services;

async function enterLotPrice(text) {
  await pressButton(/^Lot /);
  await fillFields({ 'Lot price': text });
  await pressButton('Set Price');
}

async function pressFinishLot() {
  await pressButton(/^Lot /);
  await pressButton('Finish lot');
}

async function readStoredPrices() {
  return (await readStoredCards(services)).map((card) => card.purchasePrice);
}

beforeEach(async () => {
  services = await renderBulkAdd();
  await enterLotPrice('100');
});

test('cards with a blank price share the lot price', async () => {
  await addEntries(['', '', '']);

  expect(await readStoredPrices()).toEqual(['33.34', '33.33', '33.33']);
});

test('a save and its reallocation are one write', async () => {
  await addEntries(['']);
  services.storage.setMany.mockClear();

  await addEntries(['']);

  expect(services.storage.setMany).toHaveBeenCalledTimes(1);
});

test('Undo reallocates the shares', async () => {
  await addEntries(['', '', '']);

  await pressButton('Undo Player 2');

  expect(await readStoredPrices()).toEqual(['50.00', '50.00']);
});

test('a new lot price reallocates the shares and keeps typed prices', async () => {
  await addEntries(['40', '', '']);

  await enterLotPrice('50');

  expect(await readStoredPrices()).toEqual(['40.00', '5.00', '5.00']);
});

test('the sheet shows the total of typed prices', async () => {
  await addEntries(['40', '']);

  await pressButton('Lot $100.00');

  expect(screen.getByLabelText('1 card you priced, $40.00')).toBeOnTheScreen();
});

test('the sheet omits the typed total when no price was typed', async () => {
  await addEntries(['']);

  await pressButton('Lot $100.00');

  expect(screen.queryByLabelText(/you priced/)).toBeNull();
});

test("a long price appears only in the button's accessible name", async () => {
  await enterLotPrice('1000000');

  expect(screen.getByRole('button', { name: 'Lot $1,000,000.00' })).toHaveTextContent(/Lot price$/);
});

test('refuses a typed price above the remainder', async () => {
  await addEntries(['80', '30']);

  expect(screen.getByRole('alert')).toHaveTextContent('Only $20.00 of the lot is left.');
  expect(await readStoredPrices()).toEqual(['80.00']);
});

test.each([
  ['', /^This lot has cards/],
  ['39.99', /^Enter at least \$40\.00/],
])('a lot with cards refuses the price "%s"', async (text, expectedMessage) => {
  await addEntries(['40']);

  await enterLotPrice(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('clearing the price of an empty lot makes the purchase price required again', async () => {
  await enterLotPrice('');

  await addEntries(['']);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter what you paid. 0 is OK.');
});

test('setting a lot price clears the error of a blank purchase price', async () => {
  await enterLotPrice('');
  await addEntries(['']);

  await enterLotPrice('100');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a second lot leaves the shares of a finished lot unchanged', async () => {
  await addEntries(['', '']);
  await pressFinishLot();

  await enterLotPrice('9');
  await addEntries(['']);

  expect(await readStoredPrices()).toEqual(['50.00', '50.00', '9.00']);
});

test('Done finishes a fully assigned lot without asking', async () => {
  await addEntries(['']);

  await pressButton('Done');
  await openBulkAdd();

  expect(screen.getByRole('button', { name: 'Lot price' })).toBeVisible();
});

test('back says how many cards share the price', async () => {
  await addEntries(['', '']);

  await pressSystemBack();

  expect(screen.getByText(/^2 cards share this \$100\.00 lot/)).toBeOnTheScreen();
});

test.each([
  ['Finish lot', pressFinishLot],
  ['Done', () => pressButton('Done')],
  ['back', pressSystemBack],
])('%s reports an unassigned part of the price', async (description, finish) => {
  await addEntries(['80']);

  await finish();

  expect(screen.getByText(/\$20\.00 of the lot price isn't assigned/)).toBeOnTheScreen();
});

test('the lot continues after a relaunch', async () => {
  await addEntries(['']);

  await relaunchApp(services);
  await addEntries(['']);

  expect(await readStoredPrices()).toEqual(['50.00', '50.00']);
});
