import { omit } from 'es-toolkit';

import { USER_ALARM } from '../../dev/testing/calendarEvents';
import { addProduction, createSyncedApp, createTestApp, interceptCall } from '../../dev/testing/createTestApp';

const copyEvent = (app, event, changes) => app.calendar.addEvent({ ...omit(event, ['id']), ...changes });
const findEvent = (app, eventId) => app.calendar.getEvents().find((event) => event.id === eventId);

test('makes an all-day event timed in place when a call arrives', async () => {
  const { app, productionId } = await createSyncedApp({ days: [{ date: '2027-06-09' }] });
  const [{ id }] = app.getDayEvents();

  await app.actions.editDay(productionId, app.getDays(productionId)[0].id, { unitCall: '07:00' });

  expect(app.getDayEvents()).toMatchObject([{ id, allDay: false, start: '2027-06-09T06:00:00.000Z' }]);
});

test('asks for calendar access when the user has not been asked yet', async () => {
  const app = await createTestApp({ permissionStatus: 'undetermined' });

  await addProduction(app);

  expect(app.getDayEvents()).toHaveLength(3);
});

describe('a synced production', () => {
  let app, productionId, days, events;
  const editDay = (index, values) => app.actions.editDay(productionId, days[index].id, values);
  const resyncProduction = () => app.actions.resyncProduction(productionId);

  beforeEach(async () => {
    ({ app, productionId } = await createSyncedApp());
    days = app.getDays(productionId);
    events = app.getDayEvents();
  });

  test('has one event for each day', () => {
    expect(events).toMatchObject([
      { title: 'Night Shift – Day 1', start: '2027-06-09T06:00:00.000Z', location: 'Mill Road' },
      { title: 'Night Shift – Day 2', start: '2027-06-10T06:00:00.000Z', location: 'Mill Road' },
      { title: 'Night Shift – Day 3', start: '2027-06-11T07:00:00.000Z', location: 'Quay Street' },
    ]);
  });

  test('has the status synced', () => {
    expect(app.getProduction(productionId)).toMatchObject({ status: 'synced', syncError: null });
  });

  describe('after a change in the app', () => {
    test('writes only the changed event', async () => {
      await editDay(1, { wrap: '20:00' });

      expect(app.calendar.getWriteLog()).toEqual([{ type: 'update', eventId: events[1].id }]);
    });

    test('writes only the changed event when the phone has switched to a 12-hour clock', async () => {
      app.device.updateSettings({ uses24HourClock: false });

      expect(await editDay(1, { wrap: '20:00' })).toMatchObject({ updatedCount: 1 });
    });

    test('deletes the event of a deleted day', async () => {
      await app.actions.setDaysDeleted(productionId, [days[2].id], true);

      expect(app.calendar.getWriteLog()).toEqual([{ type: 'delete', eventId: events[2].id }]);
    });

    test('is stored as needs_resync before an event is written', async () => {
      let storedValue;
      interceptCall(app.calendar, 'updateEvent', 1, () => {
        storedValue = app.asyncStorage.getEntries()[`callslate/production/${productionId}`];
      });

      await editDay(1, { wrap: '20:00' });

      expect(JSON.parse(storedValue).data.status).toBe('needs_resync');
    });

    test('keeps an alarm that the user added', async () => {
      app.calendar.editEvent(events[1].id, { alarms: [USER_ALARM] });

      await editDay(1, { wrap: '20:00' });

      expect(findEvent(app, events[1].id).alarms).toEqual([USER_ALARM]);
    });

    test('keeps notes that the user added', async () => {
      app.calendar.editEvent(events[1].id, { notes: `Gate 4\n${events[1].notes}\nBring boots` });

      await editDay(1, { wrap: '20:00' });

      expect(findEvent(app, events[1].id).notes).toBe(
        `Gate 4\n${events[1].notes.replace('18:00', '20:00')}\nBring boots`,
      );
    });

    test('keeps the time zone of its first days when the device has travelled', async () => {
      app.device.updateSettings({ timeZone: 'America/Los_Angeles' });

      await editDay(1, { unitCall: '09:00' });

      expect(findEvent(app, events[1].id).start).toBe('2027-06-10T08:00:00.000Z');
    });

    test('finds the event of a day that moves by months when event IDs have changed', async () => {
      await editDay(2, { date: '2027-12-01' });
      app.calendar.changeEventIds();

      expect(await editDay(2, { date: '2027-06-11' })).toMatchObject({ createdCount: 0, updatedCount: 1 });
    });

    test('updates an event in the calendar that the user moved it to', async () => {
      app.calendar.editEvent(events[1].id, { calendarId: 'work' });

      await editDay(1, { wrap: '20:00' });

      expect(app.calendar.getWriteLog()).toEqual([{ type: 'update', eventId: events[1].id }]);
    });

    test('leaves alone the events of another production with the same name and days', async () => {
      await app.actions.purchasePlan('monthly');
      const otherProductionId = await addProduction(app);
      const otherDayIds = app.getDays(otherProductionId).map((day) => day.id);

      await app.actions.setDaysDeleted(otherProductionId, otherDayIds, true);

      expect(app.getDayEvents()).toEqual(events);
    });
  });

  describe('a manual re-sync', () => {
    test('writes no event when nothing has changed', async () => {
      await resyncProduction();

      expect(app.calendar.getWriteLog()).toEqual([]);
    });

    test('stores nothing when nothing has changed', async () => {
      const writtenKeys = app.asyncStorage.getWrittenKeys();

      await resyncProduction();

      expect(app.asyncStorage.getWrittenKeys()).toEqual(writtenKeys);
    });

    test('writes nothing when only event IDs have changed', async () => {
      app.calendar.changeEventIds();

      await resyncProduction();

      expect(app.calendar.getWriteLog()).toEqual([]);
    });

    test('applies the phone’s current clock setting', async () => {
      app.device.updateSettings({ uses24HourClock: false });

      await resyncProduction();

      expect(app.getDayEvents()[0].notes).toContain('Wrap: 6:00 PM');
    });

    test('recreates an event that was deleted outside the app', async () => {
      app.calendar.removeEvent(events[1].id);

      await resyncProduction();

      expect(app.getDayEvents()[1]).toEqual({ ...events[1], id: expect.any(String) });
    });

    test.each([
      ['a start in another year', { start: '2028-06-10T06:00:00.000Z', end: '2028-06-10T17:00:00.000Z' }],
      ['no notes', { notes: null }],
      ['another title', { title: 'Work' }],
    ])('repairs an event that was given %s', async (description, changes) => {
      app.calendar.editEvent(events[1].id, changes);

      await resyncProduction();

      expect(app.getDayEvents()).toEqual(events);
    });

    test('repairs a renamed event whose ID has changed', async () => {
      app.calendar.editEvent(events[1].id, { title: 'Work' });
      app.calendar.changeEventIds();

      expect(await resyncProduction()).toMatchObject({ createdCount: 0, updatedCount: 1 });
    });

    test('keeps the stored event among duplicates', async () => {
      const duplicateId = copyEvent(app, events[1], { start: '2027-06-10T05:00:00.000Z' });

      await resyncProduction();

      expect(app.calendar.getWriteLog()).toEqual([{ type: 'delete', eventId: duplicateId }]);
    });

    test('leaves alone an event into which the user pasted our notes', async () => {
      copyEvent(app, events[1], { title: 'Collect the van' });

      await resyncProduction();

      expect(app.calendar.getWriteLog()).toEqual([]);
    });

    test('leaves alone an unrelated event that has taken a stored ID', async () => {
      app.calendar.reuseEventId(events[1].id);

      await resyncProduction();

      expect(findEvent(app, events[1].id)).toMatchObject({ title: 'Dentist', notes: null });
    });

    describe('with a deleted, an altered and a duplicated event', () => {
      beforeEach(() => {
        app.calendar.removeEvent(events[0].id);
        app.calendar.editEvent(events[1].id, { location: 'Elsewhere' });
        copyEvent(app, events[2]);
      });

      test('reports what it did', async () => {
        expect(await resyncProduction()).toEqual({ error: null, createdCount: 1, updatedCount: 1, deletedCount: 1 });
      });

      test('logs the repairs', async () => {
        await resyncProduction();

        expect(app.getProduction(productionId).changeLog).toMatchObject([
          {
            source: 'resync',
            revisionId: null,
            changes: [
              { field: 'event', newValue: 'recreated', date: '2027-06-09', dayNumber: 1 },
              { field: 'event', newValue: 'repaired', date: '2027-06-10', dayNumber: 2 },
              { field: 'event', newValue: 'duplicate_removed', date: '2027-06-11', dayNumber: 3 },
            ],
          },
        ]);
      });

      test('repairs once after a double tap', async () => {
        await Promise.all([resyncProduction(), resyncProduction()]);

        expect(app.calendar.getWriteLog().map((write) => write.type)).toEqual(['create', 'update', 'delete']);
      });
    });
  });
});
