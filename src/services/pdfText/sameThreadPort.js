import { createTimeSlicer } from './timeSlice';

/**
 * Returns a message port that connects pdf.js's API to its worker code on one thread, since Hermes has no workers.
 * Messages are delivered in order as microtasks, which alone would freeze the UI, so delivery is time-sliced.
 */
export function createSameThreadPort() {
  const listeners = new Set();
  const yieldWhenDue = createTimeSlicer();
  let lastDelivery = Promise.resolve();

  async function deliverMessage(data) {
    await yieldWhenDue();
    listeners.forEach((listener) => listener({ data }));
  }

  return {
    postMessage(message) {
      // The worker empties `chunk` as soon as it has posted it. Nothing else needs a copy.
      const data = message.chunk ? { ...message, chunk: { ...message.chunk } } : message;
      lastDelivery = lastDelivery.finally(() => deliverMessage(data));
    },

    addEventListener(type, listener, { signal }) {
      listeners.add(listener);
      signal.addEventListener('abort', () => listeners.delete(listener));
    },
  };
}
