import times from 'lodash/times';
import { createAnalytics } from './analytics';

const ANALYTICS_URL = 'https://analytics.invalid/events';

let fetchMock;
let analytics;

/** Completes the pending requests and returns the event names of each request. */
async function readSentBatches() {
  await jest.runAllTimersAsync();
  return fetchMock.mock.calls.map(([, { body }]) => JSON.parse(body).events);
}

beforeEach(() => {
  fetchMock = jest.spyOn(global, 'fetch').mockResolvedValue({ ok: true });
  analytics = createAnalytics(ANALYTICS_URL);
});

test('posts the event name without cookies or any other data', () => {
  analytics.track('card_added', { playerName: 'J. Rivera' });

  expect(fetchMock).toHaveBeenCalledWith(ANALYTICS_URL, {
    method: 'POST',
    credentials: 'omit',
    headers: { 'Content-Type': 'application/json' },
    body: '{"events":["card_added"]}',
  });
});

test.each(['J. Rivera', 'card_added J. Rivera', { name: 'card_added' }, undefined])(
  'drops the unlisted name %j',
  async (name) => {
    analytics.track(name);

    expect(await readSentBatches()).toEqual([]);
  },
);

test('sends nothing when the URL is null', async () => {
  createAnalytics(null).track('card_added');

  expect(await readSentBatches()).toEqual([]);
});

test('batches the events that are tracked during a request', async () => {
  analytics.track('card_added');
  analytics.track('card_listed');
  analytics.track('sale_confirmed');

  expect(await readSentBatches()).toEqual([['card_added'], ['card_listed', 'sale_confirmed']]);
});

test('queues at most 50 events', async () => {
  times(80, () => analytics.track('card_added'));

  const [, queuedBatch] = await readSentBatches();
  expect(queuedBatch).toHaveLength(50);
});

test('drops the events of a failed request and sends later ones', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));

  analytics.track('card_added');
  analytics.track('card_listed');

  expect(await readSentBatches()).toEqual([['card_added'], ['card_listed']]);
});

test('clearQueue drops the unsent events', async () => {
  analytics.track('card_added');
  analytics.track('card_listed');

  analytics.clearQueue();

  expect(await readSentBatches()).toEqual([['card_added']]);
});
