import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH`);
  }
  return executablePath;
}

/** Returns the Playwright settings that drive the dev entry on `port`. `metroOptions` extend its `webServer` entry. */
export function createBrowserConfig({ port, ...metroOptions }) {
  const baseURL = `http://localhost:${port}`;
  return {
    globalSetup: path.join(__dirname, 'buildBundle.js'),
    fullyParallel: true,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
      baseURL,
      launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
      actionTimeout: 20_000,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      contextOptions: { reducedMotion: 'reduce' },
    },
    webServer: [
      {
        name: 'Metro',
        command: `npx expo start dev --localhost --port ${port}`,
        cwd: ROOT_DIRECTORY,
        url: `${baseURL}/status`,
        ...metroOptions,
      },
    ],
  };
}
