import { readTable } from './readTable';
import { MAX_FILE_BYTES, REFUSALS } from './refusals';

const TEXT_FILE_NAME = /\.(csv|tsv|tab|txt)$/i;
// Zip (Excel and Numbers workbooks), PDF, HTML or XML, and JSON or RTF.
const OTHER_FORMAT_SIGNATURE = /^(PK\p{Cc}{2}|%PDF|\s*<[?!a-z]|\s*(\[\s*)?\{)/iu;
const SIGNATURE_LENGTH = 16;

function findTextRefusal(text, fileName) {
  const signature = text.slice(0, SIGNATURE_LENGTH);
  // The picker reports no size for some files.
  if (text.length > MAX_FILE_BYTES) {
    return REFUSALS.tooLarge;
  }
  if (OTHER_FORMAT_SIGNATURE.test(signature)) {
    return REFUSALS.notCsv;
  }
  // ASCII saved as UTF-16 without a byte-order mark is valid UTF-8 in which every other byte is 0.
  if (text.includes('\uFFFD') || signature.includes('\0')) {
    return TEXT_FILE_NAME.test(fileName) ? REFUSALS.notUtf8 : REFUSALS.notCsv;
  }
  return null;
}

/**
 * Reads a picked `file` as a table. `batchOptions` are those of mapInBatches.
 *
 * @returns {Promise<{ table: import('./readTable').Table } | { refusal: import('./refusals').Refusal }>}
 */
export async function readImportFile(documentPicker, file, batchOptions) {
  if (file.size > MAX_FILE_BYTES) {
    return { refusal: REFUSALS.tooLarge };
  }
  const text = await documentPicker.readText(file);
  const refusal = findTextRefusal(text, file.name ?? '');
  return refusal ? { refusal } : readTable(text, batchOptions);
}
