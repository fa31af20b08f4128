import { USER_ALARM } from '../../../dev/testing/calendarEvents';
import {
  addProduction,
  createSyncedApp,
  createTestApp,
  getCalendar,
  interceptCall,
  launchApp,
} from '../../../dev/testing/createTestApp';

const TITLES = ['Night Shift – Day 1', 'Night Shift – Day 2', 'Night Shift – Day 3'];

let app, productionId;
const getTitles = () => app.getDayEvents().map((event) => event.title);
const getCalendarIds = () => app.calendar.getEvents().map((event) => event.calendarId);
const resyncProduction = () => app.actions.resyncProduction(productionId);
const moveToCalendar = async (calendarId) =>
  app.actions.editProduction(productionId, { calendar: await getCalendar(app, calendarId) });

describe('a production that was saved without calendar access', () => {
  beforeEach(async () => {
    app = await createTestApp({ permissionStatus: 'denied' });
    productionId = await addProduction(app);
  });

  test('waits as needs_resync', () => {
    expect(app.getProduction(productionId)).toMatchObject({
      status: 'needs_resync',
      syncError: 'calendar_permission_denied',
    });
  });

  test('syncs when access is granted in the app', async () => {
    app.calendar.setPermission('undetermined');

    await app.actions.requestCalendarPermission();

    expect(getTitles()).toEqual(TITLES);
  });

  test('causes no permission prompt on return to the foreground', async () => {
    app.calendar.setPermission('undetermined');

    await app.actions.refreshDeviceState();

    expect(app.getState().permissions.calendar).toEqual({ isGranted: false, canAskAgain: true });
  });

  describe('once access is granted in the phone’s settings', () => {
    beforeEach(() => app.calendar.setPermission('granted'));

    test('syncs on return to the foreground', async () => {
      await app.actions.refreshDeviceState();

      expect(getTitles()).toEqual(TITLES);
    });

    test('syncs at launch', async () => {
      await launchApp(app.services);

      expect(getTitles()).toEqual(TITLES);
    });

    test('uses the default calendar', async () => {
      await app.actions.updateProfile({ defaultCalendarId: 'work' });

      await resyncProduction();

      expect(getCalendarIds()).toEqual(['work', 'work', 'work', 'work']);
    });

    test('reports access that is revoked during the sync', async () => {
      interceptCall(app.calendar, 'createEvent', 2, () => app.calendar.setPermission('denied'));

      expect(await resyncProduction()).toMatchObject({ error: 'calendar_permission_denied', createdCount: 1 });
    });

    test.each([false, true])('resumes without duplicates after a failed write with isApplied=%s', async (isApplied) => {
      app.calendar.failWrite(2, { isApplied });
      await resyncProduction();

      await launchApp(app.services);

      expect(getTitles()).toEqual(TITLES);
    });

    test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
      'resumes without duplicates after %i stored writes',
      async (writeCount) => {
        app.asyncStorage.failAfterWrites(writeCount);
        await resyncProduction();
        app.asyncStorage.setWriteFailure(false);

        await launchApp(app.services);

        expect(getTitles()).toEqual(TITLES);
      },
    );

    test('reports storage that fails during the sync', async () => {
      app.asyncStorage.failAfterWrites(1);

      expect(await resyncProduction()).toMatchObject({ error: 'storage_write_failed', createdCount: 1 });
    });

    test('finds the events of an interrupted sync in a calendar that has since been hidden', async () => {
      app.calendar.failWrite(3);
      await resyncProduction();
      app.calendar.setCalendarHidden('personal', true);
      app = await launchApp(app.services);

      await moveToCalendar('work');

      expect(getCalendarIds()).toEqual(['work', 'work', 'work', 'work']);
    });

    test('does not log its first events as repairs', async () => {
      await resyncProduction();

      expect(app.getProduction(productionId).changeLog).toEqual([]);
    });
  });
});

