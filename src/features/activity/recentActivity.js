/**
 * @typedef {object} ActivityEntry
 * @property {import('../cards/cardModel').ActivityEvent} event
 * @property {import('../cards/cardModel').Card} card
 */
import { getDateOfTimestamp } from '../../utils/dates';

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
    // No event is later than `updatedAt`, so most cards are skipped without reading `events`.
    if (card.updatedAt <= cutoffTimestamp) {
      continue;
    }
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

/** Adds `isFirstOfDay` and `isLastOfDay` to `entries`, by list position and local date. */
export function markDayBoundaries(entries) {
  const dates = entries.map(({ event }) => getDateOfTimestamp(event.at));
  return entries.map((entry, index) => ({
    ...entry,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}
