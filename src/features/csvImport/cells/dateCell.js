import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import memoize from 'lodash/memoize';
import { formatIsoDate, getToday, parseDate } from '../../../utils/dates';

export const DateOrder = { MonthFirst: 'monthFirst', DayFirst: 'dayFirst' };

// `shape` matches the result of simplifyDate. The patterns are those of date-fns.
const DATE_SPELLINGS = [
  { shape: /^\d{4} \d\d? \d\d?$/, pattern: 'yyyy M d' },
  { shape: /^\d\d? \d\d? \d{4}$/, pattern: 'M d yyyy', dayFirstPattern: 'd M yyyy' },
  { shape: /^\d\d? \d\d? \d\d$/, pattern: 'M d yy', dayFirstPattern: 'd M yy' },
  { shape: /^[a-z]{3,} \d\d? \d{4}$/, pattern: 'MMMM d yyyy' },
  { shape: /^[a-z]{3,} \d\d? \d\d$/, pattern: 'MMMM d yy' },
  { shape: /^\d\d? [a-z]{3,} \d{4}$/, pattern: 'd MMMM yyyy' },
  { shape: /^\d\d? [a-z]{3,} \d\d$/, pattern: 'd MMMM yy' },
  { shape: /^\d{4} [a-z]{3,} \d\d?$/, pattern: 'yyyy MMMM d' },
  { shape: /^\d{8}$/, pattern: 'yyyyMMdd' },
];

// A spreadsheet's day number, which it saves for a date cell that has no date format.
const SERIAL_DATE = /^[34]\d{4}$/;
const SERIAL_DATE_EPOCH = '1899-12-30';
const MIN_DATE = '1900-01-01';

/** Turns "Mon, Sept. 7th 2026 10:15" into "sep 7 2026". */
function simplifyDate(text) {
  return text
    .toLowerCase()
    .replace(/(t|,? (at )?)\d\d?:\d\d.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
}

function parseWithPattern(dateText, pattern) {
  const dateObject = parse(dateText, pattern, new Date());
  const date = isValid(dateObject) ? formatIsoDate(dateObject) : '';
  return date >= MIN_DATE ? date : null;
}

// Dates repeat across rows, and date-fns parses far more slowly than a Map looks up.
const parseSpelling = memoize((dateText, { pattern, dayFirstPattern }) => {
  const monthFirst = parseWithPattern(dateText, pattern);
  const dayFirst = dayFirstPattern ? parseWithPattern(dateText, dayFirstPattern) : monthFirst;
  return monthFirst || dayFirst ? { monthFirst, dayFirst } : null;
});

/**
 * Returns the date that `text` means in each DateOrder, or null if it is a date in neither.
 *
 * @returns {{ monthFirst: string | null, dayFirst: string | null } | null}
 */
export function parseDateCandidates(text) {
  const dateText = simplifyDate(text);
  if (SERIAL_DATE.test(dateText)) {
    const date = formatIsoDate(addDays(parseDate(SERIAL_DATE_EPOCH), Number(dateText)));
    return { monthFirst: date, dayFirst: date };
  }
  const spelling = DATE_SPELLINGS.find(({ shape }) => shape.test(dateText));
  return spelling ? parseSpelling(dateText, spelling) : null;
}

/**
 * Parses a date that is not in the future. Without `dateOrder` it takes the earlier reading, so no
 * row is reported for an order that the user has yet to choose.
 *
 * @returns {{ value: string } | { error: string }}
 */
export function parseDateCell(text, dateOrder) {
  const candidates = parseDateCandidates(text);
  if (candidates === null) {
    return { error: 'is not a date' };
  }
  const date = candidates[dateOrder] ?? Object.values(candidates).filter(Boolean).sort()[0];
  return date > getToday() ? { error: 'is in the future' } : { value: date };
}
