import { range } from 'es-toolkit';

import { USER_ALARM } from '../../../dev/testing/calendarEvents';
import {
  addProduction,
  createSyncedApp,
  createTestApp,
  interceptCall,
  launchApp,
} from '../../../dev/testing/createTestApp';
import { addDaysToIsoDate } from '../../domain/dates';

let app, productionId;
const getFireTimes = () => app.notifications.getScheduled().map((notification) => notification.fireAt);
const getKitEventStarts = () => app.getKitEvents().map((event) => event.start);
const getAlarmStarts = () =>
  app
    .getKitEvents()
    .filter((event) => event.alarms.length > 0)
    .map((event) => event.start);

describe('a shoot that starts on Wednesday 9 June', () => {
  const FIRE_AT = '2027-06-04T08:00:00.000Z';
  let dayId;
  const moveDay = (date) => app.actions.editDay(productionId, dayId, { date });

  async function setNotificationPermission(permissionStatus) {
    app.notifications.setPermission(permissionStatus);
    await app.actions.refreshDeviceState();
  }

  beforeEach(async () => {
    ({ app, productionId } = await createSyncedApp({ days: [{ date: '2027-06-09' }] }));
    dayId = app.getDays(productionId)[0].id;
  });

  test('has a notification on the Friday before', () => {
    expect(app.notifications.getScheduled()).toMatchObject([
      {
        title: 'Kit prep – Night Shift',
        body: 'Shooting starts on Wednesday 9 June.',
        fireAt: FIRE_AT,
        productionId,
        dayId,
      },
    ]);
  });

  test('has a kit prep event without an alarm', () => {
    expect(app.getKitEvents()).toMatchObject([{ title: 'Kit prep – Night Shift', start: FIRE_AT, alarms: [] }]);
  });

  test('stores the reminder with its notification and event IDs', () => {
    const [{ id: notificationId }] = app.notifications.getScheduled();
    const [{ id: eventId }] = app.getKitEvents();

    expect(app.getProduction(productionId).kitReminders).toMatchObject([
      { firstShootDayId: dayId, fireAt: FIRE_AT, notificationId, eventId },
    ]);
  });

  describe.each([
    ['the day moves', () => moveDay('2027-06-08'), ['2027-06-03T08:00:00.000Z']],
    ['the reminder time changes', () => app.actions.updateProfile({ reminderHour: 18 }), ['2027-06-04T17:00:00.000Z']],
    [
      'the time zone changes',
      () => app.actions.editProduction(productionId, { timeZone: 'Pacific/Auckland' }),
      ['2027-06-03T21:00:00.000Z'],
    ],
    ['kit prep is switched off', () => app.actions.editProduction(productionId, { kitPrepEnabled: false }), []],
    ['the day is deleted', () => app.actions.setDaysDeleted(productionId, [dayId], true), []],
    ['the day moves to tomorrow', () => moveDay('2027-05-25'), []],
  ])('when %s', (description, applyChange, expectedTimes) => {
    beforeEach(applyChange);

    test('recomputes the notification', () => {
      expect(getFireTimes()).toEqual(expectedTimes);
    });

    test('recomputes the event', () => {
      expect(getKitEventStarts()).toEqual(expectedTimes);
    });
  });

  test('gets an alarm on the event when notifications are switched off', async () => {
    await setNotificationPermission('denied');

    expect(getAlarmStarts()).toEqual([FIRE_AT]);
  });

  test('loses the alarm when notifications are switched on again', async () => {
    await setNotificationPermission('denied');

    await setNotificationPermission('granted');

    expect(getAlarmStarts()).toEqual([]);
  });

  test('gets an alarm on the event when scheduling fails', async () => {
    interceptCall(app.notifications, 'schedule', 1, () => Promise.reject(new Error('Scheduler failed')));

    await moveDay('2027-06-08');

    expect(getAlarmStarts()).toEqual(['2027-06-03T08:00:00.000Z']);
  });

  test('keeps an alarm that the user added to the event', async () => {
    app.calendar.editEvent(app.getKitEvents()[0].id, { alarms: [USER_ALARM] });

    await moveDay('2027-06-08');

    expect(getAlarmStarts()).toEqual(['2027-06-03T08:00:00.000Z']);
  });

  test.each([
    ['added', ['denied'], [-90, 0]],
    ['removed', ['denied', 'granted'], [-90]],
  ])('keeps the user’s alarm when ours is %s', async (description, permissionStatuses, expectedOffsets) => {
    app.calendar.editEvent(app.getKitEvents()[0].id, { alarms: [USER_ALARM] });

    for (const permissionStatus of permissionStatuses) await setNotificationPermission(permissionStatus);

    expect(app.getKitEvents()[0].alarms.map((alarm) => alarm.offsetMinutes)).toEqual(expectedOffsets);
  });

  test('keeps the event, with the user’s notes, when another day becomes the first', async () => {
    const [{ id, notes }] = app.getKitEvents();
    app.calendar.editEvent(id, { notes: `${notes}\nCharge batteries` });

    await app.actions.addDay(productionId, { date: '2027-06-08' });

    expect(app.getKitEvents().flatMap((event) => event.notes.split('\n'))).toEqual([
      '[Callslate] Kit prep – Night Shift',
      'Shooting starts on Tuesday 8 June.',
      `[callslate:${productionId}:kit:${app.getDays(productionId)[0].id}]`,
      'Charge batteries',
    ]);
  });

  test('recomputes the notification without calendar access', async () => {
    app.calendar.setPermission('denied');

    await moveDay('2027-06-08');

    expect(getFireTimes()).toEqual(['2027-06-03T08:00:00.000Z']);
  });

  test('restores a lost notification at launch', async () => {
    await app.notifications.cancel(app.notifications.getScheduled()[0].id);

    await launchApp(app.services);

    expect(getFireTimes()).toEqual([FIRE_AT]);
  });

  test('does not schedule an unchanged notification again', async () => {
    const schedule = jest.spyOn(app.notifications, 'schedule');

    await launchApp(app.services);

    expect(schedule).not.toHaveBeenCalled();
  });

  test('does not cancel a notification that is about to fire', async () => {
    app.clock.setNow('2027-06-04T07:59:58Z');

    await app.actions.refreshDeviceState();

    expect(getFireTimes()).toEqual([FIRE_AT]);
  });

  test('does not schedule a notification less than 5 seconds ahead', async () => {
    app.clock.setNow('2027-06-03T07:59:58Z');

    await moveDay('2027-06-08');

    expect(getFireTimes()).toEqual([]);
  });

  describe('after the kit prep has passed', () => {
    beforeEach(() => app.clock.setNow('2027-06-05T12:00:00Z'));

    test('keeps the past event when kit prep is switched off', async () => {
      await app.actions.editProduction(productionId, { kitPrepEnabled: false });

      expect(getKitEventStarts()).toEqual([FIRE_AT]);
    });

    test('keeps the past event and adds another when the shoot is postponed', async () => {
      await moveDay('2027-06-16');

      expect(getKitEventStarts()).toEqual([FIRE_AT, '2027-06-11T08:00:00.000Z']);
    });

    test('keeps an event that the user postponed', async () => {
      app.calendar.editEvent(app.getKitEvents()[0].id, {
        start: '2027-06-07T08:00:00.000Z',
        end: '2027-06-07T09:00:00.000Z',
      });

      await app.actions.resyncProduction(productionId);

      expect(getKitEventStarts()).toEqual(['2027-06-07T08:00:00.000Z']);
    });

    test('does not recreate a past event that the user deleted', async () => {
      app.calendar.removeEvent(app.getKitEvents()[0].id);

      await app.actions.resyncProduction(productionId);

      expect(getKitEventStarts()).toEqual([]);
    });
  });
});

