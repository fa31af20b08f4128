import { formatMinutes } from '../domain/dates';
import { findTimes } from './times';

function readTimes(text) {
  return findTimes(text).map(({ value }) =>
    [value, value.rangeEnd]
      .filter(Boolean)
      .map(({ minutes }) => formatMinutes(minutes))
      .join('-'),
  );
}

test.each([
  ['07:00', '07:00'],
  ['0700', '07:00'],
  ['07.00', '07:00'],
  ['0700hrs', '07:00'],
  ['7h30', '07:30'],
  ['7a', '07:00'],
  ['630a', '06:30'],
  ['4:00 p', '16:00'],
  ['7:30 p.m.', '19:30'],
  ['12:00:00 pm', '12:00'],
  ['12:30a', '00:30'],
  ['12 noon', '12:00'],
  ['midnight', '00:00'],
  ['3:00:pm', '15:00'],
  ['3;30pm', '15:30'],
  ['0730 p/u', '07:30'],
  ['1400-0000', '14:00-00:00'],
  ['7am to 7pm', '07:00-19:00'],
  ['7a-7p', '07:00-19:00'],
  ['1:00 - 2:00 pm', '13:00-14:00'],
  ['9-5pm', '09:00-17:00'],
  ['7:00 - 8:00 pm', '19:00-20:00'],
  ['day 9 - 5pm', '17:00'],
])('reads "%s" as %s', (text, expected) => {
  expect(readTimes(text)).toEqual([expected]);
});

test.each(['130', '0:30', '54a', '1.79', '2876', '12 hrs', '75%', '1 a camera operator', '2 p.a.', 'd12'])(
  'finds no time in "%s"',
  (text) => {
    expect(readTimes(text)).toEqual([]);
  },
);
