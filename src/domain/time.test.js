import { convertToInstant, getLocalDate, getLocalTime } from './time';

describe.each([
  ['Europe/London', '2027-03-27', '07:00', '2027-03-27T07:00:00.000Z'],
  ['Europe/London', '2027-03-28', '07:00', '2027-03-28T06:00:00.000Z'],
  ['Europe/London', '2027-10-31', '00:30', '2027-10-30T23:30:00.000Z'],
  ['Europe/London', '2027-10-31', '02:00', '2027-10-31T02:00:00.000Z'],
  ['America/Los_Angeles', '2027-03-13', '23:30', '2027-03-14T07:30:00.000Z'],
  ['America/Los_Angeles', '2027-03-14', '03:00', '2027-03-14T10:00:00.000Z'],
  ['America/Los_Angeles', '2027-11-07', '07:00', '2027-11-07T15:00:00.000Z'],
  ['Pacific/Auckland', '2027-04-03', '07:00', '2027-04-02T18:00:00.000Z'],
  ['Pacific/Auckland', '2027-04-04', '07:00', '2027-04-03T19:00:00.000Z'],
  ['Pacific/Auckland', '2027-09-26', '07:00', '2027-09-25T18:00:00.000Z'],
  ['Asia/Kolkata', '2027-06-09', '05:00', '2027-06-08T23:30:00.000Z'],
  ['Asia/Calcutta', '2027-06-07', '07:00', '2027-06-07T01:30:00.000Z'],
  ['America/St_Johns', '2027-06-07', '07:00', '2027-06-07T09:30:00.000Z'],
  ['Europe/Isle_of_Man', '2027-06-07', '07:00', '2027-06-07T06:00:00.000Z'],
  ['UTC', '2027-06-07', '07:00', '2027-06-07T07:00:00.000Z'],
  ['America/New_York', '2009-03-09', '07:00', '2009-03-09T11:00:00.000Z'],
  ['Europe/London', '2090-07-03', '07:00', '2090-07-03T06:00:00.000Z'],
])('%s at %s %s', (timeZone, date, time, instant) => {
  test('converts to its instant', () => {
    expect(convertToInstant(date, time, timeZone).toISOString()).toBe(instant);
  });

  test('is read back from its instant', () => {
    expect([getLocalDate(instant, timeZone), getLocalTime(instant, timeZone)]).toEqual([date, time]);
  });
});

test.each([
  ['Europe/London', '2027-03-28', '01:30', '02:30'],
  ['America/Los_Angeles', '2027-03-14', '02:30', '03:30'],
  ['Pacific/Auckland', '2027-09-26', '02:30', '03:30'],
])('moves a time that %s skips forward', (timeZone, date, time, expectedTime) => {
  expect(getLocalTime(convertToInstant(date, time, timeZone), timeZone)).toBe(expectedTime);
});

test.each([
  ['Europe/London', '2027-10-31', '01:30', '2027-10-31T00:30:00.000Z'],
  ['America/Los_Angeles', '2027-11-07', '01:30', '2027-11-07T08:30:00.000Z'],
  ['Pacific/Auckland', '2027-04-04', '02:30', '2027-04-03T13:30:00.000Z'],
])('takes the first occurrence of a time that %s repeats', (timeZone, date, time, expectedInstant) => {
  expect(convertToInstant(date, time, timeZone).toISOString()).toBe(expectedInstant);
});

test.each([['Mars/Olympus'], [null]])('uses the device zone for timeZone=%s', (timeZone) => {
  expect(convertToInstant('2027-06-09', '07:00', timeZone)).toEqual(new Date(2027, 5, 9, 7, 0));
});
