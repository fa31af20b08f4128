import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

import { convertToMinutes } from './dates';

/** On Hermes each `tzOffset` call formats a date through a polyfill, and every sync converts every day's times. */
const getMidnightOffsetLookup = memoize((timeZone) =>
  memoize((dayIndex) => tzOffset(timeZone, new Date(dayIndex * millisecondsInDay))),
);

/** Returns the offset of `timeZone` in minutes, or NaN. Only a UTC day with a clock change needs its own lookup. */
function getZoneOffset(timestamp, timeZone) {
  const getMidnightOffset = getMidnightOffsetLookup(timeZone);
  const dayIndex = Math.floor(timestamp / millisecondsInDay);
  const startOffset = getMidnightOffset(dayIndex);
  return startOffset === getMidnightOffset(dayIndex + 1) ? startOffset : tzOffset(timeZone, new Date(timestamp));
}

/** Returns the UTC offset at `timestamp` in milliseconds; the device's when the engine does not know `timeZone`. */
function getUtcOffset(timestamp, timeZone) {
  const offsetMinutes = timeZone ? getZoneOffset(timestamp, timeZone) : NaN;
  return (
    (Number.isNaN(offsetMinutes) ? -new Date(timestamp).getTimezoneOffset() : offsetMinutes) * millisecondsInMinute
  );
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`. A time that a clock change repeats is its
 * first occurrence; a time that a clock change skips moves forward by the length of the change.
 */
export function convertToInstant(date, time, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const wallClock = Date.UTC(year, month - 1, day, 0, convertToMinutes(time));
  const earlierOffset = getUtcOffset(wallClock - millisecondsInDay, timeZone);
  const laterOffset = getUtcOffset(wallClock - earlierOffset, timeZone);
  const isAfterClockChange =
    laterOffset !== earlierOffset && getUtcOffset(wallClock - laterOffset, timeZone) === laterOffset;
  return new Date(wallClock - (isAfterClockChange ? laterOffset : earlierOffset));
}

function formatWallClock(instant, timeZone) {
  const timestamp = new Date(instant).getTime();
  return new Date(timestamp + getUtcOffset(timestamp, timeZone)).toISOString();
}

/** Returns the `yyyy-MM-dd` date in `timeZone` at `instant` (a Date or an ISO string). */
export function getLocalDate(instant, timeZone) {
  return formatWallClock(instant, timeZone).slice(0, 10);
}

/** Returns the `HH:mm` time in `timeZone` at `instant` (a Date or an ISO string). */
export function getLocalTime(instant, timeZone) {
  return formatWallClock(instant, timeZone).slice(11, 16);
}
