import { delay } from 'es-toolkit';
import { interceptCall } from '../../../dev/testing/createTestApp';
import { createImportApp, createWhiteFile } from '../../../dev/testing/importFlow';
import { createPdf } from '../../../dev/pdf/createPdf';

async function createSubscribedApp() {
  const app = await createImportApp();
  await app.actions.purchasePlan('monthly');
  return app;
}

const readWhiteFile = async (app) => app.readFile(await createWhiteFile(), 'advanced');
const countUploads = (app) => app.fakeApi.requests.filter(({ url }) => url === '/v1/extract').length;

function createScanPage(lines) {
  const items = lines.flatMap((line, lineIndex) =>
    Array.from(line.matchAll(/\S+/g), ({ 0: text, index }) => {
      const box = { x: 50 + index * 6, y: 80 + lineIndex * 20, width: text.length * 6 + 3, height: 12 };
      return { text, ...box, angle: 0, confidence: 0.95 };
    }),
  );
  return { pageNumber: 1, width: 595, height: 842, isScan: true, items };
}

test('adds the scenes that the server found', async () => {
  const app = await createSubscribedApp();

  await readWhiteFile(app);

  expect(app.getSession().preview.days[0].scenes).toMatchObject([{ number: '12' }, { number: '14' }]);
});

test('refuses a damaged PDF without uploading it', async () => {
  const app = await createSubscribedApp();
  const bytes = Buffer.from((await createWhiteFile()).bytes);
  const contentEndIndex = bytes.indexOf('endstream');

  await app.readFile(
    { name: 'Damaged.pdf', bytes: bytes.fill(0, contentEndIndex - 200, contentEndIndex - 100) },
    'advanced',
  );

  expect([app.getSession().error?.code, countUploads(app)]).toEqual(['corrupt_pdf', 0]);
});

test('runs Basic on the recognised words of a scan', async () => {
  const app = await createSubscribedApp();
  const scanPage = createScanPage(['Shooting Schedule', 'Day 1 - Mon 7 Jun 2027', 'Unit Call: 08:00', 'Camera 07:15']);
  app.fakeApi.setExtractResponse({ days: [], scanPages: [scanPage] });

  await app.readFile({ name: 'Scan.pdf', bytes: await createPdf([[]]) }, 'advanced');

  expect(app.getSession().preview.days).toMatchObject([{ date: '2027-06-07', myCall: '07:15' }]);
});

test('uses the days of Basic when the server finds none', async () => {
  const app = await createSubscribedApp();
  app.fakeApi.setFailure('no_days_found');

  await readWhiteFile(app);

  expect(app.getSession().preview.days).toHaveLength(3);
});

test('reports offline before a missing subscription', async () => {
  const app = await createImportApp();
  app.network.setOnline(false);

  await readWhiteFile(app);

  expect(app.getSession().error).toEqual({ code: 'offline' });
});

test('requires a subscription', async () => {
  const app = await createImportApp();

  await readWhiteFile(app);

  expect(app.getSession().error).toEqual({ code: 'subscription_required' });
});

test('uploads nothing without a subscription', async () => {
  const app = await createImportApp();

  await readWhiteFile(app);

  expect(countUploads(app)).toBe(0);
});

test('gives the reset date when the allowance is used up', async () => {
  const app = await createSubscribedApp();
  app.fakeApi.setAdvancedUsed(10);

  await readWhiteFile(app);

  expect(app.getSession().error).toEqual({ code: 'allowance_used', resetDate: '2027-07-01' });
});

test('notices an allowance that was reset since it was cached', async () => {
  const app = await createSubscribedApp();
  app.fakeApi.setAdvancedUsed(10);
  await app.actions.refreshEntitlement();
  app.fakeApi.setAdvancedUsed(0);

  expect(await readWhiteFile(app)).toBe(true);
});

describe.each(['offline', 'timeout', 'server_busy', 'server_error'])('an upload that fails with %s', (code) => {
  let app;

  beforeEach(async () => {
    app = await createSubscribedApp();
    app.fakeApi.setFailure(code);
    await readWhiteFile(app);
  });

  test('reports the code', () => {
    expect(app.getSession().error).toEqual({ code });
  });

  test('can be retried with the same file', async () => {
    app.fakeApi.setFailure(null);

    expect(await app.actions.readImportFile({ mode: 'advanced' })).toBe(true);
  });
});

test('refetches the entitlement after an extraction', async () => {
  const app = await createSubscribedApp();

  await readWhiteFile(app);
  await delay(0);

  expect(app.getState().entitlement.advancedUsed).toBe(1);
});

test('refetches the entitlement after an abort', async () => {
  const app = await createSubscribedApp();
  app.fakeApi.setAdvancedUsed(4);
  interceptCall(app.api, 'extractSchedule', 1, app.actions.cancelReading);

  await readWhiteFile(app);
  await delay(0);

  expect(app.getState().entitlement.advancedUsed).toBe(4);
});

test('does not upload again after going back from the preview', async () => {
  const app = await createSubscribedApp();
  await readWhiteFile(app);
  app.actions.closeImportPreview();

  expect(await app.actions.readImportFile({ mode: 'advanced' })).toBe(true);
  expect(countUploads(app)).toBe(1);
});
