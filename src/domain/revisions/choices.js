import { omit } from 'es-toolkit';
import { getRemovalId } from './conflicts';

/**
 * What the user decided in the preview. `edits` is keyed by the ID of the PDF's day where there is one, so that an
 * edit follows that day when it matches another stored day. `colour` is absent until the user sets it.
 */
export const DEFAULT_CHOICES = { scope: null, edits: {}, handAddedDayIds: [], deletions: {}, resolutions: {} };

export function addEdit(choices, editId, values) {
  return { ...choices, edits: { ...choices.edits, [editId]: { ...choices.edits[editId], ...values } } };
}

export function addHandAddedDay(choices, dayId, values) {
  return addEdit({ ...choices, handAddedDayIds: [...choices.handAddedDayIds, dayId] }, dayId, values);
}

export function setDeletions(choices, dayIds, isDeleted) {
  const deletions = Object.fromEntries(dayIds.map((dayId) => [dayId, isDeleted]));
  return { ...choices, deletions: { ...choices.deletions, ...deletions } };
}

export function setResolution(choices, conflictId, choice) {
  return { ...choices, resolutions: { ...choices.resolutions, [conflictId]: choice } };
}

/** A day that the user deleted in the preview is listed as removed, so keeping it also takes the deletion back. */
export function setRemovalChoice(choices, dayId, isKept) {
  const deletions = isKept ? omit(choices.deletions, [dayId]) : choices.deletions;
  return setResolution({ ...choices, deletions }, getRemovalId(dayId), isKept ? 'keep' : 'use_new');
}
