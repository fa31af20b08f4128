import { omit } from 'es-toolkit';
import { Platform } from 'react-native';

import { createCalendarService } from '.';
import { createFakeCalendar } from '../../../dev/fakeCalendar';
import { createFakeDevice } from '../../../dev/fakeDevice';
import { createAllDayFields, TIMED_FIELDS, USER_ALARM } from '../../../dev/testing/calendarEvents';
import { resetNativeCalendar } from '../../../dev/testing/fakeNativeCalendar';

jest.mock('expo', () => require('../../../dev/testing/createExpoMock').createExpoMock());

function createAdapter(platform, timeZone) {
  jest.replaceProperty(Platform, 'OS', platform);
  const device = createFakeDevice({ timeZone });
  return { calendar: createCalendarService(device), phone: resetNativeCalendar(device) };
}

function createStandIn() {
  const calendar = createFakeCalendar();
  return { calendar, phone: calendar };
}

describe.each([
  ['the adapter on iOS', (timeZone) => createAdapter('ios', timeZone)],
  ['the adapter on Android', (timeZone) => createAdapter('android', timeZone)],
  ['the stand-in', createStandIn],
])('%s', (subjectName, createSubject) => {
  let calendar;
  let phone;

  beforeEach(() => {
    ({ calendar, phone } = createSubject());
  });

  const listEvents = () => calendar.listEvents('personal', new Date('2027-01-01'), new Date('2028-01-01'));
  const listCalendarIds = async () => (await calendar.listCalendars()).map(({ id }) => id);
  const createEvent = async (fields = TIMED_FIELDS) =>
    calendar.findEvent(await calendar.createEvent('personal', fields));

  test('can ask for a permission that is undetermined', async () => {
    phone.setPermission('undetermined');

    expect(await calendar.getPermission()).toEqual({ isGranted: false, canAskAgain: true });
  });

  test.each([
    ['granted', { isGranted: true }],
    ['denied', { isGranted: false, canAskAgain: false }],
  ])('reports a permission request that is %s', async (answer, expectedPermission) => {
    phone.setPermission('undetermined');
    phone.setPromptAnswer(answer);

    expect(await calendar.requestPermission()).toMatchObject(expectedPermission);
  });

  test.each([
    ['listCalendars', () => calendar.listCalendars()],
    ['createShootsCalendar', () => calendar.createShootsCalendar()],
    ['listEvents', () => listEvents()],
    ['findEvent', (event) => calendar.findEvent(event.id)],
    ['listAlarms', (event) => calendar.listAlarms(event)],
    ['createEvent', () => calendar.createEvent('personal', TIMED_FIELDS)],
    ['updateEvent', (event) => calendar.updateEvent(event, TIMED_FIELDS)],
    ['deleteEvent', (event) => calendar.deleteEvent(event)],
  ])('%s rejects once the permission is revoked', async (methodName, callMethod) => {
    const event = await createEvent();
    phone.setPermission('denied');

    await expect(callMethod(event)).rejects.toMatchObject({ code: 'calendar_permission_denied' });
  });

  test('lists calendars with their account and marks the primary one', async () => {
    expect(await calendar.listCalendars()).toEqual([
      { id: 'personal', title: 'Personal', sourceName: 'iCloud', colour: '#1461CC', isPrimary: true },
      { id: 'work', title: 'Work', sourceName: 'sam@example.com', colour: '#1B7339', isPrimary: false },
    ]);
  });

  test('lists calendars when none is primary', async () => {
    phone.removeCalendar('personal');

    expect(await listCalendarIds()).toEqual(['work']);
  });

  test('omits a hidden calendar', async () => {
    phone.setCalendarHidden('work', true);

    expect(await listCalendarIds()).toEqual(['personal']);
  });

  test('creates a writable Shoots calendar once, and then reuses it', async () => {
    const shootsCalendar = await calendar.createShootsCalendar();

    expect(await calendar.createShootsCalendar()).toEqual({ ...shootsCalendar, title: 'Shoots' });
    expect(await listCalendarIds()).toEqual(['personal', 'work', shootsCalendar.id]);
  });

  test('reports that every account refused the Shoots calendar', async () => {
    phone.setCanCreateCalendars(false);

    await expect(calendar.createShootsCalendar()).rejects.toMatchObject({ code: 'calendar_create_refused' });
  });

  test.each([
    ['listEvents', () => listEvents()],
    ['createEvent', () => createEvent()],
  ])('%s reports a deleted calendar', async (methodName, callMethod) => {
    phone.removeCalendar('personal');

    await expect(callMethod()).rejects.toMatchObject({ code: 'calendar_missing' });
  });

  test('reads a timed event back as the plain fields that were written', async () => {
    const id = await calendar.createEvent('personal', TIMED_FIELDS);

    expect(await listEvents()).toStrictEqual([{ id, calendarId: 'personal', ...omit(TIMED_FIELDS, ['timeZone']) }]);
  });

  test.each([
    ['Europe/London', '2027-06-07'],
    ['Europe/London', '2027-03-28'],
    ['America/Los_Angeles', '2027-11-07'],
    ['Pacific/Auckland', '2027-09-26'],
    ['America/Santiago', '2027-09-05'],
  ])('keeps the date of an all-day event in %s on %s', async (timeZone, date) => {
    ({ calendar, phone } = createSubject(timeZone));

    expect(await createEvent(createAllDayFields(date))).toMatchObject({ allDay: true, start: date, end: date });
  });

  test('lists the events of one calendar and range, by start', async () => {
    await createEvent(createAllDayFields('2027-06-09'));
    await createEvent(createAllDayFields('2027-06-08'));
    await createEvent(createAllDayFields('2028-06-08'));
    await calendar.createEvent('work', TIMED_FIELDS);

    expect(await listEvents()).toMatchObject([{ start: '2027-06-08' }, { start: '2027-06-09' }]);
  });

  test('lists each event of a ten-year range once', async () => {
    await createEvent({ ...TIMED_FIELDS, end: '2033-06-07T18:00:00.000Z' });
    await createEvent(createAllDayFields('2036-06-08'));

    const events = await calendar.listEvents('personal', new Date('2027-01-01'), new Date('2037-01-01'));

    expect(events).toMatchObject([{ start: '2027-06-07T05:30:00.000Z' }, { start: '2036-06-08' }]);
  });

  test('finds an event that the user moved to another calendar', async () => {
    const { id } = await createEvent();
    phone.editEvent(id, { calendarId: 'work' });

    expect(await calendar.findEvent(id)).toMatchObject({ id, calendarId: 'work' });
  });

  test('finds nothing for an event that was deleted outside the app', async () => {
    const { id } = await createEvent();
    phone.removeEvent(id);

    expect(await calendar.findEvent(id)).toBeNull();
  });

  test('finds nothing under the former id of an event', async () => {
    const { id } = await createEvent();
    phone.changeEventIds();

    expect(await calendar.findEvent(id)).toBeNull();
  });

  test('still lists an event whose id changed', async () => {
    await createEvent();
    phone.changeEventIds();

    expect(await listEvents()).toMatchObject([{ notes: TIMED_FIELDS.notes }]);
  });

  test('finds the unrelated event that reuses an id', async () => {
    const { id } = await createEvent();
    phone.reuseEventId(id);

    expect(await calendar.findEvent(id)).toMatchObject({ title: 'Dentist', notes: null });
  });

  test.each([
    ['moves a timed event', TIMED_FIELDS, { ...TIMED_FIELDS, start: '2027-06-07T04:00:00.000Z' }],
    ['clears the location', TIMED_FIELDS, { ...TIMED_FIELDS, location: null }],
    ['gives an all-day event a time', createAllDayFields('2027-06-07'), TIMED_FIELDS],
    ['makes a timed event all-day', TIMED_FIELDS, createAllDayFields('2027-06-08')],
  ])('%s in place', async (caseName, oldFields, newFields) => {
    const event = await createEvent(oldFields);

    expect(await calendar.updateEvent(event, newFields)).toBe(event.id);
    expect(await listEvents()).toEqual([{ ...event, ...omit(newFields, ['timeZone']) }]);
  });

  test.each([
    ['keeps alarms that it omits', [USER_ALARM], undefined, [USER_ALARM]],
    ['clears the alarms', [USER_ALARM], [], []],
    ['sets the alarms', [], [USER_ALARM], [USER_ALARM]],
  ])('an update %s', async (caseName, oldAlarms, alarms, expectedAlarms) => {
    const event = await createEvent({ ...TIMED_FIELDS, alarms: oldAlarms });

    await calendar.updateEvent(event, { ...TIMED_FIELDS, alarms });

    expect(await calendar.listAlarms(event)).toEqual(expectedAlarms);
  });

  test('rejects an update of an event that was deleted after it was read', async () => {
    const event = await createEvent();
    phone.removeEvent(event.id);

    await expect(calendar.updateEvent(event, TIMED_FIELDS)).rejects.toMatchObject({ code: 'calendar_write_failed' });
  });

  test('deletes only the given event, even when asked twice', async () => {
    const event = await createEvent();
    const otherEvent = await createEvent();

    await calendar.deleteEvent(event);
    await calendar.deleteEvent(event);

    expect(await listEvents()).toEqual([otherEvent]);
  });

  test('deletes an event that the user moved after it was read', async () => {
    const event = await createEvent();
    phone.editEvent(event.id, { calendarId: 'work' });

    await calendar.deleteEvent(event);

    expect(phone.getEvents()).toEqual([]);
  });

  test.each([
    [false, 1],
    [true, 2],
  ])('reports a failure of the second write with isApplied=%s', async (isApplied, expectedEventCount) => {
    phone.failWrite(2, { isApplied });
    await createEvent();

    await expect(createEvent()).rejects.toMatchObject({ code: 'calendar_write_failed' });
    expect(await listEvents()).toHaveLength(expectedEventCount);
  });
});
