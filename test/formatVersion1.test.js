// The fixture is what a released app stored. Never edit it; add a migration instead.
import { selectCards, selectTotals } from '../src/features/cards/cardSelectors';
import { openStore } from '../src/store/openStore';
import { createFakeStorage } from './fakeStorage';
import valuesByKey from './fixtures/storage-version-1.json';
import { importCsv } from './importPipeline';

let state;

beforeEach(async () => {
  const entries = Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);
  state = (await openStore({ storage: createFakeStorage(entries) })).getState();
});

test('opens every card', () => {
  expect(selectCards(state)).toMatchObject([
    { playerName: 'J. Rivera', status: 'Sold', photoPath: 'photos/rivera.jpg' },
    { playerName: 'D. Okafor', events: [{ type: 'Added' }, { type: 'Listed' }] },
    { playerName: 'L. Muñoz', purchaseDate: '2026-10-25' },
    { playerName: 'M. Tremblay', purchasePrice: '90.00' },
  ]);
});

test('gives the same totals', () => {
  expect(selectTotals(state)).toMatchObject({
    totalInvestment: '174.00',
    revenue: '50.00',
    profit: '29.20',
  });
});

test.each([
  ['feeProfiles.6.name', 'Whatnot'],
  ['settings.lastBulkSport', 'Baseball'],
  ['bulkBatch.lot.price', '90.00'],
  ['drafts.bulk.values.playerName', 'A. Kov'],
])('opens %s', (path, expectedValue) => {
  expect(state.committed).toHaveProperty(path, expectedValue);
});

test('recognizes the row of its imported card', async () => {
  const rows = ['Player,Cost,Date Bought', 'L. Muñoz,64.00,2026-10-25'];

  const result = await importCsv(rows, { storedCards: selectCards(state) });

  expect(result).toMatchObject({ existingCount: 1, cards: [] });
});
