import { formatInteger } from '../../utils/formatText';

/** @typedef {{ title: string, message: string }} Refusal Why a file is not read, and the remedy. */

const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_CARD_COUNT = 50000;

export const REFUSALS = {
  empty: {
    title: 'This file is empty',
    message: 'Save your spreadsheet as CSV again, then choose the new file.',
  },
  noRows: {
    title: 'This file has no cards',
    message: 'It has column names but no rows under them. Save the sheet that holds your cards.',
  },
  noHeader: {
    title: 'This file has no column names',
    message: 'Choose a CSV file whose first row names each column, such as Player and Cost.',
  },
  notCsv: {
    title: "This isn't a CSV file",
    message: 'In Excel, Numbers or Google Sheets, save your cards as CSV, then choose that file.',
  },
  notUtf8: {
    title: "This file isn't UTF-8 text",
    message: 'Some letters would come out wrong. Save it as "CSV UTF-8", then choose the new file.',
  },
  tooLarge: {
    title: `This file is over ${MAX_FILE_MEGABYTES} MB`,
    message: 'Split it into smaller CSV files and import them one at a time.',
  },
  tooManyCards: {
    title: `This file has over ${formatInteger(MAX_CARD_COUNT)} cards`,
    message: 'Split it into smaller files and import them one at a time.',
  },
  unreadable: {
    title: "Couldn't open this file",
    message: "If it's in cloud storage, download it to this phone first, then choose it again.",
  },
};

export function createQuoteRefusal(rowNumber) {
  return {
    title: `Row ${rowNumber} has a stray quotation mark`,
    message: 'The rows after it would run together. Remove the mark, then choose the file again.',
  };
}
