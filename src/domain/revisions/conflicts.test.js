import {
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
  createDay2CallSheet,
  createDay2Schedule,
  createExtractedDay,
  createSchedule,
} from '../../../dev/testing/schedules';

const imported = createProductionFrom(createDay2Schedule(STANDARD_TIMES));
const edited = editDay(imported, 2, { myCall: '06:45' });
const withCallSheet = importSchedule(imported, createDay2CallSheet({ ...STANDARD_TIMES, unitBase: 'West Cliff' }));

const reviseSchedule = (values) => createDay2Schedule({ ...STANDARD_TIMES, ...values });
const listConflicts = (...args) => previewSchedule(...args).dayChanges.flatMap(({ conflicts }) => conflicts);
const chooseValue = (field, choice) => ({ resolutions: { [`${getDayId(imported, 2)}:${field}`]: choice } });

test('preselects keeping an edit against a later call', () => {
  const preview = previewSchedule(edited, reviseSchedule({ myCall: '06:50' }));

  expect(preview).toMatchObject({ canConfirm: true, changes: [], days: [{ myCall: '06:45' }] });
});

test('describes a conflict with both values and the source of the kept one', () => {
  expect(listConflicts(edited, reviseSchedule({ myCall: '06:50' }))).toMatchObject([
    { field: 'myCall', keptSource: 'manual', keptValue: '06:45', newValue: '06:50', choice: 'keep' },
  ]);
});

test('requires a choice when the new call is earlier', () => {
  expect(previewSchedule(edited, reviseSchedule({ myCall: '06:00' }))).toMatchObject({
    canConfirm: false,
    dayChanges: [{ conflicts: [{ choice: null }] }],
  });
});

test('drops the edit when the user takes the new value', () => {
  const preview = previewSchedule(edited, reviseSchedule({ myCall: '06:00' }), chooseValue('myCall', 'use_new'));

  expect(preview).toMatchObject({ canConfirm: true, days: [{ myCall: '06:00', manuallyEdited: false }] });
});

test.each([
  ['repeats its value', {}],
  ['changes to the edited value', { myCall: '06:45' }],
  ['changes another field', { wrap: '19:00' }],
])('raises no conflict when the schedule %s', (name, values) => {
  expect(listConflicts(edited, reviseSchedule(values))).toEqual([]);
});

test('raises no conflict when a call sheet repeats the value that the user overrode', () => {
  expect(listConflicts(edited, createDay2CallSheet(STANDARD_TIMES))).toEqual([]);
});

test('raises a conflict when a call sheet first states an edited field', () => {
  const production = editDay(createProductionFrom(createDay2Schedule()), 2, { myCall: '06:45' });

  expect(listConflicts(production, createDay2CallSheet(STANDARD_TIMES))).toMatchObject([{ newValue: '06:30' }]);
});

test('raises a conflict when the unit call moves before an edited personal call', () => {
  expect(listConflicts(edited, createDay2Schedule({ unitCall: '05:00' }))).toMatchObject([
    { field: 'myCall', newValue: '05:00', choice: null },
  ]);
});

describe('after keeping an edit', () => {
  const kept = importSchedule(edited, reviseSchedule({ myCall: '06:00' }), chooseValue('myCall', 'keep'));

  test('does not ask again for the same value', () => {
    expect(listConflicts(kept, reviseSchedule({ myCall: '06:00' }))).toEqual([]);
  });

  test('asks again when the value changes again', () => {
    expect(listConflicts(kept, reviseSchedule({ myCall: '05:30' }))).toMatchObject([{ newValue: '05:30' }]);
  });
});

describe('between a schedule and a call sheet', () => {
  test('keeps the call sheet by default', () => {
    expect(listConflicts(withCallSheet, reviseSchedule({ unitBase: 'Abbey Lane' }))).toMatchObject([
      { field: 'unitBase', keptSource: 'call_sheet', keptValue: 'West Cliff', choice: 'keep' },
    ]);
  });

  test('puts a chosen value above both the edit and the call sheet', () => {
    const production = editDay(withCallSheet, 2, { unitBase: 'Gate 4' });

    const preview = previewSchedule(
      production,
      reviseSchedule({ unitBase: 'Abbey Lane' }),
      chooseValue('unitBase', 'use_new'),
    );

    expect(preview.days[0].unitBase).toBe('Abbey Lane');
  });

  test('asks once when neither has a personal call', () => {
    const production = createProductionFrom(
      createDay2Schedule({ unitCall: '07:00' }),
      createDay2CallSheet({ unitCall: '08:00' }),
    );

    expect(listConflicts(production, createDay2Schedule({ unitCall: '09:00' }))).toMatchObject([{ field: 'unitCall' }]);
  });

  test('drops the wrap of the call sheet when a unit call without a wrap is chosen', () => {
    const schedule = createDay2Schedule({ unitCall: '17:00' });

    const preview = previewSchedule(withCallSheet, schedule, chooseValue('unitCall', 'use_new'));

    expect(preview.days).toMatchObject([{ unitCall: '17:00', wrap: null }]);
  });

  test('takes a chosen wrap although the unit call is kept', () => {
    const schedule = reviseSchedule({ unitCall: '09:00', wrap: '20:00' });

    const preview = previewSchedule(withCallSheet, schedule, chooseValue('wrap', 'use_new'));

    expect(preview.days).toMatchObject([{ unitCall: '07:00', wrap: '20:00' }]);
  });
});

describe('an edited date', () => {
  const production = editDay(withCallSheet, 2, { date: '2027-06-09' });
  const schedule = createSchedule([createExtractedDay(2, '2027-06-10')]);

  test('is kept, with its call sheet, when a schedule moves the day', () => {
    expect(previewSchedule(production, schedule).dayChanges).toMatchObject([
      { after: { date: '2027-06-09', unitBase: 'West Cliff' }, conflicts: [{ field: 'date', newValue: '2027-06-10' }] },
    ]);
  });

  test('gives way to the move when the user chooses it', () => {
    expect(describeChanges(previewSchedule(production, schedule, chooseValue('date', 'use_new')))).toEqual([
      'moved 2 06-10',
    ]);
  });
});

test('asks nothing about a deleted day', () => {
  expect(previewSchedule(deleteDays(edited, [2]), reviseSchedule({ myCall: '06:00' })).canConfirm).toBe(true);
});
