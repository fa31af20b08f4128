import {
  createBlueFile,
  createImportApp,
  createPdfDay,
  createScheduleFile,
  createWhiteFile,
} from '../../../dev/testing/importFlow';
import { describeChanges, describeDays } from '../../../dev/testing/revisions';
import { createText } from '../../../dev/pdf/blocks';
import { createPdf } from '../../../dev/pdf/createPdf';

async function openBluePreview() {
  const app = await createImportApp();
  await app.importFile(await createWhiteFile());
  await app.readFile(await createBlueFile());
  return { app, dayIds: app.getDays(app.productionId).map(({ id }) => id) };
}

test('matches a day again when its date is corrected', async () => {
  const { app, dayIds } = await openBluePreview();

  app.actions.editImportDay(dayIds[1], { date: '2027-06-08' });

  expect(describeChanges(app.getSession().preview)).toEqual(['removed 3 06-09']);
});

test('keeps the event of a kept day', async () => {
  const { app, dayIds } = await openBluePreview();

  app.actions.setRemovalKept(dayIds[2], true);

  expect(await app.actions.confirmImport()).toMatchObject({ updatedCount: 1, deletedCount: 0 });
});

test('records the chosen colour', async () => {
  const { app } = await openBluePreview();

  app.actions.setImportColour('pink');
  await app.actions.confirmImport();

  expect(app.getProduction(app.productionId).revisions[1].colour).toBe('pink');
});

test('stores a chosen call option as an edit', async () => {
  const { app, dayIds } = await openBluePreview();

  app.actions.chooseImportCallOption(dayIds[0], { role: 'DIT', time: '06:45' });
  await app.actions.confirmImport();

  expect(app.getDays(app.productionId)[0]).toMatchObject({ myCall: '06:45', editedFields: ['myCall'] });
});

test('keeps a day that was deleted in Review deleted through a revision', async () => {
  const app = await createImportApp();
  await app.readFile(await createWhiteFile());
  app.actions.setImportDaysDeleted([app.getSession().preview.days[0].id], true);
  await app.actions.confirmImport();

  await app.importFile(await createBlueFile());

  expect(describeDays(app.getDays(app.productionId))).toEqual(['2 06-10']);
});

test('keeps an edit when the date order is swapped', async () => {
  const app = await createImportApp();
  const lines = ['Shooting Schedule', 'Day 1 - 07/06/2027', 'Unit Call: 07:00'];
  await app.readFile({ name: 'Schedule.pdf', bytes: await createPdf([lines.map((line) => createText(line))]) });
  app.actions.editImportDay(app.getSession().preview.days[0].id, { wrap: '19:00' });

  app.actions.swapImportDateOrder();

  expect(app.getSession().preview).toMatchObject({
    dateOrder: 'month_first',
    isDateOrderAmbiguous: true,
    days: [{ date: '2027-07-06', wrap: '19:00' }],
  });
});

test('judges past days in the time zone of the production', async () => {
  const app = await createImportApp({ timeZone: 'Pacific/Auckland' });
  await app.importFile(await createWhiteFile());
  app.device.updateSettings({ timeZone: 'Europe/London' });
  app.clock.setNow('2027-06-07T15:00:00Z');

  await app.readFile(await createScheduleFile([createPdfDay(1, '2027-06-21')]));

  expect(app.getSession().preview.importScope).toBe('append');
});
