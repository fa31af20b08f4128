import { isEqual, keyBy, pickBy } from 'es-toolkit';
import { selectCurrentRevisionId } from './history';

/** Returns what turns `nextDays` back into `previousDays`: added IDs, removed days and changed properties. */
export function createUndoSnapshot(revisionId, previousDays, nextDays) {
  const previousDayIds = new Set(previousDays.map(({ id }) => id));
  const nextDaysById = keyBy(nextDays, ({ id }) => id);
  const changedEntries = previousDays
    .filter(({ id }) => nextDaysById[id])
    .map((day) => [day.id, pickBy(day, (value, property) => !isEqual(value, nextDaysById[day.id][property]))])
    .filter(([, properties]) => Object.keys(properties).length > 0);
  return {
    revisionId,
    addedDayIds: nextDays.map(({ id }) => id).filter((id) => !previousDayIds.has(id)),
    removedDays: previousDays.filter(({ id }) => !nextDaysById[id]),
    changedProperties: Object.fromEntries(changedEntries),
  };
}

/** Returns `production` as it was before its latest revision, whose hash and change log entry go too. */
export function revertLatestRevision(production) {
  if (production.undoSnapshot === null) return production;
  const { revisionId, addedDayIds, removedDays, changedProperties } = production.undoSnapshot;
  const addedIdSet = new Set(addedDayIds);
  const retainedDays = production.days.filter(({ id }) => !addedIdSet.has(id));
  const revisions = production.revisions.filter(({ id }) => id !== revisionId);
  return {
    ...production,
    days: [...retainedDays.map((day) => ({ ...day, ...changedProperties[day.id] })), ...removedDays],
    revisions,
    currentRevisionId: selectCurrentRevisionId(revisions),
    changeLog: production.changeLog.filter((entry) => entry.revisionId !== revisionId),
    undoSnapshot: null,
  };
}
