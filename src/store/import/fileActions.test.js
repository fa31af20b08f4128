import { addProduction, interceptCall } from '../../../dev/testing/createTestApp';
import { createBlueFile, createImportApp, createWhiteFile } from '../../../dev/testing/importFlow';
import { MAX_FILE_BYTES } from '../../constants/limits';

describe('pickImportFile', () => {
  test('gives the page count', async () => {
    const app = await createImportApp();

    await app.pickFile(await createWhiteFile());

    expect(app.getSession()).toMatchObject({
      status: 'idle',
      error: null,
      file: { name: 'Schedule.pdf', pageCount: 1 },
    });
  });

  test('refuses an oversized file', async () => {
    const app = await createImportApp();

    await app.pickFile({ ...(await createWhiteFile()), size: MAX_FILE_BYTES + 1 });

    expect(app.getSession().error).toEqual({ code: 'file_too_large' });
  });

  test('does not read an oversized file', async () => {
    const app = await createImportApp();
    const readBytes = jest.spyOn(app.documents, 'readBytes');

    await app.pickFile({ ...(await createWhiteFile()), size: MAX_FILE_BYTES + 1 });

    expect(readBytes).not.toHaveBeenCalled();
  });

  test('refuses a file that is not a PDF', async () => {
    const app = await createImportApp();

    await app.pickFile({ name: 'Notes.pdf', bytes: new TextEncoder().encode('Day 1') });

    expect(app.getSession().error).toEqual({ code: 'not_pdf' });
  });

  test('keeps the file when the picker is cancelled', async () => {
    const app = await createImportApp();
    await app.pickFile(await createWhiteFile());

    await app.actions.pickImportFile();

    expect(await app.actions.readImportFile({ mode: 'basic' })).toBe(true);
  });

  test('removes the previous copy and its reading when the file is changed', async () => {
    const app = await createImportApp();
    await app.readFile(await createWhiteFile());
    app.documents.queueFile({ ...(await createBlueFile()), name: 'Blue.pdf' });

    await app.actions.pickImportFile();
    await app.actions.readImportFile({ mode: 'basic' });

    expect(app.documents.getCopies()).toMatchObject([{ name: 'Blue.pdf' }]);
    expect(app.getSession().preview.days).toHaveLength(2);
  });

  test('opens one picker on a double tap', async () => {
    const app = await createImportApp();
    const pickPdf = jest.spyOn(app.documents, 'pickPdf');
    await app.actions.startImport(app.productionId);

    await Promise.all([app.actions.pickImportFile(), app.actions.pickImportFile()]);

    expect(pickPdf).toHaveBeenCalledTimes(1);
  });

  test('removes a copy that arrives after the import was discarded', async () => {
    const app = await createImportApp();
    interceptCall(app.documents, 'pickPdf', 1, app.actions.discardImport);

    await app.pickFile(await createWhiteFile());

    expect(app.documents.getCopies()).toEqual([]);
  });
});

describe('discardImport', () => {
  let app, storedEntries;

  beforeEach(async () => {
    app = await createImportApp();
    await app.importFile(await createWhiteFile());
    storedEntries = app.asyncStorage.getEntries();
    app.calendar.clearWriteLog();
    await app.readFile(await createBlueFile());
    await app.actions.discardImport();
  });

  test('ends the session', () => {
    expect(app.getSession()).toBeNull();
  });

  test('stores nothing', () => {
    expect(app.asyncStorage.getEntries()).toEqual(storedEntries);
  });

  test('writes no event', () => {
    expect(app.calendar.getWriteLog()).toEqual([]);
  });

  test('removes the cached copy', () => {
    expect(app.documents.getCopies()).toEqual([]);
  });
});

describe('receiveImportFile', () => {
  const receiveFile = (app, file) => app.actions.receiveImportFile(app.documents.sendIncomingPdf(file));

  test('preselects the production whose dates fit', async () => {
    const app = await createImportApp();
    await app.importFile(await createWhiteFile());
    await addProduction(app, { days: [{ date: '2027-09-06' }] });

    await receiveFile(app, await createBlueFile());

    expect(app.getSession()).toMatchObject({ productionId: app.productionId, status: 'idle' });
  });

  test('preselects nothing when no dates fit', async () => {
    const app = await createImportApp();

    await receiveFile(app, await createWhiteFile());

    expect(app.getSession()).toMatchObject({ productionId: null, error: null });
  });

  test('reads the PDF once', async () => {
    const app = await createImportApp();
    const readPages = jest.spyOn(app.pdfText, 'readPages');
    await receiveFile(app, await createWhiteFile());
    app.actions.setImportProduction(app.productionId);

    expect(await app.actions.readImportFile({ mode: 'basic' })).toBe(true);
    expect(readPages).toHaveBeenCalledTimes(1);
  });

  test('reports a file that cannot be copied', async () => {
    const app = await createImportApp();

    await receiveFile(app, { name: 'Gone.pdf', bytes: null });

    expect(app.getSession()).toMatchObject({ file: null, error: { code: 'file_unreadable' } });
  });

  test('keeps only the later of two files that arrive together', async () => {
    const app = await createImportApp();
    const files = [await createWhiteFile(), { ...(await createBlueFile()), name: 'Blue.pdf' }];

    await Promise.all(files.map((file) => receiveFile(app, file)));

    expect(app.documents.getCopies()).toMatchObject([{ name: 'Blue.pdf' }]);
  });
});
