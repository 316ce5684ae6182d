import { runWithTimers } from '../../../test/importPipeline';
import { readImportFile } from './readImportFile';
import { REFUSALS } from './refusals';

const CSV_TEXT = 'Player,Cost\nL. Muñoz,64\n';

function readFileContent(content, name = 'cards.csv') {
  const documentPicker = { readText: async () => content.toString() };
  return runWithTimers(readImportFile(documentPicker, { name, size: null }));
}

test.each([
  ['no bytes', 'empty', ''],
  ['only a byte-order mark and separators', 'empty', '\uFEFF,,,\r\n'],
  ['only a header', 'noRows', 'Player,Cost\n'],
  ['no header', 'noHeader', 'J. Rivera,12.50\nL. Muñoz,64\n'],
  ['Windows-1252 text', 'notUtf8', Buffer.from(CSV_TEXT, 'latin1')],
  ['UTF-16 text', 'notUtf8', Buffer.from(`\uFEFF${CSV_TEXT}`, 'utf16le')],
  ['UTF-16 text without a byte-order mark', 'notUtf8', Buffer.from('Player\nA', 'utf16le')],
  ['a renamed workbook', 'notCsv', 'PK\u0003\u0004\u0014\u0000'],
  ['a PDF', 'notCsv', '%PDF-1.7\n'],
  ['a web page', 'notCsv', '<!DOCTYPE html>\n<p>Sign in, please</p>'],
  ['JSON', 'notCsv', '[\n  { "player": "A", "cost": 1 }\n]'],
  ['over 20 MB of unreported size', 'tooLarge', 'a'.repeat(21 * 1024 * 1024)],
  ['60,000 rows', 'tooManyCards', `Player,Cost\n${'A,1\n'.repeat(60000)}`],
])('refuses %s as %s', async (title, refusalName, content) => {
  expect(await readFileContent(content)).toEqual({ refusal: REFUSALS[refusalName] });
});

test('refuses a photo as not CSV', async () => {
  const result = await readFileContent(Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'card.jpg');

  expect(result).toEqual({ refusal: REFUSALS.notCsv });
});

test('refuses a file over 20 MB without reading it', async () => {
  const documentPicker = { readText: jest.fn() };

  const result = await readImportFile(documentPicker, { size: 20 * 1024 * 1024 + 1 });

  expect(result).toEqual({ refusal: REFUSALS.tooLarge });
  expect(documentPicker.readText).not.toHaveBeenCalled();
});

test('reads CSV text from a file without a name', async () => {
  const { table } = await readFileContent(CSV_TEXT, null);

  expect(table.rows).toEqual([{ rowNumber: 2, cells: ['L. Muñoz', '64'] }]);
});
