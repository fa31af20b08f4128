import { minBy, sortBy } from 'es-toolkit';
import { getDate } from '../storedDay';
import { countDaysApart } from './dateDistance';

/** Returns a key that two days share when they are in the same unit and the same block or appended group. */
export function getBlockKey({ unit, block, groupNumber }) {
  return `${normalizeLabel(unit)}|${block === null ? groupNumber : normalizeLabel(block)}`;
}

export function normalizeLabel(label) {
  return label?.toLowerCase() ?? '';
}

function filterByUnit(days, unit) {
  return days.filter((day) => normalizeLabel(day.unit) === normalizeLabel(unit));
}

/** Returns `day` in the block of `neighbourDay`. */
export function joinBlock(day, neighbourDay) {
  return { ...day, block: neighbourDay.block, groupNumber: neighbourDay.groupNumber, isBlockInferred: true };
}

/** Returns the hand-added `day` in the block of the nearest main unit day, or of another unit's if there is none. */
export function joinNearestBlock(day, storedDays) {
  const mainUnitDays = filterByUnit(storedDays, null);
  const sortedDays = sortBy(mainUnitDays.length > 0 ? mainUnitDays : storedDays, [getDate]);
  const nearestDay = minBy(sortedDays, (other) => countDaysApart(getDate(other), getDate(day)));
  return nearestDay ? { ...joinBlock(day, nearestDay), unit: nearestDay.unit } : day;
}

/** Returns the number of the next appended group of `unit`; a unit's first days are group 0. */
export function getNextGroupNumber(storedDays, unit) {
  return Math.max(-1, ...filterByUnit(storedDays, unit).map((day) => day.groupNumber)) + 1;
}
