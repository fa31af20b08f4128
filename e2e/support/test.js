import { test as baseTest, expect } from '@playwright/test';
import { AppDriver, loadDevEntry } from './AppDriver';

/** Chromium logs every 4xx and 5xx response, including the refusals that the app handles. */
function isRefusedExtraction(message) {
  return message.text().includes('responded with a status of') && message.location().url.endsWith('/v1/extract');
}

/** Provides `app`, open on a fresh install. A console error or an uncaught exception fails the test. */
export const test = baseTest.extend({
  consoleErrors: [
    async ({ page }, provide) => {
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !isRefusedExtraction(message)) errors.push(message.text());
      });
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  async app({ page }, provide) {
    const app = new AppDriver(page);
    await loadDevEntry(page);
    await app.installApp();
    await provide(app);
    await app.checkAccessibility();
  },
});
