// Compiles the release entry to Hermes bytecode for both phone platforms, and fails if it includes a dev/ module.
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo, withTemporaryDirectory } from './buildTools';

const PLATFORMS = ['android', 'ios'];
const PROJECT_DIRECTORY = path.dirname(__dirname);

/** Returns the path of each module in the exported bundle, in the form `/src/domain/time.js`. */
function listModulePaths(outputDirectory, platform) {
  const [sourceMapPath] = globSync(`_expo/static/js/${platform}/*.hbc.map`, { cwd: outputDirectory });
  return JSON.parse(readFileSync(path.join(outputDirectory, sourceMapPath), 'utf8')).sources;
}

function validateModulePaths(modulePaths, platform) {
  if (!modulePaths.includes('/App.js')) {
    throw new Error(`The ${platform} source map does not list /App.js, so its paths cannot be checked`);
  }
  const devModulePaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
  if (devModulePaths.length > 0) {
    throw new Error(`The ${platform} release bundle includes ${devModulePaths.join(', ')}`);
  }
}

withTemporaryDirectory((outputDirectory) => {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory], PROJECT_DIRECTORY);
  for (const platform of PLATFORMS) {
    const modulePaths = listModulePaths(outputDirectory, platform);
    validateModulePaths(modulePaths, platform);
    console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
  }
});
