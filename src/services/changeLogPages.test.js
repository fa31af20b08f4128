import { noop, range } from 'es-toolkit';

import { createFakeAsyncStorage } from '../../dev/fakeAsyncStorage';
import { EMPTY_PRODUCTION, importSchedule } from '../../dev/testing/revisions';
import {
  STANDARD_TIMES,
  createCallSheet,
  createExtractedDay,
  createExtractedDays,
  createSchedule,
} from '../../dev/testing/schedules';
import { addDaysToIsoDate } from '../domain/dates';
import { createStorageService } from './storage';

let asyncStorage, storage;

const listKeys = () => Object.keys(asyncStorage.getEntries());
const reloadProduction = async () => (await createStorageService(asyncStorage).load()).productions[0];

beforeEach(async () => {
  asyncStorage = createFakeAsyncStorage();
  storage = createStorageService(asyncStorage);
  await storage.load();
});

describe('a change log with two entries to a page', () => {
  const reloadEntryIds = async () => (await reloadProduction()).changeLog.map(({ id }) => id);

  function saveEntries(entryIds) {
    const changeLog = entryIds.map((id) => ({ id, changes: [{ newValue: 'x'.repeat(20_000) }] }));
    return storage.saveProduction({ id: 'p1', changeLog });
  }

  async function saveWithFailedCommit() {
    await saveEntries(['a']);
    asyncStorage.failAfterWrites(1);
    await saveEntries(['a', 'b']).catch(noop);
    asyncStorage.setWriteFailure(false);
  }

  test('can exceed the size limit of a value', async () => {
    await saveEntries(range(61));

    expect(await reloadEntryIds()).toEqual(range(61));
  });

  test('has no page written a second time, even after a restart', async () => {
    await saveEntries(['a', 'b']);
    await storage.load();

    await saveEntries(['a', 'b', 'c']);

    expect(asyncStorage.getWrittenKeys()).toEqual([
      'callslate/changeLog/p1/a:b:2',
      'callslate/production/p1',
      'callslate/production/p1',
    ]);
  });

  test('is unchanged when a page is written and the production is not', async () => {
    await saveWithFailedCommit();

    expect(await reloadEntryIds()).toEqual(['a']);
  });

  test('loses an uncommitted page at the next load', async () => {
    await saveWithFailedCommit();

    await storage.load();

    expect(listKeys()).toEqual(['callslate/production/p1']);
  });

  test('omits an undone entry that was on a page', async () => {
    await saveEntries(['a', 'b', 'c']);

    await saveEntries(['a', 'c']);

    expect(await reloadEntryIds()).toEqual(['a', 'c']);
  });

  test('opens without a page that the system has lost', async () => {
    await saveEntries(['a', 'b', 'c']);

    await asyncStorage.multiRemove(['callslate/changeLog/p1/a:b:2']);

    expect(await reloadEntryIds()).toEqual(['c']);
  });

  test('is removed with its production', async () => {
    await saveEntries(['a', 'b']);

    await storage.removeProduction('p1');

    expect(listKeys()).toEqual([]);
  });
});

describe('a 150-day job with scenes, 15 schedules and a nightly call sheet', () => {
  const DAY_COUNT = 150;

  function createDetails(firstSceneNumber) {
    const description = 'INT. HARBOUR OFFICE - DAY. Morwenna tells Jago that the boat is not coming back';
    return {
      scenes: range(firstSceneNumber, firstSceneNumber + 8).map((number) => ({
        number: String(number),
        description,
        castNumbers: ['1', '4', '12'],
        pages: '1 2/8',
      })),
      evidence: { myCall: { confidence: 0.9, reason: 'department_row', pageNumber: 2, sourceText: 'x'.repeat(60) } },
    };
  }

  /** Each night brings a call sheet, and every tenth a schedule that pushes all remaining days by one. */
  function listPaperwork(dayNumber) {
    const date = addDaysToIsoDate('2027-06-07', dayNumber + Math.floor((dayNumber - 1) / 10));
    const callSheet = createCallSheet(
      createExtractedDay(dayNumber, date, {
        ...createDetails(dayNumber * 8 + 1),
        unitCall: '08:00',
        myCall: '07:30',
        wrap: '19:00',
        unitBase: 'North Quay car park, Harbour Road, Falmouth',
        notes: 'x'.repeat(400),
      }),
    );
    const remainingDays = createExtractedDays(dayNumber, DAY_COUNT, date, STANDARD_TIMES);
    const schedule = createSchedule(remainingDays.map((day) => ({ ...day, ...createDetails(day.dayNumber * 8) })));
    return { today: addDaysToIsoDate(date, -1), schedules: dayNumber % 10 === 1 ? [schedule, callSheet] : [callSheet] };
  }

  let production = EMPTY_PRODUCTION;

  beforeAll(() => {
    for (const { today, schedules } of range(1, DAY_COUNT + 1).map(listPaperwork)) {
      for (const schedule of schedules) production = importSchedule(production, schedule, { today });
    }
  });

  beforeEach(() => storage.saveProduction(production));

  test('keeps every day', async () => {
    expect((await reloadProduction()).days).toHaveLength(150);
  });

  test('keeps a change log entry for every import after the first', async () => {
    expect((await reloadProduction()).changeLog).toHaveLength(164);
  });

  test('keeps a logged note whole', async () => {
    const [{ changes }] = (await reloadProduction()).changeLog;

    expect(changes.find(({ field }) => field === 'notes').newValue).toHaveLength(400);
  });

  test('takes under 1.1 MB in all', () => {
    expect(asyncStorage.getUsedBytes()).toBeLessThan(1_100_000);
  });

  test('stores no value over 650 kB', () => {
    const valueLengths = Object.values(asyncStorage.getEntries()).map((value) => value.length);

    expect(Math.max(...valueLengths)).toBeLessThan(650_000);
  });
});
