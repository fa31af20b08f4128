import { noop } from 'es-toolkit';

import { createFakeAsyncStorage } from '../../dev/fakeAsyncStorage';
import { createStorageService } from './storage';

const PRODUCTION = { id: 'p1', changeLog: [] };
const LINK = { itemKey: 'day:d1', eventId: 'event-1' };

function createStorage(entries) {
  const asyncStorage = createFakeAsyncStorage(entries);
  return { asyncStorage, storage: createStorageService(asyncStorage) };
}

async function createLoadedStorage() {
  const { asyncStorage, storage } = createStorage();
  await storage.load();
  return { asyncStorage, storage };
}

describe('load', () => {
  test('ignores keys of other libraries', async () => {
    const { storage } = createStorage({ 'other/key': 'not JSON' });

    expect(await storage.load()).toEqual({ profile: null, freeSync: null, entitlement: null, productions: [] });
  });

  test('returns what was saved', async () => {
    const { storage } = await createLoadedStorage();
    await storage.saveProfile({ installId: 'i1' });
    await storage.saveFreeSync({ productionId: 'p1' });
    await storage.saveEntitlement({ active: true });
    await storage.saveProduction({ ...PRODUCTION, name: '"Été"\n🎬' });

    expect(await storage.load()).toEqual({
      profile: { installId: 'i1' },
      freeSync: { productionId: 'p1' },
      entitlement: { active: true },
      productions: [{ ...PRODUCTION, name: '"Été"\n🎬' }],
    });
  });

  test.each(['', '{"formatVersion":1,"da', 'null', '[]', '{"data":{}}', '{"formatVersion":1,"data":null}'])(
    'rejects the value %j as unreadable',
    async (value) => {
      const { storage } = createStorage({ 'callslate/production/p1': value });

      await expect(storage.load()).rejects.toMatchObject({ code: 'storage_unreadable' });
    },
  );

  test('rejects a newer format version, even under an unknown key', async () => {
    const { storage } = createStorage({ 'callslate/crew': '{"formatVersion":2}' });

    await expect(storage.load()).rejects.toMatchObject({ code: 'storage_newer_version' });
  });
});

describe('writes', () => {
  test('store a production under one key, with the format version', async () => {
    const { asyncStorage, storage } = await createLoadedStorage();

    await storage.saveProduction(PRODUCTION);

    expect(asyncStorage.getEntries()).toEqual({
      'callslate/production/p1': '{"formatVersion":1,"data":{"id":"p1","changeLog":[],"changeLogPageKeys":[]}}',
    });
  });

  test('are refused before a load', async () => {
    const { storage } = createStorage();

    await expect(storage.saveProfile({})).rejects.toMatchObject({ code: 'storage_write_failed' });
  });

  test('are refused after a later load has failed', async () => {
    const { asyncStorage, storage } = await createLoadedStorage();
    asyncStorage.setReadFailure(true);
    await storage.load().catch(noop);

    await expect(storage.saveProfile({})).rejects.toMatchObject({ code: 'storage_write_failed' });
  });

  test('are refused above 1 MB of UTF-8', async () => {
    const { storage } = await createLoadedStorage();

    await expect(storage.saveProduction({ ...PRODUCTION, name: '€'.repeat(350_000) })).rejects.toMatchObject({
      code: 'storage_value_too_large',
    });
  });

  test('report a full database', async () => {
    const { asyncStorage, storage } = await createLoadedStorage();
    asyncStorage.setCapacity(10);

    await expect(storage.saveProduction(PRODUCTION)).rejects.toMatchObject({ code: 'storage_write_failed' });
  });
});

describe('journal', () => {
  test('is cleared for one production only', async () => {
    const { storage } = await createLoadedStorage();
    await storage.appendToJournal('p1', LINK);
    await storage.appendToJournal('p10', LINK);

    await storage.clearJournal('p1');

    expect([await storage.readJournal('p1'), await storage.readJournal('p10')]).toEqual([[], [LINK]]);
  });

  test('is removed with its production', async () => {
    const { asyncStorage, storage } = await createLoadedStorage();
    await storage.saveProduction(PRODUCTION);
    await storage.appendToJournal('p1', LINK);

    await storage.removeProduction('p1');

    expect(asyncStorage.getEntries()).toEqual({});
  });
});
