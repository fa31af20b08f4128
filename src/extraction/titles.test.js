import { readSchedule } from '../../dev/testing/positionedText';

function readTitled(title, options) {
  return readSchedule(`${title}\n\nDay 1 - Mon 7 Jun 2027\nUnit Call: 07:00`, options);
}

describe('colour', () => {
  test.each([
    ['PINK Shooting Schedule', 'pink', null],
    ['Shooting Schedule - Blue Revision', 'blue', null],
    ['Call Sheet (Goldenrod)', 'goldenrod', null],
    ['Green One Liner - based on Yellow script', 'green', null],
    ['SALMON SCHEDULE', 'other', 'Salmon'],
    ['Schedule: 2nd Blue', 'other', '2nd Blue'],
  ])('is read from "%s"', (title, colour, colourName) => {
    expect(readTitled(title)).toMatchObject({ colour, colourName });
  });

  test.each([
    'BLUE LIGHTS\nShooting Schedule',
    'Shooting Schedule\nScript: Yellow revision',
    'Shooting Schedule\nBased on Pink draft',
    'CALL SHEET\nSchedule: White',
    'CALL SHEET\nScript version    YELLOW',
    'CALL SHEET\nDirector: Sam Green',
  ])('is not read from "%s"', (title) => {
    expect(readTitled(title).colour).toBeNull();
  });

  test.each([
    ['Harbour_Schedule_BLUE_v2.pdf', 'blue'],
    ['Blue Lights schedule.pdf', null],
    ['schedule (pink script).pdf', null],
  ])('of the file %s is %s', (fileName, colour) => {
    expect(readTitled('Shooting Schedule', { fileName }).colour).toBe(colour);
  });

  test('in the title outranks the file name', () => {
    expect(readTitled('Pink Schedule', { fileName: 'blue.pdf' }).colour).toBe('pink');
  });
});

test.each([
  ['SECOND UNIT CALL SHEET', '2nd Unit'],
  ['Harbour Lights - Splinter Unit', 'Splinter Unit'],
  ['MAIN UNIT CALL SHEET', null],
  ['Main Unit & 2nd Unit Schedule', null],
  ['Schedule\n2nd Unit to shoot inserts', null],
  ['CALL SHEET\nSee 2nd Unit call sheet', null],
])('the unit of "%s" is %s', (title, unit) => {
  expect(readTitled(title).days[0].unit).toBe(unit);
});

test('a block banner applies to the days after it', () => {
  const { days } = readSchedule('BLOCK ONE\nDay 1 - Mon 7 Jun 2027\nBLOCK 2\nDay 1 - Mon 21 Jun 2027');

  expect(days.map(({ block }) => block)).toEqual(['Block 1', 'Block 2']);
});

test('a building is not a block', () => {
  expect(readTitled('CALL SHEET\n\nProduction Office\nBlock 4, Wharf Studios').days[0].block).toBeNull();
});

test.each(['Printed 13 May 2027', 'Issued:    13/05/2027', 'Schedule version: 13/05/27'])(
  'reads the issue date in "%s"',
  (line) => {
    expect(readTitled(`Shooting Schedule\nScript dated 1 May 2027\n${line}`).issueDate).toBe('2027-05-13');
  },
);

test('detects a Day Out of Days and finds no days in it', () => {
  const schedule = readSchedule(
    'Cast report\nMonth/Day       06/07    06/08\nDay of Week     Mon      Tue\nShooting Day    1        2',
  );

  expect(schedule).toMatchObject({ isDayOutOfDays: true, days: [] });
});
