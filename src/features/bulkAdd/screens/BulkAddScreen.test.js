import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { addEntries, addEntry, renderBulkAdd } from '../../../../test/bulkAddActions';
import { setClock } from '../../../../test/clock';
import { failWrites } from '../../../../test/fakeStorage';
import { relaunchApp } from '../../../../test/renderApp';
import { getCardRowNames, getFocusedFieldLabel, getPicker } from '../../../../test/screenQueries';
import { listPhotoFiles, readStoredCards } from '../../../../test/storedData';
import {
  changeAppState,
  fillFields,
  getField,
  pressButton,
  pressSystemBack,
  selectDate,
  selectOption,
  typeText,
} from '../../../../test/userActions';

let services;

const getUndoLabels = () =>
  screen.queryAllByLabelText(/^Undo /).map((button) => button.props.accessibilityLabel);

beforeEach(async () => {
  services = await renderBulkAdd();
});

test('Save & Next carries only sport, sport name, condition and date', async () => {
  await selectOption('Sport', 'Other');
  await selectDate('Date', '2026-12-06');
  await pressButton('Add photo');
  await pressButton('Take Photo');
  await addEntry('V. Moreau', '5', {
    'Sport name': 'Racing',
    Year: '2021',
    Brand: 'Topps',
    'Card type or set': 'Chrome',
    Grade: 'PSA 9',
  });

  await addEntry('M. Hale', '6');

  const [, secondCard] = await readStoredCards(services);
  expect(secondCard).toMatchObject({
    sport: 'Other',
    sportOther: 'Racing',
    condition: 'Graded',
    purchaseDate: '2026-12-06',
    year: null,
    brand: '',
    cardType: '',
    gradeLabel: '',
    photoPath: null,
  });
});

test('the next visit starts with the last sport and condition', async () => {
  await selectOption('Sport', 'Soccer');
  await selectOption('Condition', 'Raw · Near Mint');
  await addEntries(['5']);

  await pressSystemBack();
  await pressButton('Bulk Add');

  expect(getPicker('Sport')).toHaveAccessibilityValue({ text: 'Soccer' });
  expect(getPicker('Condition')).toHaveAccessibilityValue({ text: 'Near Mint' });
});

test('focus returns to Player after a save', async () => {
  await addEntries(['5']);

  expect(getFocusedFieldLabel()).toBe('Player');
});

test('announces each save to a screen reader', async () => {
  await addEntries(['5', '5']);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Player 2 saved. 2 added.',
  );
});

test('Same as last fills year, brand and card type', async () => {
  await addEntry('A. Kovač', '5', {
    Year: '2021',
    Brand: 'Upper Deck',
    'Card type or set': 'Young Guns',
  });

  await pressButton('Same as last: 2021 Upper Deck · Young Guns');

  expect(getField('Year')).toHaveDisplayValue('2021');
  expect(getField('Brand')).toHaveDisplayValue('Upper Deck');
  expect(getField('Card type or set')).toHaveDisplayValue('Young Guns');
});

test('Same as last stays available beside suggestions', async () => {
  await addEntry('A. Kovač', '5', { Year: '2021' });

  await typeText('Player', 'Kov');

  expect(screen.getByRole('button', { name: 'Same as last' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'A. Kovač' })).toBeVisible();
});

test('Undo moves the next older entry up', async () => {
  await addEntries(['5', '5', '5', '5', '5']);

  await pressButton('Undo Player 4');

  expect(getUndoLabels()).toEqual(['Undo Player 5', 'Undo Player 3', 'Undo Player 2']);
});

test('Undo deletes the card and its photo files', async () => {
  await pressButton('Add photo');
  await pressButton('Take Photo');
  await addEntries(['5']);

  await pressButton('Undo Player 1');

  expect(await readStoredCards(services)).toEqual([]);
  expect(listPhotoFiles(services)).toEqual([]);
});

test('Show all reaches the oldest entry', async () => {
  await addEntries(['5', '5', '5', '5']);

  await pressButton('Show all');
  await pressButton('Undo Player 1');

  expect(screen.getByText('3 cards added')).toBeOnTheScreen();
});

test('Done opens Cards on the Inventory filter', async () => {
  await addEntries(['5']);

  await pressButton('Done');

  expect(screen.getByRole('tab', { name: 'Inventory' })).toBeSelected();
  expect(getCardRowNames()).toEqual(['Player 1']);
});

test.each([
  ['Done', () => pressButton('Done')],
  ['back', pressSystemBack],
])('%s asks before discarding a half-typed card', async (description, leaveScreen) => {
  await fillFields({ Player: 'M. Trem' });

  await leaveScreen();

  expect(screen.getByText('Discard this card?')).toBeOnTheScreen();
});

test('discarding a half-typed card deletes its photo files', async () => {
  await pressButton('Add photo');
  await pressButton('Take Photo');

  await pressButton('Done');
  await pressButton('Discard');

  expect(listPhotoFiles(services)).toEqual([]);
});

test('a failed save keeps the form and the counter', async () => {
  await addEntries(['5']);
  failWrites(services.storage);

  await addEntry('M. Tremblay', '5');

  expect(getField('Player')).toHaveDisplayValue('M. Tremblay');
  expect(screen.getByText('1 added')).toBeVisible();
});

test('the next launch reopens the entries and the counter', async () => {
  await addEntries(['5', '5']);

  await relaunchApp(services);

  expect(getUndoLabels()).toEqual(['Undo Player 2', 'Undo Player 1']);
  expect(screen.getByText('2 added')).toBeVisible();
});

test('Done after a relaunch opens Cards', async () => {
  await addEntries(['5']);
  await relaunchApp(services);

  await pressButton('Done');

  expect(getCardRowNames()).toEqual(['Player 1']);
});

test('Done leaves the screen when the write fails', async () => {
  await addEntries(['5']);
  failWrites(services.storage);

  await pressButton('Done');

  expect(getCardRowNames()).toEqual(['Player 1']);
});

test('Done writes nothing for an empty batch', async () => {
  services.storage.setMany.mockClear();

  await pressButton('Done');

  expect(services.storage.setMany).not.toHaveBeenCalled();
});

describe('the first card after a relaunch on the next day', () => {
  async function addCardAfterRelaunch() {
    await changeAppState('background');
    setClock('2027-01-10T10:00:00');
    await relaunchApp(services);
    await addEntry('M. Tremblay', '5');
    return (await readStoredCards(services)).at(-1);
  }

  test('gets the new date if Date was Today', async () => {
    await addEntries(['5']);

    expect(await addCardAfterRelaunch()).toMatchObject({ purchaseDate: '2027-01-10' });
  });

  test('keeps a selected date', async () => {
    await selectDate('Date', '2026-12-06');
    await addEntries(['5']);

    expect(await addCardAfterRelaunch()).toMatchObject({ purchaseDate: '2026-12-06' });
  });

  test('gets a sport that was selected after the last save', async () => {
    await addEntries(['5']);
    await selectOption('Sport', 'Baseball');

    expect(await addCardAfterRelaunch()).toMatchObject({ sport: 'Baseball' });
  });
});
