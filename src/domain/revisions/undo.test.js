import { sortBy } from 'es-toolkit';
import { createProductionFrom, editDay, getDayId, importSchedule } from '../../../dev/testing/revisions';
import {
  STANDARD_TIMES,
  createDay2CallSheet,
  createExtractedDay,
  createExtractedDays,
  createSchedule,
} from '../../../dev/testing/schedules';
import { canUndoRevision } from './history';
import { revertLatestRevision } from './undo';

const days = createExtractedDays(1, 4, '2027-06-07', STANDARD_TIMES);
const production = editDay(createProductionFrom(createSchedule(days)), 2, { myCall: '06:45' });
const sortStoredDays = (unsorted) => ({ ...unsorted, days: sortBy(unsorted.days, ['id']) });

test('restores days, edits, history and log from the stored snapshot', () => {
  const schedule = createSchedule([
    days[0],
    { ...days[1], myCall: '06:00' },
    { ...days[3], date: '2027-06-12' },
    createExtractedDay(5, '2027-06-14'),
  ]);
  const revised = importSchedule(production, schedule, {
    resolutions: { [`${getDayId(production, 2)}:myCall`]: 'use_new' },
  });

  const reverted = revertLatestRevision(JSON.parse(JSON.stringify(revised)));

  expect(sortStoredDays(reverted)).toEqual(sortStoredDays(production));
});

test('stores only the source that a call sheet changed', () => {
  expect(importSchedule(production, createDay2CallSheet(STANDARD_TIMES)).undoSnapshot).toEqual({
    revisionId: expect.any(String),
    addedDayIds: [],
    removedDays: [],
    changedProperties: { [getDayId(production, 2)]: { callSheet: {} } },
  });
});

test('offers no undo for a first import', () => {
  expect(canUndoRevision(production)).toBe(false);
});

test('changes nothing when there is nothing to undo', () => {
  expect(revertLatestRevision(production)).toBe(production);
});

test('undoes only the latest revision', () => {
  const revisedTwice = importSchedule(importSchedule(production, createDay2CallSheet()), createDay2CallSheet());

  const reverted = revertLatestRevision(revisedTwice);

  expect(reverted.revisions).toHaveLength(2);
});

test('offers no second undo', () => {
  const revisedTwice = importSchedule(importSchedule(production, createDay2CallSheet()), createDay2CallSheet());

  const reverted = revertLatestRevision(revisedTwice);

  expect(canUndoRevision(reverted)).toBe(false);
});
