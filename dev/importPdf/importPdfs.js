import { randomUUID } from 'node:crypto';
import { parseSections } from '../../src/domain/calendar/eventNotes';
import { isDayItemKey } from '../../src/domain/calendar/itemKeys';
import { getShootDays } from '../../src/domain/shootDays';
import { convertToInstant, getLocalDate, getLocalTime } from '../../src/domain/time';
import { createApiService } from '../../src/services/api';
import { createAppStore } from '../../src/store/createAppStore';
import { createFakeServices } from '../createFakeServices';
import { createFakeBilling, createServerGrant } from '../fakeBilling';
import { createFakeCrypto } from '../fakeCrypto';
import { importWithDefaults } from './importWithDefaults';

/** Imports `files` (`{ name, bytes }`) in order into one new production. Resolves to the state after each. */
export async function importPdfs(files, options) {
  const services = createServices(options);
  const store = createAppStore(services);
  const productionId = await setUpProduction(store, options);

  const imports = [];
  for (const file of files) {
    const previousEvents = listShootEvents(services);
    services.calendar.clearWriteLog();
    services.documents.queueFile(file);
    const { error, preview } = await importWithDefaults(store, productionId, options.mode);

    const events = listShootEvents(services);
    const eventIds = new Set([...previousEvents, ...events].map(({ id }) => id));
    imports.push({
      error: error && getReportedCode(error),
      errorMessage: error?.message ?? null,
      kind: preview?.kind ?? null,
      colour: preview?.colour ?? error?.revision?.colour ?? null,
      importScope: preview?.importScope ?? null,
      days: getShootDays(store.getState().productions[productionId]),
      changes: preview?.changes ?? [],
      events,
      calendarWriteCount: services.calendar.getWriteLog().filter(({ eventId }) => eventIds.has(eventId)).length,
      reminders: listReminderTimes(services, options.timeZone),
    });
  }
  return imports;
}

function createServices({ today, timeZone, locale, mode, serverUrl }) {
  const serverServices = mode === 'advanced' && {
    // The stand-in's IDs are sequential, so every run would share one install ID and its allowance.
    crypto: { ...createFakeCrypto(), createId: () => randomUUID() },
    api: createApiService({ baseUrl: serverUrl }),
    billing: createFakeBilling({ grantSubscription: createServerGrant(serverUrl) }),
  };
  const now = today ? convertToInstant(today, '00:00', timeZone) : new Date();
  return createFakeServices({ now, timeZone, locale, ...serverServices });
}

async function setUpProduction(store, { department, matchTerms, mode }) {
  const { actions } = store.getState();
  await actions.loadApp();
  await actions.updateProfile({ department, matchTerms, hasOnboarded: true });
  if (mode === 'advanced') await actions.purchasePlan('monthly');
  const [calendar] = await actions.listCalendars();
  return actions.createProduction({ name: 'Test', type: 'Other', calendar, kitPrepEnabled: true });
}

/** The app words a Day Out of Days differently, but for Basic it is a PDF with no readable day. */
function getReportedCode({ code }) {
  return code === 'needs_advanced' ? 'no_days_found' : code;
}

function listShootEvents({ calendar }) {
  return calendar.getEvents().filter(({ notes }) => parseSections(notes).some(({ itemKey }) => isDayItemKey(itemKey)));
}

function listReminderTimes({ notifications }, timeZone) {
  return notifications
    .getScheduled()
    .map(({ fireAt }) => `${getLocalDate(fireAt, timeZone)}T${getLocalTime(fireAt, timeZone)}`)
    .sort();
}
