import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { buildCard } from '../test/builders';
import { renderApp } from '../test/renderApp';
import { pressButton, pressTab } from '../test/userActions';

async function causeRenderError() {
  const services = await renderApp({ cards: [buildCard({ photoPath: 'photos/rivera.jpg' })] });
  // React logs each error that a boundary catches.
  console.error.mockImplementation(noop);
  services.photoFiles.getUri.mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await pressTab('Cards');
  return services;
}

test('shows an error screen after a render error', async () => {
  await causeRenderError();

  expect(screen.getByText('Something went wrong')).toBeVisible();
});

test('Try Again after a render error returns to the Dashboard', async () => {
  const services = await causeRenderError();
  services.photoFiles.getUri.mockReturnValue('file:///documents/photos/rivera.jpg');

  await pressButton('Try Again');

  expect(screen.getByLabelText('Total Investment, $10.00')).toBeVisible();
});
