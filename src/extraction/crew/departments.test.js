import { readCallSheetDay } from '../../../dev/testing/positionedText';

function readDay(rows, options) {
  return readCallSheetDay(`Crew Call: 8:00 AM\n\nTITLE            NAME        CALL${rows}`, options);
}

const GRIP_AND_ELECTRIC = `
G&E
Key Grip         Al Cho      7:00 AM
Best Boy         Bo Diaz     6:15 AM
Gaffer           Lee Wong    7:00 AM
Best Boy         Jo Banks    6:30 AM`;

test.each([
  ['Grip', '06:15'],
  ['Electric', '06:30'],
])('gives %s the best boy under its head of department', (department, expected) => {
  expect(readDay(GRIP_AND_ELECTRIC, { department }).myCall).toBe(expected);
});

test('matches a job that leaves out its department', () => {
  expect(readDay(GRIP_AND_ELECTRIC, { department: 'Other', matchTerms: ['BBE'] }).myCall).toBe('06:30');
});

test('gives a bare assistant the department of the person above', () => {
  const rows = `
GLAM
Stylist          Al Cho      7:30 AM
Assistant        Bo Diaz     7:00 AM`;

  expect(readDay(rows, { department: 'Costume' }).myCall).toBe('07:00');
});

test.each(['Make-up', 'Costume'])('gives %s the call of a person with two jobs', (department) => {
  expect(readDay('\nHMU / Stylist    Al Cho      7:00 AM', { department }).myCall).toBe('07:00');
});

test('flags the camera crew’s call when an earlier camera PA is listed under production', () => {
  const rows = `
PRODUCTION
Camera PA        Al Cho      6:00 AM
CAMERA
1st AC           Sam Reed    7:30 AM`;

  expect(readDay(rows)).toMatchObject({ myCall: '07:30', evidence: { myCall: { reason: 'ambiguous_row' } } });
});

test('does not take a surname in a job’s cell for a department', () => {
  expect(readDay('\nDIRECTOR Zoe Sparks          6:00 AM', { department: 'Electric' }).isMyCallFallback).toBe(true);
});
