import { range } from 'es-toolkit';
import { EMPTY_PRODUCTION, createProductionFrom, importSchedule } from '../../../dev/testing/revisions';
import {
  STANDARD_TIMES,
  createCallSheet,
  createDay2CallSheet,
  createDay2Schedule,
  createExtractedDay,
  createExtractedDays,
  createScenes,
  createSchedule,
} from '../../../dev/testing/schedules';
import { addDaysToIsoDate } from '../dates';
import { getShootDays } from '../shootDays';
import { appendLogEntry, compactPastDays } from './compaction';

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

test('keeps a 150-day job with scenes, 15 schedules and a nightly call sheet under 650 kB', () => {
  let production = EMPTY_PRODUCTION;
  let maxLength = 0;

  for (const { today, schedules } of range(1, DAY_COUNT + 1).map(listPaperwork)) {
    for (const schedule of schedules) {
      production = importSchedule(production, schedule, { today });
      maxLength = Math.max(maxLength, JSON.stringify(production).length);
    }
  }

  expect(getShootDays(production)).toHaveLength(150);
  expect(maxLength).toBeLessThan(650_000);
});

test('changes no value of a past day', () => {
  const { days } = createProductionFrom(
    createDay2Schedule({ ...STANDARD_TIMES, scenes: createScenes('12') }),
    createDay2CallSheet({ scenes: createScenes('14') }),
  );

  expect(getShootDays({ days: compactPastDays(days, '2027-06-09') })).toEqual(getShootDays({ days }));
});

test('shortens a long logged value without splitting an emoji', () => {
  const [entry] = appendLogEntry([], { changes: [{ oldValue: 3, newValue: '🎬'.repeat(200) }] });

  expect(entry.changes).toEqual([{ oldValue: 3, newValue: `${'🎬'.repeat(160)}…` }]);
});

test('drops the oldest entries of a full log', () => {
  const changeLog = ['first', 'second', 'third'].map((id) => ({ id, changes: ['x'.repeat(90_000)] }));

  expect(appendLogEntry(changeLog, { id: 'fourth', changes: [] }).map(({ id }) => id)).toEqual([
    'second',
    'third',
    'fourth',
  ]);
});
