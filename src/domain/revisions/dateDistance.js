import { minBy } from 'es-toolkit';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import { countDaysBetween } from '../dates';

export function countDaysApart(firstDate, secondDate) {
  return Math.abs(countDaysBetween(firstDate, secondDate));
}

/** Returns the item of `sortedItems` (ascending by `date`) that is nearest to `date`; the earlier one on a tie. */
export function findNearestByDate(sortedItems, date) {
  const index = sortedIndexBy(sortedItems, { date }, (item) => item.date);
  return minBy(sortedItems.slice(Math.max(0, index - 1), index + 1), (item) => countDaysApart(item.date, date));
}
