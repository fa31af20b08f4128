import { Mutex } from 'async-mutex';
import { mapValues } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { createProfile } from '../domain/profile';
import * as dayActions from './dayActions';
import * as deviceActions from './deviceActions';
import * as entitlementActions from './entitlementActions';
import { confirmImport } from './import/confirmImport';
import * as fileActions from './import/fileActions';
import * as previewActions from './import/previewActions';
import * as readingActions from './import/readingActions';
import * as productionActions from './productionActions';
import { updateProfile } from './profileActions';
import { resyncProduction } from './syncProduction';

const ACTIONS = {
  ...deviceActions,
  ...entitlementActions,
  ...productionActions,
  ...dayActions,
  ...fileActions,
  ...readingActions,
  ...previewActions,
  confirmImport,
  resyncProduction,
  updateProfile,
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
