import { createProductionFrom, editDay, previewSchedule } from '../../../dev/testing/revisions';
import {
  STANDARD_TIMES,
  createDay2Advance,
  createDay2CallSheet,
  createDay2Schedule,
  createScenes,
} from '../../../dev/testing/schedules';
import { getShootDays } from '../shootDays';

const timedSchedule = createDay2Schedule(STANDARD_TIMES);
const getDay2After = (...schedules) => getShootDays(createProductionFrom(...schedules)).at(-1);

test('keeps known times through a one-liner', () => {
  expect(getDay2After(timedSchedule, createDay2Schedule())).toMatchObject({ ...STANDARD_TIMES, confidence: 1 });
});

test('keeps scenes, cast and notes through a PDF that states none', () => {
  const details = { scenes: createScenes('14'), castNumbers: ['1'], notes: 'Tide at noon' };

  expect(getDay2After(createDay2Schedule(details), timedSchedule)).toMatchObject(details);
});

test('puts a call sheet above a later schedule', () => {
  const callSheet = createDay2CallSheet({ unitCall: '08:00', myCall: '07:30', wrap: '19:00' });

  expect(getDay2After(timedSchedule, callSheet, timedSchedule)).toMatchObject({
    unitCall: '08:00',
    myCall: '07:30',
    wrap: '19:00',
    unitBase: 'Mill Road',
  });
});

test('lets a later schedule replace the times of an advance', () => {
  expect(getDay2After(createDay2Advance({ unitCall: '09:00' }), timedSchedule).unitCall).toBe('07:00');
});

test.each([
  ['schedule', createDay2Schedule],
  ['call sheet', createDay2CallSheet],
])('withdraws a personal call when a %s states only the unit call', (name, createPdf) => {
  expect(getDay2After(timedSchedule, createPdf({ unitCall: '07:00' }))).toMatchObject({
    myCall: '07:00',
    lowConfidenceFields: ['myCall'],
  });
});

test('keeps a personal call when an advance repeats the unit call', () => {
  const day = getDay2After(timedSchedule, createDay2Advance({ unitCall: '07:00' }));

  expect(day).toMatchObject({ myCall: '06:30', lowConfidenceFields: [] });
});

test('withdraws a personal call when an advance changes the unit call', () => {
  expect(getDay2After(timedSchedule, createDay2Advance({ unitCall: '09:00' })).myCall).toBe('09:00');
});

test('takes a personal call that an advance prints', () => {
  expect(getDay2After(timedSchedule, createDay2Advance({ unitCall: '07:00', myCall: '06:00' })).myCall).toBe('06:00');
});

describe.each([
  ['a schedule', createDay2Schedule],
  ['a call sheet', createDay2CallSheet],
  ['an advance', createDay2Advance],
])('%s with no wrap', (name, createPdf) => {
  test('drops the imported wrap when it changes the unit call', () => {
    expect(getDay2After(timedSchedule, createPdf({ unitCall: '17:00' })).wrap).toBeNull();
  });

  test('keeps the imported wrap when it repeats the unit call', () => {
    expect(getDay2After(timedSchedule, createPdf({ unitCall: '07:00' })).wrap).toBe('18:00');
  });

  test('keeps an edited wrap', () => {
    const production = editDay(createProductionFrom(timedSchedule), 2, { wrap: '20:00' });

    expect(previewSchedule(production, createPdf({ unitCall: '09:00' })).days.at(-1).wrap).toBe('20:00');
  });
});

test('does not bring back the wrap of a schedule that the call sheet retimed', () => {
  expect(getDay2After(timedSchedule, createDay2CallSheet({ unitCall: '17:00' }), timedSchedule).wrap).toBeNull();
});

test('replaces a call status with the time that a revised call sheet gives', () => {
  const day = getDay2After(
    createDay2CallSheet({ unitCall: '07:00', callStatus: 'TBC' }),
    createDay2CallSheet(STANDARD_TIMES),
  );

  expect(day).toMatchObject({ myCall: '06:30', callStatus: null, lowConfidenceFields: [] });
});

describe('an uncertain date', () => {
  const uncertainSchedule = createDay2Schedule({
    evidence: { date: { confidence: 0.5, reason: 'date_order_guessed' } },
  });

  test('is flagged on a new day', () => {
    expect(getDay2After(uncertainSchedule).lowConfidenceFields).toEqual(['date']);
  });

  test('is not flagged when it agrees with a certain one', () => {
    expect(getDay2After(timedSchedule, uncertainSchedule).lowConfidenceFields).toEqual([]);
  });

  test('loses its flag when a later PDF is certain', () => {
    expect(getDay2After(uncertainSchedule, timedSchedule).lowConfidenceFields).toEqual([]);
  });
});
