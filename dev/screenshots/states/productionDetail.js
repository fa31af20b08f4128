import { confirmPreview } from '../../../e2e/support/steps';
import { createFile, openProduction, openSceneChanges } from '../seedSteps';

const ALL_SAMPLE_IDS = ['harbour-white', 'harbour-blue', 'harbour-call-sheet', 'harbour-block-2', 'harbour-pink'];

function openWithAllSamples(app) {
  return openProduction(app, ALL_SAMPLE_IDS, { now: '2027-06-13T19:41:00Z' });
}

async function openTab(app, files, label) {
  await openProduction(app, files);
  await app.pressControl(label, 'tab');
}

export const states = {
  days: openWithAllSamples,
  'days-without-calls': (app) => openProduction(app, ['harbour-white', 'harbour-call-sheet']),
  'no-days': (app) => openProduction(app),
  'change-log': (app) => openTab(app, ['harbour-blue', 'harbour-call-sheet', 'harbour-pink'], 'Change log'),
  async 'change-log-scenes'(app) {
    await openSceneChanges(app);
    await confirmPreview(app);
    await app.pressControl('Change log', 'tab');
    await app.waitForSyncToastToHide();
  },
  'change-log-empty': (app) => openTab(app, ['harbour-blue'], 'Change log'),
  history: (app) => openTab(app, ALL_SAMPLE_IDS, 'Revision history'),
  'history-empty': (app) => openTab(app, [], 'Revision history'),
  async undo(app) {
    await openTab(app, ['harbour-blue', 'harbour-call-sheet'], 'Change log');
    await app.pressControl('Undo this revision');
  },
  async 'deleted-days'(app) {
    await openProduction(app, [createFile(app, 3)]);
    await app.pressControl(/^Day 2,/);
    await app.pressControl('Edit');
    await app.pressControl('Delete this day');
    await app.pressControl('1 deleted day');
  },
  'permission-denied': (app) => openProduction(app, [createFile(app, 5)], { permissionStatus: 'denied' }),
  async 'calendar-missing'(app) {
    await openProduction(app, [createFile(app, 5)]);
    await app.services.calendar.removeCalendar('personal');
    await app.pressControl('Re-sync calendar');
    await app.getControl('Choose calendar').waitFor();
  },
  async 'time-zone'(app) {
    await openProduction(app, [createFile(app, 5)]);
    await app.page.evaluate(() => {
      globalThis.callslateDev.services.device.getTimeZone = () => 'Europe/Budapest';
    });
    await app.relaunchApp();
    await app.pressControl(new RegExp(`^${app.productionName}`));
    await app.waitForText('Calls are in');
  },
  async 'resync-result'(app) {
    await openProduction(app, [createFile(app, 5)]);
    const events = await app.services.calendar.getEvents();
    await app.services.calendar.removeEvent(events.at(-1).id);
    await app.pressControl('Change log', 'tab');
    await app.pressControl('Re-sync calendar');
    await app.waitForText('1 calendar event added');
  },
  async menu(app) {
    await openWithAllSamples(app);
    await app.pressControl('More actions');
  },
  async delete(app) {
    await openWithAllSamples(app);
    await app.pressControl('More actions');
    await app.pressControl('Delete production');
  },
};
