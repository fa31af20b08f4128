import { groupBy, pick } from 'es-toolkit';
import { IDENTITY_FIELDS } from '../storedDay';

export const EMPTY_SCHEDULE = {
  kind: 'schedule',
  colour: null,
  colourName: null,
  issueDate: null,
  dateOrder: 'day_first',
  isDateOrderAmbiguous: false,
  days: [],
};

/**
 * Returns `schedule` with an `id` on each day. Days that `previousSchedule` also has, in either date order, keep
 * their IDs, so that the user's choices survive a swap of day and month.
 */
export function assignDayIds(schedule, createId, previousSchedule = null) {
  const previousDaysByKey = groupBy(previousSchedule?.days ?? [], getOrderIndependentKey);
  const days = schedule.days.map((day) => ({
    ...day,
    id: previousDaysByKey[getOrderIndependentKey(day)]?.shift()?.id ?? createId(),
  }));
  return { ...schedule, days };
}

function getOrderIndependentKey({ date, dayNumber, block, unit }) {
  return [...date.split('-').slice(1).sort(), dayNumber, block, unit].join('|');
}

/**
 * Returns the days of `schedule` for matching: with the date and day number that the user corrected in
 * `editsById`, and without advance days that do not follow the main day.
 */
export function listPdfDays(schedule, editsById) {
  const pdfDays = schedule.days.map((extractedDay) => ({
    ...pick(extractedDay, ['id', 'unit', 'isAdvance', ...IDENTITY_FIELDS]),
    ...pick(editsById[extractedDay.id] ?? {}, IDENTITY_FIELDS),
    // The advance on a block's last call sheet is the next block's first day, whatever the sheet's own label.
    block: extractedDay.isAdvance ? null : extractedDay.block,
    source: schedule.kind === 'call_sheet' && !extractedDay.isAdvance ? 'callSheet' : 'schedule',
    extractedDay,
  }));
  const mainDay = pdfDays.find((day) => !day.isAdvance);
  return pdfDays.filter((day) => !day.isAdvance || !mainDay || day.date > mainDay.date);
}

export function getFirstDate(pdfDays) {
  return pdfDays.map((day) => day.date).sort()[0];
}

/** Returns the lowest day number of `pdfDays`, or null when none is numbered. */
export function getFirstDayNumber(pdfDays) {
  const dayNumbers = listDayNumbers(pdfDays);
  return dayNumbers.length > 0 ? Math.min(...dayNumbers) : null;
}

export function listDayNumbers(days) {
  return days.map((day) => day.dayNumber).filter((dayNumber) => dayNumber !== null);
}
