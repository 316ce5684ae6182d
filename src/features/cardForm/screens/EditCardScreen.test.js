import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../../test/builders';
import { setClock } from '../../../../test/clock';
import { renderApp } from '../../../../test/renderApp';
import {
  fillFields,
  getField,
  openCard,
  pressButton,
  pressSystemBack,
} from '../../../../test/userActions';

async function editCard(textsByLabel) {
  await pressButton('Edit card');
  await fillFields(textsByLabel);
}

async function saveEdit(textsByLabel) {
  await editCard(textsByLabel);
  await pressButton('Save');
}

beforeEach(async () => {
  await renderApp({ cards: [buildCard({ purchaseDate: '2024-07-13' })] });
  await openCard();
});

test('Save returns to Card Detail with the change', async () => {
  await saveEdit({ 'Purchase price': '20' });

  expect(screen.getByLabelText('Paid, $20.00')).toBeVisible();
});

test('leaves at once when nothing changed', async () => {
  await editCard({ Player: 'J. Rivera' });

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Edit card' })).toBeVisible();
});

test.each([
  ['the back button', () => pressButton('Back')],
  ['Android back', pressSystemBack],
])('%s asks before discarding changes', async (description, goBack) => {
  await editCard({ Player: 'D. Okafor' });

  await goBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Keep Editing keeps the typed text', async () => {
  await editCard({ Player: 'D. Okafor' });

  await pressButton('Back');
  await pressButton('Keep Editing');

  expect(getField('Player')).toHaveDisplayValue('D. Okafor');
});

test('Discard returns to the unchanged card', async () => {
  await editCard({ Player: 'D. Okafor' });

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'J. Rivera' })).toBeVisible();
});

test.each(['Pacific/Honolulu', 'Australia/Sydney'])(
  'three edits in %s keep the purchase date',
  async (timeZone) => {
    setClock('2027-01-12T12:00:00', timeZone);

    await saveEdit({ Year: '2020' });
    await saveEdit({ Year: '2021' });
    await saveEdit({ Year: '2022' });

    expect(screen.getByLabelText('Purchased, Jul 13, 2024')).toBeVisible();
  },
);
