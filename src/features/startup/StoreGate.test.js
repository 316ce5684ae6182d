import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../test/builders';
import { delayCalls } from '../../../test/clock';
import { launchApp } from '../../../test/renderApp';
import { createSeededServices } from '../../../test/storedData';
import { pressButton } from '../../../test/userActions';

async function launchWithOneFailedRead() {
  const services = await createSeededServices({ cards: [buildCard()] });
  services.storage.getItem.mockRejectedValueOnce(new Error('Injected read error'));
  await launchApp(services);
}

test('shows a loading indicator during a slow read', async () => {
  const services = await createSeededServices();
  delayCalls(services.storage.getItem, 6000);

  await launchApp(services);

  expect(screen.getByLabelText('Opening your collection')).toBeVisible();
});

test('shows the recovery screen after a failed load', async () => {
  await launchWithOneFailedRead();

  expect(screen.getByText("Couldn't open your collection")).toBeVisible();
});

test('Try Again opens the collection once it is readable', async () => {
  await launchWithOneFailedRead();

  await pressButton('Try Again');

  expect(screen.getByLabelText('Total Investment, $10.00')).toBeVisible();
});
