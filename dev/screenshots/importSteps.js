// Steps that the states of several screens share.
import { range } from 'es-toolkit';
import { addDaysToIsoDate } from '../../src/domain/dates';
import { createScheduleFile } from '../testing/seedApp';

const FIRST_MONDAY = '2027-06-07';
const SHOOT_DAYS_PER_WEEK = 5;

/** Returns `dayCount` weekdays of shooting, starting `skippedCount` weekdays after Monday 7 June. */
export function createDays(app, dayCount, skippedCount = 0) {
  return range(skippedCount, skippedCount + dayCount).map((weekdayIndex, index) => ({
    date: addDaysToIsoDate(FIRST_MONDAY, weekdayIndex + 2 * Math.floor(weekdayIndex / SHOOT_DAYS_PER_WEEK)),
    dayNumber: index + 1,
    unitCall: '07:00',
    wrap: '18:00',
    unitBase: app.unitBase,
    departmentCalls: { Camera: '06:30' },
  }));
}

export function createFile(app, dayCount) {
  return createScheduleFile({ days: createDays(app, dayCount) });
}

/** Opens the detail screen of a production that has imported `files`. `seed` is that of `launchWithSeed`. */
export async function openProduction(app, files = [], seed = {}) {
  await app.launchWithSeed({ productions: [{ name: app.productionName, files }], ...seed });
  await app.pressControl(new RegExp(`^${app.productionName}`));
  await app.getControl('Days', 'tab').waitFor();
}

export async function chooseFile(app, file) {
  await app.queueFile(file);
  await app.pressControl(/^Import (schedule|revision)$/);
  await app.getControl('Change file').waitFor();
}

export async function readFile(app, file) {
  await chooseFile(app, file);
  await app.pressControl('Read schedule');
  await app.getControl(/^(Review|Changes)$/, 'heading').waitFor();
}

export async function startAdvancedRead(app) {
  await app.pressControl(/^Advanced/, 'radio');
  await app.pressControl('Read schedule');
}

export async function pickValue(app, label, value) {
  await app.pressControl(new RegExp(`^${label}: `));
  await app.fillField(`${label} value`, value);
  await app.pressControl('Done');
}
