import { createProductionFrom, getDayId, importSchedule } from '../../../dev/testing/revisions';
import {
  STANDARD_TIMES,
  createDay2CallSheet,
  createExtractedDay,
  createExtractedDays,
  createSchedule,
} from '../../../dev/testing/schedules';
import { findEarlierImport, getCurrentRevision, getLatestChangeKinds } from './history';

const days = createExtractedDays(1, 4, '2027-06-07', STANDARD_TIMES);
const production = createProductionFrom(createSchedule(days, { colour: 'white' }));

test('records a first import without a change log entry', () => {
  expect(production).toMatchObject({ revisions: [{ colour: 'white', kind: 'schedule' }], changeLog: [] });
});

test('makes a revision with no changes current', () => {
  const revised = importSchedule(production, createSchedule(days, { colour: 'blue' }));

  expect(getCurrentRevision(revised).colour).toBe('blue');
});

test('logs a revision with no changes', () => {
  const revised = importSchedule(production, createSchedule(days, { colour: 'blue' }));

  expect(revised.changeLog).toMatchObject([{ source: 'revision', revisionId: revised.currentRevisionId, changes: [] }]);
});

test('keeps the schedule current after a call sheet', () => {
  expect(getCurrentRevision(importSchedule(production, createDay2CallSheet())).colour).toBe('white');
});

test('makes the latest call sheet current where there is no schedule', () => {
  const callSheetsOnly = createProductionFrom(createDay2CallSheet(), { ...createDay2CallSheet(), colour: 'blue' });

  expect(getCurrentRevision(callSheetsOnly).colour).toBe('blue');
});

test('marks the days that the latest import touched', () => {
  const revised = importSchedule(
    production,
    createSchedule([
      ...days.slice(0, 2),
      { ...days[2], wrap: '19:00' },
      { ...days[3], date: '2027-06-11', wrap: '19:00' },
      createExtractedDay(5, '2027-06-14'),
    ]),
  );

  expect(getLatestChangeKinds(revised)).toEqual({
    [getDayId(revised, 3)]: 'changed',
    [getDayId(revised, 4)]: 'moved',
    [getDayId(revised, 5)]: 'added',
  });
});

describe('findEarlierImport', () => {
  const [revision] = production.revisions;

  test('finds nothing for another hash', () => {
    expect(findEarlierImport(production, { ...revision, fileHash: 'other' })).toBeNull();
  });

  test.each([
    [false, {}],
    [false, { matchTerms: ['dit', '2nd ac'] }],
    [true, { matchTerms: ['DIT'] }],
    [true, { department: 'Grip' }],
    [true, { mode: 'advanced' }],
  ])('gives canReadAgain=%s for %j', (expected, settings) => {
    expect(findEarlierImport(production, { ...revision, ...settings }).canReadAgain).toBe(expected);
  });
});
