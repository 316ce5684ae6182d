import { screen } from '@testing-library/react-native';
import { delayCalls } from '../../../../test/clock';
import { renderApp } from '../../../../test/renderApp';
import { listPhotoFiles, readStoredCards } from '../../../../test/storedData';
import { changeAppState, fillCardForm, pressButton, pressTab } from '../../../../test/userActions';
import { getThumbnailPath } from '../photoPaths';

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressTab('Add');
});

test.each([
  ['Take Photo', 'file:///cache/camera.jpg'],
  ['Choose from Library', 'file:///cache/library.png'],
])('%s stores a 1600 px photo and a thumbnail with the card', async (buttonName, sourceUri) => {
  await pressButton(buttonName);
  await fillCardForm();

  await pressButton('Save');

  const [{ photoPath }] = await readStoredCards(services);
  expect(Object.fromEntries(services.photoFiles.files)).toEqual({
    [photoPath]: { sourceUri, maxEdge: 1600 },
    [getThumbnailPath(photoPath)]: { sourceUri, maxEdge: 320 },
  });
});

test('blocks Save while the photo is being written', async () => {
  delayCalls(services.photoFiles.writeResizedJpeg, 5000);

  await pressButton('Take Photo');

  expect(screen.getByRole('button', { name: 'Saving photo' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Retake Photo deletes the files of the unsaved photo', async () => {
  await pressButton('Take Photo');
  const [firstPhotoPath] = listPhotoFiles(services);

  await pressButton('Retake Photo');

  expect(listPhotoFiles(services)).toHaveLength(2);
  expect(listPhotoFiles(services)).not.toContain(firstPhotoPath);
});

test('Remove Photo deletes the files of the unsaved photo', async () => {
  await pressButton('Take Photo');

  await pressButton('Remove Photo');

  expect(listPhotoFiles(services)).toEqual([]);
});

test('cancelling a retake keeps the photo', async () => {
  await pressButton('Take Photo');
  const expectedPaths = listPhotoFiles(services);
  services.photoPicker.takePhoto.mockResolvedValue({ status: 'cancelled' });

  await pressButton('Retake Photo');

  expect(listPhotoFiles(services)).toEqual(expectedPaths);
  expect(screen.getByRole('button', { name: 'View photo' })).toBeVisible();
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    services.photoPicker.takePhoto.mockResolvedValueOnce({ status: 'denied' });
    await pressButton('Take Photo');
  });

  test('Open Settings opens the system settings', async () => {
    await pressButton('Open Settings');

    expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
  });

  test('Take Photo works after access is granted in Settings', async () => {
    await pressButton('Open Settings');

    await pressButton('Take Photo');

    expect(screen.getByRole('button', { name: 'View photo' })).toBeVisible();
  });

  test('Take Photo returns after the user leaves the app and comes back', async () => {
    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Take Photo' })).toBeVisible();
  });

  test('a library photo replaces the message', async () => {
    await pressButton('Choose from Library');

    expect(screen.getByRole('button', { name: 'View photo' })).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('says when there is no camera', async () => {
  services.photoPicker.takePhoto.mockResolvedValue({ status: 'unavailable' });

  await pressButton('Take Photo');

  expect(screen.getByText(/^No camera is available/)).toBeVisible();
});

test.each([
  [2 ** 33, /^That image couldn't be read/],
  [1024, /^Your phone is out of space/],
])('a failed write with %i free bytes shows %s', async (freeBytes, expectedMessage) => {
  services.deviceStorage.getFreeBytes.mockResolvedValue(freeBytes);
  services.photoFiles.writeResizedJpeg.mockRejectedValue(new Error('Injected resize error'));

  await pressButton('Choose from Library');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
