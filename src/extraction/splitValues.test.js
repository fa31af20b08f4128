import { readCallSheetDay, readSchedule } from '../../dev/testing/positionedText';

test('joins a meridiem in a column of its own to its time', () => {
  expect(readCallSheetDay('Crew Call    7:00    PM').unitCall).toBe('19:00');
});

test('joins a month on the next line to its day', () => {
  expect(readSchedule('CALL SHEET\nMONDAY 7TH\nJUNE 2027').days[0].date).toBe('2027-06-07');
});
