import { screen } from '@testing-library/react-native';
import { buildCard, buildCards } from '../../../../test/builders';
import { advanceClock, delayCalls, setClock } from '../../../../test/clock';
import { exportCsvFile, startCsvExport } from '../../../../test/csvExportActions';
import { renderApp } from '../../../../test/renderApp';
import {
  fillCardForm,
  fillFields,
  openCard,
  pressButton,
  pressTab,
} from '../../../../test/userActions';

const CHUNK_WRITE_MS = 3000;
const HEADER_ONLY_NOTICE = 'The file has only the column names.';

/** Starts an export of four chunks and advances to the write of the second. */
async function startLargeExport() {
  const { fileSharing } = await renderApp({ cards: buildCards(800) });
  const writtenChunks = [];
  fileSharing.shareTextFile.mockImplementation(async ({ textChunks }) => {
    for (const textChunk of textChunks) {
      await new Promise((resolve) => setTimeout(resolve, CHUNK_WRITE_MS));
      writtenChunks.push(textChunk);
    }
  });
  await startCsvExport();
  await advanceClock(CHUNK_WRITE_MS);
  return { writtenChunks };
}

async function saveBrand(brand) {
  await pressButton('Edit card');
  await fillFields({ Brand: brand });
  await pressButton('Save');
}

test('shares a CSV file that is named after today', async () => {
  const services = await renderApp({ cards: [buildCard()] });

  expect(await exportCsvFile(services)).toMatchObject({
    fileName: 'cards-2027-01-09.csv',
    mimeType: 'text/csv',
  });
});

test('shares a header-only file when there are no cards', async () => {
  const { text } = await exportCsvFile(await renderApp());

  expect(text).toMatch(/^\uFEFFid,.*,saleDate\r\n$/);
});

test('shows a header-only notice when there are no cards', async () => {
  await exportCsvFile(await renderApp());

  expect(screen.getByText(HEADER_ONLY_NOTICE)).toBeOnTheScreen();
});

test('shows no header-only notice when there are cards', async () => {
  await exportCsvFile(await renderApp({ cards: [buildCard()] }));

  expect(screen.queryByText(HEADER_ONLY_NOTICE)).toBeNull();
});

test('writes amounts without the currency symbol', async () => {
  const services = await renderApp({
    cards: [buildCard({ purchasePrice: '1078.95' })],
    settings: { currencySymbol: '€' },
  });

  expect((await exportCsvFile(services)).text).toContain(',1078.95,');
});

test('ignores a tap while an export is pending', async () => {
  const { fileSharing } = await renderApp({ cards: [buildCard()] });
  delayCalls(fileSharing.shareTextFile, 5000);

  await startCsvExport();
  await pressButton(/^Export CSV/);

  expect(fileSharing.shareTextFile).toHaveBeenCalledTimes(1);
});

describe('a failed export', () => {
  let fileSharing;

  beforeEach(async () => {
    ({ fileSharing } = await renderApp({ cards: [buildCard()] }));
    fileSharing.shareTextFile.mockRejectedValue(new Error('ENOSPC'));
    await startCsvExport();
  });

  test('is reported', () => {
    expect(screen.getByText("Couldn't export")).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    await pressButton(/^Export CSV/);

    expect(fileSharing.shareTextFile).toHaveBeenCalledTimes(2);
  });
});

describe('a large export', () => {
  test('shows its progress', async () => {
    await startLargeExport();

    const progressBar = screen.getByRole('progressbar', { name: 'Exporting 800 cards' });
    expect(progressBar).toHaveAccessibilityValue({ now: 50 });
  });

  test('hides its progress when it completes', async () => {
    await startLargeExport();

    await advanceClock(3 * CHUNK_WRITE_MS);

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('keeps the currency sheet from opening under the share sheet', async () => {
    await startLargeExport();

    expect(screen.getByRole('button', { name: /^Currency symbol/ })).toBeDisabled();
  });

  test('stops with a message when Settings loses focus', async () => {
    const { writtenChunks } = await startLargeExport();

    await pressTab('Add');
    await advanceClock(3 * CHUNK_WRITE_MS);

    expect(writtenChunks).toHaveLength(2);
    expect(screen.getByText('Export stopped')).toBeOnTheScreen();
  });
});

describe('time zones', () => {
  test.each(['Pacific/Honolulu', 'Australia/Sydney'])(
    'exports the same purchase date after three edits in %s',
    async (timeZone) => {
      setClock('2027-01-09T12:00:00', timeZone);
      const services = await renderApp({ cards: [buildCard({ purchaseDate: '2024-07-13' })] });
      await openCard();
      await saveBrand('Panini');
      await saveBrand('Bowman');
      await saveBrand('Fleer');
      await pressButton('Back');

      const { text } = await exportCsvFile(services);

      expect(text).toContain(',Fleer,Baseball,,Raw-NearMint,,10.00,2024-07-13,');
    },
  );

  test('uses the local day at 20:00 on 2026-12-31 in America/Los_Angeles', async () => {
    setClock('2026-12-31T20:00:00', 'America/Los_Angeles');
    const services = await renderApp();
    await pressTab('Add');
    await fillCardForm();
    await pressButton('Save');
    await pressButton('Back');

    const { fileName, text } = await exportCsvFile(services);

    expect(fileName).toBe('cards-2026-12-31.csv');
    expect(text).toContain(',12.50,2026-12-31,');
  });
});
