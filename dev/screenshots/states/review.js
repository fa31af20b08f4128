import { readFile } from '../../../e2e/support/steps';
import { createText } from '../../pdf/blocks';
import { createPdf } from '../../pdf/createPdf';
import { createFile, openAdvancedReview, openProduction } from '../seedSteps';

const AMBIGUOUS_LINES = ['Day 1 - 06/07/2027', 'Unit call 07:00', 'Camera wrap 18:00'];

async function openReview(app, file = 'harbour-blue') {
  await openProduction(app);
  await readFile(app, file);
}

export const states = {
  days: (app) => openReview(app),
  'no-times': (app) => openReview(app, 'harbour-white'),
  async 'crew-rows'(app) {
    await openReview(app, 'harbour-call-sheet');
    await app.pressControl(/^DIT/, 'radio');
  },
  async 'ambiguous-date'(app) {
    await openReview(app, {
      name: 'Schedule.pdf',
      bytes: await createPdf([AMBIGUOUS_LINES.map((line) => createText(line))]),
    });
  },
  scenes: openAdvancedReview,
  async edit(app) {
    await openReview(app);
    await app.pressControl(/^Edit Day 3,/);
  },
  async add(app) {
    await openReview(app, createFile(app, 1));
    await app.pressControl('Add a day');
  },
  async select(app) {
    await openReview(app, createFile(app, 22));
    await app.pressControl('Select');
    await app.pressControl(/^Day 2,/, 'checkbox');
    await app.pressControl(/^Day 3,/, 'checkbox');
  },
  async 'no-days-left'(app) {
    await openReview(app);
    await app.pressControl('Select');
    await app.pressControl('Select all');
    await app.pressControl('Delete 10 days');
  },
  async syncing(app) {
    await openReview(app);
    await app.suspendMethod('calendar', 'createEvent');
    await app.pressControl('Sync to calendar');
  },
  async synced(app) {
    await openReview(app);
    await app.pressControl('Sync to calendar');
    await app.waitForText('10 calendar events added');
  },
};
