import { defineConfig } from '@playwright/test';
import { createBrowserConfig } from './e2e/support/browserConfig';

// The flows have their own ports and database, so they can run beside `npm run dev`.
const METRO_PORT = 8091;
const SERVER_PORT = 8090;

/** Returns a database of its own on the PostgreSQL server of DATABASE_URL. The development server creates it. */
function getDatabaseUrl() {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432');
  databaseUrl.pathname = '/callslate_browser_test';
  return databaseUrl.href;
}

const env = { EXPO_PUBLIC_SERVER_PORT: String(SERVER_PORT), DATABASE_URL: getDatabaseUrl() };

export default defineConfig(createBrowserConfig({ port: METRO_PORT, env }), {
  testDir: 'e2e',
  outputDir: 'test-results/e2e',
  // Wide enough for the panel that shows the calendar stand-in.
  use: { viewport: { width: 1000, height: 900 }, screenshot: 'only-on-failure' },
  webServer: [{ name: 'Server', command: 'npm run dev:server', port: SERVER_PORT, env }],
});
