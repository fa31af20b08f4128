import {
  SOURCES,
  applyManualEdit,
  findSource,
  getDate,
  getValue,
  hasRetimingCallSheet,
  omitFields,
} from '../storedDay';

const IMPORTED_SOURCES = ['callSheet', 'schedule'];
const CALL_FIELDS = ['myCall', 'unitCall'];
const KEPT_SOURCE_NAMES = { manual: 'manual', callSheet: 'call_sheet' };

export function getRemovalId(dayId) {
  return `${dayId}:removal`;
}

/** Returns the conflict between the manual edits of `day` and a PDF that leaves the day out. */
export function createRemovalConflict(day, choice) {
  return {
    id: getRemovalId(day.id),
    field: null,
    keptSource: 'manual',
    keptValue: getDate(day),
    newValue: null,
    choice,
  };
}

/**
 * Returns the conflicts among `fields` that arose when `source` was updated, turning `previousDay` into `day`.
 * `resolutions` holds the user's choices by conflict ID. An earlier call has no default: missing it costs too much.
 */
export function findConflicts({ previousDay, day, source, fields, resolutions }) {
  return fields.flatMap((field) => {
    const newValue = findChangedValue(previousDay, day, source, field);
    const keptValue = getValue(day, field);
    const keptSource = findSource(day, field, listHigherSources(source));
    if (newValue === null || newValue === keptValue || !keptSource) return [];
    // Two fallback calls differ only by their unit calls, which have a conflict of their own.
    if (field === 'myCall' && !day[keptSource].myCall && !day[source].myCall) return [];

    const id = `${day.id}:${field}`;
    const isEarlierCall = CALL_FIELDS.includes(field) && keptValue !== null && newValue < keptValue;
    const choice = resolutions[id] ?? (isEarlierCall ? null : 'keep');
    return { id, field, keptSource: KEPT_SOURCE_NAMES[keptSource], keptValue, newValue, choice };
  });
}

/** Returns `day` with the new value in effect for each of `conflicts` where the user chose it. */
export function applyConflictChoices(day, source, conflicts) {
  const acceptedConflicts = conflicts.filter(({ choice }) => choice === 'use_new');
  const fields = acceptedConflicts.map(({ field }) => field);
  const hasWrapConflict = conflicts.some(({ field }) => field === 'wrap');
  const retimedDay = fields.includes('unitCall') && !hasWrapConflict ? dropOutdatedWrap(day, source) : day;
  const higherEntries = listHigherSources(source).map((name) => [name, omitFields(retimedDay[name], fields)]);
  const nextDay = { ...day, ...Object.fromEntries(higherEntries) };

  // A wrap and a fallback call depend on the unit call. Where that was kept, only an edit puts them in effect.
  const overriddenEntries = acceptedConflicts
    .filter(({ field, newValue }) => getValue(nextDay, field) !== newValue)
    .map(({ field, newValue }) => [field, newValue]);
  return applyManualEdit(nextDay, Object.fromEntries(overriddenEntries));
}

/** A call sheet's wrap belongs to its unit call, so it goes when a schedule's different one is chosen. */
function dropOutdatedWrap(day, source) {
  const isOutdated = source === 'schedule' && hasRetimingCallSheet(day);
  return isOutdated ? { ...day, callSheet: omitFields(day.callSheet, ['wrap']) } : day;
}

function listHigherSources(source) {
  return SOURCES.slice(0, SOURCES.indexOf(source));
}

/** Returns the value of `field` that `source` now gives, or null when the imports already gave that value. */
function findChangedValue(previousDay, day, source, field) {
  const sources = SOURCES.slice(SOURCES.indexOf(source));
  const value = getValue(day, field, sources);
  const knownValues = [getValue(previousDay, field, sources), getValue(previousDay, field, IMPORTED_SOURCES)];
  return knownValues.includes(value) ? null : value;
}
