import { isNil, omit, omitBy, pick } from 'es-toolkit';

/*
 * StoredDay = { id, block, isBlockInferred, groupNumber, unit, isDeleted, isHandAdded, isOmissionSettled,
 *   manual, callSheet, schedule }
 *
 * Each of the three sources holds only the fields that it states, and `evidence` by field.
 * - The imported `date` and `dayNumber` are always in `schedule`, whichever kind of PDF set them.
 * - `myCall: null` states that there is no personal call, so the effective unit call applies.
 * - `isBlockInferred` marks a `block` label that no PDF printed for this day.
 * - `groupNumber` separates appended groups of days that have no printed block label; the first import is group 0.
 * - `isOmissionSettled` marks a day that a schedule omitted and that stayed, so its removal is not proposed again.
 */

/** In order of precedence. */
export const SOURCES = ['manual', 'callSheet', 'schedule'];
export const IDENTITY_FIELDS = ['date', 'dayNumber'];
export const DETAIL_FIELDS = ['myCall', 'unitCall', 'wrap', 'unitBase', 'notes'];
export const EDITABLE_FIELDS = [...IDENTITY_FIELDS, ...DETAIL_FIELDS];

export function createStoredDay(properties) {
  return {
    block: null,
    isBlockInferred: false,
    groupNumber: 0,
    unit: null,
    isDeleted: false,
    isHandAdded: false,
    isOmissionSettled: false,
    manual: {},
    callSheet: {},
    schedule: {},
    ...properties,
  };
}

export function createManualDay({ id, ...values }) {
  return applyManualEdit(createStoredDay({ id, isHandAdded: true }), omitBy(values, isNil));
}

/** Returns `day` with `values` as manual edits. A null value clears the field; an absent one is left alone. */
export function applyManualEdit(day, values) {
  const fields = listEditableFields(values);
  return { ...day, manual: { ...omitFields(day.manual, fields), ...pick(values, fields) } };
}

/** Returns the editable fields that `sourceValues` states. */
export function listEditableFields(sourceValues) {
  return EDITABLE_FIELDS.filter((field) => sourceValues[field] !== undefined);
}

/** Returns `sourceValues` without `fields` and their evidence. */
export function omitFields(sourceValues, fields) {
  const dependentFields = fields.includes('myCall') ? ['callStatus', 'callOptions'] : [];
  return setEvidence(omit(sourceValues, [...fields, ...dependentFields]), omit(sourceValues.evidence ?? {}, fields));
}

/** Returns `sourceValues` with `evidence`, which is not stored when empty. */
export function setEvidence(sourceValues, evidence) {
  return Object.keys(evidence).length > 0 ? { ...sourceValues, evidence } : omit(sourceValues, ['evidence']);
}

/** Returns the first of `sources` that states `field`, or undefined. */
export function findSource(day, field, sources = SOURCES) {
  const source = sources.find((name) => day[name][field] !== undefined);
  const isWrapOutdated =
    field === 'wrap' && source === 'schedule' && sources.includes('callSheet') && hasRetimingCallSheet(day);
  return isWrapOutdated ? undefined : source;
}

/** A schedule's wrap belongs to the schedule's unit call, so it does not apply beside a different one. */
export function hasRetimingCallSheet({ callSheet, schedule }) {
  return Boolean(callSheet.unitCall && schedule.unitCall) && callSheet.unitCall !== schedule.unitCall;
}

/** Returns the effective value of `field` among `sources`, or null. */
export function getValue(day, field, sources = SOURCES) {
  const value = day[findSource(day, field, sources)]?.[field] ?? null;
  return field === 'myCall' && value === null ? getValue(day, 'unitCall', sources) : value;
}

export function getDate(day) {
  return getValue(day, 'date');
}

export function getDayNumber(day) {
  return getValue(day, 'dayNumber');
}

/** Scenes are most of a production's stored size, so they are stored without their keys. */
export function encodeScene({ number, description, castNumbers, pages }) {
  return [number, description ?? '', castNumbers ?? [], pages ?? null];
}

export function decodeScene([number, description, castNumbers, pages]) {
  return { number, description, castNumbers, pages };
}
