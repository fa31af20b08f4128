import { countBy, difference, uniq } from 'es-toolkit';
import { hasValueChanges } from './dayChanges';

/** Flattens `dayChanges` into the Change objects of the change log. A moved scene is listed once. */
export function listChanges(dayChanges) {
  return dayChanges.flatMap(({ dayId, kind, before, after, fieldChanges, sceneChanges }) => {
    const { date, dayNumber, unit } = after ?? before;
    const change = { kind, date, field: null, oldValue: null, newValue: null, dayId, dayNumber, unit };
    const isOwnSceneChange = ({ sceneNumber, toDate }) =>
      toDate === null || after?.scenes.some(({ number }) => number === sceneNumber);
    return [
      ...(kind === 'added' || kind === 'removed' ? [change] : []),
      ...fieldChanges.map((values) => ({ ...change, ...values, kind: values.field === 'date' ? 'moved' : 'field' })),
      ...sceneChanges.filter(isOwnSceneChange).map(({ fromDate, toDate, ...values }) => ({
        ...change,
        ...values,
        kind: 'field',
        field: 'scenes',
        oldValue: fromDate,
        newValue: toDate,
      })),
    ];
  });
}

/** A day that is listed only for a conflict, or as kept, counts as unchanged. */
export function countChanges(dayChanges) {
  const counts = countBy(dayChanges, (dayChange) => {
    if (['added', 'removed', 'moved', 'skipped'].includes(dayChange.kind)) return dayChange.kind;
    return hasValueChanges(dayChange) ? 'changed' : 'unchanged';
  });
  const { added = 0, removed = 0, moved = 0, changed = 0, unchanged = 0 } = counts;
  return { added, removed, moved, changed, unchanged };
}

/** Returns the dates on which `shootDays` has a day and `otherShootDays` has none. */
export function subtractDates(shootDays, otherShootDays) {
  const listDates = (days) => uniq(days.map(({ date }) => date));
  return difference(listDates(shootDays), listDates(otherShootDays));
}

export function findEarlierCalls(dayChanges) {
  return dayChanges
    .filter(({ before, after }) => before?.myCall && after?.myCall && after.myCall < before.myCall)
    .map(({ dayId, before, after }) => ({ dayId, date: after.date, oldValue: before.myCall, newValue: after.myCall }));
}
