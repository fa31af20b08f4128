import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** app.config.js requires a server address in a production build. These builds never connect to it. */
const PLACEHOLDER_API_URL = 'https://api.callslate.invalid';

/** Runs the Expo CLI in `projectDirectory`, and throws when it fails. */
export function runExpo(cliArguments, projectDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { CALLSLATE_API_URL: PLACEHOLDER_API_URL, ...process.env },
    stdio: 'inherit',
  });
}

/** Returns the result of `callback(directory)` for a new temporary directory, which is then removed. */
export function withTemporaryDirectory(callback) {
  const directory = mkdtempSync(path.join(tmpdir(), 'callslate-'));
  try {
    return callback(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
