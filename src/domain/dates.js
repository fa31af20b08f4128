import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

// en-US, es-US, en-PH, en-CA
const MONTH_FIRST_LOCALE_PATTERN = /-(US|PH)\b|^en-CA\b/;

/** Returns local midnight on `isoDate` (`yyyy-MM-dd`), built from numbers so that every engine agrees. */
export function parseIsoDate(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return new Date(year, month - 1, day);
}

/** Returns the local calendar date of `date` as `yyyy-MM-dd`. */
export function formatIsoDate(date) {
  return formatISO(date, { representation: 'date' });
}

export function addDaysToIsoDate(isoDate, dayCount) {
  return formatIsoDate(addDays(parseIsoDate(isoDate), dayCount));
}

/** Returns the calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseIsoDate(endDate), parseIsoDate(startDate));
}

/** Converts `HH:mm` to minutes after midnight. */
export function convertToMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}

/** Formats minutes after midnight as `HH:mm`, wrapping at 24 hours. */
export function formatMinutes(minuteCount) {
  const hours = Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  return [hours, minuteCount % MINUTES_PER_HOUR].map((part) => String(part).padStart(2, '0')).join(':');
}

export function isSameMonth(firstDate, secondDate) {
  return firstDate.slice(0, 7) === secondDate.slice(0, 7);
}

/** Returns the Monday on or before `isoDate`. */
export function getWeekStartDate(isoDate) {
  return formatIsoDate(startOfISOWeek(parseIsoDate(isoDate)));
}

/** Returns whether the BCP 47 `locale` (for example `en-US`) writes the month before the day. */
export function isMonthFirstLocale(locale) {
  return MONTH_FIRST_LOCALE_PATTERN.test(locale);
}
