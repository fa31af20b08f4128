import { createScheduleFile } from '../../testing/seedApp';
import { createDays, createFile, openProduction, pickValue, readFile } from '../importSteps';

async function openChanges(app, importedFiles = ['harbour-blue'], revisionFile = 'harbour-pink') {
  await openProduction(app, importedFiles);
  await readFile(app, revisionFile);
}

function reviseSchedule(app, dayCount, days) {
  return openChanges(app, [createFile(app, dayCount)], createScheduleFile({ colour: 'blue', days }));
}

export const states = {
  mixed: (app) => openChanges(app),
  added: (app) => openChanges(app, ['harbour-blue'], 'harbour-block-2'),
  'call-sheet': (app) => openChanges(app, ['harbour-blue'], 'harbour-call-sheet'),
  'new-times': (app) => openChanges(app, ['harbour-white'], 'harbour-blue'),
  'shifted-run': (app) => reviseSchedule(app, 60, createDays(app, 60, 1)),
  async 'shifted-run-expanded'(app) {
    await reviseSchedule(app, 5, createDays(app, 5, 1));
    await app.pressControl(/^Days 1–5/);
  },
  async conflict(app) {
    await openProduction(app, ['harbour-blue']);
    await app.pressControl(/^Day 6,/);
    await app.pressControl('Edit');
    await pickValue(app, 'Your call', '07:15');
    await app.pressControl('Save');
    await app.relaunchApp();
    await app.pressControl(new RegExp(`^${app.productionName}`));
    await readFile(app, 'harbour-pink');
    await app.pressControl(/^Keep mine/, 'radio');
  },
  'scope-question': (app) => reviseSchedule(app, 3, createDays(app, 3, 10)),
  async 'scope-choice'(app) {
    await openChanges(app);
    await app.pressControl('Change what this PDF covers');
  },
  'days-left-out': (app) => reviseSchedule(app, 10, [{ ...createDays(app, 1)[0], unitBase: 'Abbey Lane field' }]),
  async colour(app) {
    await openChanges(app);
    await app.pressControl('Revision colour: Pink');
  },
  'older-revision': (app) => openChanges(app, ['harbour-white', 'harbour-pink'], 'harbour-blue'),
  none: (app) => reviseSchedule(app, 5, createDays(app, 5)),
  async applying(app) {
    await openChanges(app);
    await app.suspendMethod('calendar', 'updateEvent');
    await app.pressControl(/^Confirm/);
  },
};
