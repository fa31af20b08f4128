// Seeds that the states of several screens share. `app` is a `ScreenshotDriver`.
import { confirmPreview, readFile } from '../../e2e/support/steps';
import { createWeekdays } from '../testing/scheduleDays';
import { createScheduleFile } from '../testing/seedApp';
import { setSceneNumbers } from '../testing/setSceneNumbers';

export function createFile({ unitBase }, dayCount, colour) {
  return createScheduleFile({ colour, days: createWeekdays(dayCount, { unitBase }) });
}

/** Opens the detail screen of a production that has imported `files`. `seed` is that of `launchWithSeed`. */
export async function openProduction(app, files = [], seed = {}) {
  await app.launchWithSeed({ productions: [{ name: app.productionName, files }], ...seed });
  await app.pressControl(new RegExp(`^${app.productionName}`));
  await app.getControl('Days', 'tab').waitFor();
}

/** Opens the Review screen of three days that Advanced has read. */
export async function openAdvancedReview(app) {
  await openProduction(app, [], { subscription: {} });
  await readFile(app, createFile(app, 3), 'Advanced');
}

/** Opens the Changes screen of a revision that moves, adds and drops scenes. */
export async function openSceneChanges(app) {
  setSceneNumbers(app.fakeApi, [['12', '14'], ['20', '21'], ['31']]);
  await openAdvancedReview(app);
  await confirmPreview(app);
  setSceneNumbers(app.fakeApi, [['12'], ['20', '22', '22A'], ['14', '31']]);
  await readFile(app, createFile(app, 3, 'blue'), 'Advanced');
}
