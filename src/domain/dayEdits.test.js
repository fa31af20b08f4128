import { addDay, createProductionFrom, describeDays, previewSchedule } from '../../dev/testing/revisions';
import { createCallSheet, createExtractedDay, createSchedule } from '../../dev/testing/schedules';
import { validateDayValues, validateNewDayValues } from './dayEdits';
import { getShootDays } from './shootDays';

test.each([
  ['date', null],
  ['date', '2027-02-30'],
  ['date', '07/06/2027'],
  ['dayNumber', '3'],
  ['dayNumber', -1],
  ['myCall', '24:00'],
  ['wrap', '6pm'],
])('rejects %s=%p', (field, value) => {
  expect(() => validateDayValues({ [field]: value })).toThrow(`${field}=`);
});

test('accepts cleared optional fields', () => {
  expect(() => validateDayValues({ dayNumber: null, unitCall: null, notes: null })).not.toThrow();
});

test('requires a date for a new day', () => {
  expect(() => validateNewDayValues({ dayNumber: 1 })).toThrow('date=null');
});

test('puts a hand-added day in the nearest block', () => {
  const production = createProductionFrom(
    createSchedule([
      createExtractedDay(1, '2027-06-07', { block: 'Block 1' }),
      createExtractedDay(1, '2027-06-21', { block: 'Block 2' }),
    ]),
  );

  expect(describeDays(getShootDays(addDay(production, { date: '2027-06-19' })))).toContain('06-19 Block 2');
});

test('matches a day that second unit crew added by hand with its call sheet', () => {
  const createUnitCallSheet = (dayNumber, date) =>
    createCallSheet(createExtractedDay(dayNumber, date, { unit: '2nd Unit' }));
  const production = addDay(createProductionFrom(createUnitCallSheet(1, '2027-06-07')), { date: '2027-06-10' });

  const { days } = previewSchedule(production, createUnitCallSheet(2, '2027-06-10'));

  expect(describeDays(days)).toEqual(['1 06-07 2nd Unit', '2 06-10 2nd Unit']);
});
