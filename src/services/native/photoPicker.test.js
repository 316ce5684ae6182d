import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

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
