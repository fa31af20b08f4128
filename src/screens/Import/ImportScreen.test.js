import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createPdf } from '../../../dev/pdf/createPdf';
import { chooseFile, openImport, openProduction, readWithAdvanced, sendSample } from '../../../dev/testing/importSteps';
import { pressControl, runOutsideApp } from '../../../dev/testing/renderApp';
import { FIVE_DAYS } from '../../../dev/testing/scheduleDays';
import { createScheduleFile } from '../../../dev/testing/seedApp';

const SUBSCRIBED = { seed: { subscription: {} } };
const createFile = () => createScheduleFile({ days: FIVE_DAYS });
const createScanFile = async () => ({ name: 'Scan.pdf', bytes: await createPdf([[]]) });
const loadUnreadableFile = (name) => ({ name, bytes: new Uint8Array(readFileSync(`fixtures/unreadable/${name}`)) });

async function importSameFileAgain(options) {
  const services = await openProduction(options);
  services.calendar.clearWriteLog();
  await chooseFile(services, createFile());
  await pressControl('Read schedule');
  return services;
}

async function openImportOffline() {
  const services = await openImport(createFile(), SUBSCRIBED);
  await runOutsideApp(() => services.network.setOnline(false));
}

test('acceptance 7: an identical file is "Already imported"', async () => {
  await importSameFileAgain();

  expect(await screen.findByText('Already imported')).toBeOnTheScreen();
});

test('acceptance 7: an identical file writes nothing to the calendar', async () => {
  const services = await importSameFileAgain();
  await screen.findByText('Already imported');

  expect(services.calendar.getWriteLog()).toEqual([]);
});

test('acceptance 9: with no extractions left, Advanced is disabled and shows the reset date', async () => {
  await openImport(createFile(), { seed: { subscription: { advancedUsed: 10 } } });

  expect(screen.getByRole('radio', { name: /Resets on Thu 1 Jul/ })).toBeDisabled();
});

test('acceptance 10: offline, Advanced says "Needs a connection"', async () => {
  await openImportOffline();

  expect(screen.getByRole('radio', { name: /Needs a connection/ })).toBeDisabled();
});

test('acceptance 10: offline, Basic still reads the schedule', async () => {
  await openImportOffline();

  await pressControl('Read schedule');

  expect(await screen.findByText('5 shoot days found')).toBeOnTheScreen();
});

test.each([
  ['not-a-pdf.pdf', 'This isn’t a PDF'],
  ['truncated.pdf', 'This PDF is damaged'],
  ['encrypted.pdf', 'This PDF needs a password'],
  ['too-many-pages.pdf', 'This PDF has over 60 pages'],
])('choosing %s says "%s"', async (fileName, expectedTitle) => {
  await openImport(loadUnreadableFile(fileName));

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a file over the size limit has its own message', async () => {
  await openImport({ ...(await createFile()), size: 21 * 1024 * 1024 });

  expect(screen.getByText('This file is over 20 MB')).toBeOnTheScreen();
});

test('a PDF with no dated day offers to add days by hand', async () => {
  await openImport(loadUnreadableFile('no-days.pdf'));
  await pressControl('Read schedule');
  await pressControl('Add days by hand');

  await pressControl('Add day');

  expect(screen.getByText('1 shoot day added')).toBeOnTheScreen();
});

test('"Try Advanced" reads a scan in one tap', async () => {
  await openImport(createScanFile(), SUBSCRIBED);
  await pressControl('Read schedule');

  await pressControl('Try Advanced');

  expect(await screen.findByText('3 shoot days found')).toBeOnTheScreen();
});

test('"Try Advanced" without a subscription reads the scan after a purchase', async () => {
  await openImport(createScanFile());
  await pressControl('Read schedule');
  await pressControl('Try Advanced');

  await pressControl(/^Subscribe/);

  expect(await screen.findByText('3 shoot days found')).toBeOnTheScreen();
});

test('an imported file is read again in the other mode in one tap', async () => {
  await importSameFileAgain(SUBSCRIBED);

  await pressControl('Read again with Advanced');

  expect(await screen.findByRole('heading', { name: 'Changes' })).toBeOnTheScreen();
});

test('Advanced adds scene counts to Review', async () => {
  await openImport(createFile(), SUBSCRIBED);

  await readWithAdvanced();

  expect(await screen.findAllByRole('button', { name: /, \d scenes?$/ })).toHaveLength(3);
});

test.each([
  ['timeout', 'Taking too long, try again'],
  ['offline', 'Try again when you have signal. Basic works offline.'],
  ['allowance_used', 'They reset on Thu 1 Jul. Basic is still unlimited.'],
  ['server_busy', 'Advanced is busy right now'],
  ['server_error', 'Advanced couldn’t finish'],
])('the server outcome %s says "%s"', async (failure, expectedText) => {
  const services = await openImport(createFile(), SUBSCRIBED);
  services.fakeApi.setFailure(failure);

  await readWithAdvanced();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a 402 from the server opens the Paywall', async () => {
  const services = await openImport(createFile(), SUBSCRIBED);
  services.fakeApi.revokeSubscription((await services.storage.load()).profile.installId);

  await readWithAdvanced();

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('a 402 that the entitlement contradicts stops with a message, not a loop through the Paywall', async () => {
  const services = await openImport(createFile(), SUBSCRIBED);
  services.fakeApi.setFailure('subscription_required');

  await readWithAdvanced();

  expect(await screen.findByText('This needs Callslate Pro')).toBeOnTheScreen();
});

test('the chosen file survives a server error', async () => {
  const services = await openImport(createFile(), SUBSCRIBED);
  services.fakeApi.setFailure('server_error');
  await readWithAdvanced();

  await pressControl('Read with Basic');

  expect(await screen.findByText('5 shoot days found')).toBeOnTheScreen();
});

describe('while a read is in progress', () => {
  async function startPendingRead() {
    const services = await openImport(createFile(), SUBSCRIBED);
    services.fakeApi.setFailure('hang');
    await readWithAdvanced();
    return services;
  }

  test('Cancel stops it', async () => {
    await startPendingRead();

    await pressControl('Cancel');

    expect(await screen.findByRole('button', { name: 'Read schedule' })).toBeEnabled();
  });

  test('Back removes the cached PDF', async () => {
    const services = await startPendingRead();

    await pressControl('Back');

    expect(services.documents.getCopies()).toEqual([]);
  });

  test('a PDF from another app replaces it', async () => {
    const services = await startPendingRead();

    await sendSample(services, 'harbour-blue');

    expect(await screen.findByText('Which production is it for?')).toBeOnTheScreen();
  });
});

test('a screen reader announces why a read failed', async () => {
  await openImport(createScanFile());

  await pressControl('Read schedule');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('This looks like a scan; try Advanced');
});

test('leaving the screen removes the cached PDF', async () => {
  const services = await openImport(createFile());

  await pressControl('Back');

  expect(services.documents.getCopies()).toEqual([]);
});
