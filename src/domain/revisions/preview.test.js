import {
  EMPTY_PRODUCTION,
  createProductionFrom,
  describeChanges,
  getDayId,
  importSchedule,
  previewSchedule,
} from '../../../dev/testing/revisions';
import {
  STANDARD_TIMES,
  createDay2CallSheet,
  createDay2Schedule,
  createExtractedDay,
  createExtractedDays,
  createSchedule,
} from '../../../dev/testing/schedules';
import { DEFAULT_CHOICES, addEdit, addHandAddedDay, setDeletions, setRemovalChoice } from './choices';

const whiteDays = createExtractedDays(1, 4, '2027-06-07', STANDARD_TIMES);
const whiteSchedule = createSchedule(whiteDays, { colour: 'white', issueDate: '2027-05-10' });
const production = createProductionFrom(whiteSchedule);

describe('a first import', () => {
  test('adds every day', () => {
    expect(previewSchedule(EMPTY_PRODUCTION, whiteSchedule)).toMatchObject({
      isFirstImport: true,
      canConfirm: true,
      counts: { added: 4 },
      scopeBlocks: [],
    });
  });

  test('cannot be confirmed with no day left', () => {
    const preview = previewSchedule(EMPTY_PRODUCTION, createDay2Schedule({ id: 'day' }), { deletions: { day: true } });

    expect(preview).toMatchObject({ days: [], canConfirm: false });
  });
});

describe('a revision', () => {
  const blueDays = [
    whiteDays[0],
    createExtractedDay(2, '2027-06-08', { ...STANDARD_TIMES, myCall: '06:00', notes: 'Rain cover' }),
    createExtractedDay(3, '2027-06-12', STANDARD_TIMES),
  ];
  const preview = previewSchedule(production, createSchedule(blueDays, { colour: 'blue' }));

  test('lists each change with its old and new value', () => {
    expect(preview.changes).toMatchObject([
      { kind: 'field', date: '2027-06-08', dayNumber: 2, field: 'myCall', oldValue: '06:30', newValue: '06:00' },
      { kind: 'field', date: '2027-06-08', field: 'notes', oldValue: null, newValue: 'Rain cover' },
      { kind: 'removed', date: '2027-06-10', dayNumber: 4, field: null },
      { kind: 'moved', date: '2027-06-12', dayNumber: 3, oldValue: '2027-06-09', newValue: '2027-06-12' },
    ]);
  });

  test('counts days', () => {
    expect(preview.counts).toEqual({ added: 0, removed: 1, moved: 1, changed: 1, unchanged: 1 });
  });

  test('gives the dates gained and freed', () => {
    expect(preview).toMatchObject({ gainedDates: ['2027-06-12'], freedDates: ['2027-06-09', '2027-06-10'] });
  });

  test('gives the calls that got earlier', () => {
    expect(preview.earlierCalls).toMatchObject([{ date: '2027-06-08', oldValue: '06:30', newValue: '06:00' }]);
  });

  test('gives both colours', () => {
    expect(preview).toMatchObject({ previousColour: 'white', colour: 'blue' });
  });
});

test('has no changes for the same content, and can be confirmed', () => {
  expect(previewSchedule(production, whiteSchedule)).toMatchObject({ changes: [], dayChanges: [], canConfirm: true });
});

test('reports a changed unit call once for a user with no personal call', () => {
  const withFallback = createProductionFrom(createDay2Schedule({ unitCall: '07:00' }));

  expect(previewSchedule(withFallback, createDay2Schedule({ unitCall: '06:00' }))).toMatchObject({
    changes: [{ field: 'unitCall' }],
    earlierCalls: [{ newValue: '06:00' }],
  });
});

test('replaces the printed colour and its name with the chosen one', () => {
  const schedule = createSchedule(whiteDays, { colour: 'other', colourName: 'Salmon' });

  expect(previewSchedule(production, schedule, { colour: 'pink' })).toMatchObject({ colour: 'pink', colourName: null });
});

describe('the older revision warning', () => {
  test.each([
    [true, '2027-05-09'],
    [false, '2027-05-10'],
    [false, null],
  ])('is %s for issueDate=%s', (expected, issueDate) => {
    expect(previewSchedule(production, createSchedule(whiteDays, { issueDate })).isOlderRevision).toBe(expected);
  });

  test('is not given for a call sheet', () => {
    expect(previewSchedule(production, { ...createDay2CallSheet(), issueDate: '2027-05-01' }).isOlderRevision).toBe(
      false,
    );
  });

  test('compares with the schedule of the same block', () => {
    const block2Days = createExtractedDays(1, 2, '2027-07-05', { block: 'Block 2' });
    const twoBlocks = importSchedule(production, createSchedule(block2Days, { issueDate: '2027-05-15' }));

    const preview = previewSchedule(twoBlocks, createSchedule(whiteDays, { issueDate: '2027-05-12' }));

    expect(preview).toMatchObject({ isOlderRevision: false, currentIssueDate: '2027-05-10' });
  });
});

describe('editing in the preview', () => {
  const misreadDays = [...whiteDays.slice(0, 3), createExtractedDay(44, '2027-10-06', STANDARD_TIMES)];
  const misreadSchedule = createSchedule(misreadDays.map((day) => ({ ...day, id: `pdf-${day.dayNumber}` })));
  const correction = addEdit(DEFAULT_CHOICES, 'pdf-44', { date: '2027-06-10', dayNumber: 4 });

  test('shows a misread day as one removed and one added', () => {
    expect(describeChanges(previewSchedule(production, misreadSchedule))).toEqual([
      'removed 4 06-10',
      'added 44 10-06',
    ]);
  });

  test('matches the corrected day with the stored one', () => {
    expect(previewSchedule(production, misreadSchedule, correction).dayChanges).toEqual([]);
  });

  test('sends a further edit of the matched day to the same PDF day', () => {
    expect(previewSchedule(production, misreadSchedule, correction).editIds[getDayId(production, 4)]).toBe('pdf-44');
  });

  test('keeps the correction when the next PDF is misread in the same way', () => {
    const corrected = importSchedule(production, misreadSchedule, correction);

    expect(previewSchedule(corrected, createSchedule(misreadDays)).dayChanges).toEqual([]);
  });

  test('adds a day by hand', () => {
    const choices = addHandAddedDay(DEFAULT_CHOICES, 'extra', { date: '2027-06-12', dayNumber: 5 });

    expect(previewSchedule(production, whiteSchedule, choices).dayChanges).toMatchObject([
      { kind: 'added', after: { id: 'extra', isHandAdded: true } },
    ]);
  });

  test('lists a day deleted in the preview as removed', () => {
    const dayId = getDayId(production, 4);
    const deletion = setDeletions(DEFAULT_CHOICES, [dayId], true);

    expect(describeChanges(previewSchedule(production, whiteSchedule, deletion))).toEqual(['removed 4 06-10']);
  });

  test('takes a deletion back when the day is kept', () => {
    const dayId = getDayId(production, 4);
    const deletion = setDeletions(DEFAULT_CHOICES, [dayId], true);

    expect(previewSchedule(production, whiteSchedule, setRemovalChoice(deletion, dayId, true)).dayChanges).toEqual([]);
  });
});
