import * as fc from 'fast-check';
import { createProductionFrom, previewSchedule } from '../../../dev/testing/revisions';
import { createCallSheet, createExtractedDay, createSchedule } from '../../../dev/testing/schedules';
import { addDaysToIsoDate } from '../dates';

const createNullable = (...values) => fc.constantFrom(null, ...values);

const scheduleArbitrary = fc
  .record({
    isCallSheet: fc.boolean(),
    block: createNullable('Block 1', 'Block 2'),
    unit: createNullable(null, '2nd Unit'),
    firstDayNumber: createNullable(1, 2, 5),
    dayOffsets: fc.uniqueArray(fc.nat(12), { minLength: 1, maxLength: 6 }),
    values: fc.record({
      unitCall: createNullable('07:00', '09:00'),
      myCall: createNullable('06:30'),
      wrap: createNullable('18:00'),
    }),
  })
  .map(({ isCallSheet, block, unit, firstDayNumber, dayOffsets, values }) => {
    const dates = dayOffsets.map((offset) => addDaysToIsoDate('2027-05-14', offset)).sort();
    const days = dates.map((date, index) =>
      createExtractedDay(firstDayNumber && firstDayNumber + index, date, { ...values, block, unit }),
    );
    return isCallSheet ? createCallSheet(...days.slice(0, 2)) : createSchedule(days);
  });

/** Runs `check(production, schedule)` on productions with a random history. Some of their days are past. */
function checkImports(check) {
  const property = fc.property(fc.array(scheduleArbitrary, { maxLength: 4 }), scheduleArbitrary, (history, schedule) =>
    check(createProductionFrom(...history), schedule),
  );
  return fc.assert(property, { seed: 20270607, numRuns: 200 });
}

test('every date of the PDF has a day afterwards', async () => {
  await checkImports((production, schedule) => {
    const listDates = ({ days }) => days.map(({ date, unit }) => `${date} ${unit}`);

    expect(listDates(previewSchedule(production, schedule))).toEqual(expect.arrayContaining(listDates(schedule)));
  });
});

test('the counts account for every day before and after', async () => {
  await checkImports((production, schedule) => {
    const { counts, days } = previewSchedule(production, schedule);
    const retainedCount = counts.moved + counts.changed + counts.unchanged;

    expect([retainedCount + counts.removed, retainedCount + counts.added]).toEqual([
      production.days.length,
      days.length,
    ]);
  });
});
