import { buildCard, buildCards } from '../../test/builders';
import { failWrites } from '../../test/fakeStorage';
import { createSeededServices, readStoredCards } from '../../test/storedData';
import { selectCards } from '../features/cards/cardSelectors';
import { createDatabase, setDatabase } from './databaseReducer';
import { openStore } from './openStore';

let services;
let store;

beforeEach(async () => {
  services = await createSeededServices({ cards: buildCards(250) });
  store = await openStore(services);
  services.storage.setMany.mockClear();
});

test('stores the new database in one write', async () => {
  const cards = [buildCard({ playerName: 'D. Okafor' })];

  await store.dispatch(setDatabase(createDatabase({ cards })));

  expect(services.storage.setMany).toHaveBeenCalledTimes(1);
  expect(await readStoredCards(services)).toEqual(cards);
});

test('overwrites the pages that the new database does not use', async () => {
  await store.dispatch(setDatabase(createDatabase()));

  expect([...services.storage.values.values()].join()).not.toContain('Rivera');
});

test('keeps the cards after a failed write', async () => {
  failWrites(services.storage);

  await expect(store.dispatch(setDatabase(createDatabase()))).rejects.toThrow();

  expect(selectCards(store.getState())).toHaveLength(250);
});
