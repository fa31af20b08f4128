import { createProductionFrom, describeChanges, describeDays, previewSchedule } from '../../../dev/testing/revisions';
import {
  createCallSheet,
  createExtractedDay,
  createExtractedDays,
  createSchedule,
} from '../../../dev/testing/schedules';

const BLOCK_1 = { block: 'Block 1' };
const BLOCK_2 = { block: 'Block 2' };

const createTwoBlocks = (firstBlockValues = BLOCK_1) =>
  createProductionFrom(
    createSchedule(createExtractedDays(1, 4, '2027-06-07', firstBlockValues)),
    createSchedule(createExtractedDays(1, 3, '2027-06-21', BLOCK_2)),
  );

test('adds a day of another unit beside the main unit day on its date', () => {
  const callSheet = createCallSheet(createExtractedDay(1, '2027-06-07', { unit: '2nd Unit' }));

  expect(describeChanges(previewSchedule(createTwoBlocks(), callSheet))).toEqual(['added 1 06-07 2nd Unit']);
});

test('leaves other units alone when the main unit is replaced', () => {
  const mainSchedule = createSchedule(createExtractedDays(1, 2, '2027-06-07'));
  const production = createProductionFrom(
    mainSchedule,
    createSchedule([createExtractedDay(1, '2027-06-08', { unit: '2nd Unit' })]),
  );

  const preview = previewSchedule(production, mainSchedule);

  expect(describeDays(preview.days)).toEqual(['1 06-07', '2 06-08', '1 06-08 2nd Unit']);
});

test('never matches a day of a differently labelled block', () => {
  const days = [createExtractedDay(1, '2027-06-10', BLOCK_2), ...createExtractedDays(2, 3, '2027-06-22', BLOCK_2)];

  expect(describeChanges(previewSchedule(createTwoBlocks(), createSchedule(days)))).toEqual(['moved 1 06-10 Block 2']);
});

test('compares labels in any letter case', () => {
  const schedule = createSchedule(createExtractedDays(1, 3, '2027-06-21', { block: 'BLOCK 2' }));

  expect(previewSchedule(createTwoBlocks(), schedule).changes).toEqual([]);
});

test('gives unlabelled days the label of the PDF that matches them', () => {
  const production = createProductionFrom(createSchedule(createExtractedDays(1, 2, '2027-06-07')));

  const preview = previewSchedule(production, createSchedule(createExtractedDays(1, 2, '2027-06-07', BLOCK_1)));

  expect(describeDays(preview.days)).toEqual(['1 06-07 Block 1', '2 06-08 Block 1']);
});

test('does not take a day from an unlabelled block when a labelled block grows', () => {
  const schedule = createSchedule(createExtractedDays(1, 4, '2027-06-21', BLOCK_2));

  expect(describeChanges(previewSchedule(createTwoBlocks({}), schedule))).toEqual(['added 4 06-24 Block 2']);
});

describe('an unlabelled PDF, where day numbers repeat across blocks', () => {
  test('revises the block that shares most dates', () => {
    const days = [...createExtractedDays(1, 2, '2027-06-21'), createExtractedDay(3, '2027-06-12')];

    const preview = previewSchedule(createTwoBlocks(), createSchedule(days));

    expect(describeChanges(preview)).toEqual(['moved 3 06-12 Block 2']);
  });

  test('revises the nearest block when it shares no date', () => {
    const preview = previewSchedule(createTwoBlocks(), createCallSheet(createExtractedDay(3, '2027-06-25')));

    expect(describeChanges(preview)).toEqual(['moved 3 06-25 Block 2']);
  });

  test('matches the same date and number in every block', () => {
    const days = [...createExtractedDays(1, 4, '2027-06-07'), ...createExtractedDays(1, 3, '2027-06-21')];

    expect(previewSchedule(createTwoBlocks(), createSchedule(days)).changes).toEqual([]);
  });

  test('adds a day to the nearest block', () => {
    const preview = previewSchedule(createTwoBlocks(), createCallSheet(createExtractedDay(4, '2027-06-24')));

    expect(describeChanges(preview)).toEqual(['added 4 06-24 Block 2']);
  });
});

describe('a day that was known before its block', () => {
  const block1Schedule = createSchedule(createExtractedDays(1, 2, '2027-06-07', BLOCK_1));
  const block2Schedule = createSchedule(createExtractedDays(3, 4, '2027-06-14', BLOCK_2));
  const lastCallSheet = createCallSheet(
    createExtractedDay(2, '2027-06-08', BLOCK_1),
    createExtractedDay(3, '2027-06-14', BLOCK_1),
  );

  test.each([
    ['an unlabelled call sheet', createCallSheet(createExtractedDay(3, '2027-06-14'))],
    ['an advance', lastCallSheet],
  ])('is not added twice after %s', (name, callSheet) => {
    const preview = previewSchedule(createProductionFrom(block1Schedule, callSheet), block2Schedule);

    expect(describeDays(preview.days).slice(2)).toEqual(['3 06-14 Block 2', '4 06-15 Block 2']);
  });

  test('matches the advance on the call sheet of the previous block', () => {
    expect(previewSchedule(createProductionFrom(block1Schedule, block2Schedule), lastCallSheet).changes).toEqual([]);
  });
});
