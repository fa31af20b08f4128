import { countBy, keyBy } from 'es-toolkit';

import { getShootDays } from '../shootDays';
import { getDayItemKey, isDayItemKey } from './itemKeys';

/** Returns the SyncResult for the `operations` that ran. It counts shoot day events only. */
export function createSyncResult({ operations = [], error = null } = {}) {
  const counts = countBy(
    operations.filter((operation) => isDayItemKey(operation.itemKey)),
    (operation) => operation.type,
  );
  return {
    error,
    createdCount: counts.create ?? 0,
    updatedCount: counts.update ?? 0,
    deletedCount: counts.delete ?? 0,
  };
}

/** Returns a change log Change for each shoot day event that `operations` repaired. */
export function listRepairChanges(production, operations) {
  const daysByItemKey = keyBy(getShootDays(production), (day) => getDayItemKey(day.id));
  return operations
    .filter(({ itemKey, repair }) => repair && daysByItemKey[itemKey])
    .map(({ itemKey, repair }) => {
      const { id: dayId, date, dayNumber, unit } = daysByItemKey[itemKey];
      return { kind: 'field', field: 'event', oldValue: null, newValue: repair, date, dayId, dayNumber, unit };
    });
}
