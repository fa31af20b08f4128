import {
  createProductionFrom,
  describeChanges,
  editDay,
  getDayId,
  previewSchedule,
} from '../../../dev/testing/revisions';
import { STANDARD_TIMES, createExtractedDay, createSchedule } from '../../../dev/testing/schedules';

/** Returns a schedule whose days, numbered from 1, fall on `daysOfMonth` of June 2027 (the 7th is a Monday). */
function createJuneSchedule(daysOfMonth, values) {
  const dates = daysOfMonth.map((dayOfMonth) => `2027-06-${String(dayOfMonth).padStart(2, '0')}`);
  return createSchedule(dates.map((date, index) => createExtractedDay(index + 1, date, values)));
}

const production = createProductionFrom(createJuneSchedule([7, 8, 9, 10, 11, 14]));
const findRuns = (daysOfMonth) => previewSchedule(production, createJuneSchedule(daysOfMonth)).shiftedRuns;

test('finds days that are one shoot day later across a weekend', () => {
  expect(findRuns([7, 8, 10, 11, 14, 15])).toMatchObject([
    { firstDayNumber: 3, lastDayNumber: 6, offset: 1, offsetUnit: 'shoot_day' },
  ]);
});

test('finds days that are one shoot day earlier', () => {
  expect(findRuns([4, 7, 8, 9, 10, 11])).toMatchObject([
    { firstDayNumber: 1, lastDayNumber: 6, offset: -1, offsetUnit: 'shoot_day' },
  ]);
});

test('gives an even shift in calendar days', () => {
  expect(findRuns([14, 15, 16, 17, 18, 21])).toMatchObject([
    { firstDayNumber: 1, lastDayNumber: 6, offset: 7, offsetUnit: 'day' },
  ]);
});

test('splits runs with different offsets', () => {
  expect(findRuns([21, 22, 23, 27, 28, 14])).toMatchObject([
    { firstDayNumber: 1, lastDayNumber: 3, offset: 14 },
    { firstDayNumber: 4, lastDayNumber: 5, offset: 17 },
  ]);
});

test('does not call one moved day a run', () => {
  expect(findRuns([7, 8, 9, 10, 11, 15])).toEqual([]);
});

test('stands for the renumbered and added rows, but not for the freed day', () => {
  const { dayChanges, shiftedRuns } = previewSchedule(production, createJuneSchedule([7, 8, 10, 11, 14, 15]));

  const otherRows = dayChanges.filter(({ dayId }) => !shiftedRuns[0].dayIds.includes(dayId));

  expect(describeChanges({ dayChanges: otherRows })).toEqual(['removed 3 06-09']);
});

test('leaves a day with a conflict out of the collapsed rows', () => {
  const schedule = createJuneSchedule([7, 8, 10, 11, 14, 15], STANDARD_TIMES);

  const [run] = previewSchedule(editDay(production, 5, { myCall: '08:00' }), schedule).shiftedRuns;

  expect(run.dayIds).toHaveLength(3);
  expect(run.dayIds).not.toContain(getDayId(production, 5));
});
