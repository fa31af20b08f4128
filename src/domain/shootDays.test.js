import { createProductionFrom, deleteDays, describeDays, editDay } from '../../dev/testing/revisions';
import {
  STANDARD_TIMES,
  createExtractedDay,
  createExtractedDays,
  createScenes,
  createSchedule,
} from '../../dev/testing/schedules';
import { getDeletedDays, getShootDays } from './shootDays';
import { createManualDay } from './storedDay';

const createOneDayProduction = (values) =>
  createProductionFrom(createSchedule([createExtractedDay(1, '2027-06-07', values)]));

test('gives the imported values of an unedited day', () => {
  const [day] = getShootDays(createOneDayProduction({ ...STANDARD_TIMES, scenes: createScenes('14') }));

  expect(day).toMatchObject({
    ...STANDARD_TIMES,
    scenes: [{ number: '14', description: 'EXT. QUAY - DAY', castNumbers: ['1'], pages: '2/8' }],
    isMyCallFallback: false,
    confidence: 1,
    manuallyEdited: false,
  });
});

test('takes the lowest field confidence as the confidence of the day', () => {
  const [day] = getShootDays(createOneDayProduction({ unitCall: '07:00' }));

  expect(day).toMatchObject({ myCall: '07:00', confidence: 0.5, lowConfidenceFields: ['myCall'] });
});

test('keeps the source text of a confident value only for myCall', () => {
  const evidence = { confidence: 0.9, reason: 'department_row', pageNumber: 2, sourceText: 'Camera 06:30' };
  const production = createOneDayProduction({ ...STANDARD_TIMES, evidence: { myCall: evidence, wrap: evidence } });

  expect(getShootDays(production)[0].evidence).toEqual({ myCall: evidence });
});

test('lets a fallback call follow an edited unit call', () => {
  const production = editDay(createOneDayProduction({ unitCall: '07:00' }), 1, { unitCall: '09:00' });

  expect(getShootDays(production)[0]).toMatchObject({ myCall: '09:00', editedFields: ['unitCall'] });
});

test('keeps a personal call when the unit call is edited', () => {
  const production = editDay(createOneDayProduction(STANDARD_TIMES), 1, { unitCall: '09:00' });

  expect(getShootDays(production)[0].myCall).toBe('06:30');
});

test('drops the flag, status and options of a call that the user sets', () => {
  const callOptions = [{ role: 'DIT', time: '06:45', pageNumber: 2 }];
  const production = createOneDayProduction({ unitCall: '07:00', callStatus: 'TBC', callOptions });

  expect(getShootDays(editDay(production, 1, { myCall: '06:45' }))[0]).toMatchObject({
    lowConfidenceFields: [],
    callStatus: null,
    callOptions: [],
    manuallyEdited: true,
  });
});

test('clears an imported value with a null edit', () => {
  const production = editDay(createOneDayProduction(STANDARD_TIMES), 1, { wrap: null });

  expect(getShootDays(production)[0].wrap).toBeNull();
});

test('falls back to the unit call when the personal call is cleared', () => {
  const production = editDay(createOneDayProduction(STANDARD_TIMES), 1, { myCall: null });

  expect(getShootDays(production)[0]).toMatchObject({ myCall: '07:00', isMyCallFallback: true });
});

test('does not count the empty fields of a hand-added day as edits', () => {
  const days = [createManualDay({ id: 'day', date: '2027-06-07', wrap: null })];

  expect(getShootDays({ days })[0]).toMatchObject({ isHandAdded: true, editedFields: ['date'] });
});

test('sorts by date, then by day number', () => {
  const days = [
    createManualDay({ id: 'c', date: '2027-06-08', dayNumber: 10 }),
    createManualDay({ id: 'b', date: '2027-06-08', dayNumber: 9 }),
    createManualDay({ id: 'a', date: '2027-06-07', dayNumber: 11 }),
  ];

  expect(describeDays(getShootDays({ days }))).toEqual(['11 06-07', '9 06-08', '10 06-08']);
});

test('omits deleted days', () => {
  const production = deleteDays(createProductionFrom(createSchedule(createExtractedDays(1, 2, '2027-06-07'))), [2]);

  expect(describeDays(getShootDays(production))).toEqual(['1 06-07']);
});

test('lists deleted days separately', () => {
  const production = deleteDays(createProductionFrom(createSchedule(createExtractedDays(1, 2, '2027-06-07'))), [2]);

  expect(describeDays(getDeletedDays(production))).toEqual(['2 06-08']);
});

test('returns the same array for the same stored days', () => {
  const production = createOneDayProduction();

  expect(getShootDays({ ...production })).toBe(getShootDays(production));
});
