import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo, withTemporaryDirectory } from '../buildTools';
import { runProcess } from '../runProcess';

const BINARY_PATHS = { darwin: 'osx-bin/hermes', linux: 'linux64-bin/hermes' };

/** Matches `"Peak RSS": 4354048` in the output of -gc-print-stats. */
const PEAK_MEMORY_PATTERN = /"Peak RSS": (\d+)/;

/** Returns the bytecode of a production Metro bundle of `entryPath`, a module that calls runMain (runtime.js). */
export function createHermesBundle(entryPath) {
  return withTemporaryDirectory((directory) => {
    const sourcePath = path.join(directory, 'bundle.js');
    const bytecodePath = path.join(directory, 'bundle.hbc');
    const buildOptions = ['--platform', 'android', '--dev', 'false', '--minify', 'false'];
    runExpo(['export:embed', ...buildOptions, '--entry-file', entryPath, '--bundle-output', sourcePath], __dirname);
    runHermesCli(['-O', '-emit-binary', '-out', bytecodePath, sourcePath]);
    return readFileSync(bytecodePath);
  });
}

/** Runs `bundle` on the Hermes VM and returns `{ result, peakMemoryBytes }`. `input` and `result` travel as JSON. */
export function runOnHermes(bundle, input) {
  return withTemporaryDirectory((directory) => {
    const bytecodePath = path.join(directory, 'bundle.hbc');
    // The VM cannot read files, but it exposes the bytes that follow the bytecode as its epilogue.
    writeFileSync(bytecodePath, Buffer.concat([bundle, Buffer.from(JSON.stringify(input), 'utf16le')]));
    const { stdout, stderr } = runHermesCli(['-Xmicrotask-queue', '-gc-print-stats', bytecodePath]);
    const lastLine = stdout.trim().split('\n').at(-1);
    if (!lastLine.startsWith('{')) {
      throw new Error(`The bundle ended without a result. Its output:\n${stdout}`);
    }
    return { result: JSON.parse(lastLine).result, peakMemoryBytes: Number(PEAK_MEMORY_PATTERN.exec(stderr)[1]) };
  });
}

function runHermesCli(cliArguments) {
  const binaryPath = require.resolve(`hermes-engine-cli/${BINARY_PATHS[process.platform]}`);
  return runProcess([binaryPath, '-w', ...cliArguments]);
}
