import { createFormats, formatDuration } from './formats';

const UK_FORMATS = createFormats({ locale: 'en-GB', uses24HourClock: true });
const US_FORMATS = createFormats({ locale: 'en-US', uses24HourClock: false });

test.each([
  ['00:15', '12:15\u00A0AM'],
  ['06:30', '6:30\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
])('a 12-hour clock shows %s as %s', (time, expectedText) => {
  expect(US_FORMATS.formatTime(time)).toBe(expectedText);
});

test('a US locale puts the month first', () => {
  expect(US_FORMATS.formatDate('2027-03-13')).toBe('Sat\u00A0Mar\u00A013');
});

test.each([
  ['2027-05-05', '5 May'],
  ['2027-05-06', '5 – 6 May'],
  ['2027-06-01', '5 May – 1 Jun'],
])('a range from 5 May to %s reads "%s"', (endDate, expectedText) => {
  expect(UK_FORMATS.formatDateRange('2027-05-05', endDate)).toBe(expectedText);
});

test('a list of dates names each month once', () => {
  expect(UK_FORMATS.formatDateList(['2027-03-10', '2027-03-19', '2027-04-01'])).toBe(
    'Wed 10, Fri 19 Mar and Thu 1 Apr',
  );
});

test.each([
  [45, '45\u00A0min'],
  [60, '1\u00A0h'],
  [665, '11\u00A0h\u00A005'],
])('%i minutes reads "%s"', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount)).toBe(expectedText);
});

test.each([
  ['5 – 6 May 2027', UK_FORMATS],
  ['May 5 – 6, 2027', US_FORMATS],
])('a range with its year reads "%s"', (expectedText, formats) => {
  expect(formats.formatDateRangeWithYear('2027-05-05', '2027-05-06')).toBe(expectedText);
});
