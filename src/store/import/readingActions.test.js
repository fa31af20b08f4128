import { addProduction, interceptCall } from '../../../dev/testing/createTestApp';
import { createImportApp, createWhiteFile } from '../../../dev/testing/importFlow';
import { createText } from '../../../dev/pdf/blocks';
import { createPdf } from '../../../dev/pdf/createPdf';
import { listSamples } from '../../../dev/samples';

test('reads the call of the department in Basic', async () => {
  const app = await createImportApp();

  await app.readFile(await createWhiteFile());

  expect(app.getSession().preview.days.map(({ myCall }) => myCall)).toEqual(['06:30', '06:30', '06:30']);
});

test('uploads nothing in Basic', async () => {
  const app = await createImportApp();

  await app.readFile(await createWhiteFile());

  expect(app.fakeApi.requests.filter(({ url }) => url === '/v1/extract')).toEqual([]);
});

test('reports progress by page', async () => {
  const app = await createImportApp();
  let progress;
  interceptCall(app.pdfText, 'readPages', 1, () => ({ progress } = app.getSession()));

  await app.readFile(await createWhiteFile());

  expect(progress).toEqual({ phase: 'reading', pageNumber: 1, pageCount: 1 });
});

test('returns to the chosen file, with no error, on Cancel', async () => {
  const app = await createImportApp();
  interceptCall(app.pdfText, 'readPages', 1, app.actions.cancelReading);

  expect(await app.readFile(await createWhiteFile())).toBe(false);
  expect(app.getSession()).toMatchObject({ status: 'idle', error: null, progress: null, file: { pageCount: 1 } });
});

test('does not let a cancelled read disturb the next one', async () => {
  const app = await createImportApp();
  await app.pickFile(await createWhiteFile());
  const cancelledRead = app.actions.readImportFile({ mode: 'basic' });
  app.actions.cancelReading();

  const results = await Promise.all([cancelledRead, app.actions.readImportFile({ mode: 'basic' })]);

  expect(results).toEqual([false, true]);
  expect(app.getSession().status).toBe('ready');
});

describe.each([
  ['no_text_layer', () => createPdf([[]])],
  ['no_days_found', () => createPdf([[createText('Please return all radios and chargers to the production office.')]])],
  ['needs_advanced', listSamples('2027-05-24').find(({ id }) => id === 'day-out-of-days').createBytes],
])('a PDF that is refused with %s', (code, createBytes) => {
  let app, isPreviewReady;

  beforeEach(async () => {
    app = await createImportApp();
    isPreviewReady = await app.readFile({ name: 'Paperwork.pdf', bytes: await createBytes() });
  });

  test('gives the error instead of a preview', () => {
    expect(isPreviewReady).toBe(false);
    expect(app.getSession().error).toEqual({ code });
  });

  test('stays chosen', () => {
    expect(app.documents.getCopies()).toHaveLength(1);
  });
});

describe('a file that was imported before', () => {
  async function createImportedApp() {
    const app = await createImportApp();
    await app.importFile(await createWhiteFile());
    return app;
  }

  test('is refused', async () => {
    const app = await createImportedApp();

    await app.readFile(await createWhiteFile());

    expect(app.getSession().error).toMatchObject({
      code: 'already_imported',
      canReadAgain: false,
      revision: { colour: 'white' },
    });
  });

  test('offers to be read again for another department', async () => {
    const app = await createImportedApp();
    await app.actions.updateProfile({ department: 'Sound' });

    await app.readFile(await createWhiteFile());

    expect(app.getSession().error).toMatchObject({ code: 'already_imported', canReadAgain: true });
  });

  test('can be read again for another department', async () => {
    const app = await createImportedApp();
    await app.actions.updateProfile({ department: 'Sound' });
    await app.readFile(await createWhiteFile());

    await app.actions.readImportFile({ mode: 'basic', isReread: true });

    expect(app.getSession().preview.changes[0]).toMatchObject({
      field: 'myCall',
      oldValue: '06:30',
      newValue: '07:00',
    });
  });

  test('is accepted by another production', async () => {
    const app = await createImportedApp();
    await app.readFile(await createWhiteFile());

    app.actions.setImportProduction(await addProduction(app, { days: [] }));

    expect(await app.actions.readImportFile({ mode: 'basic' })).toBe(true);
  });
});

test('adds days by hand without recording a revision', async () => {
  const app = await createImportApp();
  await app.actions.startImport(app.productionId);
  app.actions.startManualImport();
  app.actions.addImportDay({ date: '2027-06-07', dayNumber: 1 });

  await app.actions.confirmImport();

  expect(app.getDayEvents()).toMatchObject([{ title: 'Harbour Lights – Day 1', allDay: true }]);
  expect(app.getProduction(app.productionId).revisions).toEqual([]);
});
