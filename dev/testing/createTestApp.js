import { parseSections } from '../../src/domain/calendar/eventNotes';
import { isDayItemKey } from '../../src/domain/calendar/itemKeys';
import { getShootDays } from '../../src/domain/shootDays';
import { createStorageService } from '../../src/services/storage';
import { createAppStore } from '../../src/store/createAppStore';
import { createFakeServices } from '../createFakeServices';

/** Wednesday to Friday, 16 days after the fake clock's default date. Kit prep is on Friday 4 June. */
export const THREE_DAYS = [
  { date: '2027-06-09', dayNumber: 1, unitCall: '07:00', wrap: '18:00', unitBase: 'Mill Road' },
  { date: '2027-06-10', dayNumber: 2, unitCall: '07:00', wrap: '18:00', unitBase: 'Mill Road' },
  { date: '2027-06-11', dayNumber: 3, unitCall: '08:00', wrap: '19:00', unitBase: 'Quay Street' },
];

/** Returns a store that has not loaded yet, on `services`, with accessors for what tests assert. */
export function createUnloadedApp(services) {
  const store = createAppStore({ ...services, storage: createStorageService(services.asyncStorage) });
  const getProduction = (productionId) => store.getState().productions[productionId];
  const filterEvents = (matchesItemKey) =>
    services.calendar
      .getEvents()
      .filter((event) => parseSections(event.notes).some((section) => matchesItemKey(section.itemKey)));

  return {
    ...services,
    services,
    getState: store.getState,
    actions: store.getState().actions,
    getProduction,
    getDays: (productionId) => getShootDays(getProduction(productionId)),
    getDayEvents: () => filterEvents(isDayItemKey),
    getKitEvents: () => filterEvents((itemKey) => !isDayItemKey(itemKey)),
  };
}

/** Launches the app on `services`. With those of a running app, this is a restart: only stored data carries over. */
export async function launchApp(services) {
  const app = createUnloadedApp(services);
  await app.actions.loadApp();
  return app;
}

/** Launches a fresh install. `options` are those of `createFakeServices`. */
export function createTestApp(options) {
  return launchApp(createFakeServices(options));
}

/** Creates a production, adds `days` by hand, which syncs them, and resolves to its ID. */
export async function addProduction(
  app,
  { name = 'Night Shift', days = THREE_DAYS, calendarId = 'personal', kitPrepEnabled = true } = {},
) {
  const { isGranted } = await app.calendar.getPermission();
  const calendar = isGranted ? await getCalendar(app, calendarId) : null;
  const productionId = await app.actions.createProduction({ name, type: 'Drama', calendar, kitPrepEnabled });
  for (const day of days) await app.actions.addDay(productionId, day);
  return productionId;
}

/** Resolves to a fresh install with one synced production and an empty calendar write log. */
export async function createSyncedApp(productionOptions) {
  const app = await createTestApp();
  const productionId = await addProduction(app, productionOptions);
  app.calendar.clearWriteLog();
  return { app, productionId };
}

export async function getCalendar(app, calendarId) {
  return (await app.calendar.listCalendars()).find((calendar) => calendar.id === calendarId);
}

/** Runs `onCall` just before the `callNumber`th call from now of `service[methodName]`, and waits for it. */
export function interceptCall(service, methodName, callNumber, onCall) {
  const method = service[methodName];
  let callCount = 0;
  service[methodName] = async (...args) => {
    callCount += 1;
    if (callCount === callNumber) await onCall();
    return method(...args);
  };
}
