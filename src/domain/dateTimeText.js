import { format } from 'date-fns/format';

import { isMonthFirstLocale, parseIsoDate } from './dates';

// Each function takes the phone's format settings: `{ locale, uses24HourClock }`.

const DAY_FIRST_PATTERNS = { short: 'd MMM', medium: 'EEE d MMM', long: 'EEEE d MMMM', withYear: 'd MMM yyyy' };
const MONTH_FIRST_PATTERNS = { short: 'MMM d', medium: 'EEE MMM d', long: 'EEEE, MMMM d', withYear: 'MMM d, yyyy' };

/** Formats `date` (`yyyy-MM-dd`) in `style`: `short`, `medium`, `long` or `withYear`. */
export function formatDate(date, style, { locale }) {
  const patterns = isMonthFirstLocale(locale) ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
  return format(parseIsoDate(date), patterns[style]);
}

function splitTwelveHourTime(time) {
  const [hours, minutes] = time.split(':');
  return { hour: Number(hours) % 12 || 12, minutes, isMorning: Number(hours) < 12 };
}

/** "06:30" or "6:30 AM". */
export function formatTime(time, { uses24HourClock }) {
  if (uses24HourClock) return time;
  const { hour, minutes, isMorning } = splitTwelveHourTime(time);
  return `${hour}:${minutes} ${isMorning ? 'AM' : 'PM'}`;
}

/** "06:30" or "6:30a". */
export function formatCompactTime(time, { uses24HourClock }) {
  if (uses24HourClock) return time;
  const { hour, minutes, isMorning } = splitTwelveHourTime(time);
  return `${hour}${minutes === '00' ? '' : `:${minutes}`}${isMorning ? 'a' : 'p'}`;
}
