import {
  createItem,
  createPage,
  listLowConfidenceFields,
  readCallSheetDay,
  readSchedule,
} from '../../dev/testing/positionedText';

describe('unit call', () => {
  test.each([
    ['in its label’s cell', 'UNIT CALL (on set): 07:00'],
    ['right of its label', 'Breakfast    06:00\nCrew Call    07:00\nLunch        13:00'],
    ['below its label', 'BREAKFAST    GENERAL CREW CALL    SHOOTING CALL\n6:00 AM      7:00 AM              8:00 AM'],
    ['below its label in a stack of boxes', 'BREAKFAST\n6:00 AM\nCREW CALL\n7:00 AM\nSHOOTING CALL\n8:00 AM'],
    ['left of its label', '6:00 AM    BREAKFAST\n7:00 AM    CREW CALL\n8:00 AM    FIRST SHOT'],
    ['left of its label in one cell', '6:00 AM Breakfast\n7:00 AM Crew call\n8:00 AM First shot'],
    ['left of its label and other words', '7:00 AM - Load in & crew call\n8:00 AM - First shot'],
    ['at the start of its slot in a timeline', '7:00 AM    7:30 AM    Crew call    0:30'],
    ['between other labelled times', 'Breakfast    06:00    Crew Call    07:00    Lunch    13:00'],
    ['in the first of two timelines', '7:00 AM    CREW CALL    1:00 PM    LUNCH'],
    ['when it shares a timeline row', '7:00 AM    LOAD IN / CREW CALL'],
    ['after a date', 'GENERAL CALL TIME:\nMonday, June 7th @ 7:00 AM'],
    ['beside a department’s crew call', 'Grip crew call: 06:00\nCrew call: 07:00'],
    ['with a bare label', 'CALL TIME\n7:00am'],
    ['under a label on two lines', 'SHOOTING    CREW\nCALL        CALL\n8:00 AM     7:00 AM'],
    ['beside the talent’s call time', 'CALL TIME - TALENT    8:00 AM\nCALL TIME - CREW      7:00 AM'],
    ['beside a rigging crew’s call', 'Rigging Crew Call: 5:00 AM\nCrew Call: 7:00 AM'],
    ['under a remark in brackets', 'CREW CALL (see grid for individual times)\n7:00 AM'],
    ['in letter-spaced type', 'G E N E R A L C R E W C A L L\n7 : 0 0 A M'],
    [
      'in a row of boxes that looks like a table',
      'CLIENT    CONTACT         CALL TIME\nAcme      212-555-0123    7:00 AM',
    ],
    ['above a clinic’s opening hours', 'Call Time: 7:00 AM\nURGENT CARE\nHours: 8:00 AM - 8:00 PM'],
  ])('is read %s', (_, body) => {
    const day = readCallSheetDay(body);

    expect([day.unitCall, day.evidence.unitCall]).toEqual(['07:00', undefined]);
  });

  test.each([
    ['other calls', 'Shooting Call: 08:00    Talent Call: 07:30    Production Call: 06:00'],
    ['a reference', 'CREW CALL: SEE BELOW\nLunch: 13:00'],
    ['a cast table', 'CAST         CHARACTER    CALL\nAna Reyes    Nurse        06:15'],
    ['an address', 'CREW CALL\n1015 Mill Road'],
  ])('is not taken from %s', (_, body) => {
    expect(readCallSheetDay(body).unitCall).toBeNull();
  });

  test.each([
    ['above its caption', [createItem('7:00 AM', 0, 40, { height: 20 }), createItem('CREW CALL', 0, 64)]],
    [
      'below a remark',
      [
        createItem('CREW CALL', 0, 40),
        createItem('(check the back)', 0, 52, { height: 6 }),
        createItem('7:00 AM', 0, 60, { height: 20 }),
      ],
    ],
  ])('is read in large type %s', (_, extraItems) => {
    const { days } = readSchedule(createPage('CALL SHEET    Monday 7 June 2027', { extraItems }));

    expect(days[0].unitCall).toBe('07:00');
  });

  test('is flagged when the sheet states two', () => {
    const day = readCallSheetDay('Crew Call: 07:00\nCrew Call: 08:00');

    expect(day).toMatchObject({
      unitCall: '07:00',
      evidence: { unitCall: { confidence: 0.5, reason: 'several_values' } },
    });
  });

  test('takes a missing meridiem from the crew’s calls', () => {
    expect(readCallSheetDay('Crew Call: 5:00\nDP    Sam Reed    5:00 PM').unitCall).toBe('17:00');
  });

  test('is flagged when its label is only "Crew"', () => {
    const day = readCallSheetDay('Talent: 8:00 AM\nCrew: 7:00 AM');

    expect(day).toMatchObject({ unitCall: '07:00', evidence: { unitCall: { reason: 'weak_label' } } });
  });

  test('is a flagged afternoon time when printed as 2:00', () => {
    const day = readCallSheetDay('Crew Call: 2:00');

    expect(day).toMatchObject({ unitCall: '14:00', evidence: { unitCall: { reason: 'meridiem_guessed' } } });
  });
});

