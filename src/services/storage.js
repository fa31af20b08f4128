import { isPlainObject } from 'es-toolkit';

import { AppError } from '../domain/AppError';

const FORMAT_VERSION = 1;

/** Android accepts a value of about 2 MB and then cannot read it, so larger values are refused well below that. */
const MAX_VALUE_BYTES = 1024 * 1024;

const KEY_PREFIX = 'callslate/';
const PROFILE_KEY = `${KEY_PREFIX}profile`;
const FREE_SYNC_KEY = `${KEY_PREFIX}freeSync`;
const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;
const PRODUCTION_KEY_PREFIX = `${KEY_PREFIX}production/`;

const getProductionKey = (productionId) => `${PRODUCTION_KEY_PREFIX}${productionId}`;
const getJournalKeyPrefix = (productionId) => `${KEY_PREFIX}journal/${productionId}/`;

function serializeValue(key, data) {
  const value = JSON.stringify({ formatVersion: FORMAT_VERSION, data });
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new AppError('storage_value_too_large', `key=${key} byteCount=${byteCount} exceeds ${MAX_VALUE_BYTES}`);
  }
  return value;
}

function parseValue(key, value) {
  const { formatVersion, data } = JSON.parse(value);
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError('storage_newer_version', `key=${key} formatVersion=${formatVersion} exceeds ${FORMAT_VERSION}`);
  }
  if (formatVersion !== FORMAT_VERSION || !isPlainObject(data)) {
    throw new AppError('storage_unreadable', `key=${key} does not hold a record of formatVersion=${FORMAT_VERSION}`);
  }
  return data;
}

async function runWithErrorCode(code, operation) {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof AppError ? error : new AppError(code, `AsyncStorage failed: ${error.message}`);
  }
}

/**
 * Stores each record under its own key, with its format version. Productions are found by key prefix, so there is no
 * index. Every write is refused until `load` has succeeded, so that defaults can never replace data that was not read.
 */
export function createStorageService(asyncStorage) {
  let hasLoaded = false;

  async function listKeys(prefix) {
    return (await asyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  function readRecords(prefix) {
    return runWithErrorCode('storage_unreadable', async () => {
      const keys = await listKeys(prefix);
      const entries = keys.length > 0 ? await asyncStorage.multiGet(keys) : [];
      return new Map(entries.map(([key, value]) => [key, parseValue(key, value)]));
    });
  }

  async function runWrite(operation) {
    if (!hasLoaded) throw new AppError('storage_write_failed', 'Writes are blocked until load() has succeeded');
    await runWithErrorCode('storage_write_failed', operation);
  }

  const writeRecord = (key, data) => runWrite(() => asyncStorage.setItem(key, serializeValue(key, data)));
  const removeRecord = (key) => runWrite(() => asyncStorage.multiRemove([key]));

  function clearJournal(productionId) {
    return runWrite(async () => {
      const keys = await listKeys(getJournalKeyPrefix(productionId));
      if (keys.length > 0) await asyncStorage.multiRemove(keys);
    });
  }

  return {
    /** Resolves to `{ profile, freeSync, entitlement, productions }`; a record that was never saved is null. */
    async load() {
      hasLoaded = false;
      const records = await readRecords(KEY_PREFIX);
      hasLoaded = true;
      return {
        profile: records.get(PROFILE_KEY) ?? null,
        freeSync: records.get(FREE_SYNC_KEY) ?? null,
        entitlement: records.get(ENTITLEMENT_KEY) ?? null,
        productions: [...records].filter(([key]) => key.startsWith(PRODUCTION_KEY_PREFIX)).map(([, data]) => data),
      };
    },
    saveProfile: (profile) => writeRecord(PROFILE_KEY, profile),
    saveFreeSync: (freeSync) => writeRecord(FREE_SYNC_KEY, freeSync),
    saveEntitlement: (entitlement) => writeRecord(ENTITLEMENT_KEY, entitlement),
    removeEntitlement: () => removeRecord(ENTITLEMENT_KEY),
    saveProduction: (production) => writeRecord(getProductionKey(production.id), production),
    async removeProduction(productionId) {
      await clearJournal(productionId);
      await removeRecord(getProductionKey(productionId));
    },

    /** Records one event link of a sync in progress, at a cost that does not depend on the size of the production. */
    appendToJournal: (productionId, link) =>
      writeRecord(`${getJournalKeyPrefix(productionId)}${link.itemKey}/${link.eventId}`, link),
    readJournal: async (productionId) => [...(await readRecords(getJournalKeyPrefix(productionId))).values()],
    clearJournal,
  };
}
