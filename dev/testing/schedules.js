import { range } from 'es-toolkit';
import { addDaysToIsoDate } from '../../src/domain/dates';
import { EMPTY_SCHEDULE } from '../../src/domain/revisions/pdfDays';

export const STANDARD_TIMES = { unitCall: '07:00', myCall: '06:30', wrap: '18:00', unitBase: 'Mill Road' };

const FALLBACK_EVIDENCE = { confidence: 0.5, reason: 'no_department_call', pageNumber: 1, sourceText: 'Unit call' };

/** Returns a day as extraction gives it. A `unitCall` with no `myCall` gives the low-confidence fallback. */
export function createExtractedDay(dayNumber, date, values = {}) {
  const { unitCall = null, myCall = null } = values;
  return {
    date,
    dayNumber,
    block: null,
    unit: null,
    isAdvance: false,
    unitCall,
    isMyCallFallback: myCall === null,
    callStatus: null,
    callOptions: [],
    wrap: null,
    unitBase: null,
    notes: null,
    scenes: null,
    castNumbers: null,
    evidence: unitCall && !myCall ? { myCall: FALLBACK_EVIDENCE } : {},
    ...values,
    myCall: myCall ?? unitCall,
  };
}

/** Returns the days numbered `firstDayNumber` to `lastDayNumber` on consecutive dates from `firstDate`. */
export function createExtractedDays(firstDayNumber, lastDayNumber, firstDate, values) {
  return range(firstDayNumber, lastDayNumber + 1).map((dayNumber, index) =>
    createExtractedDay(dayNumber, addDaysToIsoDate(firstDate, index), values),
  );
}

export function createScenes(...sceneNumbers) {
  return sceneNumbers.map((number) => ({ number, description: 'EXT. QUAY - DAY', castNumbers: ['1'], pages: '2/8' }));
}

export function createSchedule(days, properties) {
  return { ...EMPTY_SCHEDULE, hasText: true, isDayOutOfDays: false, days, ...properties };
}

export function createCallSheet(mainDay, ...advanceDays) {
  return createSchedule([mainDay, ...advanceDays.map((day) => ({ ...day, isAdvance: true }))], { kind: 'call_sheet' });
}

// Three kinds of PDF that each state `values` for Day 2, on 8 June 2027.

export function createDay2Schedule(values) {
  return createSchedule([createExtractedDay(2, '2027-06-08', values)]);
}

export function createDay2CallSheet(values) {
  return createCallSheet(createExtractedDay(2, '2027-06-08', values));
}

export function createDay2Advance(values) {
  return createCallSheet(createExtractedDay(1, '2027-06-07'), createExtractedDay(2, '2027-06-08', values));
}
