import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import set from 'lodash/set';
import { buildCard, buildSoldCard } from '../../../test/builders';
import { setClock } from '../../../test/clock';
import { createDatabase } from '../../store/databaseReducer';
import { validateBackup } from './validateBackup';

function buildBackup() {
  const { feeProfiles, settings } = cloneDeep(createDatabase());
  return {
    createdAt: '2027-01-09T17:00:00.000Z',
    cards: [buildSoldCard({ photoPath: 'photos/a.jpg' }), buildSoldCard()],
    feeProfiles,
    settings,
  };
}

test("accepts dates and years that are in this phone's future", async () => {
  const backup = buildBackup();
  setClock('2001-01-01T12:00:00');

  await expect(validateBackup(backup)).resolves.toBeUndefined();
});

test('counts the length of text in code points, as the form does', async () => {
  const backup = set(buildBackup(), 'cards.0.playerName', '🏀'.repeat(80));

  await expect(validateBackup(backup)).resolves.toBeUndefined();
});

test('rejects an unsold card whose history ends with a sale', async () => {
  const backup = buildBackup();
  Object.assign(backup.cards[0], { status: 'Inventory', sale: null });

  await expect(validateBackup(backup)).rejects.toThrow('card.events');
});

test.each([
  ['createdAt', '2027-01-09'],
  ['cards.0.id', 7],
  ['cards.0.playerName', ' '],
  ['cards.0.brand', 'x'.repeat(61)],
  ['cards.0.cardType', null],
  ['cards.0.year', '2019'],
  ['cards.0.sport', 'constructor'],
  ['cards.0.sportOther', {}],
  ['cards.0.condition', 'Mint'],
  ['cards.0.gradeLabel', undefined],
  ['cards.0.purchasePrice', 10],
  ['cards.0.purchasePrice', '1e3'],
  ['cards.0.purchasePrice', '-5.00'],
  ['cards.0.purchasePrice', '10.005'],
  ['cards.0.purchasePrice', '1000000.01'],
  ['cards.0.purchaseDate', '2026-02-30'],
  ['cards.0.purchaseDate', '12/06/2026'],
  ['cards.0.status', 'Lost'],
  ['cards.0.photoPath', '/photos/a.jpg'],
  ['cards.0.photoPath', 'photos/a.thumb.jpg'],
  ['cards.0.createdAt', 1799514000000],
  ['cards.0.updatedAt', '2027-01-09T25:00:00.000Z'],
  ['cards.0.importKey', 7],
  ['cards.0.sale', null],
  ['cards.0.sale.cardId', 'another-card'],
  ['cards.0.sale.salePrice', 'abc'],
  ['cards.0.sale.platformId', 7],
  ['cards.0.sale.platformNameAtSale', null],
  ['cards.0.sale.feePercentAtSale', '51'],
  ['cards.0.sale.feeFixedAtSale', null],
  ['cards.0.sale.feeAmount', '50.01'],
  ['cards.0.sale.shippingCost', ''],
  ['cards.0.sale.profit', '29.21'],
  ['cards.0.sale.saleDate', '2027-13-01'],
  ['cards.0.events', []],
  ['cards.0.events.0.cardId', 'another-card'],
  ['cards.0.events.0.type', 'Traded'],
  ['cards.0.events.0.at', 'yesterday'],
  ['cards.0.events.0.at', '2030-01-01T00:00:00.000Z'],
  ['feeProfiles', [{ archived: true }]],
  ['feeProfiles.0.name', ''],
  ['feeProfiles.0.percent', '13%'],
  ['feeProfiles.0.fixed', '100.01'],
  ['feeProfiles.0.builtIn', 1],
  ['feeProfiles.0.archived', 'false'],
  ['settings.currencySymbol', 'DOLLAR'],
  ['settings.lastBulkSport', 'Cricket'],
  ['settings.lastBulkCondition', 'Mint'],
  ['settings.lastPlatformId', 7],
])('rejects %s = %j', async (path, value) => {
  const backup = set(buildBackup(), path, value);

  await expect(validateBackup(backup)).rejects.toThrow(
    `.${path.split('.').at(-1)} is missing or invalid`,
  );
});

test('rejects a sale on a card that is not Sold', async () => {
  const backup = set(buildBackup(), 'cards.0.status', 'Listed');

  await expect(validateBackup(backup)).rejects.toThrow('card.sale is missing or invalid');
});

test('rejects two cards with one id', async () => {
  const backup = { ...buildBackup(), cards: [buildCard({ id: 'a' }), buildCard({ id: 'a' })] };

  await expect(validateBackup(backup)).rejects.toThrow('card.id has the duplicate value a');
});

test.each([
  ['cards', 'photoPath'],
  ['cards', 'sale.id'],
  ['cards', 'events.0.id'],
  ['feeProfiles', 'id'],
])('rejects two %s with one %s', async (listName, path) => {
  const backup = buildBackup();
  const [firstRecord, secondRecord] = backup[listName];
  set(secondRecord, path, get(firstRecord, path));

  await expect(validateBackup(backup)).rejects.toThrow('has the duplicate value');
});
