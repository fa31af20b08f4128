import { sortBy } from 'es-toolkit';
import { deriveShootDay } from '../shootDays';
import { EDITABLE_FIELDS, getDate } from '../storedDay';
import { findSceneChanges, listSceneNumbers } from './sceneChanges';

/** Returns a DayChange for each of `outcomes` that the user can see, by date. Untouched days are `unchanged`. */
export function compareDays(outcomes) {
  const dayPairs = sortBy(outcomes, [({ storedDay, nextDay }) => getDate(nextDay ?? storedDay)]).map((outcome) => ({
    outcome,
    dayId: (outcome.nextDay ?? outcome.storedDay).id,
    before: deriveVisibleDay(outcome.storedDay),
    after: deriveVisibleDay(outcome.nextDay),
  }));
  const sceneChangesByDayId = findSceneChanges(dayPairs);
  return dayPairs
    .filter(({ outcome, before, after }) => before || after || isOfferedDay(outcome))
    .map((dayPair) => createDayChange(dayPair, sceneChangesByDayId.get(dayPair.dayId) ?? []));
}

export function hasValueChanges({ fieldChanges, sceneChanges }) {
  return fieldChanges.length > 0 || sceneChanges.length > 0;
}

/** A deleted day is offered when it is new, or when the user imports its call sheet and so has probably been booked. */
function isOfferedDay({ storedDay, pdfDay }) {
  return !storedDay || pdfDay?.source === 'callSheet';
}

function deriveVisibleDay(day) {
  return day && !day.isDeleted ? deriveShootDay(day) : null;
}

function createDayChange({ outcome, dayId, before, after }, sceneChanges) {
  const dayChange = {
    dayId,
    before,
    after,
    fieldChanges: before && after ? compareFields(before, after, sceneChanges) : [],
    sceneChanges,
    conflicts: outcome.nextDay?.isDeleted ? [] : outcome.conflicts,
  };
  if (!before && !after) return { ...dayChange, kind: 'skipped', after: deriveShootDay(outcome.nextDay) };
  return { ...dayChange, kind: getKind(dayChange, outcome.removalReason) };
}

function getKind(dayChange, removalReason) {
  const { before, after, conflicts } = dayChange;
  if (!before) return 'added';
  if (!after) return 'removed';
  if (removalReason) return removalReason === 'duplicate' ? 'duplicate' : 'kept';
  if (before.date !== after.date) return 'moved';
  return hasValueChanges(dayChange) || conflicts.length > 0 ? 'changed' : 'unchanged';
}

function compareFields(before, after, sceneChanges) {
  // Without a personal call on either side, a change of myCall would only repeat that of the unit call.
  const hasPersonalCall = !before.isMyCallFallback || !after.isMyCallFallback;
  const fields = [...EDITABLE_FIELDS, 'callStatus'].filter((field) => field !== 'myCall' || hasPersonalCall);
  const fieldChanges = fields.map((field) => ({ field, oldValue: before[field], newValue: after[field] }));
  // A renumbered date takes over that number's scenes and cast, which is not a second change.
  const isListExplained = sceneChanges.length > 0 || before.dayNumber !== after.dayNumber;
  const listChange = isListExplained ? undefined : findListChange(before, after);
  return [...fieldChanges.filter(isDifferent), ...(listChange ? [listChange] : [])];
}

/** Describes a new scene list, or else a new cast, which no change of a single scene accounts for. */
function findListChange(before, after) {
  return [
    {
      field: 'sceneList',
      oldValue: formatNumberList(listSceneNumbers(before)),
      newValue: formatNumberList(listSceneNumbers(after)),
    },
    {
      field: 'castNumbers',
      oldValue: formatNumberList(before.castNumbers),
      newValue: formatNumberList(after.castNumbers),
    },
  ].find(isDifferent);
}

/** Sorted, since a new running order is not a change. */
function formatNumberList(numbers) {
  return sortBy(numbers, [(number) => parseInt(number, 10) || 0, String]).join(', ') || null;
}

function isDifferent({ oldValue, newValue }) {
  return oldValue !== newValue;
}
