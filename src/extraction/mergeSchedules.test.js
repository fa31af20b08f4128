import { mergeSchedules } from './mergeSchedules';

const EMPTY_DAY = {
  date: '2027-06-07',
  dayNumber: 1,
  block: null,
  unit: null,
  isAdvance: false,
  unitCall: null,
  myCall: null,
  isMyCallFallback: true,
  wrap: null,
  unitBase: null,
  notes: null,
  castNumbers: null,
  evidence: {},
};
const EMPTY_DOCUMENT = { kind: 'schedule', colour: null, colourName: null, issueDate: null };
const SCENE = { number: '14', description: 'INT KITCHEN', castNumbers: ['1'], pages: '2/8' };

function createEvidence(confidence, reason = null) {
  return { confidence, reason, pageNumber: 1, sourceText: 'source' };
}

function createBasicSchedule(days, overrides) {
  return {
    ...EMPTY_DOCUMENT,
    isDateOrderAmbiguous: false,
    isDayOutOfDays: false,
    days: days.map((day) => ({ ...EMPTY_DAY, callStatus: null, callOptions: [], scenes: null, ...day })),
    ...overrides,
  };
}

function createResponse(days, overrides) {
  return {
    ...EMPTY_DOCUMENT,
    days: days.map((day, index) => ({ ...EMPTY_DAY, id: `day-${index}`, confidence: 0.6, ...day })),
    scenes: [],
    ...overrides,
  };
}

function mergeDays(basicDays, serverDays) {
  return mergeSchedules(createBasicSchedule(basicDays), createResponse(serverDays)).days;
}

function mergeDay(basicDay, serverDay) {
  return mergeDays([basicDay], [serverDay])[0];
}

describe('pairing', () => {
  test("pairs by month and day, and keeps Basic's year", () => {
    const days = mergeDays([{ dayNumber: null }], [{ date: '2026-06-07', notes: 'Closed set' }]);

    expect(days).toMatchObject([{ date: '2027-06-07', notes: 'Closed set' }]);
  });

  test('pairs by day number when the server read the other date order', () => {
    const days = mergeDays([{}], [{ date: '2027-07-06', notes: 'Closed set' }]);

    expect(days).toMatchObject([{ date: '2027-06-07', notes: 'Closed set' }]);
  });

  test('pairs two days on one date by their numbers', () => {
    const days = mergeDays([{}, { dayNumber: 2 }], [{ dayNumber: 2, notes: 'Night' }, { notes: 'Morning' }]);

    expect(days.map((day) => day.notes)).toEqual(['Morning', 'Night']);
  });

  test('pairs the main days of an unnumbered call sheet', () => {
    const { days } = mergeSchedules(
      createBasicSchedule([{ dayNumber: null }], { kind: 'call_sheet' }),
      createResponse([{ date: '2027-07-06', dayNumber: null, notes: 'Closed set' }], { kind: 'call_sheet' }),
    );

    expect(days).toMatchObject([{ date: '2027-06-07', notes: 'Closed set' }]);
  });
});

describe('days that one side found', () => {
  const THIRD_DAY = { date: '2027-06-09', dayNumber: 3 };

  test("keeps Basic's day", () => {
    expect(mergeDays([{}, THIRD_DAY], [{}]).map((day) => day.dayNumber)).toEqual([1, 3]);
  });

  test("adds the server's day where it fills a gap in the day numbers", () => {
    const days = mergeDays([{}, THIRD_DAY], [{ date: '2027-06-08', dayNumber: 2 }]);

    expect(days.map((day) => day.dayNumber)).toEqual([1, 2, 3]);
  });

  test.each([
    ['has no number', { date: '2027-06-08', dayNumber: null }],
    ['is out of order', { date: '2027-05-12', dayNumber: 2 }],
  ])("omits the server's day where it %s", (_, serverDay) => {
    expect(mergeDays([{}, THIRD_DAY], [serverDay]).map((day) => day.dayNumber)).toEqual([1, 3]);
  });

  test("takes the server's days where Basic found none", () => {
    expect(mergeDays([], [{ dayNumber: null }])).toEqual([
      { ...EMPTY_DAY, dayNumber: null, callStatus: null, callOptions: [], scenes: null },
    ]);
  });
});

describe('fields', () => {
  const CAMERA_WRAP = { wrap: '17:30', evidence: { wrap: createEvidence(0.5, 'camera_wrap') } };
  const LABELLED_WRAP = { wrap: '18:00', evidence: { wrap: createEvidence(0.6) } };

  test('takes the more confident value with its evidence', () => {
    expect(mergeDay(CAMERA_WRAP, LABELLED_WRAP)).toMatchObject(LABELLED_WRAP);
  });

  test("keeps Basic's value on a tie", () => {
    expect(mergeDay({ wrap: '19:00' }, { wrap: '18:00' }).wrap).toBe('19:00');
  });

  test('fills an empty field with a confident value', () => {
    expect(mergeDay({}, LABELLED_WRAP).wrap).toBe('18:00');
  });

  test('does not fill an empty field with a flagged value', () => {
    expect(mergeDay({}, CAMERA_WRAP).wrap).toBeNull();
  });

  test('keeps the flag where Basic saw several values', () => {
    const basicDay = { wrap: '19:00', evidence: { wrap: createEvidence(0.5, 'several_values') } };

    expect(mergeDay(basicDay, LABELLED_WRAP)).toMatchObject(basicDay);
  });

  test('puts each scene on its day', () => {
    const days = [{}, { date: '2027-06-08', dayNumber: 2 }];
    const response = createResponse(days, { scenes: [{ ...SCENE, id: 'scene-0', shootDayId: 'day-1' }] });

    const schedule = mergeSchedules(createBasicSchedule(days), response);

    expect(schedule.days.map((day) => day.scenes)).toEqual([null, [SCENE]]);
  });

  test.each([
    ['pink', 'pink'],
    [null, 'blue'],
  ])("merges Basic's colour %s and the server's blue into %s", (colour, expectedColour) => {
    const schedule = mergeSchedules(createBasicSchedule([{}], { colour }), createResponse([{}], { colour: 'blue' }));

    expect(schedule.colour).toBe(expectedColour);
  });
});

describe('myCall', () => {
  const FALLBACK = {
    unitCall: '07:00',
    myCall: '07:00',
    evidence: { myCall: createEvidence(0.5, 'no_department_call') },
  };
  const SERVER_ROW = { myCall: '06:30', isMyCallFallback: false, evidence: { myCall: createEvidence(0.6) } };

  test("takes the server's row where Basic fell back to the unit call", () => {
    expect(mergeDay(FALLBACK, SERVER_ROW)).toMatchObject(SERVER_ROW);
  });

  test("keeps Basic's flagged row", () => {
    const basicDay = {
      myCall: '06:00',
      isMyCallFallback: false,
      evidence: { myCall: createEvidence(0.5, 'earliest_of_several') },
    };

    expect(mergeDay(basicDay, SERVER_ROW)).toMatchObject(basicDay);
  });

  test('keeps the unit call beside a printed status', () => {
    expect(mergeDay({ ...FALLBACK, callStatus: 'O/C' }, SERVER_ROW).myCall).toBe('07:00');
  });

  test('follows a unit call that only the server found, and is flagged', () => {
    expect(mergeDay({}, FALLBACK)).toMatchObject(FALLBACK);
  });
});
