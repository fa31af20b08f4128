import { expect } from '@playwright/test';
import { FIVE_DAYS, REVISED_DAYS } from '../dev/testing/scheduleDays';
import { createScheduleFile } from '../dev/testing/seedApp';
import { confirmPreview, editDayTime, getPanelEvents, readFile } from './support/steps';
import { test } from './support/test';

const EARLIER_DAYS = FIVE_DAYS.map((day) => ({ ...day, departmentCalls: { Camera: '06:00' } }));

const getDayEvents = (app) => getPanelEvents(app, 'Harbour Lights – Day');
const readBlueRevision = (app, days) => readFile(app, createScheduleFile({ colour: 'blue', days }));

test.beforeEach(async ({ app }) => {
  await app.launchWithSeed({ productions: [{ files: [createScheduleFile({ days: FIVE_DAYS })] }] });
  await app.pressControl(/^Harbour Lights/);
});

test('acceptance 6: a revision moves day 3 and drops day 5', async ({ app }) => {
  await readBlueRevision(app, REVISED_DAYS);
  await expect(app.getText('1 moved')).toBeVisible();
  await expect(app.getText('1 removed')).toBeVisible();

  await app.pressControl('Confirm 2 changes');
  await app.pressControl('Change log', 'tab');

  await expect(getDayEvents(app)).toHaveText([/Mon 7 Jun/, /Tue 8 Jun/, /Day 3.*Thu 10 Jun/, /Day 4.*Fri 11 Jun/]);
  await expect(app.getText('Day 3 moved')).toBeVisible();
  await expect(app.getText('Day 5 removed')).toBeVisible();
});

test('undo restores the events from before a revision', async ({ app }) => {
  await readBlueRevision(app, REVISED_DAYS);
  await confirmPreview(app);
  await app.pressControl('Change log', 'tab');

  await app.pressControl('Undo this revision');
  await app.pressControl('Undo revision');

  await expect(getDayEvents(app)).toHaveText([/Mon 7/, /Tue 8/, /Day 3.*Wed 9/, /Fri 11/, /Day 5.*Sat 12/]);
});

test('a revision that makes an edited call earlier waits for the user’s choice', async ({ app }) => {
  await editDayTime(app, 1, 'Your call', '07:30');
  await readBlueRevision(app, EARLIER_DAYS);
  await expect(app.getControl('1 choice to make')).toBeDisabled();

  await app.pressControl('Keep mine, 07:30', 'radio');
  await confirmPreview(app);

  await expect(getDayEvents(app)).toHaveText([/07:30–18:00/, /06:00–/, /06:00–/, /06:00–/, /06:00–/]);
});
