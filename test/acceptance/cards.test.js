import { screen } from '@testing-library/react-native';
import { buildCard, buildListedCard, buildSoldCard } from '../builders';
import { createFakeServices } from '../fakeServices';
import { launchApp, renderApp } from '../renderApp';
import { getCardRowNames, getPicker } from '../screenQueries';
import { listPhotoFiles, readStoredCards } from '../storedData';
import {
  fillCardForm,
  fillFields,
  getField,
  openBulkAdd,
  openCard,
  pressButton,
  pressTab,
  selectOption,
} from '../userActions';

test('1. Empty start', async () => {
  await launchApp(createFakeServices());

  expect(screen.getByLabelText('Total Investment, $0.00')).toBeVisible();
  expect(screen.getByLabelText('Revenue, $0.00')).toBeVisible();
  expect(screen.getByLabelText('Profit/Loss, $0.00')).toBeVisible();
  expect(screen.getByLabelText('ROI %, —')).toBeVisible();
  expect(screen.getByLabelText('Avg Profit per Sold Card, —')).toBeVisible();
  expect(screen.getByLabelText('Inventory Count, 0')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add your first card' })).toBeVisible();
});

test('2. Add a card', async () => {
  await renderApp();

  await pressButton('Add your first card');
  await fillCardForm({ Year: '2019', Brand: 'Topps', 'Purchase price': '12.50' });
  await pressButton('Save');
  await pressButton('Back');

  await pressTab('Cards');
  await pressTab('Inventory');
  expect(screen.getByLabelText('J. Rivera, 2019 Topps, Inventory, cost $12.50')).toBeVisible();
  await pressTab('Dashboard');
  expect(screen.getByLabelText('Inventory Value, $12.50')).toBeVisible();
});

test('3. Missing price', async () => {
  const services = await renderApp();
  await pressTab('Add');

  await fillCardForm({ 'Purchase price': '' });
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter what you paid. 0 is OK.');
  expect(await readStoredCards(services)).toEqual([]);
});

test('7. Bulk Add carry-over', async () => {
  const services = await renderApp();
  await openBulkAdd();
  await selectOption('Sport', 'Hockey');
  await selectOption('Condition', 'Graded');

  await fillFields({ Player: 'A. Kovač', 'Purchase price': '10' });
  await pressButton('Save & Next');
  expect(getField('Player')).toHaveDisplayValue('');
  await fillFields({ Player: 'S. Dubois', 'Purchase price': '5' });
  await pressButton('Save & Next');

  const [, secondCard] = await readStoredCards(services);
  expect(secondCard).toMatchObject({
    playerName: 'S. Dubois',
    sport: 'Hockey',
    condition: 'Graded',
  });
  expect(getPicker('Sport')).toHaveAccessibilityValue({ text: 'Hockey' });
  expect(screen.getByText('2 added')).toBeVisible();
});

test('8. Status filter', async () => {
  await renderApp({
    cards: [buildCard(), buildListedCard({ playerName: 'D. Okafor' }), buildSoldCard()],
  });

  await pressTab('Cards');
  await pressTab('Listed');

  expect(getCardRowNames()).toEqual(['D. Okafor']);
});

test('10. Camera denied', async () => {
  const services = await renderApp();
  services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });
  await pressTab('Add');

  await pressButton('Take Photo');

  expect(
    screen.getByText('Camera access is off — enable it in Settings or choose from library'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('12. Delete a card', async () => {
  const services = await renderApp({ cards: [buildCard({ photoPath: 'photos/rivera.jpg' })] });
  await openCard();

  await pressButton('Delete card');
  await pressButton('Delete');
  await pressTab('Dashboard');

  expect(await readStoredCards(services)).toEqual([]);
  expect(listPhotoFiles(services)).toEqual([]);
  expect(screen.getByLabelText('Total Investment, $0.00')).toBeVisible();
});
