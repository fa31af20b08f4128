import './intlPolyfills';

import { convertToInstant } from '../domain/time';

test('replaces the engine’s own DateTimeFormat', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each([
  ['UTC', '2027-06-07', '2027-06-07T07:00:00.000Z'],
  ['Europe/London', '2027-03-27', '2027-03-27T07:00:00.000Z'],
  ['Europe/London', '2027-03-28', '2027-03-28T06:00:00.000Z'],
  ['America/Los_Angeles', '2027-11-06', '2027-11-06T14:00:00.000Z'],
  ['America/Los_Angeles', '2027-11-07', '2027-11-07T15:00:00.000Z'],
  ['Pacific/Auckland', '2027-09-25', '2027-09-24T19:00:00.000Z'],
  ['Pacific/Auckland', '2027-09-26', '2027-09-25T18:00:00.000Z'],
  ['America/St_Johns', '2027-06-07', '2027-06-07T09:30:00.000Z'],
  ['Asia/Calcutta', '2027-06-07', '2027-06-07T01:30:00.000Z'],
  ['Europe/Isle_of_Man', '2027-06-07', '2027-06-07T06:00:00.000Z'],
])('converts 07:00 in %s on %s', (timeZone, date, expectedInstant) => {
  expect(convertToInstant(date, '07:00', timeZone).toISOString()).toBe(expectedInstant);
});
