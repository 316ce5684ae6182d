import noop from 'lodash/noop';

/** The only values that the service sends. */
export const AnalyticsEvent = {
  CardAdded: 'card_added',
  CardEdited: 'card_edited',
  CardListed: 'card_listed',
  CardUnlisted: 'card_unlisted',
  CardDeleted: 'card_deleted',
  SaleConfirmed: 'sale_confirmed',
  SaleEdited: 'sale_edited',
  SaleReverted: 'sale_reverted',
  LotPriced: 'lot_priced',
};

const EVENT_NAMES = Object.values(AnalyticsEvent);
const MAX_QUEUE_LENGTH = 50;

/**
 * Creates the Analytics service, which posts AnalyticsEvent values to `url`, one request at a time.
 * It drops any other name, what it cannot send, and everything when `url` is null.
 */
export function createAnalytics(url) {
  const queue = [];
  let isSending = false;

  async function sendQueue() {
    isSending = true;
    while (queue.length > 0) {
      const body = JSON.stringify({ events: queue.splice(0) });
      await fetch(url, {
        method: 'POST',
        // A cookie would let the server link the requests of one device.
        credentials: 'omit',
        headers: { 'Content-Type': 'application/json' },
        body,
      }).catch(noop);
    }
    isSending = false;
  }

  return {
    track(name) {
      if (url && EVENT_NAMES.includes(name) && queue.length < MAX_QUEUE_LENGTH) {
        queue.push(name);
        if (!isSending) {
          sendQueue();
        }
      }
    },
    clearQueue() {
      queue.length = 0;
    },
  };
}
