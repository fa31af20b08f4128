import { format } from 'date-fns/format';
import { countDaysBetween, isMonthFirstLocale, isSameMonth, MINUTES_PER_HOUR, parseIsoDate } from '../domain/dates';
import { formatCompactTime, formatDate, formatTime } from '../domain/dateTimeText';

export const NO_BREAK_SPACE = '\u00A0';

const NAME_BY_DAY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "1 day", "3 days". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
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

/** "Yesterday", "Today", "Tomorrow", or null for any other `date`. */
export function formatRelativeDate(date, today) {
  return NAME_BY_DAY_OFFSET[countDaysBetween(today, date)] ?? null;
}

/** "America/Los_Angeles" becomes "Los Angeles". */
export function formatTimeZoneName(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** Creates formatters for stored dates (`yyyy-MM-dd`) and times (`HH:mm`) that follow the phone's settings. */
export function createFormats(settings) {
  const isMonthFirst = isMonthFirstLocale(settings.locale);
  const applyPattern = (date, pattern) => format(parseIsoDate(date), pattern);
  const applyStyle = (date, style) => formatDate(date, style, settings);

  function formatDateRange(startDate, endDate) {
    if (startDate === endDate) {
      return applyStyle(startDate, 'short');
    }
    const formatPart = (date, canOmitMonth) =>
      canOmitMonth && isSameMonth(startDate, endDate) ? applyPattern(date, 'd') : applyStyle(date, 'short');
    return `${formatPart(startDate, !isMonthFirst)} – ${formatPart(endDate, isMonthFirst)}`;
  }

  return {
    /** "06:30" or "6:30 AM". */
    formatTime: (time) => preventLineBreaks(formatTime(time, settings)),
    /** "06:30" or "6:30a", for a grid cell. */
    formatCompactTime: (time) => formatCompactTime(time, settings),
    /** "Sat". */
    formatWeekday: (date) => applyPattern(date, 'EEE'),
    /** "March 2027". */
    formatMonth: (date) => applyPattern(date, 'MMMM yyyy'),
    /** "13 Mar". */
    formatShortDate: (date) => applyStyle(date, 'short'),
    /** "Sat 13 Mar". */
    formatDate: (date) => preventLineBreaks(applyStyle(date, 'medium')),
    /** "Saturday 13 March". */
    formatLongDate: (date) => applyStyle(date, 'long'),
    /** "13 Mar 2027". */
    formatDateWithYear: (date) => applyStyle(date, 'withYear'),
    /** "5 May", "5 – 6 May", "1 Mar – 23 Apr". */
    formatDateRange,
    /** "5 – 6 May 2027" or "May 5 – 6, 2027". */
    formatDateRangeWithYear: (startDate, endDate) =>
      formatDateRange(startDate, endDate) + applyPattern(endDate, isMonthFirst ? ', yyyy' : ' yyyy'),
    /** "Wed 10 and Fri 19 Mar". */
    formatDateList(dates) {
      const canOmitMonth = (index) =>
        !isMonthFirst && index < dates.length - 1 && isSameMonth(dates[index], dates[index + 1]);
      return formatList(
        dates.map((date, index) => (canOmitMonth(index) ? applyPattern(date, 'EEE d') : applyStyle(date, 'medium'))),
      );
    },
  };
}
