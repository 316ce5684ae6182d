import { render, screen } from '@testing-library/react-native';
import { buildCard } from '../../../test/builders';
import { advanceClock, delayCalls, settleApp } from '../../../test/clock';
import { launchApp } from '../../../test/renderApp';
import { createSeededServices } from '../../../test/storedData';
import { openCard, pressButton } from '../../../test/userActions';
import App from '../../App';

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

test('shows a photo that arrives after a remount in the same process', async () => {
  const services = await createSeededServices({ cards: [buildCard()] });
  delayCalls(services.photoPicker.takePhoto, 10000);
  render(<App services={services} />);
  await settleApp();
  await openCard();
  await pressButton('Add photo');
  await pressButton('Take Photo');

  screen.unmount();
  render(<App services={services} />);
  await advanceClock(10000);
  await openCard();

  expect(screen.getByRole('button', { name: 'View photo' })).toBeVisible();
});
