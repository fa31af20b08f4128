import {
  addDay,
  createProductionFrom,
  deleteDays,
  describeChanges,
  describeDays,
  editDay,
  getDayId,
  importSchedule,
  previewSchedule,
} from '../../../dev/testing/revisions';
import {
  createCallSheet,
  createExtractedDay,
  createExtractedDays,
  createSchedule,
} from '../../../dev/testing/schedules';
import { getDeletedDays } from '../shootDays';
import { DEFAULT_CHOICES, setRemovalChoice } from './choices';

const fiveDays = createSchedule(createExtractedDays(1, 5, '2027-06-07'));
const fourDays = createSchedule(createExtractedDays(1, 4, '2027-06-07'));
const production = createProductionFrom(fiveDays);
const chooseForDay5 = (isKept) => setRemovalChoice(DEFAULT_CHOICES, getDayId(production, 5), isKept);

test('removes a day that the schedule leaves out', () => {
  expect(describeChanges(previewSchedule(production, fourDays))).toEqual(['removed 5 06-11']);
});

test('keeps earlier days with lower numbers', () => {
  expect(previewSchedule(production, createSchedule(createExtractedDays(3, 5, '2027-06-09'))).changes).toEqual([]);
});

test.each([
  ['keeps a past', '2027-06-08', 0],
  ['removes an upcoming', '2027-06-07', 1],
])('%s day before the first date when its number is reused', (name, today, expectedCount) => {
  const preview = previewSchedule(production, createSchedule(createExtractedDays(1, 4, '2027-06-08')), { today });

  expect(preview.counts.removed).toBe(expectedCount);
});

test('keeps a hand-added day', () => {
  expect(previewSchedule(addDay(production, { date: '2027-06-12' }), fiveDays).dayChanges).toEqual([]);
});

test('removes only in blocks where the PDF matched a day', () => {
  const twoBlocks = importSchedule(
    production,
    createSchedule(createExtractedDays(6, 7, '2027-06-21', { block: 'Block 2' })),
  );

  expect(describeChanges(previewSchedule(twoBlocks, fourDays))).toEqual(['removed 5 06-11']);
});

test('removes every candidate when the PDF matched none', () => {
  const schedule = createSchedule([createExtractedDay(null, '2027-07-05')]);

  expect(previewSchedule(production, schedule, { scope: 'replace' }).counts).toMatchObject({ added: 1, removed: 5 });
});

test('keeps a day when the user says so', () => {
  const preview = previewSchedule(production, fourDays, chooseForDay5(true));

  expect(describeChanges(preview)).toEqual(['kept 5 06-11']);
});

test('logs no change for a kept day', () => {
  const preview = previewSchedule(production, fourDays, chooseForDay5(true));

  expect(preview.changes).toEqual([]);
});

test('does not propose a kept day again', () => {
  expect(previewSchedule(importSchedule(production, fourDays, chooseForDay5(true)), fourDays).dayChanges).toEqual([]);
});

test('proposes a kept day again after a schedule has listed it', () => {
  const relisted = importSchedule(importSchedule(production, fourDays, chooseForDay5(true)), fiveDays);

  expect(describeChanges(previewSchedule(relisted, fourDays))).toEqual(['removed 5 06-11']);
});

describe('an edited day', () => {
  const edited = editDay(production, 5, { notes: 'Bring waders' });

  test('is a conflict with keeping preselected', () => {
    expect(previewSchedule(edited, fourDays).dayChanges).toMatchObject([
      { kind: 'kept', conflicts: [{ field: null, keptSource: 'manual', choice: 'keep' }] },
    ]);
  });

  test('is removed when the user says so', () => {
    expect(describeChanges(previewSchedule(edited, fourDays, chooseForDay5(false)))).toEqual(['removed 5 06-11']);
  });
});

describe('a deleted day', () => {
  const withDeletedDay = deleteDays(production, [5]);

  test('stays deleted when a revision moves it', () => {
    const revised = importSchedule(withDeletedDay, createCallSheet(createExtractedDay(5, '2027-06-14')));

    expect(describeDays(getDeletedDays(revised))).toEqual(['5 06-14']);
  });

  test('is not logged when a revision moves it', () => {
    const revised = importSchedule(withDeletedDay, createCallSheet(createExtractedDay(5, '2027-06-14')));

    expect(revised.changeLog[0].changes).toEqual([]);
  });

  test('stays deleted when it is left out and then listed again', () => {
    expect(previewSchedule(importSchedule(withDeletedDay, fourDays), fiveDays).days).toHaveLength(4);
  });
});
