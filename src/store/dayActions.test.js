import { launchApp } from '../../dev/testing/createTestApp';
import {
  createBlueFile,
  createImportApp,
  createPdfDay,
  createScheduleFile,
  createWhiteFile,
} from '../../dev/testing/importFlow';
import { describeDays } from '../../dev/testing/revisions';
import { canUndoRevision } from '../domain/revisions/history';

async function createImportedApp() {
  const app = await createImportApp();
  await app.importFile(await createWhiteFile());
  return { app, productionId: app.productionId, dayId: app.getDays(app.productionId)[0].id };
}

const listEventStarts = (app) => app.getDayEvents().map(({ start }) => start);

test('reports the one write of an edit', async () => {
  const { app, productionId, dayId } = await createImportedApp();

  const result = await app.actions.editDay(productionId, dayId, { unitBase: 'Gate "4" 🎬' });

  expect(result).toEqual({ error: null, createdCount: 0, updatedCount: 1, deletedCount: 0 });
});

test('updates the event of an edited day', async () => {
  const { app, productionId, dayId } = await createImportedApp();

  await app.actions.editDay(productionId, dayId, { unitBase: 'Gate "4" 🎬' });

  expect(app.getDayEvents()[0].location).toBe('Gate "4" 🎬');
});

test('starts the event at a chosen call option', async () => {
  const { app, productionId, dayId } = await createImportedApp();

  await app.actions.chooseCallOption(productionId, dayId, { role: 'DIT', time: '06:45' });

  expect(listEventStarts(app)[0]).toBe('2027-06-07T05:45:00.000Z');
});

test('stores nothing for an invalid edit', async () => {
  const { app, productionId, dayId } = await createImportedApp();

  await expect(app.actions.editDay(productionId, dayId, { date: null })).rejects.toMatchObject({ code: 'invalid_day' });

  expect(app.getDays(productionId)[0].date).toBe('2027-06-07');
});

test('removes the event of a deleted day', async () => {
  const { app, productionId, dayId } = await createImportedApp();

  expect(await app.actions.setDaysDeleted(productionId, [dayId], true)).toMatchObject({ deletedCount: 1 });
});

test('recreates the event of a restored day', async () => {
  const { app, productionId, dayId } = await createImportedApp();
  await app.actions.setDaysDeleted(productionId, [dayId], true);

  expect(await app.actions.setDaysDeleted(productionId, [dayId], false)).toMatchObject({ createdCount: 1 });
});

describe('undoRevision', () => {
  test('restores the events', async () => {
    const { app, productionId } = await createImportedApp();
    await app.importFile(await createBlueFile());

    await app.actions.undoRevision(productionId);

    expect(listEventStarts(app)).toEqual([
      '2027-06-07T05:30:00.000Z',
      '2027-06-08T05:30:00.000Z',
      '2027-06-09T05:30:00.000Z',
    ]);
  });

  test('restores the kit prep reminder', async () => {
    const { app, productionId } = await createImportedApp();
    await app.importFile(await createScheduleFile([createPdfDay(1, '2027-06-21')]));

    await app.actions.undoRevision(productionId);

    expect(app.notifications.getScheduled()).toMatchObject([{ fireAt: '2027-06-02T08:00:00.000Z' }]);
  });

  test('lets the same file be imported again', async () => {
    const { app, productionId } = await createImportedApp();
    await app.importFile(await createBlueFile());

    await app.actions.undoRevision(productionId);

    expect(await app.readFile(await createBlueFile())).toBe(true);
  });

  test('works after a restart', async () => {
    const { app, productionId } = await createImportedApp();
    await app.importFile(await createBlueFile());
    const restartedApp = await launchApp(app.services);

    await restartedApp.actions.undoRevision(productionId);

    expect(describeDays(restartedApp.getDays(productionId))).toEqual(['1 06-07', '2 06-08', '3 06-09']);
  });

  test('ends with the next edit', async () => {
    const { app, productionId, dayId } = await createImportedApp();
    await app.importFile(await createBlueFile());

    await app.actions.editDay(productionId, dayId, { wrap: '19:00' });

    expect(canUndoRevision(app.getProduction(productionId))).toBe(false);
  });
});
