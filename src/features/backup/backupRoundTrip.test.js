import fc from 'fast-check';
import { v4 as createUuid } from 'uuid';
import { createBackupFile, restoreBackupFile, saveBackupFile } from '../../../test/backupFiles';
import { buildCard } from '../../../test/builders';
import { importCsv, readFixture } from '../../../test/importPipeline';
import {
  createSeededServices,
  listPhotoFiles,
  readStoredCards,
  readStoredState,
} from '../../../test/storedData';
import { formatIsoDate } from '../../utils/dates';
import { convertToAmount } from '../../utils/money';
import { CONDITIONS, SPORTS } from '../cards/cardModel';
import {
  applyListing,
  applySale,
  applySaleReversal,
  applyUnlisting,
  createEventMetadata,
} from '../cards/cardOperations';
import { DateOrder } from '../csvImport/cells/dateCell';
import { BUILT_IN_PROFILES } from '../feeProfiles/builtInProfiles';
import { createPhotoPath, getPhotoFilePaths } from '../photos/photoPaths';
import { getPlatformTerms } from '../sales/saleTerms';

const createTextArbitrary = (maxLength) => fc.string({ unit: 'binary', maxLength, size: 'max' });
const createNameArbitrary = (maxLength) =>
  createTextArbitrary(maxLength).filter((text) => text.trim() !== '');
const createAmountArbitrary = (maxAmount = 1e6) => fc.nat(maxAmount * 100).map(convertToAmount);

const dateArbitrary = fc
  .date({ min: new Date(1950, 0), max: new Date(2100, 0), noInvalidDate: true })
  .map(formatIsoDate);

const profileArbitrary = fc
  .record({
    name: createNameArbitrary(40),
    percent: fc.nat(5000).map((basisPoints) => String(basisPoints / 100)),
    fixed: createAmountArbitrary(100),
    archived: fc.boolean(),
  })
  .map((fields) => ({ ...fields, id: createUuid(), builtIn: false }));

const typedFeeArbitrary = createAmountArbitrary().map((feeAmount) => ({
  platformId: null,
  platformNameAtSale: 'Card show',
  feePercentAtSale: null,
  feeFixedAtSale: null,
  feeAmount,
}));

function buildCardWithHistory({ fields, hasPhoto, operations, saleFields, feeFields }) {
  const card = buildCard({ ...fields, photoPath: hasPhoto ? createPhotoPath() : null });
  const terms = { ...saleFields, ...feeFields };
  for (const applyOperation of operations) {
    applyOperation(card, { saleId: createUuid(), terms, eventMetadata: createEventMetadata() });
  }
  return card;
}

const cardArbitrary = fc
  .record({
    fields: fc.record({
      playerName: createNameArbitrary(80),
      year: fc.option(fc.integer({ min: 1860, max: 2100 })),
      brand: createTextArbitrary(60),
      cardType: createTextArbitrary(80),
      sport: fc.constantFrom(...SPORTS),
      sportOther: createTextArbitrary(40),
      condition: fc.constantFrom(...CONDITIONS),
      gradeLabel: createTextArbitrary(40),
      purchasePrice: createAmountArbitrary(),
      purchaseDate: dateArbitrary,
      importKey: fc.option(fc.string(), { nil: undefined }),
    }),
    hasPhoto: fc.boolean(),
    operations: fc.constantFrom(
      [],
      [applyListing],
      [applySale],
      [applyListing, applyUnlisting, applySale],
      [applyListing, applySale, applySaleReversal],
    ),
    saleFields: fc.record({
      salePrice: createAmountArbitrary(),
      shippingCost: createAmountArbitrary(),
      saleDate: dateArbitrary,
    }),
    feeFields: fc.oneof(profileArbitrary.map(getPlatformTerms), typedFeeArbitrary),
  })
  .map(buildCardWithHistory);

const collectionArbitrary = fc.record({
  cards: fc.array(cardArbitrary, { maxLength: 220, size: 'max' }),
  feeProfiles: fc.array(profileArbitrary).map((profiles) => [...BUILT_IN_PROFILES, ...profiles]),
  settings: fc.record({
    currencySymbol: createNameArbitrary(4),
    lastBulkSport: fc.constantFrom(null, ...SPORTS),
    lastBulkCondition: fc.constantFrom(null, ...CONDITIONS),
    lastPlatformId: fc.option(fc.uuid()),
  }),
});

/** Returns the stored records, with each photo path replaced by the content of its files. */
async function readCollection(services) {
  const { feeProfiles, settings } = (await readStoredState(services)).committed;
  const cards = (await readStoredCards(services)).map(({ photoPath, ...card }) => ({
    ...card,
    photoContents:
      photoPath && getPhotoFilePaths(photoPath).map((path) => services.photoFiles.files.get(path)),
  }));
  return {
    cards,
    feeProfiles,
    settings: { ...settings, lastBackupAt: null },
    photoFileCount: listPhotoFiles(services).length,
  };
}

test('backup then restore keeps every record and photo, whatever the target phone held', async () => {
  await fc.assert(
    fc.asyncProperty(collectionArbitrary, collectionArbitrary, async (sourceData, targetData) => {
      const sourceServices = await createSeededServices(sourceData);
      const targetServices = await createSeededServices(targetData);

      await restoreBackupFile(targetServices, await saveBackupFile(sourceServices));

      expect(await readCollection(targetServices)).toEqual(await readCollection(sourceServices));
    }),
    { seed: 1, numRuns: 25 },
  );
});

test.each([
  'grading-export.csv',
  'pennies-export.tsv',
  'personal-sheet.csv',
  'portfolio-export.csv',
  'semicolon-sheet.csv',
])('backup then restore keeps the cards imported from %s', async (fileName) => {
  const services = await createSeededServices();
  const { cards } = await importCsv(readFixture(fileName), {
    answers: { dateOrder: DateOrder.MonthFirst },
  });

  await restoreBackupFile(services, await createBackupFile({ cards }));

  expect(cards).not.toHaveLength(0);
  expect(await readStoredCards(services)).toEqual(cards);
});
