import { expect } from '@playwright/test';
import {
  addProduction,
  chooseSample,
  completeOnboarding,
  confirmPreview,
  getPanelEvents,
  openPreview,
} from './support/steps';
import { test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.checkAccessibility();
  await completeOnboarding(app);
  await addProduction(app, 'Spring Trainers');
  await chooseSample(app, /^Spring Trainers schedule/);
  await app.checkAccessibility();
  await openPreview(app);
  await confirmPreview(app);
  await app.waitForText('Synced to Personal');
});

test('a new user goes from onboarding to calendar events', async ({ app }) => {
  await expect(getPanelEvents(app, 'Spring Trainers')).toHaveText([
    /^Kit prep.*Fri 25 Jun, 09:00/,
    /Day 1.*Wed 30 Jun, 05:30–17:00.*Riverside Athletics Track/,
    /Day 2.*Thu 1 Jul, 07:30–19:00.*Foundry Studios/,
  ]);
});

test('the first sync schedules a kit prep notification', async ({ page }) => {
  await expect(page.getByRole('region', { name: 'Scheduled notifications' })).toContainText('Fri 25 Jun, 09:00');
});
