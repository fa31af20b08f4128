import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp, runOutsideApp } from './renderApp';
import { FIVE_DAYS } from './scheduleDays';
import { createScheduleFile, loadSampleFile, queueFile } from './seedApp';

/** Renders the app on the detail screen of a production that has imported `files`. Resolves to the services. */
export async function openProduction({ files = [createScheduleFile({ days: FIVE_DAYS })], seed, ...options } = {}) {
  const { services } = await renderApp({ seed: { productions: [{ files }], ...seed }, ...options });
  await pressControl(/^Harbour Lights/);
  return services;
}

/** Starts an import from Production detail, and picks `file`. */
export async function chooseFile(services, file) {
  await runOutsideApp(() => queueFile(services, file));
  await pressControl(/^Import (schedule|revision)$/);
  await screen.findByRole('button', { name: 'Change file' });
}

/** Opens the sample `sampleId` from another app. */
export function sendSample(services, sampleId) {
  return runOutsideApp(async () => services.documents.sendIncomingPdf(await loadSampleFile(sampleId)));
}

export async function readWithAdvanced() {
  await pressControl(/^Advanced/, 'radio');
  await pressControl('Read schedule');
}

/** Renders the app on the Import screen of a draft production, with `file` chosen. Resolves to the services. */
export async function openImport(file, options) {
  const services = await openProduction({ files: [], ...options });
  await chooseFile(services, file);
  return services;
}

/** Renders the app on the Review screen of `file`. Resolves to the services. */
export async function openReview(file, options) {
  const services = await openImport(file, options);
  await pressControl('Read schedule');
  await screen.findByRole('heading', { name: 'Review' });
  return services;
}

/** Reads `file` from Production detail, as far as the Changes screen. */
export async function readRevision(services, file) {
  await chooseFile(services, file);
  await pressControl('Read schedule');
  await screen.findByRole('heading', { name: 'Changes' });
}

/** Presses the main button of Review or Changes, and waits for Production detail. */
export async function confirmPreview() {
  await pressControl(/^(Sync to calendar|Confirm)/);
  await screen.findByRole('tab', { name: 'Days' });
}

/** Sets a date or time of the day form through the picker stand-in. */
export async function pickValue(label, value) {
  await pressControl(new RegExp(`^${label}: `));
  await fillField(`${label} value`, value);
  await pressControl('Done');
}

export function getShootEvents(services) {
  return services.calendar.getEvents().filter((event) => event.title.startsWith('Harbour Lights'));
}

export function getShootDates(services) {
  return getShootEvents(services).map((event) => event.start.slice(0, 10));
}
