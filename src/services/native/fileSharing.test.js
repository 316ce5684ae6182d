import { appendFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { fileSharing } from './fileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(async () => {}),
  mkdir: jest.fn(async () => {}),
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const shareChunks = (textChunks) =>
  fileSharing.shareTextFile({ fileName: 'cards.csv', mimeType: 'text/csv', textChunks });

const getFilePath = () => `${mkdir.mock.lastCall[0]}/cards.csv`;

async function cancelShareSheet({ failOnCancel = true }) {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return { success: false, dismissedAction: true };
}

test('creates a cache directory with the UUID name that deleteTemporaryFiles matches', async () => {
  await shareChunks(['a']);

  expect(mkdir).toHaveBeenCalledWith(expect.stringMatching(/^\/cache\/[\da-f-]{36}$/));
});

test('appends the chunks in order as UTF-8', async () => {
  await shareChunks(['a', 'č']);

  expect(appendFile.mock.calls).toEqual([
    [getFilePath(), 'a', 'utf8'],
    [getFilePath(), 'č', 'utf8'],
  ]);
});

test('never appends to the file of an earlier call', async () => {
  await shareChunks(['a']);
  await shareChunks(['b']);

  const [[firstPath], [secondPath]] = appendFile.mock.calls;
  expect(secondPath).not.toBe(firstPath);
});

test('shares a file URL with its MIME type', async () => {
  await shareChunks(['a']);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: `file://${getFilePath()}`, type: 'text/csv' }),
  );
});

test('resolves when the share sheet is cancelled', async () => {
  Share.open.mockImplementationOnce(cancelShareSheet);

  await expect(shareChunks(['a'])).resolves.toBeUndefined();
});

test('does not share a partly written file', async () => {
  appendFile.mockResolvedValueOnce().mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(shareChunks(['a', 'b'])).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});
