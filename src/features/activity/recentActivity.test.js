import fc from 'fast-check';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { buildCardAddedAt } from '../../../test/activityBuilders';
import { buildCard, buildSoldCard } from '../../../test/builders';
import { setClock } from '../../../test/clock';
import { findRecentActivity, markDayBoundaries } from './recentActivity';

test('orders equal timestamps by later card, then by later event', () => {
  const cards = [buildSoldCard({ playerName: 'First' }), buildCard({ playerName: 'Second' })];

  const entries = findRecentActivity(cards);

  expect(entries.map(({ card, event }) => `${card.playerName} ${event.type}`)).toEqual([
    'Second Added',
    'First Sold',
    'First Added',
  ]);
});

test('equals a stable sort of all events, for timestamps in any order', () => {
  const eventArbitrary = fc.record({
    id: fc.uuid(),
    at: fc.nat(40).map((second) => new Date(second * 1000).toISOString()),
  });
  const cardArbitrary = fc
    .record({ events: fc.array(eventArbitrary, { minLength: 1 }) })
    .map(({ events }) => ({ events, updatedAt: maxBy(events, 'at').at }));
  const cardsArbitrary = fc.array(cardArbitrary, { maxLength: 30, size: 'max' });

  fc.assert(
    fc.property(cardsArbitrary, (cards) => {
      const allEvents = cards.flatMap((card) => card.events);
      const expectedEvents = sortBy(allEvents, 'at').reverse().slice(0, 50);

      expect(findRecentActivity(cards).map(({ event }) => event)).toEqual(expectedEvents);
    }),
    { seed: 2027 },
  );
});

test.each([
  [
    'America/Los_Angeles',
    [
      { isFirstOfDay: true, isLastOfDay: true },
      { isFirstOfDay: true, isLastOfDay: true },
    ],
  ],
  [
    'Australia/Sydney',
    [
      { isFirstOfDay: true, isLastOfDay: false },
      { isFirstOfDay: false, isLastOfDay: true },
    ],
  ],
])('groups by the local day in %s', (timeZone, expectedRows) => {
  setClock('2027-01-09T23:00:00', timeZone);
  const cards = [buildCardAddedAt('2027-01-09T02:00Z'), buildCardAddedAt('2027-01-09T10:00Z')];

  const rows = markDayBoundaries(findRecentActivity(cards));

  expect(rows).toMatchObject(expectedRows);
});
