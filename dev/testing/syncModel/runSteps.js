import { addProduction, createTestApp, launchApp, THREE_DAYS } from '../createTestApp';
import { injectFaults } from './injectFaults';
import { getDaysById, STEP_RUNNERS } from './steps';

const EMPTY_PDF_TEXT_SERVICE = { getPageCount: async () => 1, readPages: async () => [] };

/** Adds events that resemble ours: those of a production with the same name, and one of the user's own. */
async function addForeignEvents(app) {
  const [day] = THREE_DAYS;
  await addProduction(app, { days: [day] });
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
    foreignWrites: [],
    lostEdits: [],
    undoResults: [],
  };
}

function findLostEdits(model) {
  const daysById = getDaysById(model);
  return Object.entries(model.manualEdits)
    .flatMap(([dayId, values]) =>
      Object.entries(values).map(([field, expected]) => ({ dayId, field, expected, actual: daysById[dayId]?.[field] })),
    )
    .filter(({ expected, actual }) => actual !== expected);
}

async function runStep(model, step) {
  const { calendar, services } = model.app;
  const foreignEventIds = calendar.getEvents().flatMap((event) => (event.isForeign ? event.id : []));
  calendar.clearWriteLog();

  model.setFault(step.fault);
  try {
    await STEP_RUNNERS[step.type](model, step);
  } catch (error) {
    if (!step.fault || error.code !== 'storage_write_failed') throw error;
  }
  model.setFault(null);
  if (step.fault?.shouldChangeEventIds) calendar.changeEventIds();
  if (step.fault?.isRestart) {
    model.app = await launchApp(services);
    await model.app.actions.refreshEntitlement();
  }

  model.foreignWrites.push(...calendar.getWriteLog().filter((write) => foreignEventIds.includes(write.eventId)));
  model.lostEdits.push(...findLostEdits(model));
}

/** Runs `steps` and then a re-sync on a fresh install. Resolves to the model, with what it observed along the way. */
export async function runSteps(steps) {
  const model = await createModel();
  for (const step of [...steps, { type: 'resyncProduction' }]) await runStep(model, step);
  return model;
}
