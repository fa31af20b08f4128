import { keyBy, sortBy } from 'es-toolkit';

import { createProfile } from '../domain/profile';
import { refreshEntitlement } from './entitlementActions';
import { checkPermission } from './permissions';
import { persistChange } from './persistence';
import { syncWaitingProductions } from './syncProduction';

function loadStoredData(context) {
  return persistChange(context, async (state, storage) => {
    const { profile: storedProfile, freeSync, entitlement, productions } = await storage.load();
    const profile = storedProfile ?? createProfile(context.services.crypto.createId());
    if (!storedProfile) await storage.saveProfile(profile);
    const productionsById = keyBy(sortBy(productions, ['createdAt']), (production) => production.id);
    return { profile, freeSync, entitlement, productions: productionsById };
  });
}

/** Reads what can change while the app is closed or in the background. A query that fails keeps its last value. */
async function readDeviceState(context) {
  const { clock, device, network } = context.services;
  context.setState({ now: clock.getNow(), deviceTimeZone: device.getTimeZone() });
  await Promise.allSettled([
    checkPermission(context, 'calendar'),
    checkPermission(context, 'notifications'),
    network.isOnline().then((isOnline) => context.setState({ isOnline })),
  ]);
}

/** Sets `loadStatus` from local data alone, then resumes waiting syncs. Call it again to retry a failed load. */
export async function loadApp(context) {
  context.setState({ loadStatus: 'loading', loadError: null });
  try {
    await Promise.all([
      loadStoredData(context),
      readDeviceState(context),
      context.services.documents.removeAllCopies(),
    ]);
  } catch (error) {
    context.setState({ loadStatus: 'failed', loadError: error.code ?? 'storage_unreadable' });
    return;
  }
  context.setState({ loadStatus: 'ready' });
  // Not awaited: launch never waits for the network.
  refreshEntitlement(context);
  await syncWaitingProductions(context);
}

/** Runs when the app returns to the foreground. */
export async function refreshDeviceState(context) {
  if (context.getState().loadStatus !== 'ready') return;
  await readDeviceState(context);
  await Promise.all([syncWaitingProductions(context), refreshEntitlement(context)]);
}

export function refreshClock(context) {
  context.setState({ now: context.services.clock.getNow() });
}

export async function setOnline(context, isOnline) {
  const { isOnline: wasOnline, loadStatus } = context.getState();
  context.setState({ isOnline });
  if (isOnline && !wasOnline && loadStatus === 'ready') await refreshEntitlement(context);
}

async function requestPermission(context, serviceName) {
  const permission = await checkPermission(context, serviceName, { shouldPrompt: true });
  if (permission.isGranted) await syncWaitingProductions(context);
  return permission;
}

export const requestCalendarPermission = (context) => requestPermission(context, 'calendar');
export const requestNotificationPermission = (context) => requestPermission(context, 'notifications');
export const listCalendars = (context) => context.services.calendar.listCalendars();
export const createShootsCalendar = (context) => context.services.calendar.createShootsCalendar();
