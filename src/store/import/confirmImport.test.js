import { addProduction, launchApp } from '../../../dev/testing/createTestApp';
import {
  createBlueFile,
  createImportApp,
  createPdfDay,
  createScheduleFile,
  createWhiteFile,
} from '../../../dev/testing/importFlow';
import { describeDays } from '../../../dev/testing/revisions';
import { listSamples } from '../../../dev/samples';

async function openWhitePreview(options) {
  const app = await createImportApp(options);
  await app.readFile(await createWhiteFile());
  return app;
}

test('records the revision', async () => {
  const app = await openWhitePreview();

  await app.actions.confirmImport();

  expect(app.getProduction(app.productionId)).toMatchObject({
    revisions: [
      { fileName: 'Schedule.pdf', fileHash: expect.stringMatching(/^[\da-f]{64}$/), mode: 'basic', pageCount: 1 },
    ],
  });
});

test('syncs a first import in the time zone of the device', async () => {
  const app = await openWhitePreview({ timeZone: 'America/Toronto' });

  await app.actions.confirmImport();

  expect(app.getProduction(app.productionId)).toMatchObject({ status: 'synced', timeZone: 'America/Toronto' });
});

test('ends the import', async () => {
  const app = await openWhitePreview();

  await app.actions.confirmImport();

  expect(app.getSession()).toBeNull();
});

test('removes the cached copy', async () => {
  const app = await openWhitePreview();

  await app.actions.confirmImport();

  expect(app.documents.getCopies()).toEqual([]);
});

test('stores days, hash, log and undo in one write', async () => {
  const app = await createImportApp();
  await app.importFile(await createWhiteFile());
  await app.readFile(await createBlueFile());
  app.asyncStorage.failAfterWrites(1);

  await app.actions.confirmImport();

  app.asyncStorage.setWriteFailure(false);
  const restartedApp = await launchApp(app.services);
  expect(describeDays(restartedApp.getDays(app.productionId))).toEqual(['1 06-07', '2 06-10']);
  expect(restartedApp.getProduction(app.productionId)).toMatchObject({
    revisions: [{ colour: 'white' }, { colour: 'blue' }],
    changeLog: [{ changes: [{ kind: 'removed' }, { kind: 'moved' }] }],
    undoSnapshot: expect.objectContaining({ addedDayIds: [] }),
  });
});

test('gives both taps of a double tap the same result', async () => {
  const app = await openWhitePreview();

  const results = await Promise.all([app.actions.confirmImport(), app.actions.confirmImport()]);

  expect(results).toMatchObject([{ createdCount: 3 }, { createdCount: 3 }]);
});

test('applies once on a double tap', async () => {
  const app = await openWhitePreview();

  await Promise.all([app.actions.confirmImport(), app.actions.confirmImport()]);

  expect(app.getProduction(app.productionId).revisions).toHaveLength(1);
});

describe('when storage fails', () => {
  let app, error;

  beforeEach(async () => {
    app = await openWhitePreview();
    app.asyncStorage.setWriteFailure(true);
    error = await app.actions.confirmImport().catch((confirmError) => confirmError);
  });

  test('rejects', () => {
    expect(error.code).toBe('storage_write_failed');
  });

  test('keeps the preview', () => {
    expect(app.getSession().status).toBe('ready');
  });

  test('writes no event', () => {
    expect(app.calendar.getEvents()).toEqual([]);
  });
});

test('refuses while the scope question is open', async () => {
  const app = await createImportApp();
  await app.importFile(await createWhiteFile());
  await app.readFile(await createScheduleFile([createPdfDay(1, '2027-06-21')]));

  await expect(app.actions.confirmImport()).rejects.toMatchObject({ code: 'import_incomplete' });
});

describe('when the free sync has been used', () => {
  let app, syncResult;

  beforeEach(async () => {
    app = await openWhitePreview();
    await addProduction(app);
    app.actions.editImportDay(app.getSession().preview.days[0].id, { myCall: '06:00' });
    syncResult = await app.actions.confirmImport();
  });

  test('requires a subscription', () => {
    expect(syncResult).toMatchObject({ error: 'subscription_required' });
  });

  test('stores no day', () => {
    expect(app.getDays(app.productionId)).toEqual([]);
  });

  test('applies the edited preview after a purchase', async () => {
    await app.actions.purchasePlan('monthly');

    await app.actions.confirmImport();

    expect(app.getDays(app.productionId)[0].myCall).toBe('06:00');
  });
});

test('does not overwrite an edit that was stored while the preview was open', async () => {
  const app = await createImportApp();
  await app.importFile(await createWhiteFile());
  await app.readFile(await createBlueFile());
  await app.actions.editDay(app.productionId, app.getDays(app.productionId)[0].id, { notes: 'Bring waders' });

  await app.actions.confirmImport();

  expect(app.getDays(app.productionId)[0].notes).toBe('Bring waders');
});

test('gives the right calendar after white, blue, a call sheet, pink and Block 2', async () => {
  const app = await createImportApp({ timeZone: 'UTC' });

  for (const sample of listSamples('2027-05-24').filter(({ id }) => id.startsWith('harbour-'))) {
    await app.importFile({ name: sample.fileName, bytes: await sample.createBytes() });
  }

  const describeEvent = ({ title, start, end, location }) =>
    `${title.split(' – ')[1]}, ${start.slice(5, 16)} to ${end.slice(11, 16)}, ${location}`;
  expect(app.getDayEvents().map(describeEvent)).toEqual([
    'Day 1, 06-07T06:15 to 18:00, North Quay car park',
    'Day 2, 06-08T07:00 to 18:30, North Quay car park',
    'Day 3, 06-09T08:00 to 19:00, Trewin Farm',
    'Day 4, 06-10T07:30 to 19:00, Trewin Farm',
    'Day 5, 06-11T06:30 to 17:00, Lifeboat Lane',
    'Day 6, 06-14T06:15 to 18:00, Old Cannery yard',
    'Day 7, 06-15T08:00 to 20:00, Old Cannery yard',
    'Day 8, 06-16T16:30 to 04:00, South Pier',
    'Day 9, 06-18T09:30 to 19:00, South Pier',
    'Day 1, 07-05T07:30 to 19:00, Market Square',
    'Day 2, 07-06T07:30 to 19:00, Pascoe Boatyard',
    'Day 3, 07-07T06:00 to 18:00, South Pier',
    'Day 4, 07-08T07:00 to 17:00, Lighthouse Road',
    'Day 5, 07-09T05:00 to 15:30, Lighthouse Road',
  ]);
});
