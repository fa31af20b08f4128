import { intersection, isEqual, mapValues, pick } from 'es-toolkit';

import { USER_ALARM } from '../calendarEvents';
import { addProduction, createTestApp, launchApp, THREE_DAYS } from '../createTestApp';
import { getItemKey, listExpectedItemKeys, listOwnEvents, observeDayEvents, observeItemKeys } from './calendarState';
import { injectFaults } from './injectFaults';
import { getDaysById, STEP_RUNNERS, USER_NOTE } from './steps';

const RESYNC_STEP = { type: 'resyncProduction' };
const EMPTY_PDF_TEXT_SERVICE = { getPageCount: async () => 1, readPages: async () => [] };

/** Adds events that resemble ours: those of a deleted production with the same name, and one of the user's own. */
async function addForeignEvents(app) {
  const [day] = THREE_DAYS;
  await app.actions.deleteProduction(await addProduction(app, { days: [day] }), { shouldRemoveEvents: false });
  app.calendar.addEvent({ calendarId: 'personal', title: 'Night Shift', allDay: true, start: day.date, end: day.date });
  app.calendar.getEvents().forEach((event) => app.calendar.editEvent(event.id, { isForeign: true }));
}

async function createModel() {
  const app = await createTestApp({ timeZone: 'UTC', pdfText: EMPTY_PDF_TEXT_SERVICE });
  await app.actions.purchasePlan('monthly');
  await addForeignEvents(app);
  return {
    app,
    productionId: await addProduction(app, { days: [] }),
    setFault: injectFaults(app.services),
    manualEdits: {},
    beforeImport: null,
    annotatedItemKeys: [],
    needsRepair: false,
    observations: {
      dayEvents: [],
      itemKeys: [],
      foreignWrites: [],
      manualEdits: [],
      annotations: [],
      undoneDays: [],
      secondSyncWrites: [],
      remainingEvents: [],
    },
  };
}

function observeManualEdits(model) {
  const daysById = getDaysById(model);
  return {
    actual: mapValues(model.manualEdits, (values, dayId) => pick(daysById[dayId] ?? {}, Object.keys(values))),
    expected: model.manualEdits,
  };
}

function observeAnnotations(model) {
  const isAnnotated = ({ notes, alarms }) =>
    notes.includes(USER_NOTE) && alarms.some((alarm) => isEqual(alarm, USER_ALARM));
  const itemKeys = listOwnEvents(model).filter(isAnnotated).map(getItemKey);
  return { actual: intersection(model.annotatedItemKeys, itemKeys), expected: model.annotatedItemKeys };
}

async function runStep(model, step) {
  model.setFault(step.fault);
  try {
    await STEP_RUNNERS[step.type](model, step);
  } catch (error) {
    if (!step.fault || error.code !== 'storage_write_failed') throw error;
  }
  model.setFault(null);
  if (step.fault?.shouldChangeEventIds) model.app.calendar.changeEventIds();
  if (step.fault?.isRestart) {
    model.app = await launchApp(model.app.services);
    await model.app.actions.refreshEntitlement();
  }
  model.annotatedItemKeys = intersection(model.annotatedItemKeys, listExpectedItemKeys(model));
}

/** The calendar has to be right after a re-sync, and otherwise after a launch and whenever the app says that it is. */
function isSyncExpected({ app, productionId, needsRepair }, { type, fault }) {
  if (type === 'resyncProduction' && !fault) return true;
  return !needsRepair && (fault?.isRestart || app.getProduction(productionId).status === 'synced');
}

async function runAndObserveStep(model, step) {
  const { observations } = model;
  const { calendar } = model.app;
  const foreignEventIds = calendar.getEvents().flatMap((event) => (event.isForeign ? event.id : []));
  calendar.clearWriteLog();

  await runStep(model, step);

  const foreignWrites = calendar.getWriteLog().filter((write) => foreignEventIds.includes(write.eventId));
  observations.foreignWrites.push({ actual: foreignWrites, expected: [] });
  observations.manualEdits.push(observeManualEdits(model));
  observations.annotations.push(observeAnnotations(model));
  if (isSyncExpected(model, step)) {
    observations.dayEvents.push(observeDayEvents(model));
    observations.itemKeys.push(observeItemKeys(model));
  }
}

/**
 * Runs `steps` on a fresh install, then two re-syncs, then deletes the production. Resolves to the observations
 * (`{ actual, expected }`) that differed, by property.
 */
export async function findViolations(steps) {
  const model = await createModel();
  for (const step of [...steps, RESYNC_STEP, RESYNC_STEP]) await runAndObserveStep(model, step);

  const { app, observations, productionId } = model;
  observations.secondSyncWrites.push({ actual: app.calendar.getWriteLog(), expected: [] });
  await app.actions.deleteProduction(productionId, { shouldRemoveEvents: true });
  observations.remainingEvents.push({ actual: listOwnEvents(model), expected: [] });
  return mapValues(observations, (list) => list.filter(({ actual, expected }) => !isEqual(actual, expected)));
}
