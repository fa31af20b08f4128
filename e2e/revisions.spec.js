import { expect } from '@playwright/test';
import { createScheduleFile } from '../dev/testing/seedApp';
import { getPanelEvents } from './support/steps';
import { test } from './support/test';

const WHITE_DATES = ['2027-06-07', '2027-06-08', '2027-06-09', '2027-06-11', '2027-06-12'];
const BLUE_DATES = ['2027-06-07', '2027-06-08', '2027-06-10', '2027-06-11'];

const createDays = (dates, unitCall = '07:00') =>
  dates.map((date, index) => ({ date, dayNumber: index + 1, unitCall, wrap: '18:00', unitBase: 'Mill Road' }));
const getDayEvents = (app) => getPanelEvents(app, 'Harbour Lights – Day');

async function readBlueRevision(app, days) {
  await app.queueFile(createScheduleFile({ colour: 'blue', days }));
  await app.pressControl('Import revision');
  await app.pressControl('Read schedule');
  await app.getControl('Changes', 'heading').waitFor();
  await app.checkAccessibility();
}

async function editFirstUnitCall(app, time) {
  await app.pressControl(/Day 1\b/);
  await app.pressControl(/^Edit/);
  await app.pressControl(/^Unit call: /);
  await app.fillField('Unit call value', time);
  await app.pressControl('Done');
  await app.pressControl(/^Save/);
  await app.getControl(/^Edit/).waitFor();
  await app.pressControl('Back');
}

test.beforeEach(async ({ app }) => {
  await app.launchWithSeed({ productions: [{ files: [createScheduleFile({ days: createDays(WHITE_DATES) })] }] });
  await app.pressControl(/^Harbour Lights/);
});

test('a revision moves day 3 and drops day 5', async ({ app }) => {
  await readBlueRevision(app, createDays(BLUE_DATES));
  await expect(app.getText('1 moved')).toBeVisible();
  await expect(app.getText('1 removed')).toBeVisible();

  await app.pressControl('Confirm 2 changes');
  await app.pressControl('Change log', 'tab');

  await expect(getDayEvents(app)).toHaveText([/Mon 7 Jun/, /Tue 8 Jun/, /Day 3.*Thu 10 Jun/, /Day 4.*Fri 11 Jun/]);
  await expect(app.getText('Day 3 moved')).toBeVisible();
  await expect(app.getText('Day 5 removed')).toBeVisible();
});

test('undo restores the events from before a revision', async ({ app }) => {
  await readBlueRevision(app, createDays(BLUE_DATES));
  await app.pressControl('Confirm 2 changes');
  await app.pressControl('Change log', 'tab');

  await app.pressControl('Undo this revision');
  await app.pressControl('Undo revision');

  await expect(getDayEvents(app)).toHaveText([/Mon 7/, /Tue 8/, /Day 3.*Wed 9/, /Fri 11/, /Day 5.*Sat 12/]);
});

test('a revision that makes an edited call earlier waits for the user’s choice', async ({ app }) => {
  await editFirstUnitCall(app, '07:30');
  await readBlueRevision(app, createDays(WHITE_DATES, '06:00'));
  await expect(app.getControl('1 choice to make')).toBeDisabled();

  await app.pressControl('Keep mine, 07:30', 'radio');
  await app.pressControl(/^Confirm/);

  await expect(getDayEvents(app)).toHaveText([/07:30–18:00/, /06:00–/, /06:00–/, /06:00–/, /06:00–/]);
});
