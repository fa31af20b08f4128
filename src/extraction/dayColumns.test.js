import { readSchedule } from '../../dev/testing/positionedText';

test('reads a schedule with a column for each day', () => {
  const { days } = readSchedule(`Shooting Schedule
             Mon 7 June    Tue 8 June    Wed 9 June
Day          1             2
Unit call    07:00         08:00         Off
Wrap         18:00         19:00
Base         Mill Road     North Quay`);

  expect(days).toMatchObject([
    { date: '2027-06-07', dayNumber: 1, unitCall: '07:00', wrap: '18:00', unitBase: 'Mill Road' },
    { date: '2027-06-08', dayNumber: 2, unitCall: '08:00', wrap: '19:00', unitBase: 'North Quay' },
  ]);
});

test('reads a crew table with a call column for each day', () => {
  const schedule = readSchedule(`CALL SHEET
ROLE      NAME        Mon 7 June    Tue 8 June
DP        Sam Reed    7:00 AM       9:00 AM
Gaffer    Lee Wong    6:00 AM       8:00 AM`);

  expect(schedule).toMatchObject({ kind: 'call_sheet', days: [{ myCall: '07:00' }, { myCall: '09:00' }] });
});

test('does not take a forecast’s columns for days', () => {
  const { days } = readSchedule(`CALL SHEET    Monday 7 June 2027
Crew Call: 07:00
           Tue 8 June    Wed 9 June
Sunrise    04:45         04:44`);

  expect(days).toMatchObject([{ date: '2027-06-07' }]);
});
