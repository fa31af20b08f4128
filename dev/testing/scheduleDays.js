// Days for `createScheduleFile`, shared by the screen tests, the browser flows and the screenshots.
import { range } from 'es-toolkit';
import { addDaysToIsoDate } from '../../src/domain/dates';

const FIRST_MONDAY = '2027-06-07';
const SHOOT_DAYS_PER_WEEK = 5;

function createDays(dayOffsets, unitBase = 'Mill Road') {
  return dayOffsets.map((dayOffset, index) => ({
    date: addDaysToIsoDate(FIRST_MONDAY, dayOffset),
    dayNumber: index + 1,
    unitCall: '07:00',
    wrap: '18:00',
    unitBase,
    departmentCalls: { Camera: '06:30' },
  }));
}

/** Returns `dayCount` weekdays of shooting, starting `skippedCount` weekdays after Monday 7 June 2027. */
export function createWeekdays(dayCount, { skippedCount = 0, unitBase } = {}) {
  const weekdayIndexes = range(skippedCount, skippedCount + dayCount);
  return createDays(
    weekdayIndexes.map((index) => index + 2 * Math.floor(index / SHOOT_DAYS_PER_WEEK)),
    unitBase,
  );
}

/** Returns `days` with `changesByDayNumber` applied. A null change drops the day. */
export function reviseDays(days, changesByDayNumber) {
  return days
    .filter((day) => changesByDayNumber[day.dayNumber] !== null)
    .map((day) => ({ ...day, ...changesByDayNumber[day.dayNumber] }));
}

/** Monday 7 to Saturday 12 June 2027. Thursday is a day off. */
export const FIVE_DAYS = createDays([0, 1, 2, 4, 5]);

/** Moves Day 3 of `FIVE_DAYS` to Thursday, and drops Day 5. */
export const REVISED_DAYS = reviseDays(FIVE_DAYS, { 3: { date: '2027-06-10' }, 5: null });
