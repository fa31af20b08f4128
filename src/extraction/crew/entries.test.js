import { createItem, createPage, readCallSheetDay, readSchedule } from '../../../dev/testing/positionedText';

/** Returns the department's own call, or null where only the unit call would apply. */
function readOwnCall(body, department = 'Camera') {
  const day = readCallSheetDay(`Unit Call: 08:00\n\n${body}`, { department });
  return day.isMyCallFallback ? null : day.myCall;
}

describe('tables side by side', () => {
  const TABLES = `
TITLE         NAME         CALL     TITLE         NAME          CALL
CAMERA                              GRIP
Operator      Sam Reed     7:30A    Key Grip      Lee Wong      6:42A
1st AC        Ana Reyes             Best Boy      Dawn Price    6:30A
2nd AC        Art Jones    Per DP   ELECTRIC
SOUND                               Best Boy      Kit Marsh     6:00A
Mixer         Jo Banks     8:15A    TRANSPORTATION
                                    Camera Truck  Ned Baca      5:00A`;

  test.each([
    ['Camera', '07:30'],
    ['Grip', '06:30'],
    ['Electric', '06:00'],
    ['Sound', '08:15'],
    ['Art', null],
  ])('give %s the call %s', (department, expected) => {
    expect(readOwnCall(TABLES, department)).toBe(expected);
  });

  test('are read from single OCR words', () => {
    const page = createPage(`CALL SHEET    Monday 7 June 2027\n${TABLES}`, { isScan: true });

    expect(readSchedule(page, { department: 'Grip' }).days[0].myCall).toBe('06:30');
  });
});

test.each([
  ['a role without a heading', 'Focus Puller    Sam Reed    07700 900123    sam@example.com    0730'],
  [
    'a crew list that follows the talent without a heading',
    'TALENT\nHost      Lee Wong    9:00 AM\n1st AC    Sam Reed    7:30 AM',
  ],
  ['a list of cast and crew', 'CAST / CREW    NAME        CALL\n1st AC         Sam Reed    7:30 AM'],
  ['a name before its role', 'NAME        ROLE      CALL\nSam Reed    1st AC    7:30 AM'],
  ['a counted and lettered role', '1 A Camera Operator    Sam Reed    730A\n1 Gaffer               Lee Wong    7A'],
  ['the IN column', 'TITLE     NAME        PICK UP    IN       OUT\n1st AC    Sam Reed    06:45      07:30    19:00'],
  ['a row whose name is TBD', 'Gaffer    TBD         7:00 AM\n1st AC    TBD         7:30 AM'],
  [
    'a call column left of the roles',
    'CALL     TITLE     NAME        CALL     TITLE     NAME\n7:30A    1st AC    Sam Reed    6:00A    Gaffer    Lee Wong',
  ],
  ['cells that run together', 'Gaffer Lee Wong 6:00A 1st AC Sam Reed 7:30A'],
  ['a role below its name', 'Lee Wong    6:00am\nGaffer\nSam Reed    7:30am\n1st AC'],
  [
    'a department column',
    'DEPT      ROLE       NAME        CALL\nCamera    1st AC     Sam Reed    07:45\n          Trainee    Jo Banks    07:30',
  ],
  ['a label in each row', 'Gaffer    Lee Wong    Call: 7:00am\n1st AC    Sam Reed    Call: 7:30am'],
  ['a time beside a heading', 'VIDEO (7:30 AM)\nDP:    Sam Reed'],
  ['a pre-call line', 'PRE-CALLS: LIGHTING 0720, CAMERA & GRIP 0730, HMU 0700'],
  ['a pre-call line with places', 'Pre-calls:    Costume 0630 @ base / Camera 0730 @ location / Sound 0745'],
  ['a pre-call line with its times first', 'Pre-calls: 0700 HMU, 0730 Camera, 0745 Sound'],
  ['a pre-call line after a meal', 'Breakfast from 0700. Camera 0730'],
  ['a wrapped pre-call line', 'Pre-calls: HMU\n0700, Camera 0730, Sound\n0745'],
  ['a row of pre-call boxes', 'COSTUME    CAMERA    GRIP\n0630       0730      0715'],
  ['a department’s requirements', 'CAMERA    As per Sam Reed. Pre-call at 0730'],
  ['a timeline', '7:00 AM    Grip call\n7:30 AM    Camera team arrives\n7:45 AM    Sound call'],
  ['a timeline item that is shared with an activity', '7:30 AM    Camera call / Load in'],
  ['a role above its name', 'Gaffer\nLee Wong    6:00am\n1st AC\nSam Reed    7:30am'],
  ['a role that wraps', 'TITLE          NAME        CALL\nDirector of\nPhotography    Sam Reed    7:30 AM'],
  ['names under a heading', 'CAMERA\nSam Reed    212-555-0123    7:30 AM\nSOUND\nJo Banks    212-555-0124    7:00 AM'],
  [
    'a row whose role is left blank',
    'TITLE    NAME        CALL\nAC       Sam Reed    7:45 AM\n         Jo Banks    7:30 AM',
  ],
  ['a number under a call heading', 'TITLE     NAME        CALL\n1st AC    Sam Reed    730'],
  ['an ON SET column that stands alone', 'TITLE     NAME        ON SET\n1st AC    Sam Reed    7:30 AM'],
  ['a row without a pre-call', 'TITLE     NAME        PRE-CALL    CALL\n1st AC    Sam Reed                7:30 AM'],
  ['a row whose name is a time of day', 'Operator    Al Cho        8:00 AM\nCamera      Dawn Green    7:30 AM'],
  ['a row that runs into the next table', '1st AC    Sam Reed    7:30 AM Gaffer    Lee Wong    6:00 AM'],
  [
    'a crew list under a cast table',
    'CAST      CHARACTER    PICK UP    CALL\nAl Cho    Nurse        5:00 AM    6:00 AM\nCREW\n1st AC    Sam Reed     7:30 AM',
  ],
  ['a list of relative pre-calls', 'Pre-calls: Lighting 1 hr, Camera 30 mins'],
  ['a relative pre-call in a sentence', 'Camera & Grip have a half hour pre-call'],
  ['a relative pre-call beside its department', 'CAMERA    As per Sam Reed. 30 min pre-call'],
  ['an e-mail address that runs into it', '1st AC    Sam Reed    sam@example.com7:30 AM'],
  ['a phone number that runs into it', '1st AC    Sam Reed    212-555-01237:30 AM'],
])('reads the call from %s', (_, body) => {
  expect(readOwnCall(body)).toBe('07:30');
});

