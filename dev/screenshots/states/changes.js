import { confirmPreview, editDayTime, readFile } from '../../../e2e/support/steps';
import { createWeekdays } from '../../testing/scheduleDays';
import { createScheduleFile } from '../../testing/seedApp';
import { createFile, openProduction, openSceneChanges } from '../seedSteps';

const createDays = ({ unitBase }, dayCount, skippedCount) => createWeekdays(dayCount, { skippedCount, unitBase });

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
    await editDayTime(app, 6, 'Your call', '07:15');
    await readFile(app, 'harbour-pink');
    await app.pressControl(/^Keep mine/, 'radio');
    await app.waitForSyncToastToHide();
  },
  async scenes(app) {
    await openSceneChanges(app);
    await app.waitForSyncToastToHide();
  },
  async 'day-player'(app) {
    await openProduction(app);
    await readFile(app, createFile(app, 5));
    await app.pressControl('Select');
    await app.pressControl('Select all');
    await app.pressControl(/^Day 1,/, 'checkbox');
    await app.pressControl('Delete 4 days');
    await confirmPreview(app);
    await readFile(app, createFile(app, 7, 'blue'));
    await app.waitForSyncToastToHide();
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