describe('a synced production', () => {
  let dayIds;

  beforeEach(async () => {
    ({ app, productionId } = await createSyncedApp());
    dayIds = app.getDays(productionId).map((day) => day.id);
  });

  test('leaves no journal behind', () => {
    expect(Object.keys(app.asyncStorage.getEntries()).filter((key) => key.includes('journal'))).toEqual([]);
  });

  test('runs the other deletions when one fails', async () => {
    app.calendar.failWrite(1);

    const result = await app.actions.setDaysDeleted(productionId, dayIds.slice(1), true);

    expect(result).toMatchObject({ error: 'calendar_write_failed', deletedCount: 1 });
  });

  test('retries a failed deletion after a restart', async () => {
    app.calendar.failWrite(1);
    await app.actions.setDaysDeleted(productionId, dayIds.slice(1), true);

    await launchApp(app.services);

    expect(getTitles()).toEqual(['Night Shift – Day 1']);
  });

  test('deletes an unlinked event of a distant day that was deleted before the sync resumed', async () => {
    app.calendar.failWrite(1, { isApplied: true });
    await app.actions.addDay(productionId, { date: '2028-06-09', dayNumber: 4 });

    await app.actions.setDaysDeleted(productionId, [app.getDays(productionId)[3].id], true);

    expect(getTitles()).toEqual(TITLES);
  });

  test('creates nothing when a lookup fails', async () => {
    app.calendar.removeEvent(app.getDayEvents()[0].id);
    interceptCall(app.calendar, 'findEvent', 1, () => Promise.reject(new Error('Provider crashed')));

    expect(await resyncProduction()).toMatchObject({ error: 'calendar_write_failed', createdCount: 0 });
  });

  test('resumes an edit that was stored during a sync, when the app stops before syncing it', async () => {
    const secondSyncStarted = Promise.withResolvers();
    interceptCall(app.calendar, 'updateEvent', 1, () => {
      app.actions.editDay(productionId, dayIds[2], { unitBase: 'Second edit' });
    });
    interceptCall(app.calendar, 'listCalendars', 2, () => new Promise(() => secondSyncStarted.resolve()));
    await app.actions.editDay(productionId, dayIds[1], { unitBase: 'First edit' });
    await secondSyncStarted.promise;

    await launchApp(app.services);

    expect(app.getDayEvents().map((event) => event.location)).toEqual(['Mill Road', 'First edit', 'Second edit']);
  });

  test('follows its calendar to a new ID without a write', async () => {
    app.calendar.changeCalendarId('personal');
    app.calendar.changeEventIds();

    expect(await resyncProduction()).toEqual({ error: null, createdCount: 0, updatedCount: 0, deletedCount: 0 });
  });

  test.each([
    ['deleted', () => app.calendar.removeCalendar('personal')],
    ['hidden', () => app.calendar.setCalendarHidden('personal', true)],
  ])('waits for another calendar when its own is %s', async (description, changeCalendar) => {
    changeCalendar();

    await resyncProduction();

    expect(app.getProduction(productionId)).toMatchObject({ status: 'needs_resync', syncError: 'calendar_missing' });
  });

  describe('moved to another calendar', () => {
    test('has all its events there', async () => {
      await moveToCalendar('work');

      expect(getCalendarIds()).toEqual(['work', 'work', 'work', 'work']);
    });

    test('keeps notes that the user added', async () => {
      const [event] = app.getDayEvents();
      app.calendar.editEvent(event.id, { notes: `${event.notes}\nBring boots` });

      await moveToCalendar('work');

      expect(app.getDayEvents()[0].notes).toBe(`${event.notes}\nBring boots`);
    });

    test('keeps alarms that the user added', async () => {
      app.calendar.editEvent(app.getDayEvents()[0].id, { alarms: [USER_ALARM] });

      await moveToCalendar('work');

      expect(app.getDayEvents().map((event) => event.alarms)).toEqual([[USER_ALARM], [], []]);
    });

    test('can still remove a past kit prep event from the former calendar after its ID has changed', async () => {
      app.clock.setNow('2027-06-08T12:00:00Z');
      await moveToCalendar('work');
      app.calendar.changeEventIds();

      await app.actions.deleteProduction(productionId, { shouldRemoveEvents: true });

      expect(app.calendar.getEvents()).toEqual([]);
    });

    test('deletes nothing until every event has been created', async () => {
      app.calendar.failWrite(3);

      expect(await moveToCalendar('work')).toMatchObject({ createdCount: 2, deletedCount: 0 });
    });

    test.each([2, 6])('completes the move after write %i has failed', async (writeNumber) => {
      app.calendar.failWrite(writeNumber);
      await moveToCalendar('work');
      app.calendar.changeEventIds();

      await launchApp(app.services);

      expect(getCalendarIds()).toEqual(['work', 'work', 'work', 'work']);
    });

    test('leaves nothing in a former calendar whose ID has changed', async () => {
      app.calendar.changeCalendarId('personal');
      app.calendar.changeEventIds();

      await moveToCalendar('work');

      expect(getCalendarIds()).toEqual(['work', 'work', 'work', 'work']);
    });

    test('recovers from a deleted calendar', async () => {
      app.calendar.removeCalendar('personal');
      await resyncProduction();

      expect(await moveToCalendar('work')).toMatchObject({ error: null, createdCount: 3 });
    });
  });
});
