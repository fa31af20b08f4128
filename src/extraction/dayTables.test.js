import { readSchedule } from '../../dev/testing/positionedText';

const HEADER = 'Day    Date          Unit Call    Camera    Wrap     Unit Base';

test('reads each column of a row', () => {
  const { days } = readSchedule(`Harbour Lights
${HEADER}
1      14/06/2027    07:00        06:30     18:00    Mill Road
2      15/06/2027    08:00                  19:00    North Quay`);

  expect(days).toMatchObject([
    { date: '2027-06-14', dayNumber: 1, unitCall: '07:00', myCall: '06:30', wrap: '18:00', unitBase: 'Mill Road' },
    { date: '2027-06-15', dayNumber: 2, unitCall: '08:00', myCall: '08:00', wrap: '19:00', unitBase: 'North Quay' },
  ]);
});

test('continues on a page that has no header', () => {
  const { days } = readSchedule([`${HEADER}\n1      14/06/2027    07:00`, '2      15/06/2027    08:00']);

  expect(days[1]).toMatchObject({ dayNumber: 2, unitCall: '08:00' });
});

test('skips days off and empty rows', () => {
  const { days } = readSchedule(`${HEADER}
1      18/06/2027    07:00
       19/06/2027    OFF
-      20/06/2027
       21/06/2027    09:00                           Travel day
2      22/06/2027    08:00`);

  expect(days.map(({ date }) => date)).toEqual(['2027-06-18', '2027-06-22']);
});

test('joins the wrapped lines of a base', () => {
  const { days } = readSchedule(`Date          Call     Base
14/06/2027    07:00    North Quay
                       car park

15/06/2027    08:00    Mill Road`);

  expect(days.map(({ unitBase }) => unitBase)).toEqual(['North Quay, car park', 'Mill Road']);
});

test('merges rows that repeat a date for each scene', () => {
  const { days } = readSchedule(`Date          Day    Scene    Set
14/06/2027    1      4        INT. HALL
14/06/2027    1      5        EXT. YARD
15/06/2027    2      9        INT. SHOP`);

  expect(days.map(({ dayNumber }) => dayNumber)).toEqual([1, 2]);
});

test('reads short dates beside a weekday column', () => {
  const { days } = readSchedule('Day    Date    Call\nMon    7/6     07:00\nTue    8/6     08:00');

  expect(days.map(({ date }) => date)).toEqual(['2027-06-07', '2027-06-08']);
});

test('reads headings that wrap onto a second line', () => {
  const { days } = readSchedule(`Shoot    Date          Unit     Camera
Day                    Call     Wrap
1        14/06/2027    07:00    18:00
2        15/06/2027    08:00    19:00`);

  expect(days[1]).toMatchObject({
    dayNumber: 2,
    myCall: '08:00',
    wrap: '19:00',
    evidence: { wrap: { reason: 'camera_wrap' } },
  });
});

test('reads a date that wraps below its weekday', () => {
  const { days } = readSchedule('Date      Call\nMon       07:00\n7 June\nTue       08:00\n8 June');

  expect(days).toMatchObject([
    { date: '2027-06-07', unitCall: '07:00' },
    { date: '2027-06-08', unitCall: '08:00' },
  ]);
});
