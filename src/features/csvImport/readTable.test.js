import times from 'lodash/times';
import { readCsv, runWithTimers } from '../../../test/importPipeline';
import { readTable } from './readTable';

const createLongFile = () => ['Player,Cost', ...times(30000, (index) => `"Rivera, ${index}",1`)];

test('numbers rows as a spreadsheet does, across blank rows and line breaks in cells', async () => {
  const { table } = await readCsv(['Title', '', 'Player,Cost', '"Two', 'lines",1', ' ', 'B,2']);

  expect(table.rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

test.each([
  ['a separator line', 'sep=;'],
  ['export details', 'Name;Jo\nExported;2027-01-02'],
  ['group names', 'Card;;Purchase'],
  ['a title with commas', 'Bought, sold, held, traded, lost'],
])('finds the header below %s', async (title, preamble) => {
  const { table } = await readCsv([preamble, 'Player;Year;Cost', 'A;2019;1,50']);

  expect(table.headers).toEqual(['Player', 'Year', 'Cost']);
});

test('finds a header that has no known name', async () => {
  const { table } = await readCsv(['Meine Karten', 'Spieler;Preis', 'A. Kovač;1,50']);

  expect(table.headers).toEqual(['Spieler', 'Preis']);
});

test('reads mixed line ends', async () => {
  const { table } = await readCsv('Player,Cost\r\nA,1\nB,2\rC,3');

  expect(table.rows.map((row) => row.cells[0])).toEqual(['A', 'B', 'C']);
});

test('keeps the rows that span a chunk boundary', async () => {
  const { table } = await readCsv(createLongFile());

  expect(table.rows.map((row) => row.cells[0])).toEqual(
    times(30000, (index) => `Rivera, ${index}`),
  );
});

test('names the row of an unclosed quote', async () => {
  const { refusal } = await readCsv([...createLongFile(), '"Unclosed,1', 'B,2']);

  expect(refusal.title).toBe('Row 30002 has a stray quotation mark');
});

test('rejects once its signal is aborted', async () => {
  const promise = readTable(createLongFile().join('\n'), { signal: { aborted: true } });

  await expect(runWithTimers(promise)).rejects.toThrow('aborted');
});
