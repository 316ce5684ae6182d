import { readDir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/tmp',
  readDir: jest.fn(async () => []),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const UUID = '0F8FAD5B-D9CB-469F-A165-70867728950E';
const COPY_PREFIX = Platform.select({ ios: '', android: 'rn_image_picker_lib_temp_' });
const PICKED_NAME = `${COPY_PREFIX}7C9E6679-7425-40DE-944B-E07FC1F90AE7.jpg`;
const PICKED_URI = `file:///tmp/${PICKED_NAME}`;

function mockPickBeside(otherName) {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: PICKED_URI }] });
  readDir.mockResolvedValueOnce(
    [PICKED_NAME, otherName].map((name) => ({ name, path: `/tmp/${name}` })),
  );
}

test.each(['denied', 'blocked'])(
  'reports the permission "%s" as denied, although the picker does not',
  async (permission) => {
    request.mockResolvedValue(permission);
    launchCamera.mockResolvedValue({ errorCode: 'others' });

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  },
);

test.each([
  [{ assets: [{ uri: 'file:///tmp/a.jpg' }] }, { status: 'picked', uri: 'file:///tmp/a.jpg' }],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'camera_unavailable' }, { status: 'unavailable' }],
])('converts the camera response %j', async (response, expected) => {
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue(response);

  expect(await photoPicker.takePhoto()).toEqual(expected);
});

test('rejects when the library returns no image', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Decode failed' });

  await expect(photoPicker.choosePhoto()).rejects.toThrow('others Decode failed');
});

test('deletes every picker copy except the picked one', async () => {
  mockPickBeside(`${COPY_PREFIX}${UUID}.jpg`);

  await photoPicker.choosePhoto();

  expect(unlink.mock.calls).toEqual([[`/tmp/${COPY_PREFIX}${UUID}.jpg`]]);
});

test('keeps the directory of a shared file', async () => {
  mockPickBeside(UUID.toLowerCase());

  await photoPicker.choosePhoto();

  expect(unlink).not.toHaveBeenCalled();
});

test('returns the picked image when another copy cannot be deleted', async () => {
  mockPickBeside(`${COPY_PREFIX}${UUID}.jpg`);
  unlink.mockRejectedValueOnce(new Error('EACCES'));

  expect(await photoPicker.choosePhoto()).toEqual({ status: 'picked', uri: PICKED_URI });
});
