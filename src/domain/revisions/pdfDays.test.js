import { createExtractedDay, createSchedule } from '../../../dev/testing/schedules';
import { createFakeCrypto } from '../../../dev/fakeCrypto';
import { assignDayIds } from './pdfDays';

const { createId } = createFakeCrypto();
const createUnnumberedSchedule = (...dates) => createSchedule(dates.map((date) => createExtractedDay(null, date)));

test('keeps day IDs when day and month are swapped, although the order of days changes', () => {
  const dayFirst = assignDayIds(createUnnumberedSchedule('2027-06-08', '2027-07-05'), createId);

  const monthFirst = assignDayIds(createUnnumberedSchedule('2027-05-07', '2027-08-06'), createId, dayFirst);

  expect(monthFirst.days.map(({ id }) => id)).toEqual([dayFirst.days[1].id, dayFirst.days[0].id]);
});

test('gives two days on one date different IDs', () => {
  const schedule = createUnnumberedSchedule('2027-06-08', '2027-06-08');

  const { days } = assignDayIds(schedule, createId, assignDayIds(schedule, createId));

  expect(days[0].id).not.toBe(days[1].id);
});
