import { readSchedule } from '../../dev/testing/positionedText';

const FRONT = 'CALL SHEET    Monday 7 June 2027    Day 1 of 20\nUnit Call: 07:00';
const CREW_TABLE = 'POSITION    NAME        CALL\n1st AC      Sam Reed    06:30\nGaffer      Lee Wong    06:00';

describe('main date', () => {
  test.each([
    'Issued Sunday 6 June 2027',
    'Script: Blue 12/05/2027',
    '6/6/27, 9:41 PM',
    'Invoices must reach us by Friday 25 June 2027',
    'Gear return: Friday 11 June',
  ])('is not taken from "%s"', (line) => {
    expect(readSchedule(`${line}\n${FRONT}`).days).toMatchObject([{ date: '2027-06-07' }]);
  });

  test('is flagged when the back has another day’s header', () => {
    const { days } = readSchedule([FRONT, `Friday 4 June 2027    Day 1 of 20\n\n${CREW_TABLE}`]);

    expect(days).toMatchObject([{ date: '2027-06-07', evidence: { date: { reason: 'several_values' } } }]);
  });

  test.each([
    ['June 14-15, 2027', '2027-06-14'],
    ['Monday 7th & Tuesday 8th June 2027', '2027-06-08'],
  ])('is flagged when printed as "%s"', (text, date) => {
    expect(readSchedule(`CALL SHEET\n${text}`).days).toMatchObject([{ date, evidence: { date: { confidence: 0.5 } } }]);
  });

  test.each([
    'CALL SHEET    17/6',
    'CALL SHEET    17 | 06 | 27',
    'CALL SHEET    THURSDAY 17.6',
    'CALL SHEET    REVISED    Thursday 17 June',
    'CALL SHEET\nThursday, June\n17th, 2027',
  ])('is read from %j', (text) => {
    expect(readSchedule(text).days).toMatchObject([{ date: '2027-06-17' }]);
  });

  test('is not taken from a cast number and a name', () => {
    expect(readSchedule('CALL SHEET\n1 April Jones    Nurse    8:00 AM').days).toEqual([]);
  });

  test('is never today’s date', () => {
    expect(readSchedule('CALL SHEET    Day 1 of 4\nUnit Call: 07:00').days).toEqual([]);
  });
});

describe('advance', () => {
  test('gives each day its own times', () => {
    const { kind, days } = readSchedule(`${FRONT}
ADVANCE SCHEDULE
Day 2 - Tuesday 8 June - 0800 - 1900
Pre-calls: Camera 0730
Day 3 - Wednesday 9 June - Unit Call 09:00`);

    expect({ kind, days }).toMatchObject({
      kind: 'call_sheet',
      days: [
        { dayNumber: 1, isAdvance: false, myCall: '07:00', wrap: null },
        { dayNumber: 2, isAdvance: true, date: '2027-06-08', myCall: '07:30', wrap: '19:00' },
        { dayNumber: 3, isAdvance: true, myCall: '09:00' },
      ],
    });
  });

  test('leaves a crew table after it to the main day', () => {
    const { days } = readSchedule(`${FRONT}\nADVANCE SCHEDULE    Tue 8 June 2027\n\n${CREW_TABLE}`);

    expect(days.map(({ myCall }) => myCall)).toEqual(['06:30', null]);
  });

  test.each(['Day 2 - Tuesday 1 June 2027', 'Day 2', 'Tuesday 8 June 2027 - Day off'])(
    'adds no day or time for "%s"',
    (heading) => {
      expect(readSchedule(`${FRONT}\nADVANCE SCHEDULE\n${heading}\nWrap: 20:00`).days).toMatchObject([{ wrap: null }]);
    },
  );

  test('keeps its own list of department calls', () => {
    const { days } = readSchedule(`${FRONT}\nADVANCE SCHEDULE    Tue 8 June 2027\nCamera    0500\nGrip      0515`);

    expect(days.map(({ myCall }) => myCall)).toEqual(['07:00', '05:00']);
  });

  test('keeps a crew table that lists the same people again', () => {
    const nextDay = `Day 2 - Tuesday 8 June 2027\n${CREW_TABLE.replace('06:30', '05:00')}`;

    const { days } = readSchedule(`${FRONT}\n${CREW_TABLE}\n${nextDay}`);

    expect(days.map(({ myCall }) => myCall)).toEqual(['06:30', '05:00']);
  });

  test('can be headed "Tomorrow"', () => {
    const { days } = readSchedule(`${FRONT}\nTomorrow: Tuesday 8 June, crew call 08:00`);

    expect(days).toMatchObject([{ unitCall: '07:00' }, { unitCall: '08:00', isAdvance: true }]);
  });
});

test('reads each call sheet of a file that holds several', () => {
  const { days } = readSchedule([FRONT, 'CALL SHEET    Tuesday 8 June 2027    Day 2 of 20\nUnit Call: 08:00']);

  expect(days).toMatchObject([
    { dayNumber: 1, unitCall: '07:00', isAdvance: false },
    { dayNumber: 2, unitCall: '08:00', isAdvance: false },
  ]);
});

test('reads each day of a call sheet that lists two', () => {
  const { days } = readSchedule('CALL SHEET\nMonday 7 June 2027\nCrew call 7am\nTuesday 8 June 2027\nCrew call 8am');

  expect(days.map(({ unitCall }) => unitCall)).toEqual(['07:00', '08:00']);
});

test.each(['Day: 2/3', '2nd day of shooting', 'Shoot 2 of 3', 'D2 of 3', 'Shoot Day:    Two of Three'])(
  'reads the day number from "%s"',
  (text) => {
    expect(readSchedule(`CALL SHEET    7 June 2027    ${text}`).days[0].dayNumber).toBe(2);
  },
);
