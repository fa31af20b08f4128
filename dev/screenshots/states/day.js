import { createFile, openAdvancedReview, openProduction } from '../seedSteps';

async function openDay(app, files, dayNumber, seed) {
  await openProduction(app, files, seed);
  await app.pressControl(new RegExp(`^Day ${dayNumber},`));
}

async function editDay(app) {
  await openDay(app, [createFile(app, 3)], 1);
  await app.pressControl('Edit');
  await app.fillField('Notes', 'Wet weather gear. High tide at 14:10.');
}

export const states = {
  async full(app) {
    await openAdvancedReview(app);
    await app.pressControl(/^Edit Day 1,/);
    await app.fillField('Notes', 'Wet weather gear. High tide at 14:10.');
    await app.pressControl('Save');
    await app.pressControl('Sync to calendar');
    await app.pressControl(/^Day 1,/);
    await app.waitForSyncToastToHide();
  },
  'no-call': (app) => openDay(app, ['harbour-white'], 2),
  overnight: (app) => openDay(app, ['harbour-pink'], 8),
  'unit-call-only': (app) => openDay(app, ['harbour-blue'], 3),
  'crew-rows': (app) => openDay(app, ['harbour-call-sheet'], 1),
  'kit-prep-passed': (app) => openDay(app, ['harbour-blue'], 2, { now: '2027-06-06T09:00:00Z' }),
  editing: editDay,
  async 'unsaved-changes'(app) {
    await editDay(app);
    await app.pressControl('Close');
    await app.waitForText('Discard your changes?');
  },
};
