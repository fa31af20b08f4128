import { groupBy, keyBy, sortBy, uniq } from 'es-toolkit';
import { countDaysBetween } from '../dates';
import { getBlockKey } from './blocks';

const MIN_RUN_LENGTH = 2;

/**
 * Returns the runs of consecutive day numbers whose dates shift together, by calendar days or by shoot days.
 * Matching pairs days by date first, so a run is found by number: it may consist of renumbered days, an added day at
 * one end and a removed day at the other.
 */
export function findShiftedRuns(outcomes, dayChanges) {
  const dayChangesById = keyBy(dayChanges, ({ dayId }) => dayId);
  const days = outcomes.map(({ storedDay, nextDay }) => nextDay ?? storedDay);
  return Object.values(groupBy(days, getBlockKey)).flatMap((blockDays) => {
    const blockChanges = blockDays.map(({ id }) => dayChangesById[id]).filter(Boolean);
    return groupIntoRuns(listShifts(blockChanges.filter(({ kind }) => kind !== 'skipped')));
  });
}

/** Returns, in order, each day number whose date changes. */
function listShifts(dayChanges) {
  const dates = uniq(dayChanges.flatMap(({ before, after }) => [before?.date, after?.date]).filter(Boolean)).sort();
  const indexByDate = new Map(dates.map((date, index) => [date, index]));
  const changesByOldNumber = new Map(dayChanges.map((dayChange) => [dayChange.before?.dayNumber, dayChange]));

  const shifts = dayChanges.filter(hasNewDateOrNumber).flatMap((dayChange) => {
    const { date, dayNumber } = dayChange.after;
    const oldDate = changesByOldNumber.get(dayNumber)?.before.date;
    if (dayNumber === null || !oldDate || oldDate === date) return [];
    const offsets = {
      day: countDaysBetween(oldDate, date),
      shoot_day: indexByDate.get(date) - indexByDate.get(oldDate),
    };
    return { dayNumber, dayChange, offsets };
  });
  return sortBy(shifts, ['dayNumber']);
}

function hasNewDateOrNumber({ before, after }) {
  return after !== null && (before?.date !== after.date || before.dayNumber !== after.dayNumber);
}

function groupIntoRuns(shifts) {
  const runs = [];
  let startIndex = 0;
  while (startIndex < shifts.length) {
    const calendarLength = measureRun(shifts, startIndex, 'day');
    const shootLength = measureRun(shifts, startIndex, 'shoot_day');
    // "Two shoot days later" has a meaning only where the old and the new dates overlap.
    const isShootDayRun = shootLength > calendarLength && Math.abs(shifts[startIndex].offsets.shoot_day) < shootLength;
    const length = isShootDayRun ? shootLength : calendarLength;
    if (length >= MIN_RUN_LENGTH) {
      runs.push(createRun(shifts.slice(startIndex, startIndex + length), isShootDayRun ? 'shoot_day' : 'day'));
    }
    startIndex += length;
  }
  return runs;
}

function measureRun(shifts, startIndex, offsetUnit) {
  const { dayNumber, offsets } = shifts[startIndex];
  const continuesRun = (shift, length) =>
    shift?.dayNumber === dayNumber + length && shift.offsets[offsetUnit] === offsets[offsetUnit];
  let length = 1;
  while (continuesRun(shifts[startIndex + length], length)) length += 1;
  return length;
}

/** `dayIds` are the rows that the run stands for. A day with a conflict needs an answer, so it keeps its own row. */
function createRun(shifts, offsetUnit) {
  return {
    id: shifts[0].dayChange.dayId,
    firstDayNumber: shifts[0].dayNumber,
    lastDayNumber: shifts.at(-1).dayNumber,
    offset: shifts[0].offsets[offsetUnit],
    offsetUnit,
    dayIds: shifts.filter(({ dayChange }) => dayChange.conflicts.length === 0).map(({ dayChange }) => dayChange.dayId),
  };
}
