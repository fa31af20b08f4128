import { noop } from 'es-toolkit';

import { createFakeServices } from '../../dev/createFakeServices';
import {
  createSyncedApp,
  createTestApp,
  createUnloadedApp,
  interceptCall,
  launchApp,
} from '../../dev/testing/createTestApp';

describe('loadApp', () => {
  test('keeps the install ID across launches', async () => {
    const app = await createTestApp();

    const restartedApp = await launchApp(app.services);

    expect(restartedApp.getState().profile.installId).toBe('00000000-0000-4000-8000-000000000001');
  });

  test('creates one install ID when it is called twice at once', async () => {
    const app = createUnloadedApp(createFakeServices());

    await Promise.all([app.actions.loadApp(), app.actions.loadApp()]);

    expect(app.getState().profile.installId).toBe('00000000-0000-4000-8000-000000000001');
  });

  test('restores the productions', async () => {
    const { app } = await createSyncedApp();

    const restartedApp = await launchApp(app.services);

    expect(restartedApp.getState().productions).toEqual(app.getState().productions);
  });

  test('does not read the calendar when every production is synced', async () => {
    const { app } = await createSyncedApp();
    const listEvents = jest.spyOn(app.calendar, 'listEvents');

    await launchApp(app.services);

    expect(listEvents).not.toHaveBeenCalled();
  });

  test('does not wait for the server', async () => {
    const app = await createTestApp({ api: { getEntitlement: () => new Promise(noop) } });

    expect(app.getState().loadStatus).toBe('ready');
  });

  test('removes leftover PDF copies before it is ready', async () => {
    const app = createUnloadedApp(createFakeServices());
    let loadStatus;
    interceptCall(app.documents, 'removeAllCopies', 1, async () => {
      await new Promise(setImmediate);
      ({ loadStatus } = app.getState());
    });

    await app.actions.loadApp();

    expect(loadStatus).toBe('loading');
  });

  test('stores nothing during a slow read', async () => {
    const { services, asyncStorage } = (await createSyncedApp()).app;
    const entries = asyncStorage.getEntries();
    const app = createUnloadedApp(services);
    asyncStorage.pauseReads();

    app.actions.loadApp();
    app.actions.updateProfile({ department: 'Sound' });
    await new Promise(setImmediate);

    expect(asyncStorage.getEntries()).toEqual(entries);
  });

  test('applies a change made during a slow read to the loaded data', async () => {
    const { actions, services, asyncStorage } = await createTestApp();
    await actions.updateProfile({ matchTerms: ['DIT'] });
    const app = createUnloadedApp(services);
    const resumeReads = asyncStorage.pauseReads();

    const pendingActions = [app.actions.loadApp(), app.actions.updateProfile({ department: 'Sound' })];
    resumeReads();
    await Promise.all(pendingActions);

    expect(app.getState().profile).toMatchObject({ department: 'Sound', matchTerms: ['DIT'] });
  });

  test('succeeds when it is retried after a failed read', async () => {
    const { services, asyncStorage } = await createTestApp();
    asyncStorage.setReadFailure(true);
    const app = await launchApp(services);
    asyncStorage.setReadFailure(false);

    await app.actions.loadApp();

    expect(app.getState()).toMatchObject({ loadStatus: 'ready', loadError: null });
  });
});

describe.each([
  ['a failed read', 'storage_unreadable', (asyncStorage) => asyncStorage.setReadFailure(true)],
  ['a truncated value', 'storage_unreadable', (asyncStorage) => asyncStorage.setItem('callslate/profile', '{"for')],
  [
    'a newer format',
    'storage_newer_version',
    (asyncStorage) => asyncStorage.setItem('callslate/profile', '{"formatVersion":2}'),
  ],
])('a launch with %s', (description, loadError, injectFault) => {
  let app, entries;

  beforeEach(async () => {
    const { services, asyncStorage } = (await createSyncedApp()).app;
    await injectFault(asyncStorage);
    entries = asyncStorage.getEntries();
    app = await launchApp(services);
  });

  test('reports the cause', () => {
    expect(app.getState()).toMatchObject({ loadStatus: 'failed', loadError });
  });

  test('lets no action overwrite stored data', async () => {
    await Promise.allSettled([
      app.actions.updateProfile({ department: 'Sound' }),
      app.actions.createProduction({ name: 'Advert' }),
      app.actions.refreshDeviceState(),
      app.actions.refreshEntitlement(),
      app.actions.deleteAllData({ shouldRemoveEvents: true }),
    ]);

    expect(app.asyncStorage.getEntries()).toEqual(entries);
  });

  test('keeps the scheduled notifications', async () => {
    await app.actions.refreshDeviceState();

    expect(app.notifications.getScheduled()).toHaveLength(1);
  });
});

test('refreshDeviceState reads what changed in the background', async () => {
  const app = await createTestApp();
  app.clock.setNow('2027-05-25T06:00:00Z');
  app.device.updateSettings({ timeZone: 'Pacific/Auckland' });
  app.calendar.setPermission('denied');
  app.network.setOnline(false);

  await app.actions.refreshDeviceState();

  expect(app.getState()).toMatchObject({
    now: new Date('2027-05-25T06:00:00Z'),
    deviceTimeZone: 'Pacific/Auckland',
    permissions: { calendar: { isGranted: false, canAskAgain: false } },
    isOnline: false,
  });
});
