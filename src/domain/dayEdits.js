import { AppError } from './AppError';
import { formatIsoDate, parseIsoDate } from './dates';
import { joinNearestBlock } from './revisions/blocks';
import { applyManualEdit, createManualDay } from './storedDay';

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/; // 2027-06-07
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/; // 06:30

export const isIsoDate = (value) => ISO_DATE_PATTERN.test(value) && formatIsoDate(parseIsoDate(value)) === value;
const isOptionalTime = (value) => value === null || TIME_PATTERN.test(value);
const VALIDATORS = {
  date: isIsoDate,
  dayNumber: (value) => value === null || (Number.isInteger(value) && value >= 0),
  unitCall: isOptionalTime,
  myCall: isOptionalTime,
  wrap: isOptionalTime,
};

/** Throws `invalid_day` for a value that no calendar event could be built from. Absent fields are not checked. */
export function validateDayValues(values) {
  for (const [field, isValid] of Object.entries(VALIDATORS)) {
    if (values[field] !== undefined && !isValid(values[field])) {
      throw new AppError('invalid_day', `${field}=${JSON.stringify(values[field])} is not valid`, { field });
    }
  }
}

export function validateNewDayValues(values) {
  validateDayValues({ ...values, date: values.date ?? null });
}

export function editStoredDay(days, dayId, values) {
  return days.map((day) => (day.id === dayId ? applyManualEdit(day, values) : day));
}

export function addStoredDay(days, dayId, values) {
  return [...days, joinNearestBlock(createManualDay({ ...values, id: dayId }), days)];
}

export function setStoredDaysDeleted(days, dayIds, isDeleted) {
  const dayIdSet = new Set(dayIds);
  return days.map((day) => (dayIdSet.has(day.id) ? { ...day, isDeleted } : day));
}
