import { minBy, sortBy } from 'es-toolkit';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import { countDaysBetween } from '../dates';
import { getDate } from '../storedDay';

/** Returns a key that two days share when they are in the same unit and the same block or appended group. */
export function getBlockKey({ unit, block, groupNumber }) {
  return `${normaliseLabel(unit)}|${block === null ? groupNumber : normaliseLabel(block)}`;
}

export function normaliseLabel(label) {
  return label?.toLowerCase() ?? '';
}

export function countDaysApart(firstDate, secondDate) {
  return Math.abs(countDaysBetween(firstDate, secondDate));
}

/** Returns the item of `sortedItems` (ascending by `date`) that is nearest to `date`; the earlier one on a tie. */
export function findNearestByDate(sortedItems, date) {
  const index = sortedIndexBy(sortedItems, { date }, (item) => item.date);
  return minBy(sortedItems.slice(Math.max(0, index - 1), index + 1), (item) => countDaysApart(item.date, date));
}

/** Returns `day` in the block of `neighbourDay`. */
export function joinBlock(day, neighbourDay) {
  return { ...day, block: neighbourDay.block, groupNumber: neighbourDay.groupNumber, isBlockInferred: true };
}

/** Returns the hand-added `day` in the block of the nearest of `storedDays` that has its unit. */
export function joinNearestBlock(day, storedDays) {
  const unitDays = storedDays.filter(({ unit }) => unit === day.unit);
  const nearestDay = minBy(sortBy(unitDays, [getDate]), (other) => countDaysApart(getDate(other), getDate(day)));
  return nearestDay ? joinBlock(day, nearestDay) : day;
}

/** Returns the number of the next appended group of `unit`; a unit's first days are group 0. */
export function getNextGroupNumber(storedDays, unit) {
  const unitDays = storedDays.filter((day) => normaliseLabel(day.unit) === normaliseLabel(unit));
  return Math.max(-1, ...unitDays.map((day) => day.groupNumber)) + 1;
}
