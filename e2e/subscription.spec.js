import { expect } from '@playwright/test';
import {
  addProduction,
  chooseSample,
  confirmPreview,
  getPanelEvents,
  openPreview,
  subscribeFromBadge,
} from './support/steps';
import { test } from './support/test';

async function importWithAdvanced(app, productionName, fileNamePattern) {
  await addProduction(app, productionName);
  await chooseSample(app, fileNamePattern);
  await openPreview(app, 'Advanced');
  await confirmPreview(app);
  await app.waitForText('Synced to Personal');
  await app.pressControl('Back');
}

test('a second production opens the Paywall, and a purchase completes its sync', async ({ app }) => {
  await app.launchWithSeed({ productions: [{ files: ['harbour-blue'] }] });
  await addProduction(app, 'Spring Trainers');
  await chooseSample(app, /^Spring Trainers schedule/);
  await app.pressControl('Read schedule');
  await app.pressControl('Sync to calendar');
  await app.waitForText('Subscribe to sync Spring Trainers too.');
  await app.checkAccessibility();
  await expect(getPanelEvents(app, 'Spring Trainers')).toHaveCount(0);

  await app.pressControl('Subscribe and sync');

  await expect(app.getText('Synced to Personal')).toBeVisible();
  await expect(getPanelEvents(app, 'Spring Trainers – Day')).toHaveCount(2);
});

test('a Day Out of Days and a scan import through Advanced, and the badge counts down', async ({ app }) => {
  // The server infers years from the real date, so the samples are dated from it too.
  await app.launchWithSeed({ now: new Date().toISOString() });
  await subscribeFromBadge(app);

  await importWithAdvanced(app, 'Harbour Lights', /^Harbour Lights Day Out of Days/);
  await expect(getPanelEvents(app, 'Harbour Lights – Day')).toHaveCount(10);
  await expect(app.getControl('9 Advanced left')).toBeVisible();

  await importWithAdvanced(app, 'Night Ferry', /^Scanned schedule/);
  await expect(getPanelEvents(app, 'Night Ferry – Day')).toHaveCount(3);
  await expect(app.getControl('8 Advanced left')).toBeVisible();
});
