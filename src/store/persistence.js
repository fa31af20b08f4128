import { isEqual, omit } from 'es-toolkit';

import { trackSyncInputs } from '../domain/calendar/syncState';

// Every change is stored first and reaches the state only if that succeeded. Changes run one at a time.

export const getProduction = (context, productionId) => context.getState().productions[productionId];

/** Runs `saveChange(state, storage)`, which resolves to the part of the state that it stored. */
export function persistChange(context, saveChange) {
  return context.storageMutex.runExclusive(async () => {
    const stateChange = await saveChange(context.getState(), context.services.storage);
    if (stateChange) context.setState(stateChange);
  });
}

async function saveProduction({ productions }, storage, production) {
  await storage.saveProduction(production);
  return { productions: { ...productions, [production.id]: production } };
}

export function insertProduction(context, production) {
  return persistChange(context, (state, storage) => saveProduction(state, storage, production));
}

/**
 * Stores `getNextProduction(production)` in one write. A change that affects events sets `needs_resync` in that same
 * write, so a restart before the sync cannot lose it. Does nothing when the production has been deleted.
 */
export function updateProduction(context, productionId, getNextProduction) {
  return persistChange(context, (state, storage) => {
    const production = state.productions[productionId];
    const nextProduction = production && getNextProduction(production);
    if (nextProduction === production) return null;
    const deviceTimeZone = context.services.device.getTimeZone();
    return saveProduction(state, storage, trackSyncInputs(production, nextProduction, deviceTimeZone));
  });
}

/** As `updateProduction`, but without a write when the result is deeply equal to the stored production. */
export function updateProductionIfChanged(context, productionId, getNextProduction) {
  return updateProduction(context, productionId, (production) => {
    const nextProduction = getNextProduction(production);
    return isEqual(nextProduction, production) ? production : nextProduction;
  });
}

export function removeProduction(context, productionId) {
  return persistChange(context, async ({ productions }, storage) => {
    await storage.removeProduction(productionId);
    return { productions: omit(productions, [productionId]) };
  });
}
