import {
  createProductionFrom,
  deleteDays,
  describeChanges,
  describeDays,
  previewSchedule,
} from '../../../dev/testing/revisions';
import {
  createCallSheet,
  createExtractedDay,
  createExtractedDays,
  createSchedule,
} from '../../../dev/testing/schedules';

const production = createProductionFrom(createSchedule(createExtractedDays(1, 4, '2027-06-07')));
const callSheet = createCallSheet(createExtractedDay(5, '2027-06-11', { id: 'day-5' }));

test('starts added days deleted when most days are deleted', () => {
  const preview = previewSchedule(deleteDays(production, [1, 2, 3]), callSheet);

  expect(describeDays(preview.days)).toEqual(['4 06-10']);
});

test('offers an added day that starts deleted', () => {
  expect(describeChanges(previewSchedule(deleteDays(production, [1, 2, 3]), callSheet))).toEqual(['skipped 5 06-11']);
});

test('offers a deleted day when its call sheet is imported, but not for an advance', () => {
  const day2CallSheet = createCallSheet(createExtractedDay(2, '2027-06-08'), createExtractedDay(3, '2027-06-09'));

  expect(describeChanges(previewSchedule(deleteDays(production, [2, 3]), day2CallSheet))).toEqual(['skipped 2 06-08']);
});

test('lets a day player pick an added day', () => {
  const preview = previewSchedule(deleteDays(production, [1, 2, 3]), callSheet, { deletions: { 'day-5': false } });

  expect(describeChanges(preview)).toEqual(['added 5 06-11']);
});

test('adds days as usual when half of the days are deleted', () => {
  expect(describeChanges(previewSchedule(deleteDays(production, [1, 2]), callSheet))).toEqual(['added 5 06-11']);
});
