import { maxBy, minBy, sumBy } from 'es-toolkit';

import { isMonthFirstLocale } from '../domain/dates';
import { MONTHS_PER_YEAR } from './dates';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const PAST_WINDOW_DAYS = 60;
const HALF_YEAR_DAYS = 183;
const DATE_ORDERS = ['day_first', 'month_first'];

/**
 * Decides the order of a document's numeric dates. `dayDates` are the printed dates of its days, and `otherDates`
 * its issue and script dates. `isAmbiguous` means that only `locale` decided a date.
 */
export function decideDateOrder(dayDates, otherDates, { today, locale }) {
  const localeOrder = isMonthFirstLocale(locale) ? 'month_first' : 'day_first';
  const countPossible = (dates, order) =>
    dates.filter((date) => applyOrder(date, order).month <= MONTHS_PER_YEAR).length;
  const dependsOnOrder = dayDates.some(({ isNumeric, day, month }) => isNumeric && day !== month);
  const scorers = [
    (order) => countPossible(dayDates, order),
    (order) =>
      dependsOnOrder &&
      countAgreeingWeekdays(resolveDates(dayDates, order, today).filter((date) => !date?.isYearUncertain)),
    (order) => countPossible(otherDates, order),
    (order) => dependsOnOrder && -measureSpread(resolveDates(dayDates, order, today)),
  ];
  for (const getScore of scorers) {
    const [dayFirstScore, monthFirstScore] = DATE_ORDERS.map(getScore);
    if (dayFirstScore !== monthFirstScore) {
      return { dateOrder: dayFirstScore > monthFirstScore ? 'day_first' : 'month_first', isAmbiguous: false };
    }
  }
  return { dateOrder: localeOrder, isAmbiguous: dependsOnOrder };
}

/**
 * Converts printed dates, in document order, to `{ epochDay, hasWeekdayMatch, hasWeekdayMismatch, isYearUncertain }`,
 * or to null where there is no such date. `epochDay` counts days since 1970.
 */
export function resolveDates(printedDates, dateOrder, today) {
  const dates = printedDates.map((date) => applyOrder(date, dateOrder));
  const anchor = dates.map((date) => date.year !== null && resolveInYear(date, date.year)).find(Boolean);
  if (anchor) {
    return resolveSequence(dates, anchor.epochDay);
  }
  const todayEpochDay = Date.parse(today) / MILLISECONDS_PER_DAY;
  const upcomingDates = dates.map(
    (date) =>
      listOccurrences(date, todayEpochDay).find(({ epochDay }) => epochDay >= todayEpochDay - PAST_WINDOW_DAYS) ?? null,
  );
  const starts = dates.length > 0 ? listOccurrences(dates[0], todayEpochDay) : [];
  const best = maxBy(
    [upcomingDates, ...starts.map(({ epochDay }) => resolveSequence(dates, epochDay))],
    countAgreeingWeekdays,
  );
  // One mistyped weekday is enough to select last year or next year.
  const isUncertain = (date) =>
    best !== upcomingDates &&
    countAgreeingWeekdays(best) === 1 &&
    Math.abs(date.epochDay - todayEpochDay) > HALF_YEAR_DAYS;
  return best.map((date) => date && { ...date, isYearUncertain: isUncertain(date) });
}

export function formatEpochDay(epochDay) {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 'yyyy-MM-dd'.length);
}

/** Returns a key that groups printed dates by day and month. */
export function getDateKey({ day, month }) {
  return `${day}/${month}`;
}

/** True when two printed dates can be the same day, whatever the document's date order. */
export function isSamePrintedDate(first, second) {
  const isSwapped = first.isNumeric !== second.isNumeric && first.day === second.month && first.month === second.day;
  return isSwapped || (first.day === second.day && first.month === second.month);
}

function applyOrder(date, dateOrder) {
  return date.isNumeric && dateOrder === 'month_first' ? { ...date, day: date.month, month: date.day } : date;
}

function resolveInYear({ day, month, weekday }, year) {
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1) {
    return null;
  }
  return {
    epochDay: date.getTime() / MILLISECONDS_PER_DAY,
    hasWeekdayMatch: weekday === date.getUTCDay(),
    hasWeekdayMismatch: weekday !== null && weekday !== date.getUTCDay(),
  };
}

/** Returns `date` in the year of `epochDay` and in the years before and after it. */
function listOccurrences(date, epochDay) {
  const year = new Date(epochDay * MILLISECONDS_PER_DAY).getUTCFullYear();
  return [year - 1, year, year + 1].map((candidate) => resolveInYear(date, candidate)).filter(Boolean);
}

/** A date without a year is the occurrence nearest to the date before it, which rolls December over to January. */
function resolveSequence(dates, startEpochDay) {
  let previous = startEpochDay;
  return dates.map((date) => {
    const resolved =
      date.year === null
        ? minBy(listOccurrences(date, previous), ({ epochDay }) => Math.abs(epochDay - previous))
        : resolveInYear(date, date.year);
    previous = resolved?.epochDay ?? previous;
    return resolved ?? null;
  });
}

function countAgreeingWeekdays(dates) {
  return dates.filter((date) => date?.hasWeekdayMatch).length;
}

function measureSpread(dates) {
  const epochDays = dates.filter(Boolean).map(({ epochDay }) => epochDay);
  return sumBy(epochDays.slice(1), (epochDay, index) => Math.abs(epochDay - epochDays[index]));
}
