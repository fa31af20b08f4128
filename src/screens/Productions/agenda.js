import { orderBy, partition, sortBy } from 'es-toolkit';
import { addDaysToIsoDate } from '../../domain/dates';
import { getDayTimes } from '../../domain/dayTimes';
import { getShootDays } from '../../domain/shootDays';
import { convertToInstant, getLocalDate, getLocalTime } from '../../domain/time';

const MIDNIGHT = '00:00';

/** Returns the start and end of `day` as sortable `yyyy-MM-dd HH:mm` strings. A day without a call lasts all day. */
function getWallClockRange(day) {
  const times = getDayTimes(day) ?? { startTime: MIDNIGHT, endDate: addDaysToIsoDate(day.date, 1), endTime: MIDNIGHT };
  return { start: `${day.date} ${times.startTime}`, end: `${times.endDate} ${times.endTime}` };
}

/** A day without a call sorts last on its date, so that it never hides a known call. */
function getSortTime(day) {
  return getDayTimes(day)?.startTime ?? '23:59';
}

/** Returns how far `production` has got at `now`, in its own time zone. A day stays upcoming until it wraps. */
function getProgress(production, now) {
  const days = getShootDays(production);
  const today = getLocalDate(now, production.timeZone);
  const wallClockNow = `${today} ${getLocalTime(now, production.timeZone)}`;
  const upcomingDays = days.filter((day) => getWallClockRange(day).end > wallClockNow);
  const [nextDay = null] = sortBy(upcomingDays, ['date', getSortTime]);
  return {
    production,
    days,
    today,
    nextDay,
    isShooting: Boolean(nextDay && getDayTimes(nextDay)) && getWallClockRange(nextDay).start < wallClockNow,
    completedDayCount: days.length - upcomingDays.length,
    isWrapped: days.length > 0 && nextDay === null,
  };
}

function getNextCallTimestamp({ production, nextDay }) {
  return convertToInstant(nextDay.date, getSortTime(nextDay), production.timeZone).getTime();
}

/**
 * Returns the progress of every production: `current` by next call, then those without days, newest first; `wrapped`
 * latest first; and `next`, the one with the soonest call, or null.
 */
export function createAgenda(productions, now) {
  const progressList = productions.map((production) => getProgress(production, now));
  const [wrapped, current] = partition(progressList, ({ isWrapped }) => isWrapped);
  const [scheduled, unscheduled] = partition(current, ({ nextDay }) => nextDay !== null);
  const sortedScheduled = sortBy(scheduled, [getNextCallTimestamp]);
  return {
    next: sortedScheduled[0] ?? null,
    current: [...sortedScheduled, ...orderBy(unscheduled, [({ production }) => production.createdAt], ['desc'])],
    wrapped: orderBy(wrapped, [({ days }) => days.at(-1).date], ['desc']),
  };
}

/** Returns { production, day } for each shoot day on `date`, earliest call first. */
export function listCallsOnDate(productions, date) {
  const calls = productions.flatMap((production) =>
    getShootDays(production)
      .filter((day) => day.date === date)
      .map((day) => ({ production, day })),
  );
  return sortBy(calls, [({ day }) => getSortTime(day)]);
}
