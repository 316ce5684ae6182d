import { createFakeStorage } from '../../test/fakeStorage';
import { createDatabase } from './databaseReducer';
import { replaceDatabase } from './replaceDatabase';

test('overwrites pages that an unreadable root no longer counts', async () => {
  const storage = createFakeStorage([
    ['persist:root', '{'],
    ['cards:0', '[{"playerName":"J. Ri'],
    ['cards:2', '[{"playerName":"D. Ok'],
  ]);

  await replaceDatabase(storage, createDatabase());

  expect(Object.fromEntries(storage.values)).toMatchObject({ 'cards:0': '[]', 'cards:2': '[]' });
});
