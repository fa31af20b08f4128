import { Mutex } from 'async-mutex';
import { mapValues } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import {
  createShootsCalendar,
  listCalendars,
  loadApp,
  refreshClock,
  refreshDeviceState,
  requestCalendarPermission,
  requestNotificationPermission,
  setOnline,
} from './deviceActions';
import { getPlans, purchasePlan, refreshEntitlement, restorePurchases } from './entitlementActions';
import { createProduction, deleteAllData, deleteProduction, editProduction } from './productionActions';
import { createProfile, updateProfile } from './profileActions';
import { revisionActions } from './revisionActions';
import { resyncProduction } from './syncProduction';

const ACTIONS = {
  loadApp,
  refreshDeviceState,
  refreshClock,
  setOnline,
  requestCalendarPermission,
  requestNotificationPermission,
  listCalendars,
  createShootsCalendar,
  updateProfile,
  createProduction,
  editProduction,
  deleteProduction,
  deleteAllData,
  resyncProduction,
  refreshEntitlement,
  getPlans,
  purchasePlan,
  restorePurchases,
  ...revisionActions,
};

const UNDETERMINED_PERMISSION = { isGranted: false, canAskAgain: true };

/** Returns the app's zustand store. Each action is a function of `(context, …args)`, bound into `state.actions`. */
export function createAppStore(services) {
  return createStore((setState, getState) => {
    const context = {
      getState,
      setState,
      services,
      // A sync takes storageMutex while it holds syncMutex; the reverse order would deadlock.
      syncMutex: new Mutex(),
      storageMutex: new Mutex(),
      remindersByProductionId: {},
      entitlementRequests: { sentCount: 0, lastAppliedNumber: 0 },
    };
    return {
      loadStatus: 'loading',
      loadError: null,
      now: services.clock.getNow(),
      profile: createProfile(null),
      freeSync: null,
      productions: {},
      entitlement: null,
      permissions: { calendar: UNDETERMINED_PERMISSION, notifications: UNDETERMINED_PERMISSION },
      isOnline: true,
      deviceTimeZone: services.device.getTimeZone(),
      syncingProductionId: null,
      importSession: null,
      actions: mapValues(ACTIONS, (action) => action.bind(null, context)),
    };
  });
}
