import { groupBy, maxBy } from 'es-toolkit';

import { isWorkingDay } from '../times';
import { isTime } from '../tokens';

const MIN_SHARED_WRAP_COUNT = 2;

/** Returns `{ cell, time }` for the wrap that most of a crew table's rows state, under "OUT" or in a range, or null. */
export function findSharedWrap(tableCalls) {
  const wraps = tableCalls
    .filter(({ column, token }) => !column.isNonCrew && isTime(token) && (column.isWrap || isWorkingDay(token.value)))
    .map(({ cell, token }) => ({ cell, time: token.value.rangeEnd ?? token.value }));
  const shared = maxBy(Object.values(groupBy(wraps, ({ time }) => time.minutes)), ({ length }) => length) ?? [];
  return shared.length >= MIN_SHARED_WRAP_COUNT && shared.length > wraps.length / 2 ? shared[0] : null;
}
