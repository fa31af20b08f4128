import { sortBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { createLaunchEmitter } from './createEmitter';
import { createFakePermission } from './fakePermission';

const IOS_MAX_PENDING_COUNT = 64;

/** Returns an in-memory notification service that rejects a request which a phone would never deliver. */
export function createFakeNotifications({ clock, permissionStatus = 'granted' }) {
  const stateStore = createStore(() => ({ permissionStatus, notifications: [] }));
  const { getState, setState } = stateStore;
  const tapEmitter = createLaunchEmitter();

  const isPending = ({ fireAt }) => new Date(fireAt) > clock.getNow();
  const getScheduled = () => sortBy(getState().notifications.filter(isPending), ['fireAt']);
  const getScheduledExcept = (id) => getScheduled().filter((notification) => notification.id !== id);

  return {
    ...createFakePermission(stateStore),
    listScheduled: async () => getScheduled(),
    async schedule({ id, title, body, fireAt, productionId, dayId }) {
      if (getState().permissionStatus !== 'granted') throw new Error(`Scheduled id=${id} without permission`);
      if (!isPending({ fireAt })) throw new Error(`fireAt=${fireAt} is not a future instant`);
      const otherNotifications = getScheduledExcept(id);
      // iOS drops requests beyond its limit without an error.
      if (otherNotifications.length >= IOS_MAX_PENDING_COUNT) return;
      setState({ notifications: [...otherNotifications, { id, title, body, fireAt, productionId, dayId }] });
    },
    cancel: async (id) => setState({ notifications: getScheduledExcept(id) }),
    subscribeToTaps: tapEmitter.subscribe,

    stateStore,
    getScheduled,
    /** Before the app subscribes, this is the tap that launches it. */
    tapNotification: ({ productionId, dayId }) => tapEmitter.emit({ productionId, dayId }),
  };
}
