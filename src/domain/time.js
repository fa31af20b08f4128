import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { tz } from 'moment-timezone';

import { convertToMinutes } from './dates';

/**
 * Returns the UTC offset at `timestamp` in milliseconds; the device's when `timeZone` is null or unknown.
 * The zone data is bundled because Intl is incomplete on Hermes, and its polyfills are slow to start.
 */
function getUtcOffset(timestamp, timeZone) {
  const zone = timeZone && tz.zone(timeZone);
  const minutesBehindUtc = zone ? zone.utcOffset(timestamp) : new Date(timestamp).getTimezoneOffset();
  return -minutesBehindUtc * millisecondsInMinute;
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
