import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../../test/builders';
import { failWrites } from '../../../../test/fakeStorage';
import { renderApp } from '../../../../test/renderApp';
import { listPhotoFiles, readStoredCards } from '../../../../test/storedData';
import { openCard, pressButton, pressSystemBack, pressTab } from '../../../../test/userActions';

let services;

describe('a card without a photo', () => {
  beforeEach(async () => {
    services = await renderApp({ cards: [buildCard()] });
    await openCard();
    await pressButton('Add photo');
  });

  test('gets one from its placeholder without opening Edit Card', async () => {
    await pressButton('Take Photo');

    const [{ photoPath }] = await readStoredCards(services);
    expect(screen.getByTestId('card-photo')).toHaveProp('source', {
      uri: `file:///documents/${photoPath}`,
    });
  });

  test('leaves no file when the commit fails', async () => {
    failWrites(services.storage);

    await pressButton('Take Photo');

    expect(listPhotoFiles(services)).toEqual([]);
  });
});

describe('a card with a photo', () => {
  beforeEach(async () => {
    services = await renderApp({ cards: [buildCard({ photoPath: 'photos/rivera.jpg' })] });
  });

  test('shows the thumbnail file in the list', async () => {
    await pressTab('Cards');

    expect(screen.getByTestId('card-thumbnail')).toHaveProp('source', {
      uri: 'file:///documents/photos/rivera.thumb.jpg',
    });
  });

  test('opens the photo full screen', async () => {
    await openCard();

    await pressButton('View photo');

    expect(screen.getByLabelText('Card photo')).toHaveProp('source', {
      uri: 'file:///documents/photos/rivera.jpg',
    });
  });

  test.each([
    ['the close button', () => pressButton('Close photo')],
    ['Android back', pressSystemBack],
  ])('%s returns from the viewer to Card Detail', async (description, closeViewer) => {
    await openCard();
    await pressButton('View photo');

    await closeViewer();

    expect(screen.queryByLabelText('Card photo')).toBeNull();
    expect(screen.getByRole('button', { name: 'Edit card' })).toBeVisible();
  });

  test.each([
    ['the list', () => pressTab('Cards')],
    ['Card Detail', () => openCard()],
  ])('shows the placeholder in %s when the file is missing', async (description, openScreen) => {
    services.photoFiles.files.clear();

    await openScreen();

    expect(screen.getByTestId('card-placeholder')).toBeVisible();
  });
});

test('Edit Card offers Take Photo when the photo file is missing', async () => {
  services = await renderApp({ cards: [buildCard({ photoPath: 'photos/rivera.jpg' })] });
  services.photoFiles.files.clear();
  await openCard();

  await pressButton('Edit card');

  expect(screen.getByRole('button', { name: 'Take Photo' })).toBeVisible();
});
