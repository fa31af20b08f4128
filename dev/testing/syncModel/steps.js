import { addDays } from 'date-fns/addDays';
import { omit, without } from 'es-toolkit';

import { addDaysToIsoDate } from '../../../src/domain/dates';
import { canUndoRevision } from '../../../src/domain/revisions/history';
import { getDeletedDays } from '../../../src/domain/shootDays';
import { USER_ALARM } from '../calendarEvents';
import { createExtractedDay } from '../schedules';
import { getItemKey, listCurrentEvents, listOwnEvents } from './calendarState';

const selectElement = (elements, index) => elements[index % elements.length];
const selectCalendar = ({ app }, index) => selectElement(app.calendar.stateStore.getState().calendars, index);

export const USER_NOTE = 'Bring boots';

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

/** Returns a step that runs `damageEvent(calendar, event)` on one of our events, which only a sync can repair. */
function createDamageStep(damageEvent) {
  return (model, { index }) => {
    const event = selectElement(listOwnEvents(model), index);
    if (!event) return;
    damageEvent(model.app.calendar, event);
    model.needsRepair = true;
    model.annotatedItemKeys = without(model.annotatedItemKeys, getItemKey(event));
  };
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
    model.observations.undoneDays.push({ actual: getDaysById(model), expected: model.beforeImport.days });
  },
  async resyncProduction(model) {
    const { error } = await model.app.actions.resyncProduction(model.productionId);
    if (!error) model.needsRepair = false;
  },
  renameProduction: ({ app, productionId }, { name }) => app.actions.editProduction(productionId, { name }),
  changeCalendar: (model, { index }) =>
    model.app.actions.editProduction(model.productionId, { calendar: selectCalendar(model, index) }),
  advanceClock({ app }, { dayCount }) {
    app.clock.setNow(addDays(app.clock.getNow(), dayCount));
    return app.actions.refreshDeviceState();
  },
  changeEventIds: ({ app }) => app.calendar.changeEventIds(),
  changeCalendarId: (model, { index }) => model.app.calendar.changeCalendarId(selectCalendar(model, index).id),
  setNotificationPermission({ app }, { status }) {
    app.notifications.setPermission(status);
    return app.actions.refreshDeviceState();
  },
  annotateEvents(model) {
    const events = listCurrentEvents(model);
    for (const { id, notes, alarms } of events) {
      model.app.calendar.editEvent(id, { notes: `${notes}\n${USER_NOTE}`, alarms: [...alarms, USER_ALARM] });
    }
    model.annotatedItemKeys = events.map(getItemKey);
  },
  pasteNotes(model, { index }) {
    const { calendarId, notes } = selectElement(listOwnEvents(model), index) ?? {};
    const range = { start: '2027-06-08T12:34:00.000Z', end: '2027-06-08T13:00:00.000Z' };
    if (notes) model.app.calendar.addEvent({ calendarId, notes, ...range, title: 'Collect the van', isForeign: true });
  },
  deleteEvent: createDamageStep((calendar, { id }) => calendar.removeEvent(id)),
  duplicateEvent: createDamageStep((calendar, event) => calendar.addEvent(omit(event, ['id']))),
  reuseEventId: createDamageStep((calendar, { id }) =>
    calendar.editEvent(calendar.reuseEventId(id), { isForeign: true }),
  ),
};
