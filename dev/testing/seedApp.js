import { createSchedulePdf } from '../pdf/createSchedulePdf';
import { listSamples } from '../samples';

/** Monday 24 May 2027, 10:00 in London. The Harbour Lights samples then start on Monday 7 June. */
export const SEED_NOW = '2027-05-24T09:00:00Z';

/** Returns the sample `sampleId` as a file for the documents stand-in, dated relative to `SEED_NOW`. */
export async function loadSampleFile(sampleId) {
  const sample = listSamples(SEED_NOW.slice(0, 10)).find(({ id }) => id === sampleId);
  return { name: sample.fileName, bytes: await sample.createBytes() };
}

/** Returns a schedule PDF as a file for the documents stand-in. `schedule` is the argument of `createSchedulePdf`. */
export async function createScheduleFile({ title = 'Harbour Lights', colour = 'white', ...schedule }) {
  return { name: `${title} ${colour}.pdf`, bytes: await createSchedulePdf({ title, colour, ...schedule }) };
}

/** Makes `file` (a sample ID, or a file or its promise) the next choice in the document picker. */
export async function queueFile(services, file) {
  await services.documents.queueFile(await (typeof file === 'string' ? loadSampleFile(file) : file));
}

async function importFile({ actions, services }, productionId, file) {
  await queueFile(services, file);
  await actions.startImport(productionId);
  await actions.pickImportFile();
  if (!(await actions.readImportFile({ mode: 'basic' }))) {
    throw new Error(`A seed file of productionId=${productionId} gave no preview`);
  }
  const { error } = await actions.confirmImport();
  if (error === 'subscription_required') {
    throw new Error('A seed with files in a second production needs `subscription`');
  }
}

async function seedProduction(app, { files = [], days = [], ...fields }) {
  const { isGranted } = await app.services.calendar.getPermission();
  const [calendar = null] = isGranted ? await app.actions.listCalendars() : [];
  const defaults = { name: 'Harbour Lights', type: 'Drama', kitPrepEnabled: true, calendar };
  const productionId = await app.actions.createProduction({ ...defaults, ...fields });
  for (const file of files) await importFile(app, productionId, file);
  for (const day of days) await app.actions.addDay(productionId, day);
  return productionId;
}

/**
 * Stores an onboarded user through the store's own actions, and resolves to the IDs of their productions. Every call
 * on `app` ({ actions, services, fakeApi, getInstallId }) is awaited, so it may be a proxy for a browser.
 *
 * - `profile`: changes to a Camera profile.
 * - `subscription`: `{ plan, advancedUsed }`, both optional.
 * - `productions`: fields of `createProduction`, `files` to import in order (see `queueFile`), and `days` to add.
 */
export async function seedApp(app, { profile, subscription, productions = [] }) {
  await app.actions.loadApp();
  await app.actions.updateProfile({ department: 'Camera', hasOnboarded: true, ...profile });
  if (subscription) {
    await app.fakeApi.grantSubscription(await app.getInstallId(), subscription.plan);
    app.fakeApi.setAdvancedUsed(subscription.advancedUsed ?? 0);
  }
  await app.actions.refreshEntitlement();

  const productionIds = [];
  for (const production of productions) productionIds.push(await seedProduction(app, production));
  return productionIds;
}
