const YIELD_INTERVAL_MS = 50;

/**
 * Returns a message port that connects pdf.js's API to its worker code on one thread, since Hermes has no workers.
 * Messages are delivered in order as microtasks, with a timer every YIELD_INTERVAL_MS so that the UI can update.
 */
export function createSameThreadPort() {
  const listeners = new Set();
  let lastDelivery = Promise.resolve();
  let lastYieldTime = Date.now();

  async function deliverMessage(data) {
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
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
