import { Platform } from 'react-native';

import { createCalendarService } from '.';
import { createFakeDevice } from '../../../dev/fakeDevice';
import { createAllDayFields, TIMED_FIELDS, USER_ALARM } from '../../../dev/testing/calendarEvents';
import { addProduction, createTestApp, THREE_DAYS } from '../../../dev/testing/createTestApp';
import { nativeCalendarModules, resetNativeCalendar } from '../../../dev/testing/fakeNativeCalendar';

jest.mock('expo', () => require('../../../dev/testing/createExpoMock').createExpoMock());

const device = createFakeDevice({ timeZone: 'Pacific/Auckland' });
const calendar = createCalendarService(device);

function resetPhone(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return resetNativeCalendar(device);
}

afterEach(() => jest.restoreAllMocks());

test('iOS receives an all-day event as one floating day in the device’s zone', async () => {
  const phone = resetPhone('ios');

  await calendar.createEvent('personal', createAllDayFields('2027-06-07'));

  expect(phone.getEvents()).toMatchObject([
    { startDate: '2027-06-06T12:00:00.000Z', endDate: '2027-06-07T11:59:59.000Z', timeZone: null },
  ]);
});

test('Android receives an all-day event between UTC midnights', async () => {
  const phone = resetPhone('android');

  await calendar.createEvent('personal', createAllDayFields('2027-06-07'));

  expect(phone.getEvents()).toMatchObject([
    { startDate: '2027-06-07T00:00:00.000Z', endDate: '2027-06-08T00:00:00.000Z', timeZone: 'UTC' },
  ]);
});

test('Android receives both zones when an all-day event gains a time', async () => {
  const phone = resetPhone('android');
  const eventId = await calendar.createEvent('personal', createAllDayFields('2027-06-07'));

  await calendar.updateEvent(await calendar.findEvent(eventId), TIMED_FIELDS);

  expect(phone.getEvents()).toMatchObject([{ timeZone: 'Europe/London', endTimeZone: 'Europe/London' }]);
});

test('Android receives a relative alarm', async () => {
  const phone = resetPhone('android');

  await calendar.createEvent('personal', { ...TIMED_FIELDS, alarms: [USER_ALARM] });

  expect(phone.getEvents()[0].alarms).toEqual([{ relativeOffset: -90, method: 'alert' }]);
});

test.each([
  ['a fixed date', { absoluteDate: '2027-06-07T04:00:00.000Z', relativeOffset: 0 }],
  ['a fractional offset', { relativeOffset: -90.25 }],
])('iOS reads an alarm with %s in whole minutes', async (description, nativeAlarm) => {
  const phone = resetPhone('ios');
  const id = await calendar.createEvent('personal', TIMED_FIELDS);
  phone.editEvent(id, { alarms: [nativeAlarm] });

  expect(await calendar.listAlarms({ id })).toEqual([{ offsetMinutes: -90, method: 'alert' }]);
});

test('Android deletes an event of a hidden calendar, which it cannot list', async () => {
  const phone = resetPhone('android');
  const eventId = await calendar.createEvent('personal', TIMED_FIELDS);
  phone.setCalendarHidden('personal', true);

  await calendar.deleteEvent(await calendar.findEvent(eventId));

  expect(phone.getEvents()).toEqual([]);
});

test.each([
  ['iCloud', {}],
  ['Fastmail', { icloud: 'refuse' }],
  ['Default', { icloud: 'hide', fastmail: 'refuse' }],
])('iOS creates Shoots in %s when sources answer %j', async (expectedSourceName, outcomesBySourceId) => {
  resetPhone('ios').setSourceOutcomes(outcomesBySourceId);

  expect(await calendar.createShootsCalendar()).toMatchObject({ title: 'Shoots', sourceName: expectedSourceName });
});

test.each(['ios', 'android'])('%s omits a read-only calendar', async (platform) => {
  resetPhone(platform).addCalendar({ title: 'Holidays', isReadOnly: true });

  expect(await calendar.listCalendars()).toMatchObject([{ title: 'Personal' }, { title: 'Work' }]);
});

test.each([
  ['ios', 'ExpoCalendar', 'getEventByIdAsync'],
  ['android', 'CalendarNext', 'getEventById'],
])('%s does not take a failed lookup for a deleted event', async (platform, moduleName, methodName) => {
  resetPhone(platform);
  jest.spyOn(nativeCalendarModules[moduleName], methodName).mockRejectedValue(new Error('The database is locked'));

  await expect(calendar.findEvent('event-1')).rejects.toMatchObject({ code: 'calendar_write_failed' });
});

describe.each(['ios', 'android'])('the store on %s', (platform) => {
  let phone;
  let app;
  let productionId;

  beforeEach(async () => {
    phone = resetPhone(platform);
    app = await createTestApp({ calendar, device });
    productionId = await addProduction(app, { days: [...THREE_DAYS, { date: '2027-06-12', dayNumber: 4 }] });
    phone.clearWriteLog();
  });

  test('writes nothing in a second sync, even after every id has changed', async () => {
    phone.changeEventIds();

    const { error } = await app.actions.resyncProduction(productionId);

    expect(error).toBeNull();
    expect(phone.getWriteLog()).toEqual([]);
  });

  test('completes an interrupted change from all-day to timed', async () => {
    phone.failWrite(1, { isApplied: true });
    await app.actions.editDay(productionId, app.getDays(productionId)[3].id, { unitCall: '07:00' });

    await app.actions.resyncProduction(productionId);

    expect(phone.getEvents().filter(({ title }) => title === 'Night Shift – Day 4')).toMatchObject([
      { allDay: false, startDate: '2027-06-11T19:00:00.000Z' },
    ]);
  });
});
