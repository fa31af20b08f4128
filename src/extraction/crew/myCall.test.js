import { createItem, createPage, readCallSheetDay, readSchedule } from '../../../dev/testing/positionedText';

const CREW = `Crew Call: 8:00 AM

POSITION          NAME         PHONE           CALL
CAMERA
1st AC            Sam Reed     212-555-0123    7:00 AM
B Cam 1st AC      Jo Banks     212-555-0124    7:15 AM
2nd Asst Camera   Ana Reyes    212-555-0125    7:30 AM
DIT               Kit Marsh    212-555-0126    O/C
SOUND
Mixer             Lee Wong     212-555-0127    7:45 AM
LOCATIONS
Location Manager  Max Ortiz    212-555-0128    N/C`;

function readMyCall(department, matchTerms = []) {
  return readCallSheetDay(CREW, { department, matchTerms });
}

test('quotes the row without its contact details', () => {
  expect(readMyCall('Camera', ['2nd AC']).evidence.myCall).toMatchObject({
    pageNumber: 1,
    sourceText: '2nd Asst Camera Ana Reyes 7:30 AM',
  });
});

test('takes the row that names a match term', () => {
  expect(readMyCall('Camera', ['2nd AC'])).toMatchObject({
    myCall: '07:30',
    isMyCallFallback: false,
    callOptions: [],
    evidence: { myCall: { confidence: 1, reason: 'match_term_row' } },
  });
});

test('matches a person’s name', () => {
  expect(readMyCall('Other', ['jo banks']).myCall).toBe('07:15');
});

test('prefers the row whose whole role is the match term', () => {
  expect(readMyCall('Camera', ['1st AC'])).toMatchObject({ myCall: '07:00', callOptions: [] });
});

test('flags a match term that names rows with different calls', () => {
  expect(readMyCall('Camera', ['AC']).evidence.myCall).toMatchObject({ confidence: 0.5, reason: 'ambiguous_row' });
});

test('takes a department’s only call', () => {
  expect(readMyCall('Sound')).toMatchObject({
    myCall: '07:45',
    evidence: { myCall: { confidence: 0.9, reason: 'department_row' } },
  });
});

test('takes the earliest of a department’s calls', () => {
  expect(readMyCall('Camera')).toMatchObject({
    myCall: '07:00',
    evidence: { myCall: { confidence: 0.7, reason: 'earliest_of_several' } },
  });
});

test('offers the rows of a department whose calls differ', () => {
  expect(readMyCall('Camera')).toMatchObject({
    callOptions: [
      { role: '1st AC', time: '07:00', pageNumber: 1 },
      { role: 'B Cam 1st AC', time: '07:15', pageNumber: 1 },
      { role: '2nd Asst Camera', time: '07:30', pageNumber: 1 },
    ],
  });
});

test('flags the earliest call when the match terms name no row', () => {
  expect(readMyCall('Camera', ['Steadicam']).evidence.myCall).toMatchObject({
    confidence: 0.5,
    reason: 'earliest_of_several',
  });
});

test.each([
  [
    'one person is hours ahead of the rest',
    'DP        Sam Reed    5:00 AM\n1st AC    Jo Banks    8:00 AM',
    '05:00',
    'earliest_of_several',
  ],
  [
    'a related job is earlier',
    'VTR       Sam Reed    7:00 AM\n1st AC    Jo Banks    7:30 AM',
    '07:30',
    'ambiguous_row',
  ],
  ['it is half a day from the unit call', '1st AC    Jo Banks    7:30 PM', '19:30', 'ambiguous_row'],
])('flags the call when %s', (_, rows, myCall, reason) => {
  expect(readCallSheetDay(`Crew Call: 8:00 AM\n${rows}`)).toMatchObject({
    myCall,
    evidence: { myCall: { confidence: 0.5, reason } },
  });
});

test('falls back to the flagged unit call', () => {
  expect(readMyCall('Grip')).toMatchObject({
    myCall: '08:00',
    isMyCallFallback: true,
    evidence: { myCall: { confidence: 0.5, reason: 'no_department_call' } },
  });
});

test.each([
  ['Camera', ['DIT'], 'O/C'],
  ['Locations', [], 'N/C'],
])('shows the status of %s %j beside the flagged unit call', (department, matchTerms, callStatus) => {
  expect(readMyCall(department, matchTerms)).toMatchObject({
    myCall: '08:00',
    callStatus,
    evidence: { myCall: { confidence: 0.5, reason: 'call_not_timed' } },
  });
});

test('takes a missing meridiem from the unit call', () => {
  expect(readCallSheetDay('Crew Call: 6:00 PM\nCamera 5:30')).toMatchObject({
    myCall: '17:30',
    evidence: { myCall: { confidence: 0.5, reason: 'meridiem_guessed' } },
  });
});

test('counts a call after midnight as later than one before it', () => {
  expect(readCallSheetDay('Unit Call: 22:00\nSteadicam 00:30\nCamera 21:30').myCall).toBe('21:30');
});

test('flags a time that OCR was unsure of', () => {
  const extraItems = [createItem('06:30', 35, 14, { confidence: 0.4 })];
  const page = createPage('CALL SHEET    Monday 7 June 2027\nCamera', { isScan: true, extraItems });

  expect(readSchedule(page).days[0].evidence.myCall).toMatchObject({ confidence: 0.5, reason: 'scan_uncertain' });
});

test('cites the crew list’s page when the department has no call', () => {
  const front = 'CALL SHEET    Monday 7 June 2027\nCrew Call: 8:00 AM';

  const { days } = readSchedule([front, CREW], { department: 'Grip' });

  expect(days[0].evidence.myCall).toMatchObject({ reason: 'no_department_call', pageNumber: 2 });
});
