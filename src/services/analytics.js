import noop from 'lodash/noop';

const MAX_QUEUE_LENGTH = 50;

/** Creates the Analytics service, which posts event names to `url` and drops what it cannot send. */
export function createAnalytics(url) {
  const queue = [];
  let isSending = false;

  async function sendQueue() {
    isSending = true;
    while (queue.length > 0) {
      const body = JSON.stringify({ events: queue.splice(0) });
      await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body,
      }).catch(noop);
    }
    isSending = false;
  }

  return {
    track(name) {
      if (url && queue.length < MAX_QUEUE_LENGTH) {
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
