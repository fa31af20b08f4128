import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo, withTemporaryDirectory } from '../buildTools';

const BINARY_PATHS = { darwin: 'osx-bin/hermes', linux: 'linux64-bin/hermes', win32: 'win64-bin/hermes.exe' };
const RUN_TIMEOUT_MS = 10 * 60_000;

/** Returns the source of a production Metro bundle of `entryPath`, a module that calls runMain (runtime.js). */
export function createHermesBundle(entryPath) {
  return withTemporaryDirectory((directory) => {
    const bundlePath = path.join(directory, 'bundle.js');
    const buildOptions = ['--platform', 'android', '--dev', 'false', '--minify', 'false'];
    runExpo(['export:embed', ...buildOptions, '--entry-file', entryPath, '--bundle-output', bundlePath], __dirname);
    return readFileSync(bundlePath, 'utf8');
  });
}

/** Runs `bundle` on the Hermes VM and returns its result for `input`. Both must be serialisable as JSON. */
export function runOnHermes(bundle, input) {
  return withTemporaryDirectory((directory) => {
    const scriptPath = path.join(directory, 'script.js');
    writeFileSync(scriptPath, `globalThis.hermesInput = ${JSON.stringify(input)};\n${bundle}`);
    const binaryPath = require.resolve(`hermes-engine-cli/${BINARY_PATHS[process.platform]}`);
    const output = execFileSync(binaryPath, ['-w', '-Xmicrotask-queue', scriptPath], {
      encoding: 'utf8',
      maxBuffer: Infinity,
      timeout: RUN_TIMEOUT_MS,
    });
    const lastLine = output.trim().split('\n').at(-1);
    if (!lastLine.startsWith('{')) {
      throw new Error(`The bundle ended without a result. Its output:\n${output}`);
    }
    return JSON.parse(lastLine).result;
  });
}
