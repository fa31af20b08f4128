import { findDates } from './dates';

test.each([
  ['monday 1st december', { day: 1, month: 12, year: null, weekday: 1 }],
  ['15th of november 2025', { day: 15, month: 11, year: 2025, weekday: null }],
  ['monday, 18 may, 2026', { day: 18, month: 5, year: 2026, weekday: 1 }],
  ['november 3/20', { day: 3, month: 11, year: 2020 }],
  ['25-apr-25', { day: 25, month: 4, year: 2025 }],
  ['7 jun 27', { day: 7, month: 6, year: 2027 }],
  ['august 14th, 2018', { day: 14, month: 8, year: 2018 }],
  ['weds, sept. 1 2027', { day: 1, month: 9, year: 2027, weekday: 3 }],
  ['7 june 2027 (mon)', { day: 7, month: 6, year: 2027, weekday: 1 }],
  ['day 3 june 27', { day: 27, month: 6, year: null }],
  ['day 3 of 20 june 7, 2027', { day: 7, month: 6, year: 2027 }],
  ['mon 7 jun 20:00', { day: 7, month: 6, year: null }],
  ['mon 7 jun 2000-0600', { day: 7, month: 6, year: null }],
  ['2027-06-07', { day: 7, month: 6, year: 2027, isNumeric: false }],
  ['07.25.22', { day: 7, month: 25, year: 2022, isNumeric: true }],
  ['tue 01/09/2026', { day: 1, month: 9, year: 2026, weekday: 2, isNumeric: true }],
  ['mon 7/6', { day: 7, month: 6, year: null, weekday: 1, isNumeric: true }],
])('reads "%s"', (text, expected) => {
  expect(findDates(text)).toMatchObject([{ value: expected }]);
});

test.each(['4 5/8', '1.20', '101-2b', '85/86pt', 'june 2027', 'june meets august', '14/15/2027', '07.00-18.00'])(
  'finds no date in "%s"',
  (text) => {
    expect(findDates(text)).toEqual([]);
  },
);
