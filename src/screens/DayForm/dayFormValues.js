import { pickBy } from 'es-toolkit';
import { addDaysToIsoDate } from '../../domain/dates';

export const MAX_TEXT_LENGTHS = { unitBase: 300, notes: 4000 };

export const DAY_NUMBER_RULES = {
  pattern: { value: /^\s*\d{0,3}\s*$/, message: 'Use a number up to 999, or leave it empty.' },
};

/** Returns the starting values of a hand-added day: the day after the last of `days`, or `today` if that is later. */
export function createNewDay(days, today) {
  const lastDate = days.at(-1)?.date;
  return { date: lastDate >= today ? addDaysToIsoDate(lastDate, 1) : today, lowConfidenceFields: [] };
}

/** A call that only follows the unit call is empty in the form. */
export function createFormValues(day) {
  return {
    date: day.date ?? null,
    myCall: day.isMyCallFallback ? null : (day.myCall ?? null),
    unitCall: day.unitCall ?? null,
    wrap: day.wrap ?? null,
    dayNumber: String(day.dayNumber ?? ''),
    unitBase: day.unitBase ?? '',
    notes: day.notes ?? '',
  };
}

function parseFormValues({ dayNumber, unitBase, notes, ...pickedValues }) {
  return {
    ...pickedValues,
    dayNumber: dayNumber.trim() === '' ? null : Number(dayNumber),
    unitBase: unitBase.trim() || null,
    notes: notes.trim() || null,
  };
}

/** Returns the fields that differ from `day`. Only those count as the user's edits in later revisions. */
export function getChangedValues(formValues, day) {
  const initialValues = parseFormValues(createFormValues(day));
  return pickBy(parseFormValues(formValues), (value, field) => value !== initialValues[field]);
}