test('writes the date of a reminder in the phone’s date order', async () => {
  app = await createTestApp({ locale: 'en-US' });

  await addProduction(app);

  expect(app.notifications.getScheduled()).toMatchObject([{ body: 'Shooting starts on Wednesday, June 9.' }]);
});

describe('62 reminders in two productions', () => {
  const createWeeklyDays = (firstDate, weekCount) =>
    range(weekCount).map((weekIndex) => ({ date: addDaysToIsoDate(firstDate, 7 * weekIndex) }));

  beforeEach(async () => {
    app = await createTestApp();
    await app.actions.purchasePlan('monthly');
    await addProduction(app, { name: 'Weekly', days: createWeeklyDays('2027-06-09', 60) });
    productionId = await addProduction(app, { name: 'Advert', days: createWeeklyDays('2027-06-07', 2) });
  });

  test('have 60 notifications', () => {
    expect(getFireTimes()).toHaveLength(60);
  });

  test('have an alarm on the events of the latest two', () => {
    expect(getAlarmStarts()).toEqual(['2028-07-14T08:00:00.000Z', '2028-07-21T08:00:00.000Z']);
  });

  test('pass a notification to the next reminder once the first has fired', async () => {
    app.clock.setNow('2027-06-03T12:00:00Z');

    await app.actions.refreshDeviceState();

    expect(getFireTimes().at(-1)).toBe('2028-07-14T08:00:00.000Z');
  });

  test('need no alarms once the smaller production is deleted', async () => {
    await app.actions.deleteProduction(productionId, { shouldRemoveEvents: true });

    expect(getAlarmStarts()).toEqual([]);
  });
});
