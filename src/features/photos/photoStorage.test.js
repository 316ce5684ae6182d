import { createFakePhotoFiles } from '../../../test/fakePhotoFiles';
import { writePhoto } from './photoStorage';

test('deletes the photo when its thumbnail cannot be written', async () => {
  const photoFiles = createFakePhotoFiles();
  photoFiles.writeResizedJpeg
    .mockImplementationOnce(photoFiles.writeResizedJpeg.getMockImplementation())
    .mockRejectedValueOnce(new Error('Injected resize error'));

  await expect(writePhoto(photoFiles, 'file:///cache/camera.jpg')).rejects.toThrow(
    'Injected resize error',
  );

  expect(photoFiles.files.size).toBe(0);
});
