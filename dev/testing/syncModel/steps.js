import { addDays } from 'date-fns/addDays';
import { omit } from 'es-toolkit';

import { addDaysToIsoDate } from '../../../src/domain/dates';
import { canUndoRevision } from '../../../src/domain/revisions/history';
import { getDeletedDays } from '../../../src/domain/shootDays';
import { createExtractedDay } from '../schedules';

const selectElement = (elements, index) => elements[index % elements.length];
const selectCalendar = ({ app }, index) => selectElement(app.calendar.stateStore.getState().calendars, index);

export const listOwnEvents = ({ app }) => app.calendar.getEvents().filter((event) => !event.isForeign);

/** Returns every stored day by ID, deleted ones included. */
export function getDaysById({ app, productionId }) {
  const deletedDays = getDeletedDays(app.getProduction(productionId)).map((day) => ({ ...day, isDeleted: true }));
  return Object.fromEntries([...app.getDays(productionId), ...deletedDays].map((day) => [day.id, day]));
}

function listImportedDays({ kind, block, unit, firstDate, firstDayNumber, days }) {
  let nextDate = firstDate;
  return days.map(({ daysToNext, ...values }, dayIndex) => {
    const date = nextDate;
    nextDate = addDaysToIsoDate(date, daysToNext);
    const isAdvance = kind === 'call_sheet' && dayIndex > 0;
    return createExtractedDay(firstDayNumber && firstDayNumber + dayIndex, date, { ...values, block, unit, isAdvance });
  });
}

/** Reads an empty PDF in Advanced mode, so that the days are exactly those that the API stand-in returns. */
async function openPreview({ app, productionId }, step) {
  app.fakeApi.setAdvancedUsed(0);
  app.fakeApi.setExtractResponse({ kind: step.kind, days: listImportedDays(step) });
  app.documents.queueFile({ name: 'schedule.pdf', bytes: new TextEncoder().encode(app.crypto.createId()) });
  await app.actions.startImport(productionId);
  await app.actions.pickImportFile();
  await app.actions.readImportFile({ mode: 'advanced' });
}

function omitOverriddenEdit(manualEdits, { dayId, field }) {
  if (field === null) return omit(manualEdits, [dayId]);
  return { ...manualEdits, [dayId]: omit(manualEdits[dayId] ?? {}, [field]) };
}

const getPreview = ({ app }) => app.getState().importSession.preview;

function findUnansweredConflict(model, answeredIds) {
  return getPreview(model)
    .dayChanges.flatMap(({ dayId, conflicts }) => conflicts.map((conflict) => ({ ...conflict, dayId })))
    .find((conflict) => !answeredIds.has(conflict.id));
}

/** Answers each conflict, including any that an earlier answer raises. Returns those answered with the new value. */
function resolveConflicts(model, conflictChoices) {
  const answeredIds = new Set();
  const acceptedConflicts = [];
  let conflict = findUnansweredConflict(model, answeredIds);
  while (conflict) {
    const choice = selectElement(conflictChoices, answeredIds.size);
    if (choice !== 'default') model.app.actions.resolveConflict(conflict.id, choice);
    else if (conflict.choice === null) model.app.actions.resolveConflict(conflict.id, 'keep');
    if (choice === 'use_new') acceptedConflicts.push(conflict);
    answeredIds.add(conflict.id);
    conflict = findUnansweredConflict(model, answeredIds);
  }
  return acceptedConflicts;
}

async function importSchedule(model, step) {
  const { actions } = model.app;
  const beforeImport = { days: getDaysById(model), manualEdits: model.manualEdits };
  await openPreview(model, step);
  actions.setImportScope(step.scope ?? getPreview(model).importScope);
  const acceptedConflicts = resolveConflicts(model, step.conflictChoices);

  await actions.confirmImport();
  model.beforeImport = beforeImport;
  model.manualEdits = acceptedConflicts.reduce(omitOverriddenEdit, model.manualEdits);
}

function recordManualEdit(model, dayId, values) {
  model.manualEdits = { ...model.manualEdits, [dayId]: { ...model.manualEdits[dayId], ...values } };
}

/** Each runs one step on `model.app`. An action rejects if its change was not stored, before the model records it. */
export const STEP_RUNNERS = {
  importSchedule,
  async editDay(model, { index, values }) {
    const day = selectElement(model.app.getDays(model.productionId), index);
    if (!day) return;
    await model.app.actions.editDay(model.productionId, day.id, values);
    recordManualEdit(model, day.id, values);
  },
  async addDay(model, { values }) {
    const earlierDays = getDaysById(model);
    await model.app.actions.addDay(model.productionId, values);
    const dayId = Object.keys(getDaysById(model)).find((id) => !earlierDays[id]);
    recordManualEdit(model, dayId, values);
  },
  async toggleDayDeleted(model, { index }) {
    const day = selectElement(Object.values(getDaysById(model)), index);
    if (day) await model.app.actions.setDaysDeleted(model.productionId, [day.id], !day.isDeleted);
  },
  async undoRevision(model) {
    if (!canUndoRevision(model.app.getProduction(model.productionId))) return;
    await model.app.actions.undoRevision(model.productionId);
    model.manualEdits = model.beforeImport.manualEdits;
    model.undoResults.push({ actualDays: getDaysById(model), expectedDays: model.beforeImport.days });
  },
  resyncProduction: ({ app, productionId }) => app.actions.resyncProduction(productionId),
  renameProduction: ({ app, productionId }, { name }) => app.actions.editProduction(productionId, { name }),
  changeCalendar: (model, { index }) =>
    model.app.actions.editProduction(model.productionId, { calendar: selectCalendar(model, index) }),
  advanceClock({ app }, { dayCount }) {
    app.clock.setNow(addDays(app.clock.getNow(), dayCount));
    return app.actions.refreshDeviceState();
  },
  changeEventIds: ({ app }) => app.calendar.changeEventIds(),
  changeCalendarId: (model, { index }) => model.app.calendar.changeCalendarId(selectCalendar(model, index).id),
  deleteEvent: (model, { index }) => model.app.calendar.removeEvent(selectElement(listOwnEvents(model), index)?.id),
  reuseEventId(model, { index }) {
    const eventId = selectElement(listOwnEvents(model), index)?.id;
    model.app.calendar.reuseEventId(eventId);
    model.app.calendar.editEvent(eventId, { isForeign: true });
  },
};
