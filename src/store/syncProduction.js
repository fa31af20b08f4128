import { isEqual, noop, pick } from 'es-toolkit';

import { createSyncResult, listRepairChanges } from '../domain/calendar/syncReport';
import { canSyncProduction } from '../domain/entitlement';
import { readFormatSettings } from './formatSettings';
import { getProduction, updateProduction, updateProductionIfChanged } from './persistence';
import { syncCalendar } from './sync/syncCalendar';
import { areNotificationsStale, getScheduledReminders, syncNotifications } from './sync/syncNotifications';

/** Runs `task` once no other sync is running, with a current `now` for the entitlement rules. */
export function runExclusiveSync(context, task) {
  return context.syncMutex.runExclusive(() => {
    context.setState({ now: context.services.clock.getNow() });
    return task();
  });
}

/** The reminder time, the notification permission and other productions' reminders all affect a kit prep event. */
function areKitEventsStale(context, production) {
  const nowInstant = context.getState().now.toISOString();
  const summarizeReminders = (reminders) =>
    reminders
      .filter((reminder) => reminder.fireAt > nowInstant)
      .map((reminder) => pick(reminder, ['id', 'fireAt', 'notificationId']));
  return !isEqual(
    summarizeReminders(production.kitReminders),
    summarizeReminders(getScheduledReminders(context, production.id)),
  );
}

async function syncMatchingProductions(context, shouldSync) {
  for (const production of Object.values(context.getState().productions).filter(shouldSync)) {
    await syncCalendar(context, production.id, { shouldPrompt: false });
  }
}

async function syncWithNotifications(context, productionId) {
  await syncNotifications(context);
  const outcome = await syncCalendar(context, productionId, { shouldPrompt: true });
  await syncMatchingProductions(
    context,
    (production) => production.status === 'synced' && areKitEventsStale(context, production),
  );
  return outcome;
}

/** Brings one production's events and reminders up to date after a change. Resolves to a SyncResult; never rejects. */
export function syncProduction(context, productionId) {
  return runExclusiveSync(context, async () => {
    const production = getProduction(context, productionId);
    if (!production || production.status === 'draft') return createSyncResult();

    const outcome = areNotificationsStale(context, production)
      ? await syncWithNotifications(context, productionId)
      : await syncCalendar(context, productionId, { shouldPrompt: true });
    return createSyncResult(outcome);
  });
}

function logRepairs(context, productionId, operations) {
  const { clock, crypto } = context.services;
  return updateProduction(context, productionId, (production) => {
    const changes = listRepairChanges(production, operations);
    if (changes.length === 0) return production;
    const createdAt = clock.getNow().toISOString();
    const entry = { id: crypto.createId(), productionId, revisionId: null, source: 'resync', createdAt, changes };
    return { ...production, changeLog: [...production.changeLog, entry] };
  });
}

/** When the write fails the previous settings stay, and the sync reports any storage failure of its own. */
function refreshFormatSettings(context, productionId) {
  const formatSettings = readFormatSettings(context.services.device);
  const setFormatSettings = (production) => ({ ...production, formatSettings });
  return updateProductionIfChanged(context, productionId, setFormatSettings).catch(noop);
}

/** The user's own "Re-sync calendar": it needs an entitlement, and records what it repaired in the change log. */
export function resyncProduction(context, productionId) {
  return runExclusiveSync(context, async () => {
    const state = context.getState();
    const production = state.productions[productionId];
    if (!production || production.status === 'draft') return createSyncResult();
    if (!canSyncProduction(state, productionId)) return createSyncResult({ error: 'subscription_required' });

    await refreshFormatSettings(context, productionId);
    const { operations, error } = await syncWithNotifications(context, productionId);
    try {
      await logRepairs(context, productionId, operations);
      return createSyncResult({ operations, error });
    } catch (storageError) {
      return createSyncResult({ operations, error: error ?? storageError.code });
    }
  });
}

/** Reconciles all notifications, then syncs each production that is out of date. Never prompts for a permission. */
export function syncWaitingProductions(context) {
  return runExclusiveSync(context, async () => {
    // Before the stored productions are loaded, every notification would look obsolete.
    if (context.getState().loadStatus !== 'ready') return;
    await syncNotifications(context);
    await syncMatchingProductions(
      context,
      (production) => production.status === 'needs_resync' || areKitEventsStale(context, production),
    );
  });
}