test('reads a call that is centred between a name and its role', () => {
  const page = createPage('CALL SHEET    Monday 7 June 2027\n\nSam Reed\n1st AC', {
    extraItems: [createItem('7:30am', 200, 35)],
  });

  expect(readSchedule(page).days[0].myCall).toBe('07:30');
});

test.each([
  ['the camera wrap', 'Camera Wrap 17:30'],
  ['a meal', 'Lunch: Grip 13:00, Camera 13:30'],
  ['a vehicle', 'Camera truck 05:00'],
  ['a radio channel', 'Radio channels: 1 Main, 6 Camera'],
  ['a scene', '14    INT. CAMERA SHOP    09:30'],
  ['a shot list', '1A    Steadicam    0900 - 0930\n1B    Steadicam    0930 - 1015'],
  ['an activity in a timeline', '9:00 AM    Build camera'],
  ['an activity', 'Camera test 09:00'],
  ['a duration', 'Steadicam    01:00'],
  ['a lift', 'Unit car 1: DOP at 0645'],
  ['a sentence', 'Camera batteries must be charged by 06:00'],
  ['a character', 'CAST        CHARACTER    CALL\nSam Reed    Cameraman    06:00'],
  ['a vendor', 'VENDORS\nCamera      Lens House    6:00 AM\nCatering    Good Food     5:30 AM'],
  ['a department’s slot in a running order', '9:00 AM    Steadicam\n1:00 PM    Lunch'],
  ['another time beside a list of contacts', 'DP:    Sam Reed    Doors open    6:00 AM'],
  ['a first name', 'Cam Chen    Medic     6:00 AM\nLee Wong    Gaffer    7:00 AM'],
  ['a pre-call of a mixed length', 'Pre-calls: Camera 1 hr 30 mins'],
])('does not take %s for a call', (_, body) => {
  expect(readOwnCall(body)).toBeNull();
});

test('does not take a cast table’s make-up column for a call', () => {
  expect(
    readOwnCall('ARTISTE     CALL    MAKE-UP    ON SET\nSam Reed    0600    0615       0800', 'Make-up'),
  ).toBeNull();
});

test('does not take the agency’s art director for the art department', () => {
  const body = 'AGENCY\nArt Director    Sam Reed    6:00 AM\nART\nArt Director    Lee Wong    7:00 AM';

  expect(readOwnCall(body, 'Art')).toBe('07:00');
});

test.each([
  ['Make-up', '06:30'],
  ['Costume', '07:00'],
])('separates %s under a shared heading', (department, expected) => {
  expect(
    readOwnCall('GLAM\nHair Stylist    Sam Reed    6:30 AM\nStylist         Lee Wong    7:00 AM', department),
  ).toBe(expected);
});

describe('columns after the call', () => {
  const TABLES = `
TITLE     NAME        CALL     NOTES                 TITLE     NAME        CALL     NOTES
Runner    Al Cho      5:00A    Collect camera kit    Medic     Bo Diaz     6:00A
1st AC    Sam Reed    7:30A                          Gaffer    Lee Wong    6:30A    Vegan
Mixer     Jo Banks             Leaves at 5pm`;

  test.each([
    ['Camera', '07:30'],
    ['Electric', '06:30'],
    ['Sound', null],
  ])('give %s the call %s', (department, expected) => {
    expect(readOwnCall(TABLES, department)).toBe(expected);
  });
});

test.each([
  ['in a cast row', 'TALENT\nSam Reed    Lead    6:00 AM    HMU @ 6:15 AM'],
  ['in a timeline', '9:00 AM    Artist arrives for hair and makeup'],
])('does not take an actor’s make-up time %s for a call', (_, body) => {
  expect(readOwnCall(body, 'Make-up')).toBeNull();
});
