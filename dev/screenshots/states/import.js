import { readFileSync } from 'node:fs';
import { kebabCase } from 'es-toolkit';
import { addProduction, chooseFile, startReading } from '../../../e2e/support/steps';
import { loadSampleFile } from '../../testing/seedApp';
import { openProduction } from '../seedSteps';

const SUBSCRIBED = { subscription: { advancedUsed: 2 } };
const UNREADABLE_FIXTURES = ['not-a-pdf', 'truncated', 'encrypted', 'too-many-pages'];
const SERVER_FAILURES = ['timeout', 'scan_too_long', 'server_busy', 'server_error'];

function loadFixture(name) {
  return { name: 'Schedule v3.pdf', bytes: new Uint8Array(readFileSync(`fixtures/unreadable/${name}.pdf`)) };
}

async function openImport(app, file = 'harbour-pink', seed = SUBSCRIBED) {
  await openProduction(app, ['harbour-white'], seed);
  await chooseFile(app, file);
}

async function readUntil(app, file, text) {
  await openImport(app, file);
  await app.pressControl('Read schedule');
  await app.waitForText(text);
}

async function failAdvancedRead(app, failure) {
  await openImport(app);
  app.fakeApi.setFailure(failure);
  await startReading(app, 'Advanced');
  await app.getControl(/^(Read with Basic|Choose another PDF)$/).waitFor();
}

async function receiveSample(app, sampleId) {
  await app.launchWithSeed({ productions: [{ name: app.productionName, files: ['harbour-white'] }] });
  await app.services.documents.sendIncomingPdf(await loadSampleFile(sampleId));
  await app.waitForText('Which production is it for?');
}

export const states = {
  async 'no-file'(app) {
    await app.launchWithSeed();
    await addProduction(app, app.productionName);
    await app.pressControl('Cancel');
    await app.getControl('Choose PDF').waitFor();
  },
  'file-chosen': (app) => openImport(app),
  async 'advanced-selected'(app) {
    await openImport(app);
    await app.pressControl(/^Advanced/, 'radio');
  },
  'advanced-locked': (app) => openImport(app, 'harbour-pink', {}),
  async 'advanced-offline'(app) {
    await openImport(app);
    await app.services.network.setOnline(false);
  },
  'advanced-used-up': (app) => openImport(app, 'harbour-pink', { subscription: { advancedUsed: 10 } }),
  async 'allowance-used'(app) {
    await openImport(app);
    app.fakeApi.setAdvancedUsed(10);
    await startReading(app, 'Advanced');
    await app.waitForText('No Advanced extractions left');
  },
  async reading(app) {
    await openImport(app);
    await app.page.evaluate(() => {
      globalThis.callslateDev.services.pdfText.readPages = (bytes, { onPage }) =>
        new Promise(() => onPage({ pageNumber: 5, width: 595, height: 842, items: [] }, 12));
    });
    await app.pressControl('Read schedule');
    await app.waitForText('Reading page 5 of 12');
  },
  async uploading(app) {
    await openImport(app);
    await app.suspendMethod('api', 'extractSchedule');
    await startReading(app, 'Advanced');
    await app.waitForText('Sending the PDF');
  },
  'already-imported': (app) => readUntil(app, 'harbour-white', 'Already imported'),
  scan: (app) => readUntil(app, 'scan', 'This looks like a scan'),
  'day-out-of-days': (app) => readUntil(app, 'day-out-of-days', 'This is a Day Out of Days'),
  'no-days': (app) => readUntil(app, loadFixture('no-days'), 'No shoot days found'),
  'too-large': async (app) => openImport(app, { ...(await loadSampleFile('harbour-pink')), size: 31_000_000 }),
  ...Object.fromEntries(UNREADABLE_FIXTURES.map((name) => [name, (app) => openImport(app, loadFixture(name))])),
  ...Object.fromEntries(
    SERVER_FAILURES.map((failure) => [kebabCase(failure), (app) => failAdvancedRead(app, failure)]),
  ),
  'incoming-matched': (app) => receiveSample(app, 'harbour-call-sheet'),
  async 'incoming-choice'(app) {
    await receiveSample(app, 'spring-trainers');
    await app.pressControl(/^(Change|Choose) production$/);
  },
};
