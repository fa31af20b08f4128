import { isUndefined, omitBy } from 'es-toolkit';

import { getCalendarFields } from '../domain/calendar/targetCalendar';
import { createProfile } from '../domain/profile';
import { refreshEntitlement } from './entitlementActions';
import { readFormatSettings } from './formatSettings';
import { discardImport } from './import/fileActions';
import { getProduction, insertProduction, persistChange, removeProduction, updateProduction } from './persistence';
import { removeEvents } from './sync/removeEvents';
import { syncNotifications } from './sync/syncNotifications';
import { runExclusiveSync, syncProduction, syncWaitingProductions } from './syncProduction';

/** Resolves to the ID of a new draft production. `calendar` is null without calendar access. */
export async function createProduction(context, { name, type, calendar, kitPrepEnabled }) {
  const { clock, crypto, device } = context.services;
  const id = crypto.createId();
  await insertProduction(context, {
    id,
    name: name.trim(),
    type,
    ...getCalendarFields(calendar),
    kitPrepEnabled,
    timeZone: null,
    formatSettings: readFormatSettings(device),
    status: 'draft',
    syncError: null,
    usedFreeSync: false,
    hasWrittenEvents: false,
    createdAt: clock.getNow().toISOString(),
    kitReminders: [],
    eventLinks: [],
    searchScope: null,
    days: [],
    currentRevisionId: null,
    revisions: [],
    changeLog: [],
    undoSnapshot: null,
  });
  return id;
}

export async function editProduction(context, productionId, { name, type, calendar, kitPrepEnabled, timeZone }) {
  await updateProduction(context, productionId, (production) => ({
    ...production,
    ...omitBy({ name: name?.trim(), type, kitPrepEnabled, timeZone }, isUndefined),
    ...(calendar && getCalendarFields(calendar)),
  }));
  return syncProduction(context, productionId);
}

function deleteProductions(context, productionIds, { shouldRemoveEvents }) {
  return runExclusiveSync(context, async () => {
    try {
      for (const productionId of productionIds) {
        const production = getProduction(context, productionId);
        if (production && shouldRemoveEvents) await removeEvents(context, production);
        await removeProduction(context, productionId);
      }
    } finally {
      await syncNotifications(context);
    }
  });
}

/** Rejects, and keeps the production, when `shouldRemoveEvents` is set and its events cannot be removed. */
export async function deleteProduction(context, productionId, { shouldRemoveEvents }) {
  await deleteProductions(context, [productionId], { shouldRemoveEvents });
  // Its notification slots pass to other productions, whose kit prep events then lose their alarms.
  await syncWaitingProductions(context);
}

/** Keeps only the install ID and the fact that the free sync has been used. */
export async function deleteAllData(context, { shouldRemoveEvents }) {
  await deleteProductions(context, Object.keys(context.getState().productions), { shouldRemoveEvents });
  await discardImport(context);

  await persistChange(context, async (state, storage) => {
    const profile = createProfile(state.profile.installId);
    const freeSync = state.freeSync && { productionId: state.freeSync.productionId, productionName: null };
    if (freeSync) await storage.saveFreeSync(freeSync);
    await storage.removeEntitlement();
    await storage.saveProfile(profile);
    return { profile, freeSync, entitlement: null };
  });
  // A subscription belongs to the install ID, so it comes back. Deleting does not wait for the network.
  refreshEntitlement(context);
}
