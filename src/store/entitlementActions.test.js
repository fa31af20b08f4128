import { noop } from 'es-toolkit';

import { addProduction, createSyncedApp, createTestApp, launchApp } from '../../dev/testing/createTestApp';
import { isSubscribed } from '../domain/entitlement';

const listSyncedNames = (app) => [...new Set(app.getDayEvents().map((event) => event.title.split(' – ')[0]))];

describe('the free sync', () => {
  test('is used by the first event', async () => {
    const { app, productionId } = await createSyncedApp();

    expect(app.getState().freeSync).toEqual({ productionId, productionName: 'Night Shift' });
  });

  test('is not used when the first write fails', async () => {
    const app = await createTestApp();
    app.calendar.failWrite(1);

    await addProduction(app, { days: [{ date: '2027-06-09' }] });

    expect(app.getState().freeSync).toBeNull();
  });

  test('does not cover the events of a second production', async () => {
    const { app } = await createSyncedApp();

    await addProduction(app, { name: 'Advert' });

    expect(listSyncedNames(app)).toEqual(['Night Shift']);
  });

  test('does not cover the notifications of a second production', async () => {
    const { app, productionId } = await createSyncedApp();

    await addProduction(app, { name: 'Advert' });

    expect(app.notifications.getScheduled()).toMatchObject([{ productionId }]);
  });

  test('is not returned by deleting the production', async () => {
    const { app, productionId } = await createSyncedApp();
    await app.actions.deleteProduction(productionId, { shouldRemoveEvents: true });
    const restartedApp = await launchApp(app.services);

    const secondProductionId = await addProduction(restartedApp);

    expect(restartedApp.getProduction(secondProductionId).syncError).toBe('subscription_required');
  });

  test('goes to only the first of two productions that were saved without calendar access', async () => {
    const app = await createTestApp({ permissionStatus: 'denied' });
    await addProduction(app);
    await addProduction(app, { name: 'Advert' });
    app.calendar.setPermission('granted');

    await app.actions.refreshDeviceState();

    expect(Object.values(app.getState().productions)).toMatchObject([
      { name: 'Night Shift', usedFreeSync: true, syncError: null },
      { name: 'Advert', usedFreeSync: false, syncError: 'subscription_required' },
    ]);
  });
});

describe('a purchase', () => {
  test('runs the sync that was waiting for it', async () => {
    const { app } = await createSyncedApp();
    await addProduction(app, { name: 'Advert' });

    await app.actions.purchasePlan('annual');

    expect(listSyncedNames(app)).toEqual(['Night Shift', 'Advert']);
  });

  test('grants nothing that the server does not confirm', async () => {
    const app = await createTestApp({ billing: { purchase: async () => ({ active: true, plan: 'annual' }) } });

    expect(await app.actions.purchasePlan('annual')).toBe(false);
  });

  test('rejects when it is cancelled', async () => {
    const app = await createTestApp();
    app.billing.setOutcome('cancel');

    await expect(app.actions.purchasePlan('annual')).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('takes effect when storage is full', async () => {
    const app = await createTestApp();
    app.asyncStorage.setWriteFailure(true);

    expect(await app.actions.purchasePlan('annual')).toBe(true);
  });

  test('is not undone by a slow response from before it', async () => {
    const app = await createTestApp();
    const slowResponse = Promise.withResolvers();
    jest.spyOn(app.api, 'getEntitlement').mockReturnValueOnce(slowResponse.promise);
    const slowRefresh = app.actions.refreshEntitlement();
    await app.actions.purchasePlan('annual');

    slowResponse.resolve({ active: false });
    await slowRefresh;

    expect(isSubscribed(app.getState())).toBe(true);
  });
});

describe('restoring purchases', () => {
  test('finds an earlier subscription', async () => {
    const app = await createTestApp();
    app.billing.setRestorablePlan('annual');

    expect(await app.actions.restorePurchases()).toBe(true);
  });

  test('reports that there is nothing to restore', async () => {
    const app = await createTestApp();

    expect(await app.actions.restorePurchases()).toBe(false);
  });

  test('rejects when the server cannot be asked', async () => {
    const app = await createTestApp();
    app.fakeApi.setFailure('offline');

    await expect(app.actions.restorePurchases()).rejects.toMatchObject({ code: 'offline' });
  });
});

test('refetches the entitlement when the connection returns', async () => {
  const app = await createTestApp();
  await app.actions.setOnline(false);
  app.fakeApi.setFailure('offline');
  await app.actions.purchasePlan('annual').catch(noop);
  app.fakeApi.setFailure(null);

  await app.actions.setOnline(true);

  expect(isSubscribed(app.getState())).toBe(true);
});

describe('a subscriber with two productions', () => {
  let app, freeProductionId, paidProductionId;

  beforeEach(async () => {
    ({ app, productionId: freeProductionId } = await createSyncedApp());
    await app.actions.purchasePlan('monthly');
    paidProductionId = await addProduction(app, { name: 'Advert' });
  });

  test.each([
    ['2027-05-31T09:00:00Z', null],
    ['2027-05-31T09:01:00Z', 'subscription_required'],
  ])('offline from 24 May at 09:00 until %s re-syncs with error=%s', async (now, error) => {
    app.fakeApi.setFailure('offline');
    app.clock.setNow(now);
    const restartedApp = await launchApp(app.services);

    expect(await restartedApp.actions.resyncProduction(paidProductionId)).toMatchObject({ error });
  });

  describe('after a lapse', () => {
    beforeEach(async () => {
      app.fakeApi.revokeSubscription(app.getState().profile.installId);
      await app.actions.refreshEntitlement();
      await app.actions.refreshDeviceState();
    });

    test('keeps the events', () => {
      expect(listSyncedNames(app)).toEqual(['Night Shift', 'Advert']);
    });

    test('keeps the notifications', () => {
      expect(app.notifications.getScheduled()).toHaveLength(2);
    });

    test('can edit a day, and its event follows', async () => {
      const [day] = app.getDays(paidProductionId);

      const result = await app.actions.editDay(paidProductionId, day.id, { wrap: '20:00' });

      expect(result).toMatchObject({ error: null, updatedCount: 1 });
    });

    test('can delete the paid production with its events', async () => {
      await app.actions.deleteProduction(paidProductionId, { shouldRemoveEvents: true });

      expect(listSyncedNames(app)).toEqual(['Night Shift']);
    });

    test('can re-sync the free production', async () => {
      expect(await app.actions.resyncProduction(freeProductionId)).toMatchObject({ error: null });
    });

    test('cannot re-sync the paid production', async () => {
      expect(await app.actions.resyncProduction(paidProductionId)).toMatchObject({ error: 'subscription_required' });
    });
  });
});
