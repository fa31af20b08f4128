import { omit } from 'es-toolkit';
import { getDate, omitFields } from '../storedDay';

// A production is one stored value of at most 1 MB, which a long job with a call sheet every night must fit in.

/** Serialised length in characters; about a thousand changes. */
const MAX_CHANGE_LOG_LENGTH = 200_000;
const MAX_LOGGED_VALUE_LENGTH = 160;

/** Drops what past `days` no longer need: call options, and scenes that a call sheet replaced. */
export function compactPastDays(days, today) {
  return days.map((day) => {
    const hasReplacedScenes = Boolean(day.callSheet.scenes && day.schedule.scenes);
    if (getDate(day) >= today || (!hasReplacedScenes && !day.callSheet.callOptions)) return day;
    return {
      ...day,
      callSheet: omit(day.callSheet, ['callOptions']),
      schedule: hasReplacedScenes ? omitFields(day.schedule, ['scenes']) : day.schedule,
    };
  });
}

/**
 * Returns `changeLog` with `entry` at its end. Long values are shortened, and the oldest entries are dropped once the
 * log exceeds its limit. The new entry does not count, so undoing a large revision does not cost earlier history.
 */
export function appendLogEntry(changeLog, entry) {
  const changes = entry.changes.map((change) => ({
    ...change,
    oldValue: truncateValue(change.oldValue),
    newValue: truncateValue(change.newValue),
  }));
  return [...dropOldestEntries(changeLog), { ...entry, changes }];
}

function dropOldestEntries(changeLog) {
  let length = 0;
  const lastDroppedIndex = changeLog.findLastIndex((entry) => {
    length += JSON.stringify(entry).length;
    return length > MAX_CHANGE_LOG_LENGTH;
  });
  return changeLog.slice(lastDroppedIndex + 1);
}

function truncateValue(value) {
  const characters = typeof value === 'string' ? Array.from(value) : [];
  return characters.length > MAX_LOGGED_VALUE_LENGTH
    ? `${characters.slice(0, MAX_LOGGED_VALUE_LENGTH).join('')}…`
    : value;
}
