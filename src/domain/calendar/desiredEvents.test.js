import { createStoredDay, encodeScene } from '../storedDay';
import { buildDesiredEvents } from './desiredEvents';

function buildFields(values, { unit = null, timeZone = 'Europe/London', uses24HourClock = true } = {}) {
  const day = createStoredDay({ id: 'd1', unit, schedule: { date: '2027-06-09', dayNumber: 3, ...values } });
  const production = { id: 'p1', name: 'Night Shift', timeZone, formatSettings: { uses24HourClock }, days: [day] };
  return buildDesiredEvents(production, [])[0].fields;
}

describe('title', () => {
  test('names the production and the day', () => {
    expect(buildFields({}).title).toBe('Night Shift – Day 3');
  });

  test('is the production name without a day number', () => {
    expect(buildFields({ dayNumber: null }).title).toBe('Night Shift');
  });

  test('names another unit', () => {
    expect(buildFields({}, { unit: '2nd Unit' }).title).toBe('Night Shift – Day 3 (2nd Unit)');
  });
});

test('the location is the unit base', () => {
  expect(buildFields({ unitBase: 'Mill Road' }).location).toBe('Mill Road');
});

describe('range', () => {
  test('runs from my call to the wrap', () => {
    expect(buildFields({ myCall: '06:30', unitCall: '07:00', wrap: '18:00' })).toMatchObject({
      allDay: false,
      start: '2027-06-09T05:30:00.000Z',
      end: '2027-06-09T17:00:00.000Z',
    });
  });

  test('lasts 11 hours without a wrap', () => {
    expect(buildFields({ unitCall: '08:00' }).end).toBe('2027-06-09T18:00:00.000Z');
  });

  test('is all day without a call', () => {
    expect(buildFields({})).toMatchObject({ allDay: true, start: '2027-06-09', end: '2027-06-09' });
  });

  test.each([
    ['Europe/London', '2027-03-27', '2027-03-27T18:00:00.000Z', '2027-03-28T04:00:00.000Z'],
    ['America/Los_Angeles', '2027-11-06', '2027-11-07T01:00:00.000Z', '2027-11-07T13:00:00.000Z'],
    ['Pacific/Auckland', '2027-04-03', '2027-04-03T05:00:00.000Z', '2027-04-03T17:00:00.000Z'],
  ])('keeps the printed times of a night shoot across a clock change in %s', (timeZone, date, start, end) => {
    expect(buildFields({ date, unitCall: '18:00', wrap: '05:00' }, { timeZone })).toMatchObject({ start, end });
  });

  test('ends after a call that a clock change moves beyond the wrap', () => {
    expect(buildFields({ date: '2027-03-28', unitCall: '01:30', wrap: '02:15' })).toMatchObject({
      start: '2027-03-28T01:30:00.000Z',
      end: '2027-03-28T02:15:00.000Z',
    });
  });
});

describe('notes', () => {
  test('list times, notes, cast numbers and scenes', () => {
    const scenes = [{ number: '14', description: 'INT. NET LOFT', castNumbers: ['1', '2'] }, { number: '15A' }];
    const { notes } = buildFields({
      myCall: '06:30',
      unitCall: '07:00',
      wrap: '18:00',
      notes: 'Rain cover',
      castNumbers: ['1', '2'],
      scenes: scenes.map(encodeScene),
    });

    expect(notes.split('\n')).toEqual([
      '[Callslate] Night Shift – Day 3',
      'My call: 06:30',
      'Unit call: 07:00',
      'Wrap: 18:00',
      '',
      'Rain cover',
      '',
      'Cast: 1, 2',
      'Sc 14 · INT. NET LOFT · Cast 1, 2',
      'Sc 15A',
      '[callslate:p1:day:d1]',
    ]);
  });

  test.each([
    ['No call time yet', {}],
    ['No wrap time yet, so the end is estimated', { unitCall: '07:00' }],
    ['Wrap: 05:00 (next day)', { unitCall: '18:00', wrap: '05:00' }],
    ['My call: O/C', { unitCall: '07:00', myCall: null, callStatus: 'O/C' }],
  ])('say "%s"', (expectedLine, values) => {
    expect(buildFields(values).notes.split('\n')).toContain(expectedLine);
  });

  test('follow a 12-hour clock setting', () => {
    expect(buildFields({ unitCall: '18:30' }, { uses24HourClock: false }).notes).toContain('Unit call: 6:30 PM');
  });

  test('stay the same when a call sheet confirms that my call is the unit call', () => {
    expect(buildFields({ unitCall: '07:00', myCall: '07:00' }).notes).toBe(buildFields({ unitCall: '07:00' }).notes);
  });
});
