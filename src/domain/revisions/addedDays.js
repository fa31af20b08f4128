import { memoize } from 'es-toolkit';
import { createStoredDay } from '../storedDay';
import { getNextGroupNumber, joinBlock } from './blocks';
import { findNearestByDate } from './dateDistance';

/** Returns `createAddedDay(pdfDay, candidates)`, which gives the empty StoredDay for an unmatched day of the PDF. */
export function createAddedDayFactory(storedDays, scope) {
  const isDeleted = isDayPlayer(storedDays);
  const getAppendedGroupNumber = memoize((unit) => getNextGroupNumber(storedDays, unit));

  return function createAddedDay({ id, date, unit, isAdvance, extractedDay }, candidates) {
    const day = createStoredDay({ id, unit, isDeleted, block: extractedDay.block, isBlockInferred: isAdvance });
    if (day.block !== null) return day;
    if (scope === 'append') return { ...day, groupNumber: getAppendedGroupNumber(unit) };
    return candidates.length > 0 ? joinBlock(day, findNearestByDate(candidates, date).day) : day;
  };
}

/** Someone who deleted most days works only a few, so new days are probably not theirs. */
function isDayPlayer(storedDays) {
  return storedDays.filter((day) => day.isDeleted).length > storedDays.length / 2;
}