describe('hours', () => {
  test.each(['HOURS: 0700 - 1800', '0700-1800 SCWD', 'Unit call: 7am - 6pm', '07:00 – 18:00'])(
    '"%s" states the unit call and the wrap',
    (body) => {
      const day = readCallSheetDay(body);

      expect([day.unitCall, day.wrap, listLowConfidenceFields(day)]).toEqual(['07:00', '18:00', ['myCall']]);
    },
  );

  test.each(['Lunch 1300 - 1400', 'Sun: 05:12 - 20:48', 'Office hours: 0900 - 1800'])('"%s" states neither', (body) => {
    expect(readCallSheetDay(body)).toMatchObject({ unitCall: null, wrap: null });
  });
});

describe('wrap', () => {
  test('outranks the camera wrap', () => {
    expect(readCallSheetDay('Camera Wrap: 17:30    Est. Wrap: 18:00').wrap).toBe('18:00');
  });

  test('is the flagged camera wrap where there is no other', () => {
    const day = readCallSheetDay('Camera Wrap: 17:30    Tail Lights: 19:00');

    expect(day).toMatchObject({ wrap: '17:30', evidence: { wrap: { confidence: 0.5, reason: 'camera_wrap' } } });
  });

  test('is the last of a timeline’s wraps', () => {
    expect(readCallSheetDay('7:00 AM    Crew Call\n1:00 PM    Wrap Location 1\n8:00 PM    Strike and wrap').wrap).toBe(
      '20:00',
    );
  });

  test('is the flagged time that a crew table’s rows end at', () => {
    const day = readCallSheetDay(`TITLE     NAME        IN         OUT
DP        Sam Reed    7:00 AM    7:00 PM
Gaffer    Lee Wong    7:00 AM    7:00 PM`);

    expect(day).toMatchObject({ wrap: '19:00', evidence: { wrap: { reason: 'weak_label' } } });
  });

  test('is a label of its own under "Shoot" in a timeline', () => {
    const day = readCallSheetDay('9:00 AM    Shoot\n6:00 PM    Wrap');

    expect([day.wrap, day.evidence.wrap]).toEqual(['18:00', undefined]);
  });

  test('can share its time with another label', () => {
    expect(readCallSheetDay('WRAP / TAIL LIGHTS (9:00 PM)').wrap).toBe('21:00');
  });

  test('is a flagged evening time when printed as 7:00', () => {
    const day = readCallSheetDay('Crew Call: 8:00    Wrap: 7:00');

    expect(day).toMatchObject({ wrap: '19:00', evidence: { wrap: { reason: 'meridiem_guessed' } } });
  });

  test.each([
    ['an actor’s wrap', 'Maya wrap 14:00'],
    ['a cast table', 'CAST         CALL     WRAP\nAna Reyes    06:15    14:00'],
    [
      'a crew table beside an empty box',
      'Gaffer      Sam Reed    7:00 AM\nKey Grip    Lee Wong    7:00 AM    Crew Wrap',
    ],
  ])('is not taken from %s', (_, body) => {
    expect(readCallSheetDay(body).wrap).toBeNull();
  });
});
