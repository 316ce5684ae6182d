import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/My Caches',
  moveFile: jest.fn(),
  unlink: jest.fn(async () => {}),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///My%20Caches/0F8FAD5B/picked-file' },
  ]),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const FILE = { name: 'my cards.csv', size: 12, uri: 'content://downloads/7' };
const CANCEL_ERROR = Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });

describe('pickFile', () => {
  test('resolves to the name, size and URI', async () => {
    pick.mockResolvedValue([{ ...FILE, type: 'text/csv' }]);

    expect(await documentPicker.pickFile()).toEqual(FILE);
  });

  test('resolves to null when cancelled', async () => {
    pick.mockRejectedValue(CANCEL_ERROR);

    expect(await documentPicker.pickFile()).toBeNull();
  });

  test('rejects on any other error', async () => {
    pick.mockRejectedValue(new Error('Injected picker error'));

    await expect(documentPicker.pickFile()).rejects.toThrow('Injected picker error');
  });
});

describe('readText', () => {
  beforeEach(() => {
    jest.spyOn(global, 'fetch').mockResolvedValue({ text: async () => 'player,price' });
  });

  test('reads a local copy as UTF-8', async () => {
    expect(await documentPicker.readText(FILE)).toBe('player,price');
    expect(fetch).toHaveBeenCalledWith('file:///My%20Caches/0F8FAD5B/picked-file');
  });

  test('resolves to U+FFFD when the file cannot be decoded', async () => {
    fetch.mockResolvedValue({ text: async () => null });

    expect(await documentPicker.readText(FILE)).toBe('\uFFFD');
  });

  test('deletes the local copy after a failed read', async () => {
    fetch.mockRejectedValueOnce(new Error('Injected read error'));

    await expect(documentPicker.readText(FILE)).rejects.toThrow('Injected read error');

    expect(unlink).toHaveBeenCalledWith('/My Caches/0F8FAD5B');
  });

  test('rejects when keepLocalCopy resolves with an error', async () => {
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No space left' }]);

    await expect(documentPicker.readText(FILE)).rejects.toThrow('No space left');
  });

  test('reads an empty file without copying it', async () => {
    expect(await documentPicker.readText({ ...FILE, size: 0 })).toBe('');
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });
});

test('copyToCache moves the local copy to the cache path', async () => {
  await documentPicker.copyToCache(FILE, 'work/a.zip');

  expect(moveFile).toHaveBeenCalledWith('/My Caches/0F8FAD5B/picked-file', '/My Caches/work/a.zip');
});

describe('saveFile', () => {
  const saveZip = () => documentPicker.saveFile('work/a.zip', 'application/zip');

  test('saves a copy under the name of the file', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://downloads/8', error: null }]);

    expect(await saveZip()).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///My%20Caches/work/a.zip'],
      fileName: 'a.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('resolves to false when cancelled', async () => {
    saveDocuments.mockRejectedValue(CANCEL_ERROR);

    expect(await saveZip()).toBe(false);
  });

  test('rejects when saveDocuments resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://downloads/8', error: 'No output stream' }]);

    await expect(saveZip()).rejects.toThrow('No output stream');
  });
});
