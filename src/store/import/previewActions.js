import { validateDayValues, validateNewDayValues } from '../../domain/dayEdits';
import {
  addEdit,
  addHandAddedDay,
  setDeletions,
  setRemovalChoice,
  setResolution,
} from '../../domain/revisions/choices';
import { buildSchedule } from './reading';
import { EMPTY_PREVIEW_STATE, createPreviewState, getSession, updateSession } from './session';

// Each action records a choice and recomputes the preview. None of them stores anything.

export function setImportScope(context, scope) {
  updateChoices(context, (choices) => ({ ...choices, scope }));
}

export function setImportColour(context, colour) {
  updateChoices(context, (choices) => ({ ...choices, colour }));
}

export function editImportDay(context, dayId, values) {
  validateDayValues(values);
  updateChoices(context, (choices, preview) => addEdit(choices, preview.editIds[dayId] ?? dayId, values));
}

export function addImportDay(context, values) {
  validateNewDayValues(values);
  updateChoices(context, (choices) => addHandAddedDay(choices, context.services.crypto.createId(), values));
}

export function setImportDaysDeleted(context, dayIds, isDeleted) {
  updateChoices(context, (choices) => setDeletions(choices, dayIds, isDeleted));
}

export function setRemovalKept(context, dayId, isKept) {
  updateChoices(context, (choices) => setRemovalChoice(choices, dayId, isKept));
}

export function resolveConflict(context, conflictId, choice) {
  updateChoices(context, (choices) => setResolution(choices, conflictId, choice));
}

export function chooseImportCallOption(context, dayId, option) {
  editImportDay(context, dayId, { myCall: option.time });
}

/** Reads day and month the other way round. The scope and conflict choices were about other dates, so they lapse. */
export function swapImportDateOrder(context) {
  if (!isPreviewOpen(context)) return;
  const { reading, schedule, choices } = getSession(context);
  const dateOrder = schedule.dateOrder === 'day_first' ? 'month_first' : 'day_first';
  const nextSchedule = { ...buildSchedule(context, reading, dateOrder), isDateOrderAmbiguous: true };
  updateSession(context, createPreviewState(context, nextSchedule, { ...choices, scope: null, resolutions: {} }));
}

/** Returns to the chosen file and drops the choices made in the preview. */
export function closeImportPreview(context) {
  if (isPreviewOpen(context)) updateSession(context, { ...EMPTY_PREVIEW_STATE, status: 'idle' });
}

function isPreviewOpen(context) {
  return getSession(context)?.status === 'ready';
}

function updateChoices(context, getNextChoices) {
  if (!isPreviewOpen(context)) return;
  const { schedule, choices, preview } = getSession(context);
  updateSession(context, createPreviewState(context, schedule, getNextChoices(choices, preview)));
}
