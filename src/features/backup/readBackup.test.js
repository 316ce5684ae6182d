import { createBackupFile, editJsonEntry, restoreBackupFile } from '../../../test/backupFiles';
import { buildCard } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { readStoredCards } from '../../../test/storedData';

// Simulates a later release whose format version 2 renamed `player` to `playerName`.
jest.mock('../../store/formatVersion', () => ({
  ...jest.requireActual('../../store/formatVersion'),
  FORMAT_VERSION: 2,
  assertReadableVersion: jest.fn(),
  migrations: {
    2: (database) => ({
      ...database,
      cardPages: database.cardPages.map((page) =>
        page.map((card) => ({ ...card, player: undefined, playerName: card.player })),
      ),
    }),
  },
}));

test('migrates a backup of an older format version before validating it', async () => {
  const services = createFakeServices();
  const card = buildCard();
  const currentFile = await createBackupFile({ cards: [card] });
  const renamedFile = editJsonEntry(currentFile, 'cards/0.json', ([storedCard]) =>
    Object.assign(storedCard, { player: 'J. Rivera', playerName: undefined }),
  );
  const olderFile = editJsonEntry(renamedFile, 'flipsleeve-backup.json', (manifest) =>
    Object.assign(manifest, { version: 1 }),
  );

  await restoreBackupFile(services, olderFile);

  expect(await readStoredCards(services)).toEqual([card]);
});
