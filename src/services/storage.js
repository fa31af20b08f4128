import { difference, isPlainObject, noop } from 'es-toolkit';

import { AppError } from '../domain/AppError';
import { paginateChangeLog } from './changeLogPages';

const FORMAT_VERSION = 1;

/** Android accepts a value of about 2 MB and then cannot read it, so larger values are refused well below that. */
const MAX_VALUE_BYTES = 1024 * 1024;

const KEY_PREFIX = 'callslate/';
const PROFILE_KEY = `${KEY_PREFIX}profile`;
const FREE_SYNC_KEY = `${KEY_PREFIX}freeSync`;
const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;
const PRODUCTION_KEY_PREFIX = `${KEY_PREFIX}production/`;
const PAGE_KEY_PREFIX = `${KEY_PREFIX}changeLog/`;

const getProductionKey = (productionId) => `${PRODUCTION_KEY_PREFIX}${productionId}`;
const getPageKeyPrefix = (productionId) => `${PAGE_KEY_PREFIX}${productionId}/`;
const getJournalKeyPrefix = (productionId) => `${KEY_PREFIX}journal/${productionId}/`;
const filterByPrefix = (keys, prefix) => [...keys].filter((key) => key.startsWith(prefix));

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

/** A page that the system has lost must not lock the user out of the production's days. */
function joinChangeLog({ changeLogPageKeys, ...production }, records) {
  const pagedEntries = changeLogPageKeys.flatMap((key) => records.get(key)?.entries ?? []);
  return { ...production, changeLog: [...pagedEntries, ...production.changeLog] };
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
  let storedPageKeys = [];

  async function listKeys(prefix) {
    return filterByPrefix(await asyncStorage.getAllKeys(), prefix);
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

  /** Removes the stored pages under `prefix` other than `usedKeys`. After a failure, the next `load` removes them. */
  async function removeUnusedPages(prefix, usedKeys) {
    const unusedKeys = difference(filterByPrefix(storedPageKeys, prefix), usedKeys);
    if (unusedKeys.length === 0) return;
    storedPageKeys = difference(storedPageKeys, unusedKeys);
    await asyncStorage.multiRemove(unusedKeys).catch(noop);
  }

  /** Resolves to `{ profile, freeSync, entitlement, productions }`; a record that was never saved is null. */
  async function load() {
    hasLoaded = false;
    const records = await readRecords(KEY_PREFIX);
    const productionRecords = filterByPrefix(records.keys(), PRODUCTION_KEY_PREFIX).map((key) => records.get(key));
    const productions = productionRecords.map((record) => joinChangeLog(record, records));
    hasLoaded = true;

    storedPageKeys = filterByPrefix(records.keys(), PAGE_KEY_PREFIX);
    const usedPageKeys = productionRecords.flatMap((record) => record.changeLogPageKeys);
    await removeUnusedPages(PAGE_KEY_PREFIX, usedPageKeys);
    return {
      profile: records.get(PROFILE_KEY) ?? null,
      freeSync: records.get(FREE_SYNC_KEY) ?? null,
      entitlement: records.get(ENTITLEMENT_KEY) ?? null,
      productions,
    };
  }

  /**
   * A change log has no size limit, so each full page of it is written once, under its own key. A page counts only when
   * the production's record lists it, which makes the write of that record the one that commits everything.
   */
  async function saveProduction(production) {
    const { pages, latestEntries } = paginateChangeLog(production.changeLog);
    const pageKeyPrefix = getPageKeyPrefix(production.id);
    const getPageKey = (page) => `${pageKeyPrefix}${page.id}`;
    for (const page of pages.filter((candidate) => !storedPageKeys.includes(getPageKey(candidate)))) {
      await writeRecord(getPageKey(page), { entries: page.entries });
      storedPageKeys.push(getPageKey(page));
    }

    const changeLogPageKeys = pages.map(getPageKey);
    await writeRecord(getProductionKey(production.id), { ...production, changeLog: latestEntries, changeLogPageKeys });
    await removeUnusedPages(pageKeyPrefix, changeLogPageKeys);
  }

  async function removeProduction(productionId) {
    await clearJournal(productionId);
    await removeRecord(getProductionKey(productionId));
    await removeUnusedPages(getPageKeyPrefix(productionId), []);
  }

  return {
    load,
    saveProfile: (profile) => writeRecord(PROFILE_KEY, profile),
    saveFreeSync: (freeSync) => writeRecord(FREE_SYNC_KEY, freeSync),
    saveEntitlement: (entitlement) => writeRecord(ENTITLEMENT_KEY, entitlement),
    removeEntitlement: () => removeRecord(ENTITLEMENT_KEY),
    saveProduction,
    removeProduction,

    /** Records one event link of a sync in progress, at a cost that does not depend on the size of the production. */
    appendToJournal: (productionId, link) =>
      writeRecord(`${getJournalKeyPrefix(productionId)}${link.itemKey}/${link.eventId}`, link),
    readJournal: async (productionId) => [...(await readRecords(getJournalKeyPrefix(productionId))).values()],
    clearJournal,
  };
}
