import { screen } from '@testing-library/react-native';
import { buildCard } from './builders';
import { addEntries, renderBulkAdd } from './bulkAddActions';
import { advanceClock, delayCalls } from './clock';
import { renderApp } from './renderApp';
import { readStoredState } from './storedData';
import {
  changeAppState,
  fillCardForm,
  fillFields,
  getField,
  openCard,
  pressButton,
  pressSystemBack,
  pressTab,
  typeText,
} from './userActions';

const WRITE_DURATION_MS = 10000;

async function openDetail() {
  const services = await renderApp({ cards: [buildCard()] });
  await openCard();
  return services;
}

test('Edit Card does not open while Card Detail is writing a photo', async () => {
  const services = await openDetail();
  delayCalls(services.photoFiles.writeResizedJpeg, WRITE_DURATION_MS);
  await pressButton('Add photo');
  await pressButton('Take Photo');

  await pressButton('Edit card');

  expect(screen.queryByRole('heading', { name: 'Edit Card' })).toBeNull();
});

test('Card Detail stays open until its deletion is written', async () => {
  const services = await openDetail();
  delayCalls(services.storage.setMany, WRITE_DURATION_MS);
  await pressButton('Delete card');
  await pressButton('Delete');

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'J. Rivera' })).toBeVisible();
});

test('Edit Card does not offer to discard changes that are being written', async () => {
  const services = await openDetail();
  await pressButton('Edit card');
  await fillFields({ Player: 'D. Okafor' });
  delayCalls(services.storage.setMany, WRITE_DURATION_MS);
  await pressButton('Save');

  await pressSystemBack();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('Bulk Add does not open while Add Card is saving', async () => {
  const services = await renderApp();
  await pressTab('Add');
  await fillCardForm();
  delayCalls(services.storage.setMany, WRITE_DURATION_MS);
  await pressButton('Save');

  await pressButton('Bulk Add');

  expect(screen.queryByRole('heading', { name: 'Bulk Add' })).toBeNull();
});

test('Bulk Add accepts no text that the pending save would then clear', async () => {
  const services = await renderBulkAdd();
  delayCalls(services.storage.setMany, WRITE_DURATION_MS);
  await addEntries(['5']);

  await typeText('Player', 'M. Trem');

  expect(getField('Player')).toHaveDisplayValue('Player 1');
});

test('a pending Undo disables the others', async () => {
  const services = await renderBulkAdd();
  await addEntries(['5', '5']);
  delayCalls(services.storage.setMany, WRITE_DURATION_MS);

  await pressButton('Undo Player 2');

  expect(screen.getByRole('button', { name: 'Undo Player 1' })).toBeDisabled();
});

test('Bulk Add stores no draft of a card that is being discarded', async () => {
  const services = await renderBulkAdd();
  await fillFields({ Player: 'M. Trem' });
  delayCalls(services.storage.setMany, WRITE_DURATION_MS);
  await pressButton('Done');
  await pressButton('Discard');

  await changeAppState('background');
  await advanceClock(3 * WRITE_DURATION_MS);

  expect((await readStoredState(services)).committed.drafts).toEqual({});
});

test('Bulk Add asks before discarding a photo that is being written', async () => {
  const services = await renderBulkAdd();
  delayCalls(services.photoFiles.writeResizedJpeg, WRITE_DURATION_MS);
  await pressButton('Add photo');
  await pressButton('Take Photo');

  await pressSystemBack();

  expect(screen.getByText('Discard this card?')).toBeOnTheScreen();
});

test('Edit Card asks before discarding a photo that is being written', async () => {
  const services = await openDetail();
  await pressButton('Edit card');
  delayCalls(services.photoFiles.writeResizedJpeg, WRITE_DURATION_MS);
  await pressButton('Take Photo');

  await pressSystemBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Card Detail stays open until its photo is written', async () => {
  const services = await openDetail();
  delayCalls(services.photoFiles.writeResizedJpeg, WRITE_DURATION_MS);
  await pressButton('Add photo');
  await pressButton('Take Photo');

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'J. Rivera' })).toBeVisible();
});

test('Clear form is disabled while a photo is being written', async () => {
  const services = await renderApp();
  await pressTab('Add');
  await fillFields({ Player: 'J. Rivera' });
  delayCalls(services.photoFiles.writeResizedJpeg, WRITE_DURATION_MS);

  await pressButton('Take Photo');

  expect(screen.getByRole('button', { name: 'Clear form' })).toBeDisabled();
});
