import { readSchedule } from '../../dev/testing/positionedText';

const SCENE = '14    INT    KITCHEN    Day    1 2/8';

function summariseDays(pages) {
  return readSchedule(pages).days.map(({ dayNumber, date, unitCall }) => [dayNumber, date, unitCall]);
}

test('gives the hours above a closing banner to that banner’s day, across a page break', () => {
  const pages = [
    `DAY 1 - Quay\nHOURS: 0700 - 1800\n${SCENE}`,
    `End of Shooting Day 1 -- Monday, 7 June 2027\nDAY 2 - Mill\nHOURS: 0900 - 2000\n${SCENE}\nEnd Day # 2 Tuesday, June 8, 2027`,
  ];

  expect(summariseDays(pages)).toEqual([
    [1, '2027-06-07', '07:00'],
    [2, '2027-06-08', '09:00'],
  ]);
});

test('starts a day after the previous closing banner, above its opening banner', () => {
  const days = summariseDays(`0700-1700 SCWD
Shoot Day #1 Monday, 7 June, 2027
Company Move: Quay - Mill (Tuesday 8th June)
End of Day #1    Monday, 7 June, 2027
1100-2100 SCWD
Shoot Day #2 Wednesday, 9 June, 2027
End of Day #2    Wednesday, 9 June, 2027`);

  expect(days).toEqual([
    [1, '2027-06-07', '07:00'],
    [2, '2027-06-09', '11:00'],
  ]);
});

test('takes the date from the opening banner when the closing one has none', () => {
  const days = summariseDays(`Monday 7 June 2027\n${SCENE}\nEnd of Day 1\nTuesday 8 June 2027\n${SCENE}\nEnd of Day 2`);

  expect(days).toEqual([
    [1, '2027-06-07', null],
    [2, '2027-06-08', null],
  ]);
});

test.each([
  ['above', 'DAY 1\nMon 7 Jun 2027\nCall 07:00\nDAY 2\nTue 8 Jun 2027\nCall 08:00'],
  ['below', 'Mon 7 Jun 2027\nDAY 1\nCall 07:00\nTue 8 Jun 2027\nDAY 2\nCall 08:00'],
])('joins a date to the day number %s it', (_, text) => {
  expect(summariseDays(text)).toEqual([
    [1, '2027-06-07', '07:00'],
    [2, '2027-06-08', '08:00'],
  ]);
});

test('keeps an unnumbered day that has scenes', () => {
  const days = summariseDays(`Fri 11/06/2027 - Day #1\n${SCENE}\nTue 15/06/2027 - Pickups\n${SCENE}`);

  expect(days[1]).toEqual([null, '2027-06-15', null]);
});

test.each([
  ['a day off', 'Sat 12/06/2027 - Day Off'],
  ['an empty day', 'Sun 13/06/2027'],
  ['a travel day', 'Mon 14/06/2027 - Travel Day\nCall 09:00'],
  ['a week banner', `Week 2: Mon 14 Jun 2027 - Fri 18 Jun 2027\n${SCENE}`],
  ['a date in a scene’s description', '15    INT    KITCHEN    Flashback to Sunday 4 July 2021'],
])('skips %s', (_, text) => {
  expect(summariseDays(`Shooting Schedule\nFri 11/06/2027 - Day #1\n${SCENE}\n${text}`)).toEqual([
    [1, '2027-06-11', null],
  ]);
});

test('keeps a numbered day on a holiday', () => {
  expect(summariseDays('Day 1 - Fri 28 May 2027 - Holiday Inn\nDay 2 - Mon 31 May 2027 (Bank Holiday)')).toHaveLength(
    2,
  );
});

test('merges a day that is listed twice', () => {
  const days = summariseDays([
    'Day 1 - Mon 7 Jun 2027\nDay 2 - Tue 8 Jun 2027',
    'Day 1 - Mon 7 Jun 2027\nUnit Call 07:00',
  ]);

  expect(days).toEqual([
    [1, '2027-06-07', '07:00'],
    [2, '2027-06-08', null],
  ]);
});

test('takes a date at the top of every page for the issue date', () => {
  const { days, issueDate } = readSchedule([
    `Thursday 13 May 2027\n\nHarbour Lights\nOne Liner\nDay 1 - Mon 7 Jun 2027\n${SCENE}`,
    `Thursday 13 May 2027\n${SCENE}\nDay 2 - Tue 8 Jun 2027\n${SCENE}`,
  ]);

  expect([days.length, issueDate]).toEqual([2, '2027-05-13']);
});

test('does not give an undated day’s call to the day before', () => {
  const days = summariseDays('Day 1 - Mon 7 Jun 2027\nDay 2 - date TBC\nUnit Call 09:00\nDay 3 - Wed 9 Jun 2027');

  expect(days).toEqual([
    [1, '2027-06-07', null],
    [3, '2027-06-09', null],
  ]);
});

test('does not take a breakdown’s Camera heading for a call', () => {
  const { days } = readSchedule(`Shooting Schedule
Shoot Day #1 Monday, 7 June, 2027
${SCENE}
Camera       Est. Time
Steadicam    1:30
End of Day #1    Monday, 7 June, 2027`);

  expect(days[0].myCall).toBeNull();
});

test('does not start a day at a note that mentions one', () => {
  const { days } = readSchedule(
    'Day 1 - Mon 7 Jun 2027\nInserts move to Day 2, Tue 8 Jun\nWrap 18:00\nDay 2 - Tue 8 Jun 2027',
  );

  expect(days.map(({ wrap }) => wrap)).toEqual(['18:00', null]);
});

test('reads a bare day number before a date', () => {
  expect(summariseDays('1    Mon 07/06/27\n2    Tue 08/06/27').map(([dayNumber]) => dayNumber)).toEqual([1, 2]);
});

test('reads a call that precedes its label', () => {
  const [day] = summariseDays('Day 1    Mon 07/06/27    Splits - 12P call\nDay 2    Tue 08/06/27');

  expect(day).toEqual([1, '2027-06-07', '12:00']);
});
