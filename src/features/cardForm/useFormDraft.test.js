import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { buildCard } from '../../../test/builders';
import { relaunchApp, renderApp } from '../../../test/renderApp';
import { createSeededServices, listPhotoFiles } from '../../../test/storedData';
import {
  changeAppState,
  fillCardForm,
  fillFields,
  getField,
  openBulkAdd,
  openCard,
  pressButton,
  pressTab,
} from '../../../test/userActions';

let services;

async function openEditCard() {
  await openCard();
  await pressButton('Edit card');
}

beforeEach(async () => {
  services = await renderApp({ cards: [buildCard()] });
});

test.each([
  ['Add Card', () => pressTab('Add')],
  ['Edit Card', openEditCard],
  ['Bulk Add', openBulkAdd],
])('reopens %s after the app is killed with the camera open', async (title, openForm) => {
  services.photoPicker.takePhoto.mockReturnValue(new Promise(noop));
  await openForm();
  await fillFields({ Player: 'D. Oka' });
  await pressButton('Add photo');
  await pressButton('Take Photo');

  await relaunchApp(services);

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
  expect(getField('Player')).toHaveDisplayValue('D. Oka');
});

test('reopens the form after the app is killed with Settings open', async () => {
  services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });
  await pressTab('Add');
  await pressButton('Take Photo');
  await fillFields({ Player: 'D. Oka' });
  await pressButton('Open Settings');

  await relaunchApp(services);

  expect(getField('Player')).toHaveDisplayValue('D. Oka');
});

test('reopens the form after the app is killed in the background', async () => {
  await pressTab('Add');
  await fillFields({ Player: 'D. Oka' });
  await changeAppState('background');

  await relaunchApp(services);

  expect(getField('Player')).toHaveDisplayValue('D. Oka');
});

test('keeps the photo of an unsaved card across a launch', async () => {
  await pressTab('Add');
  await pressButton('Take Photo');

  await relaunchApp(services);

  expect(screen.getByRole('button', { name: 'View photo' })).toBeVisible();
});

test("a photo taken in Edit Card leaves the Add tab's photo in place", async () => {
  await pressTab('Add');
  await pressButton('Take Photo');

  await openEditCard();
  await pressButton('Take Photo');

  expect(listPhotoFiles(services)).toHaveLength(4);
});

test('opens the Dashboard after the drafted card was saved', async () => {
  await pressTab('Add');
  await pressButton('Take Photo');
  await fillCardForm();
  await pressButton('Save');

  await relaunchApp(services);

  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('opens the Dashboard after the camera was cancelled on a blank form', async () => {
  services.photoPicker.takePhoto.mockResolvedValue({ status: 'cancelled' });
  await pressTab('Add');
  await pressButton('Take Photo');

  await relaunchApp(services);

  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('opens the Dashboard when the draft belongs to a deleted card', async () => {
  const drafts = { edit: { cardId: 'deleted-card-id', values: {} } };

  await relaunchApp(await createSeededServices({ drafts }));

  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('opens the Dashboard after returning from Settings to an unchanged form', async () => {
  services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });
  await openEditCard();
  await pressButton('Take Photo');
  await pressButton('Open Settings');
  await changeAppState('active');
  await pressButton('Back');

  await relaunchApp(services);

  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});
