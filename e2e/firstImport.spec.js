import { expect } from '@playwright/test';
import { addProduction, chooseSample, getPanelEvents } from './support/steps';
import { test } from './support/test';

const ONBOARDING_HEADINGS = ['What’s your department?', 'Calls in your calendar', 'Never miss kit prep'];

async function completeOnboarding(app) {
  await app.pressControl('Camera', 'radio');
  for (const heading of ONBOARDING_HEADINGS) {
    await app.getControl(heading, 'heading').waitFor();
    await app.checkAccessibility();
    await app.pressControl('Continue');
  }
}

test('a new user goes from onboarding to calendar events', async ({ app, page }) => {
  await completeOnboarding(app);
  await addProduction(app, 'Spring Trainers');
  await chooseSample(app, /^Spring Trainers schedule/);
  await app.pressControl('Read schedule');
  await app.waitForText('2 shoot days found');
  await app.checkAccessibility();

  await app.pressControl('Sync to calendar');

  await expect(getPanelEvents(app, 'Spring Trainers')).toHaveText([
    /^Kit prep.*Fri 25 Jun, 09:00/,
    /Day 1.*Wed 30 Jun, 05:30–17:00.*Riverside Athletics Track/,
    /Day 2.*Thu 1 Jul, 07:30–19:00.*Foundry Studios/,
  ]);
  await expect(page.getByRole('region', { name: 'Scheduled notifications' })).toContainText('Fri 25 Jun, 09:00');
  await expect(app.getText('Synced to Personal')).toBeVisible();
});
