import { format } from 'date-fns/format';
import { isMonthFirstLocale, isSameMonth, MINUTES_PER_HOUR, parseIsoDate } from '../domain/dates';

export const NO_BREAK_SPACE = '\u00A0';

const DAY_FIRST_PATTERNS = { short: 'd MMM', medium: 'EEE d MMM', long: 'EEEE d MMMM', withYear: 'd MMM yyyy' };
const MONTH_FIRST_PATTERNS = { short: 'MMM d', medium: 'EEE MMM d', long: 'EEEE, MMMM d', withYear: 'MMM d, yyyy' };

/** "1 day", "3 days". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C". */
export function formatList(items) {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** Joins the parts that are present: "Drama · 29 days". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "45 min", "1 h", "11 h 30". */
export function formatDuration(minuteCount) {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  if (hours === 0) {
    return [minutes, 'min'].join(NO_BREAK_SPACE);
  }
  return (minutes === 0 ? [hours, 'h'] : [hours, 'h', String(minutes).padStart(2, '0')]).join(NO_BREAK_SPACE);
}

/** "America/Los_Angeles" becomes "Los Angeles". */
export function formatTimeZoneName(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

function splitTwelveHourTime(time) {
  const [hours, minutes] = time.split(':');
  return { hour: Number(hours) % 12 || 12, minutes, isMorning: Number(hours) < 12 };
}

/** Creates formatters for stored dates (`yyyy-MM-dd`) and times (`HH:mm`) that follow the phone's settings. */
export function createFormats({ locale, uses24HourClock }) {
  const isMonthFirst = isMonthFirstLocale(locale);
  const patterns = isMonthFirst ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
  const applyPattern = (date, pattern) => format(parseIsoDate(date), pattern);

  return {
    /** "06:30" or "6:30 AM". */
    formatTime(time) {
      const { hour, minutes, isMorning } = splitTwelveHourTime(time);
      return uses24HourClock ? time : `${hour}:${minutes}${NO_BREAK_SPACE}${isMorning ? 'AM' : 'PM'}`;
    },
    /** "06:30" or "6:30a", for a grid cell. */
    formatCompactTime(time) {
      const { hour, minutes, isMorning } = splitTwelveHourTime(time);
      return uses24HourClock ? time : `${hour}${minutes === '00' ? '' : `:${minutes}`}${isMorning ? 'a' : 'p'}`;
    },
    /** "Sat". */
    formatWeekday: (date) => applyPattern(date, 'EEE'),
    /** "March 2027". */
    formatMonth: (date) => applyPattern(date, 'MMMM yyyy'),
    /** "13 Mar". */
    formatShortDate: (date) => applyPattern(date, patterns.short),
    /** "Sat 13 Mar". */
    formatDate: (date) => applyPattern(date, patterns.medium),
    /** "Saturday 13 March". */
    formatLongDate: (date) => applyPattern(date, patterns.long),
    /** "13 Mar 2027". */
    formatDateWithYear: (date) => applyPattern(date, patterns.withYear),
    /** "5 May", "5 – 6 May", "1 Mar – 23 Apr". */
    formatDateRange(startDate, endDate) {
      if (startDate === endDate) {
        return applyPattern(startDate, patterns.short);
      }
      const startPattern = isSameMonth(startDate, endDate) && !isMonthFirst ? 'd' : patterns.short;
      const endPattern = isSameMonth(startDate, endDate) && isMonthFirst ? 'd' : patterns.short;
      return `${applyPattern(startDate, startPattern)} – ${applyPattern(endDate, endPattern)}`;
    },
    /** "Wed 10 and Fri 19 Mar". */
    formatDateList(dates) {
      const canOmitMonth = (index) =>
        !isMonthFirst && index < dates.length - 1 && isSameMonth(dates[index], dates[index + 1]);
      return formatList(
        dates.map((date, index) => applyPattern(date, canOmitMonth(index) ? 'EEE d' : patterns.medium)),
      );
    },
  };
}
