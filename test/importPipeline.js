// Runs the steps of a CSV import without its screen.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { convertTable } from '../src/features/csvImport/convertTable';
import { createImportedCards } from '../src/features/csvImport/createImportedCards';
import { matchColumns } from '../src/features/csvImport/matchColumns';
import { planImport } from '../src/features/csvImport/planImport';
import { readTable } from '../src/features/csvImport/readTable';
import { BUILT_IN_PROFILES } from '../src/features/feeProfiles/builtInProfiles';

export const DEFAULT_ANSWERS = {
  sport: 'Hockey',
  condition: 'Raw-Played',
  purchasePrice: '1.00',
  purchaseDate: '2026-01-01',
  saleDate: '2027-01-01',
};

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');
}

/** Resolves like `promise`, which waits on fake timers. */
export async function runWithTimers(promise) {
  const [result] = await Promise.all([promise, jest.runAllTimersAsync()]);
  return result;
}

/** `csv` is a file's text or an array of its lines. Resolves to `{ table }` or `{ refusal }`. */
export function readCsv(csv) {
  return runWithTimers(readTable([csv].flat().join('\n')));
}

export async function planCsv(csv, { answers = DEFAULT_ANSWERS, storedCards = [] } = {}) {
  const { table } = await readCsv(csv);
  const conversion = await convertTable({
    table,
    columns: matchColumns(table),
    decimalSeparator: answers.decimalSeparator,
    dateOrder: answers.dateOrder,
    storedCards,
    feeProfiles: BUILT_IN_PROFILES,
  });
  return planImport(conversion, answers);
}

/** Resolves to the plan for `csv` and its `cards`. `answers` override DEFAULT_ANSWERS. */
export async function importCsv(csv, { answers: answerOverrides, storedCards } = {}) {
  const answers = { ...DEFAULT_ANSWERS, ...answerOverrides };
  const plan = await planCsv(csv, { answers, storedCards });
  return { ...plan, cards: await createImportedCards(plan, answers) };
}
