/**
 * @typedef {object} ActivityEntry
 * @property {import('../cards/cardModel').ActivityEvent} event
 * @property {import('../cards/cardModel').Card} card
 */
import groupBy from 'lodash/groupBy';
import { formatIsoDate, parseDate } from '../../utils/dates';

export const MAX_ENTRY_COUNT = 50;

/** Inserts `entry` into `entries`, which are newest first, after those with an equal timestamp. */
function insertEntry(entries, entry) {
  const olderIndex = entries.findIndex(({ event }) => event.at < entry.event.at);
  entries.splice(olderIndex === -1 ? entries.length : olderIndex, 0, entry);
}

/**
 * Returns the newest `maxCount` events of `cards`, newest first, in one pass. `cards` are in
 * insertion order. For equal timestamps, the later card and then its later event comes first.
 *
 * @returns {ActivityEntry[]}
 */
export function findRecentActivity(cards, maxCount = MAX_ENTRY_COUNT) {
  const entries = [];
  let cutoffTimestamp = '';
  for (let cardIndex = cards.length - 1; cardIndex >= 0; cardIndex--) {
    const card = cards[cardIndex];
    for (let eventIndex = card.events.length - 1; eventIndex >= 0; eventIndex--) {
      const event = card.events[eventIndex];
      if (event.at > cutoffTimestamp) {
        insertEntry(entries, { event, card });
      }
      if (entries.length > maxCount) {
        cutoffTimestamp = entries.pop().event.at;
      }
    }
  }
  return entries;
}

/** Groups `entries` by local date as `{ date, entries }`, and keeps their order. */
export function groupEntriesByDay(entries) {
  const entriesByDate = groupBy(entries, ({ event }) => formatIsoDate(parseDate(event.at)));
  return Object.entries(entriesByDate).map(([date, dayEntries]) => ({ date, entries: dayEntries }));
}
