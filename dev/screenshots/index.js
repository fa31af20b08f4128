// Captures each state of states/*.js, for each project of playwright.config.js, into screenshots/.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { kebabCase } from 'es-toolkit';
import { test as browserTest } from '../../e2e/support/test';
import { ScreenshotDriver } from './ScreenshotDriver';

const STATES_DIRECTORY = path.join(__dirname, 'states');
const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');

const test = browserTest.extend({
  colorSchemes: [['light'], { option: true }],
  fontScale: [1, { option: true }],
  hasLongText: [false, { option: true }],
  safeAreaInsets: [{}, { option: true }],

  async app({ page, consoleErrors, fontScale, hasLongText, safeAreaInsets }, provide) {
    const app = new ScreenshotDriver(page, { consoleErrors, fontScale, hasLongText, safeAreaInsets });
    await app.openApp();
    await provide(app);
  },
});

for (const fileName of readdirSync(STATES_DIRECTORY)) {
  const { states } = require(path.join(STATES_DIRECTORY, fileName));
  for (const [stateName, showState] of Object.entries(states)) {
    const name = `${kebabCase(path.parse(fileName).name)}-${stateName}`;

    test(name, async ({ app, colorSchemes }, { project }) => {
      await showState(app);
      for (const colorScheme of colorSchemes) {
        await app.page.emulateMedia({ colorScheme });
        await app.captureScreen(path.join(OUTPUT_DIRECTORY, `${project.name}-${colorScheme}`), name);
      }
    });
  }
}
