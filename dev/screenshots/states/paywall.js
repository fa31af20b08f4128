import { readFile } from '../../../e2e/support/steps';

/** Opens the Paywall from "Sync to calendar" of a second production. */
async function openPaywall(app) {
  await app.launchWithSeed({
    productions: [
      { name: app.productionName, days: [{ date: '2027-06-07' }] },
      { name: 'Spring Trainers', type: 'Commercial' },
    ],
  });
  await app.pressControl(/^Spring Trainers/);
  await readFile(app, 'spring-trainers');
  await app.pressControl('Sync to calendar');
  await app.waitForText('Subscribe to sync Spring Trainers too.');
}

async function purchaseWithOutcome(app, outcome) {
  await openPaywall(app);
  await app.getControl(/^Annual/, 'radio').waitFor();
  await app.services.billing.setOutcome(outcome);
  await app.pressControl('Subscribe and sync');
  await app.waitForText('You haven’t been charged.');
}

async function restoreFromBadge(app) {
  await app.launchWithSeed();
  await app.pressControl('1 free sync left');
  await app.pressControl('Restore purchases');
}

export const states = {
  async loading(app) {
    await app.suspendMethod('billing', 'getPlans');
    await openPaywall(app);
  },
  plans: openPaywall,
  async purchasing(app) {
    await app.suspendMethod('billing', 'purchase');
    await openPaywall(app);
    await app.pressControl('Subscribe and sync');
  },
  cancelled: (app) => purchaseWithOutcome(app, 'cancel'),
  refused: (app) => purchaseWithOutcome(app, 'refuse'),
  async 'store-unavailable'(app) {
    await app.services.billing.setOutcome('unavailable');
    await openPaywall(app);
  },
  async offline(app) {
    await openPaywall(app);
    await app.services.network.setOnline(false);
  },
  async restored(app) {
    await app.services.billing.setRestorablePlan('annual');
    await restoreFromBadge(app);
    await app.waitForText('Subscription restored');
  },
  async 'nothing-to-restore'(app) {
    await restoreFromBadge(app);
    await app.waitForText('Nothing to restore');
  },
};
