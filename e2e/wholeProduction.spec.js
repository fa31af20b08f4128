import { expect } from '@playwright/test';
import { loadSampleFile } from '../dev/testing/seedApp';
import {
  addProduction,
  chooseSample,
  completeOnboarding,
  confirmPreview,
  getPanelEvents,
  openPreview,
  subscribeFromBadge,
} from './support/steps';
import { test } from './support/test';

const EXPECTED_EVENTS = [
  /Day 1.*Mon 7 Jun, 06:15–18:00.*North Quay/,
  /Day 2.*Tue 8 Jun, 07:00–18:30/,
  /Day 3.*Wed 9 Jun, 08:00–19:00/,
  /Day 4.*Thu 10 Jun, 07:30–19:00/,
  /Day 5.*Fri 11 Jun, 06:30–17:00/,
  /Day 6.*Mon 14 Jun, 06:15–18:00/,
  /Day 7.*Tue 15 Jun, 08:00–20:00/,
  /Day 8.*Wed 16 Jun, 16:30–04:00/,
  /Day 9.*Fri 18 Jun, 09:30–19:00/,
  /Day 1.*Mon 5 Jul, 07:30–19:00.*Market Square/,
  /Day 2.*Tue 6 Jul, 07:30–19:00/,
  /Day 3.*Wed 7 Jul, 06:00–18:00/,
  /Day 4.*Thu 8 Jul, 07:00–17:00/,
  /Day 5.*Fri 9 Jul, 05:00–15:30/,
];

/** Imports the white one-liner, blue, a call sheet that another app opens, pink and Block 2. */
async function importAllPaperwork(app, modeName) {
  async function importChosenFile() {
    await openPreview(app, modeName);
    await confirmPreview(app);
  }

  async function importRevision(fileNamePattern) {
    await app.pressControl('Import revision');
    await chooseSample(app, fileNamePattern);
    await importChosenFile();
  }

  await addProduction(app, 'Harbour Lights');
  await chooseSample(app, /WHITE\.pdf/);
  await importChosenFile();
  await importRevision(/BLUE\.pdf/);
  await app.services.documents.sendIncomingPdf(await loadSampleFile('harbour-call-sheet'));
  await app.waitForText('Which production is it for?');
  await importChosenFile();
  await importRevision(/PINK\.pdf/);
  await importRevision(/Block 2\.pdf/);
}

test.slow();
test.beforeEach(({ app }) => completeOnboarding(app));

test('Basic keeps the calendar right from the one-liner to Block 2', async ({ app }) => {
  await importAllPaperwork(app, 'Basic');

  await expect(getPanelEvents(app, 'Harbour Lights – Day')).toHaveText(EXPECTED_EVENTS);
});

test('Advanced gives the same calendar', async ({ app }) => {
  await subscribeFromBadge(app);

  await importAllPaperwork(app, 'Advanced');

  await expect(getPanelEvents(app, 'Harbour Lights – Day')).toHaveText(EXPECTED_EVENTS);
});

test.describe('on a phone with a US locale', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles', viewport: { width: 390, height: 844 } });

  test('the day list has the month first and a 12-hour clock', async ({ app }) => {
    await importAllPaperwork(app, 'Basic');

    await expect(app.getControl(/^Day 1, Monday, June 7, Your call 6:15\sAM/)).toBeVisible();
  });
});
