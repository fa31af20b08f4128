import {
  EMPTY_PRODUCTION,
  createProductionFrom,
  deleteDays,
  describeChanges,
  importSchedule,
  previewSchedule,
} from '../../../dev/testing/revisions';
import {
  createCallSheet,
  createExtractedDay,
  createExtractedDays,
  createSchedule,
} from '../../../dev/testing/schedules';

const production = createProductionFrom(createSchedule(createExtractedDays(1, 10, '2027-06-07')));
const previewDays = (days, options) => previewSchedule(production, createSchedule(days), options);

describe('the default scope', () => {
  test('is update for a call sheet', () => {
    const preview = previewSchedule(production, createCallSheet(createExtractedDay(10, '2027-06-16')));

    expect(preview).toMatchObject({ importScope: 'update', omittedDayCount: 0 });
  });

  test('is append for a new block with no exact match', () => {
    const preview = previewDays(createExtractedDays(1, 10, '2027-06-16', { block: 'Block 2' }));

    expect(preview).toMatchObject({ importScope: 'append', scopeBlocks: ['Block 2'], counts: { added: 10 } });
  });

  test('is replace for a new label on days that are already stored', () => {
    expect(previewDays(createExtractedDays(1, 10, '2027-06-07', { block: 'Block 2' })).importScope).toBe('replace');
  });

  test('is replace for Block 1 on new dates', () => {
    const preview = previewDays(createExtractedDays(1, 10, '2027-07-05', { block: 'Block 1' }));

    expect(preview).toMatchObject({ importScope: 'replace', counts: { moved: 10 } });
  });

  test('is append for new dates with new day numbers', () => {
    expect(previewDays(createExtractedDays(11, 12, '2027-07-05')).importScope).toBe('append');
  });

  test('is append for new dates when the first day number has been worked', () => {
    expect(previewDays(createExtractedDays(1, 10, '2027-07-05'), { today: '2027-06-08' }).importScope).toBe('append');
  });

  test('is replace for new dates when the first day number is today', () => {
    expect(previewDays(createExtractedDays(1, 10, '2027-07-05'), { today: '2027-06-07' }).importScope).toBe('replace');
  });

  test('is update when three more days would be removed than added', () => {
    const preview = previewDays(createExtractedDays(1, 7, '2027-06-07'));

    expect(preview).toMatchObject({ importScope: 'update', omittedDayCount: 3, counts: { removed: 0 } });
  });

  test('is replace when two more days would be removed than added', () => {
    const preview = previewDays([...createExtractedDays(1, 7, '2027-06-07'), createExtractedDay(11, '2027-06-20')]);

    expect(preview).toMatchObject({ importScope: 'replace', omittedDayCount: 0, counts: { added: 1, removed: 3 } });
  });

  test('is update for an extract of a schedule whose other days are mostly deleted', () => {
    const schedule = createSchedule(createExtractedDays(1, 5, '2027-06-07'));

    const preview = previewSchedule(deleteDays(production, [6, 7, 8, 9]), schedule);

    expect(preview).toMatchObject({ importScope: 'update', omittedDayCount: 1 });
  });
});

describe('a chosen scope', () => {
  test('replace removes the days that an extract left out', () => {
    expect(previewDays(createExtractedDays(1, 7, '2027-06-07'), { scope: 'replace' }).counts.removed).toBe(3);
  });

  test('append matches nothing and starts a group', () => {
    const preview = previewDays([createExtractedDay(1, '2027-06-07')], { scope: 'append' });

    expect(describeChanges(preview)).toEqual(['added 1 06-07 Extra days']);
  });

  test('append numbers each further group', () => {
    const extended = importSchedule(production, createSchedule([createExtractedDay(11, '2027-07-05')]));

    const preview = previewSchedule(extended, createSchedule([createExtractedDay(12, '2027-08-02')]));

    expect(preview.scopeBlocks).toEqual(['Extra days 2']);
  });
});

describe('the scope question', () => {
  const postponedDays = createExtractedDays(1, 10, '2027-07-05');

  test('blocks Confirm for an unlabelled schedule on new dates', () => {
    expect(previewDays(postponedDays)).toMatchObject({ isScopeQuestionOpen: true, canConfirm: false });
  });

  test('closes once a scope is chosen', () => {
    expect(previewDays(postponedDays, { scope: 'replace' })).toMatchObject({
      isScopeQuestionOpen: false,
      canConfirm: true,
    });
  });

  test('is asked when only past dates are shared', () => {
    const days = [createExtractedDay(1, '2027-06-07'), ...createExtractedDays(2, 10, '2027-07-05')];

    expect(previewDays(days, { today: '2027-06-08' }).isScopeQuestionOpen).toBe(true);
  });

  test.each([
    [true, 'an unnumbered call sheet on a new date', createCallSheet(createExtractedDay(null, '2027-07-05'))],
    [false, 'an unnumbered call sheet on a stored date', createCallSheet(createExtractedDay(null, '2027-06-07'))],
    [false, 'a numbered call sheet', createCallSheet(createExtractedDay(11, '2027-07-05'))],
    [false, 'a labelled schedule', createSchedule(createExtractedDays(1, 2, '2027-07-05', { block: 'Block 2' }))],
    [false, 'a new unit', createSchedule(createExtractedDays(1, 2, '2027-07-05', { unit: '2nd Unit' }))],
  ])('is open=%s for %s', (expected, name, schedule) => {
    expect(previewSchedule(production, schedule).isScopeQuestionOpen).toBe(expected);
  });

  test('is not asked on a first import', () => {
    expect(previewSchedule(EMPTY_PRODUCTION, createSchedule(postponedDays)).isScopeQuestionOpen).toBe(false);
  });

  test('is not asked when the PDF has no new date', () => {
    const preview = previewDays(createExtractedDays(1, 10, '2027-06-07'), { today: '2027-08-01' });

    expect(preview.isScopeQuestionOpen).toBe(false);
  });
});
