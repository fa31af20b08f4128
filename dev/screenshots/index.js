// Captures each state of states/*.js, for each project of playwright.config.js, into screenshots/.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { kebabCase, pick } from 'es-toolkit';
import { loadDevEntry } from '../../e2e/support/AppDriver';
import { test as browserTest } from '../../e2e/support/test';
import { suppressResizeEvents } from './pageScripts';
import { ScreenshotDriver } from './ScreenshotDriver';

const STATES_DIRECTORY = path.join(__dirname, 'states');
const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
const CONTEXT_OPTION_NAMES = ['baseURL', 'deviceScaleFactor', 'locale', 'timezoneId', 'viewport'];

const test = browserTest.extend({
  // Loading the bundle takes longer than any state, so a worker loads it once and reinstalls the app for each state.
  workerPage: [
    async ({ browser }, provide, { project }) => {
      const { contextOptions, safeAreaInsets } = project.use;
      const context = await browser.newContext({ ...contextOptions, ...pick(project.use, CONTEXT_OPTION_NAMES) });
      const page = await context.newPage();
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      await page.addInitScript(suppressResizeEvents);
      await loadDevEntry(page);
      await provide(page);
    },
    { scope: 'worker' },
  ],

  async page({ workerPage }, provide) {
    await provide(workerPage);
    await workerPage.unrouteAll({ behavior: 'ignoreErrors' });
  },

  async app({ page, consoleErrors }, provide, { project }) {
    const { fontScale = 1, hasLongText = false } = project.use;
    const app = new ScreenshotDriver(page, { consoleErrors, fontScale, hasLongText });
    await app.installApp();
    await provide(app);
  },
});

for (const fileName of readdirSync(STATES_DIRECTORY)) {
  const { states } = require(path.join(STATES_DIRECTORY, fileName));
  for (const [stateName, showState] of Object.entries(states)) {
    const name = `${kebabCase(path.parse(fileName).name)}-${stateName}`;

    test(name, async ({ app }, { project }) => {
      const getPath = (...segments) => path.join(OUTPUT_DIRECTORY, ...segments, `${name}.png`);
      await showState(app);
      await app.captureScreen(getPath(`${project.name}-light`));
      await app.captureFullHeight(getPath(`${project.name}-light`, 'full'));
      if (project.use.hasDarkVariant) {
        await app.page.emulateMedia({ colorScheme: 'dark' });
        await app.captureScreen(getPath(`${project.name}-dark`));
        await app.page.emulateMedia({ colorScheme: 'light' });
      }
    });
  }
}
