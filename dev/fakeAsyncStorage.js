const ANDROID_DATABASE_BYTES = 6 * 1024 * 1024;
const ANDROID_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

const countBytes = (text = '') => new TextEncoder().encode(text).length;

/**
 * An in-memory AsyncStorage with Android's limits: the database holds 6 MB, and a value over 2 MB can be written but
 * not read back.
 */
export function createFakeAsyncStorage(initialEntries = {}) {
  const values = new Map(Object.entries(initialEntries));
  const writtenKeys = [];
  let usedBytes = countBytes([...values.values()].join(''));
  let capacityBytes = ANDROID_DATABASE_BYTES;
  let isReadFailing = false;
  let remainingWriteCount = Infinity;
  let readBarrier = null;

  async function beginRead() {
    await readBarrier;
    if (isReadFailing) throw new Error('Injected read failure');
  }

  function readValue(key) {
    if (countBytes(values.get(key)) > ANDROID_READABLE_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return values.get(key) ?? null;
  }

  function beginWrite(key) {
    if (remainingWriteCount <= 0) throw new Error(`Injected write failure: key=${key}`);
    remainingWriteCount -= 1;
    writtenKeys.push(key);
  }

  return {
    async getAllKeys() {
      await beginRead();
      return [...values.keys()];
    },
    async multiGet(keys) {
      await beginRead();
      return keys.map((key) => [key, readValue(key)]);
    },
    async setItem(key, value) {
      const nextUsedBytes = usedBytes - countBytes(values.get(key)) + countBytes(value);
      if (nextUsedBytes > capacityBytes) throw new Error('database or disk is full');
      beginWrite(key);
      values.set(key, value);
      usedBytes = nextUsedBytes;
    },
    /** Not atomic, as on iOS: an injected failure can leave some of `keys` in place. */
    async multiRemove(keys) {
      for (const key of keys) {
        beginWrite(key);
        usedBytes -= countBytes(values.get(key));
        values.delete(key);
      }
    },

    getEntries: () => Object.fromEntries(values),
    getUsedBytes: () => usedBytes,
    /** Returns the key of every write and removal so far, in order. */
    getWrittenKeys: () => [...writtenKeys],
    setCapacity(byteCount = ANDROID_DATABASE_BYTES) {
      capacityBytes = byteCount;
    },
    setReadFailure(isFailing) {
      isReadFailing = isFailing;
    },
    setWriteFailure(isFailing) {
      remainingWriteCount = isFailing ? 0 : Infinity;
    },
    /** Lets `writeCount` more writes succeed, then fails every write until `setWriteFailure(false)`. */
    failAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    /** Blocks reads until the returned function is called. */
    pauseReads() {
      let resumeReads;
      readBarrier = new Promise((resolve) => {
        resumeReads = resolve;
      });
      return resumeReads;
    },
  };
}
