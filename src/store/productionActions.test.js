import { noop } from 'es-toolkit';

import { addProduction, createSyncedApp, createTestApp, launchApp } from '../../dev/testing/createTestApp';

test('a production without days stays a draft when it is edited', async () => {
  const { app, productionId } = await createSyncedApp({ days: [] });

  await app.actions.editProduction(productionId, { name: ' Advert ' });

  expect(app.getProduction(productionId)).toMatchObject({ name: 'Advert', status: 'draft', timeZone: null });
});

test('a production that never had events can be deleted without calendar access', async () => {
  const app = await createTestApp({ permissionStatus: 'denied' });
  const productionId = await addProduction(app);

  await app.actions.deleteProduction(productionId, { shouldRemoveEvents: true });

  expect(app.getState().productions).toEqual({});
});

describe('with a synced production', () => {
  let app, productionId;

  beforeEach(async () => {
    ({ app, productionId } = await createSyncedApp());
  });

  describe('editProduction', () => {
    test('renames the events in place', async () => {
      const [{ id }] = app.getDayEvents();

      await app.actions.editProduction(productionId, { name: 'Day Shift' });

      expect(app.getDayEvents()[0]).toMatchObject({ id, title: 'Day Shift – Day 1' });
    });

    test('keeps wall-clock times in a new time zone', async () => {
      await app.actions.editProduction(productionId, { timeZone: 'America/Los_Angeles' });

      expect(app.getDayEvents()[0]).toMatchObject({
        start: '2027-06-09T14:00:00.000Z',
        timeZone: 'America/Los_Angeles',
      });
    });

    test('writes no event for a new type', async () => {
      await app.actions.editProduction(productionId, { type: 'Feature' });

      expect(app.calendar.getWriteLog()).toEqual([]);
    });
  });

  describe('deleteProduction', () => {
    const deleteWithEvents = () => app.actions.deleteProduction(productionId, { shouldRemoveEvents: true });

    test('removes its events, including past kit prep, and no others', async () => {
      app.calendar.addEvent({
        calendarId: 'personal',
        title: 'Dentist',
        allDay: true,
        start: '2027-06-10',
        end: '2027-06-10',
      });
      app.clock.setNow('2027-06-10T12:00:00Z');

      await deleteWithEvents();

      expect(app.calendar.getEvents()).toMatchObject([{ title: 'Dentist' }]);
    });

    test('removes its events after the calendar and event IDs have changed', async () => {
      app.calendar.changeCalendarId('personal');
      app.calendar.changeEventIds();

      await deleteWithEvents();

      expect(app.calendar.getEvents()).toEqual([]);
    });

    test('removes its events from a hidden calendar', async () => {
      app.calendar.setCalendarHidden('personal', true);

      await deleteWithEvents();

      expect(app.calendar.getEvents()).toEqual([]);
    });

    test('can keep its events', async () => {
      await app.actions.deleteProduction(productionId, { shouldRemoveEvents: false });

      expect(app.calendar.getEvents()).toHaveLength(4);
    });

    test('cancels its notifications', async () => {
      await app.actions.deleteProduction(productionId, { shouldRemoveEvents: false });

      expect(app.notifications.getScheduled()).toEqual([]);
    });

    test.each([
      ['its calendar is gone', () => app.calendar.removeCalendar('personal')],
      ['storage is full', () => app.asyncStorage.setCapacity(0)],
      ['it has just been deleted', deleteWithEvents],
    ])('succeeds when %s', async (description, arrange) => {
      await arrange();

      await deleteWithEvents();

      expect((await launchApp(app.services)).getState().productions).toEqual({});
    });

    test('rejects without calendar access', async () => {
      app.calendar.setPermission('denied');

      await expect(deleteWithEvents()).rejects.toMatchObject({ code: 'calendar_permission_denied' });
    });

    test('keeps the production, waiting for a sync, when an event cannot be removed', async () => {
      app.calendar.failWrite(3);

      await deleteWithEvents().catch(noop);

      expect(app.getProduction(productionId).status).toBe('needs_resync');
    });
  });

  describe('deleteAllData', () => {
    test('keeps only the install ID and the use of the free sync', async () => {
      const { installId } = app.getState().profile;
      await app.actions.updateProfile({ department: 'Camera', matchTerms: ['DIT'], hasOnboarded: true });
      app.fakeApi.setFailure('offline');

      await app.actions.deleteAllData({ shouldRemoveEvents: false });

      expect(await app.storage.load()).toEqual({
        profile: {
          installId,
          department: null,
          matchTerms: [],
          reminderHour: 9,
          defaultCalendarId: null,
          hasOnboarded: false,
        },
        freeSync: { productionId, productionName: null },
        entitlement: null,
        productions: [],
      });
    });

    test.each([
      [true, 0],
      [false, 4],
    ])('with shouldRemoveEvents=%s leaves %i events', async (shouldRemoveEvents, expectedCount) => {
      await app.actions.deleteAllData({ shouldRemoveEvents });

      expect(app.calendar.getEvents()).toHaveLength(expectedCount);
    });

    test('cancels all notifications', async () => {
      await app.actions.deleteAllData({ shouldRemoveEvents: false });

      expect(app.notifications.getScheduled()).toEqual([]);
    });
  });
});
