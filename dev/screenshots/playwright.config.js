import { defineConfig } from '@playwright/test';
import { createBrowserConfig } from '../../e2e/support/browserConfig';

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } };

export default defineConfig(createBrowserConfig({ port: 8081, reuseExistingServer: true }), {
  testMatch: 'index.js',
  outputDir: '../../test-results/screenshots',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'phone', use: { ...PHONE, hasDarkVariant: true } },
    { name: 'small', use: { ...SMALL_PHONE, locale: 'en-US', hasLongText: true } },
    { name: 'large-text', use: { ...PHONE, fontScale: 2 } },
  ],
});
