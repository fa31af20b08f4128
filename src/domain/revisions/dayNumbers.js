import { groupBy, range, uniq } from 'es-toolkit';
import { getDate, getDayNumber } from '../storedDay';
import { getBlockKey } from './blocks';

/** Returns the upcoming `unmatchedDays` that share a block and a number with an upcoming one of `listedDays`. */
export function findDuplicateDays(unmatchedDays, listedDays, today) {
  const isUpcomingAndNumbered = (day) => !day.isDeleted && getDayNumber(day) !== null && getDate(day) >= today;
  const listedKeys = new Set(listedDays.filter(isUpcomingAndNumbered).map(getNumberKey));
  return unmatchedDays.filter(
    (day) => !day.isOmissionSettled && isUpcomingAndNumbered(day) && listedKeys.has(getNumberKey(day)),
  );
}

/** Returns the numbers that `listedDays` skip within a block, unless one of `handAddedDays` supplies them. */
export function findMissingDayNumbers(listedDays, handAddedDays) {
  const missingNumbers = Object.values(groupBy(listedDays, getBlockKey)).flatMap((blockDays) => {
    const dayNumbers = blockDays.map(getDayNumber).filter((dayNumber) => dayNumber !== null);
    if (dayNumbers.length === 0) return [];
    const presentNumbers = new Set([...dayNumbers, ...handAddedDays.map(getDayNumber)]);
    return range(Math.min(...dayNumbers), Math.max(...dayNumbers)).filter((number) => !presentNumbers.has(number));
  });
  return uniq(missingNumbers).sort((first, second) => first - second);
}

function getNumberKey(day) {
  return `${getBlockKey(day)}|${getDayNumber(day)}`;
}
