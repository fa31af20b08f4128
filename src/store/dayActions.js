import {
  addStoredDay,
  editStoredDay,
  setStoredDaysDeleted,
  validateDayValues,
  validateNewDayValues,
} from '../domain/dayEdits';
import { revertLatestRevision } from '../domain/revisions/undo';
import { updateProduction } from './persistence';
import { syncProduction } from './syncProduction';

// Each action stores its change, then syncs the calendar, and resolves to the SyncResult.

/** `values` holds only the changed fields; null clears one. */
export async function editDay(context, productionId, dayId, values) {
  validateDayValues(values);
  return updateDays(context, productionId, (days) => editStoredDay(days, dayId, values));
}

export async function addDay(context, productionId, values) {
  validateNewDayValues(values);
  const dayId = context.services.crypto.createId();
  return updateDays(context, productionId, (days) => addStoredDay(days, dayId, values));
}

export function setDaysDeleted(context, productionId, dayIds, isDeleted) {
  return updateDays(context, productionId, (days) => setStoredDaysDeleted(days, dayIds, isDeleted));
}

export function chooseCallOption(context, productionId, dayId, option) {
  return editDay(context, productionId, dayId, { myCall: option.time });
}

export async function undoRevision(context, productionId) {
  await updateProduction(context, productionId, revertLatestRevision);
  return syncProduction(context, productionId);
}

/** Undo would take an edit back with the revision, so an edit ends it. */
async function updateDays(context, productionId, getNextDays) {
  await updateProduction(context, productionId, (production) => ({
    ...production,
    days: getNextDays(production.days),
    undoSnapshot: null,
  }));
  return syncProduction(context, productionId);
}
