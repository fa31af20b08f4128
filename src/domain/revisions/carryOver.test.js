import {
  createProductionFrom,
  editDay,
  getDayId,
  importSchedule,
  previewSchedule,
} from '../../../dev/testing/revisions';
import {
  STANDARD_TIMES,
  createCallSheet,
  createDay2CallSheet,
  createDay2Schedule,
  createExtractedDay,
  createScenes,
  createSchedule,
} from '../../../dev/testing/schedules';
import { getShootDays } from '../shootDays';

const production = createProductionFrom(
  createDay2Schedule(STANDARD_TIMES),
  createDay2CallSheet({ unitCall: '08:00', myCall: '07:30', wrap: '19:00' }),
);
const movedSchedule = createSchedule([createExtractedDay(2, '2027-06-09', STANDARD_TIMES)]);

test.each([
  ['moved', createExtractedDay(2, '2027-06-09')],
  ['renumbered', createExtractedDay(3, '2027-06-08')],
])('drops the call sheet of a %s day and flags what remains', (name, day) => {
  expect(previewSchedule(production, createSchedule([day])).days).toMatchObject([
    { ...STANDARD_TIMES, lowConfidenceFields: ['myCall', 'unitCall', 'wrap', 'unitBase'] },
  ]);
});

test('does not flag values that the moving PDF restates', () => {
  expect(previewSchedule(production, movedSchedule).dayChanges).toMatchObject([
    { after: { myCall: '06:30', lowConfidenceFields: [] }, conflicts: [] },
  ]);
});

test('keeps the call sheet of a day that gets its first number', () => {
  const unnumbered = createProductionFrom(createCallSheet(createExtractedDay(null, '2027-06-08', STANDARD_TIMES)));

  expect(previewSchedule(unnumbered, createDay2Schedule()).days).toMatchObject([
    { dayNumber: 2, myCall: '06:30', confidence: 1 },
  ]);
});

test('keeps the scheduled scenes of a past day that is moved', () => {
  const withScenes = createProductionFrom(
    createDay2Schedule({ scenes: createScenes('12') }),
    createDay2CallSheet({ scenes: createScenes('14') }),
  );
  const today = '2027-06-09';
  const nextCallSheet = createCallSheet(createExtractedDay(3, '2027-06-10'));
  const schedule = createSchedule([createExtractedDay(3, '2027-06-10'), createExtractedDay(2, '2027-06-11')]);

  const preview = previewSchedule(importSchedule(withScenes, nextCallSheet, { today }), schedule, { today });

  expect(preview.days[1]).toMatchObject({ dayNumber: 2, scenes: [{ number: '12' }] });
});

describe('a manual edit on a moved day', () => {
  const moved = importSchedule(editDay(production, 2, { myCall: '06:00' }), movedSchedule);

  test('is kept and flagged', () => {
    expect(getShootDays(moved)).toMatchObject([{ myCall: '06:00', evidence: { myCall: { reason: 'carried_over' } } }]);
  });

  test('loses its flag when it is edited again', () => {
    expect(getShootDays(editDay(moved, 2, { myCall: '06:15' }))[0].lowConfidenceFields).toEqual([]);
  });

  test('loses its flag when a PDF agrees with it', () => {
    const callSheet = createCallSheet(createExtractedDay(2, '2027-06-09', { ...STANDARD_TIMES, myCall: '06:00' }));

    expect(previewSchedule(moved, callSheet).days[0].lowConfidenceFields).toEqual([]);
  });
});

test('does not flag a value typed in the preview of the move', () => {
  const edits = { [getDayId(production, 2)]: { myCall: '06:00' } };

  expect(previewSchedule(production, movedSchedule, { edits }).days).toMatchObject([
    { myCall: '06:00', confidence: 1 },
  ]);
});
