import {
  addDay,
  createProductionFrom,
  deleteDays,
  describeChanges,
  editDay,
  getDayId,
  importSchedule,
  previewSchedule,
} from '../../../dev/testing/revisions';
import {
  STANDARD_TIMES,
  createCallSheet,
  createDay2Schedule,
  createExtractedDay,
  createExtractedDays,
  createSchedule,
} from '../../../dev/testing/schedules';

const createWeek = () => createProductionFrom(createSchedule(createExtractedDays(1, 5, '2027-06-07')));

test('moves a day onto an occupied date and leaves the day that is there', () => {
  const days = [
    ...createExtractedDays(1, 2, '2027-06-07'),
    createExtractedDay(3, '2027-06-10'),
    createExtractedDay(4, '2027-06-10'),
  ];

  const preview = previewSchedule(createWeek(), createSchedule(days));

  expect(describeChanges(preview)).toEqual(['moved 3 06-10', 'removed 5 06-11']);
});

test('keeps the ID of a moved day', () => {
  const production = createWeek();

  const nextProduction = importSchedule(production, createCallSheet(createExtractedDay(5, '2027-06-14')));

  expect(getDayId(nextProduction, 5)).toBe(getDayId(production, 5));
});

test('matches by date before day number', () => {
  const preview = previewSchedule(createWeek(), createSchedule(createExtractedDays(1, 5, '2027-06-08')));

  expect(preview.counts).toEqual({ added: 1, removed: 1, moved: 0, changed: 4, unchanged: 0 });
});

test('keeps the stored number when the PDF states none', () => {
  const preview = previewSchedule(createWeek(), createCallSheet(createExtractedDay(null, '2027-06-08')));

  expect(preview.changes).toEqual([]);
});

test('never pairs two unnumbered days on different dates', () => {
  const production = createProductionFrom(createSchedule([createExtractedDay(null, '2027-06-07')]));

  const preview = previewSchedule(production, createCallSheet(createExtractedDay(null, '2027-06-09')));

  expect(describeChanges(preview)).toEqual(['added 06-09']);
});

test.each([
  ['imported', '2027-06-11'],
  ['edited', '2027-06-12'],
])('matches a day on its %s date and keeps the edit', (name, date) => {
  const production = editDay(createWeek(), 5, { date: '2027-06-12' });

  const preview = previewSchedule(production, createCallSheet(createExtractedDay(null, date)));

  expect(preview.dayChanges).toEqual([]);
});

test('does not move a past day in the update scope', () => {
  const callSheet = createCallSheet(createExtractedDay(1, '2027-06-21'));

  const preview = previewSchedule(createWeek(), callSheet, { today: '2027-06-20' });

  expect(describeChanges(preview)).toEqual(['added 1 06-21']);
});

test('moves a past day in the replace scope', () => {
  const days = [...createExtractedDays(2, 5, '2027-06-08'), createExtractedDay(1, '2027-06-14')];

  const preview = previewSchedule(createWeek(), createSchedule(days), { today: '2027-06-08' });

  expect(describeChanges(preview)).toEqual(['moved 1 06-14']);
});

test('prefers a day that is not deleted', () => {
  const production = addDay(deleteDays(createWeek(), [2]), { date: '2027-06-08', dayNumber: 20 });

  const preview = previewSchedule(production, createCallSheet(createExtractedDay(null, '2027-06-08', STANDARD_TIMES)));

  expect(describeChanges(preview)).toEqual(['changed 20 06-08']);
});

test('matches the same one of two equal days on each import', () => {
  const timedSchedule = createDay2Schedule(STANDARD_TIMES);
  const production = createProductionFrom(
    createDay2Schedule({ block: 'Block 1' }),
    createDay2Schedule({ block: 'Block 2' }),
    timedSchedule,
  );

  expect(previewSchedule(production, timedSchedule).changes).toEqual([]);
});

describe('an advance day', () => {
  const previewAdvance = (advanceDay) =>
    previewSchedule(createWeek(), createCallSheet(createExtractedDay(2, '2027-06-08'), advanceDay));

  test('does not renumber a stored day', () => {
    const preview = previewAdvance(createExtractedDay(9, '2027-06-09', { unitCall: '08:00' }));

    expect(describeChanges(preview)).toEqual(['changed 3 06-09']);
  });

  test('does not move a stored day', () => {
    const preview = previewAdvance(createExtractedDay(5, '2027-06-14'));

    expect(describeChanges(preview)).toEqual(['duplicate 5 06-11', 'added 5 06-14']);
  });

  test('is ignored unless it follows the main day', () => {
    const preview = previewAdvance(createExtractedDay(1, '2027-06-07', { unitCall: '08:00' }));

    expect(preview.dayChanges).toEqual([]);
  });
});
