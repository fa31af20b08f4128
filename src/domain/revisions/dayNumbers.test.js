import {
  EMPTY_PRODUCTION,
  createProductionFrom,
  describeChanges,
  describeDays,
  getDayId,
  previewSchedule,
} from '../../../dev/testing/revisions';
import {
  createCallSheet,
  createExtractedDay,
  createExtractedDays,
  createSchedule,
} from '../../../dev/testing/schedules';
import { DEFAULT_CHOICES, addHandAddedDay, setRemovalChoice } from './choices';

describe('two days with one number', () => {
  const production = createProductionFrom(createSchedule(createExtractedDays(1, 3, '2027-06-07')));
  const renumberingCallSheet = createCallSheet(createExtractedDay(1, '2027-06-08'));

  test('offers to remove the unmatched day', () => {
    const preview = previewSchedule(production, renumberingCallSheet);

    expect(describeChanges(preview)).toEqual(['duplicate 1 06-07', 'changed 1 06-08']);
  });

  test('keeps the unmatched day by default', () => {
    const preview = previewSchedule(production, renumberingCallSheet);

    expect(preview.days).toHaveLength(3);
  });

  test('removes the unmatched day when the user says so', () => {
    const choices = setRemovalChoice(DEFAULT_CHOICES, getDayId(production, 1), false);

    expect(describeDays(previewSchedule(production, renumberingCallSheet, choices).days)).toEqual([
      '1 06-08',
      '3 06-09',
    ]);
  });

  test('offers nothing when the unmatched day is past', () => {
    const preview = previewSchedule(production, renumberingCallSheet, { today: '2027-06-08' });

    expect(describeChanges(preview)).toEqual(['changed 1 06-08']);
  });
});

describe('missing day numbers', () => {
  const schedule = createSchedule([createExtractedDay(8, '2027-06-07'), createExtractedDay(11, '2027-06-10')]);

  test('are those between the first and the last of the PDF', () => {
    expect(previewSchedule(EMPTY_PRODUCTION, schedule).missingDayNumbers).toEqual([9, 10]);
  });

  test('do not include a day that the user added', () => {
    const choices = addHandAddedDay(DEFAULT_CHOICES, 'day-9', { date: '2027-06-08', dayNumber: 9 });

    expect(previewSchedule(EMPTY_PRODUCTION, schedule, choices).missingDayNumbers).toEqual([10]);
  });

  test('are not sought between blocks', () => {
    const days = [
      createExtractedDay(1, '2027-06-07', { block: 'Block 1' }),
      createExtractedDay(21, '2027-07-05', { block: 'Block 2' }),
    ];

    expect(previewSchedule(EMPTY_PRODUCTION, createSchedule(days)).missingDayNumbers).toEqual([]);
  });
});
