import { addDaysToIsoDate, convertToMinutes, countDaysBetween, formatMinutes } from './dates';

test('adds days across a year end', () => {
  expect(addDaysToIsoDate('2027-12-30', 3)).toBe('2028-01-02');
});

test('counts calendar days across a clock change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('converts a time to minutes after midnight', () => {
  expect(convertToMinutes('06:30')).toBe(390);
});

test('wraps formatted minutes at midnight', () => {
  expect(formatMinutes(25 * 60 + 5)).toBe('01:05');
});
