import { readSchedule } from '../../dev/testing/positionedText';

function readMainDay(text) {
  return readSchedule(`${text}\n\nUnit Call: 07:00`).days[0];
}

test.each([
  'DAY 6 OF 20',
  'Shoot Day #6',
  'Day Six',
  'SHOOT DAY 6 / 39',
  'CALL SHEET 6 OF 9',
  'Call Sheet No. 6',
  'SHOOT DAY:    6    OF    20',
  'DAY\n6 of 20',
  'DAY    6    OF    20',
  'Day 6/8',
  'DATE    DAY\n        6',
  'CALL SHEET 7    DAY 6 OF 20',
])('reads the day number in "%s"', (text) => {
  expect(readMainDay(`Monday 7 June 2027\n${text}`).dayNumber).toBe(6);
});

test.each(['Story Day 6', 'Prep Day 6', '14    INT    KITCHEN    Day 6', 'Day 6 3/8', 'Day 6 only'])(
  'finds no day number in "%s"',
  (text) => {
    expect(readMainDay(`Monday 7 June 2027\n${text}`).dayNumber).toBeNull();
  },
);

test('reads a year on the line after its date', () => {
  expect(readMainDay('MONDAY 1ST DECEMBER\n2025').date).toBe('2025-12-01');
});

test('reads a weekday in a cell of its own', () => {
  expect(readMainDay('THURSDAY    CALL SHEET    DATE: 03/04/27').date).toBe('2027-03-04');
});

test.each([
  'REVISED CALL SHEET - Monday 7 June 2027',
  'CALL SHEET - REVISED    Monday 7 June 2027',
  'Schedule for Monday 7 June 2027',
  'D6 - 07JUN27',
])('reads the date in "%s"', (text) => {
  expect(readMainDay(text).date).toBe('2027-06-07');
});
