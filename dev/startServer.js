/** Starts the development server, or says how to install its packages. Plain Node runs this file, hence CommonJS. */
const { spawn, spawnSync } = require('node:child_process');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const MISSING_PACKAGES_MESSAGE = `The server did not start, because its Python packages are missing. Install them with:

  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt

The app works without the server, apart from Advanced mode and subscriptions.`;

function hasServerPackages() {
  return spawnSync(PYTHON_PATH, ['-c', 'import uvicorn']).status === 0;
}

function startServer() {
  const server = spawn(PYTHON_PATH, ['-m', 'dev.serve'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => server.kill());
  }
  server.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 0;
  });
}

if (hasServerPackages()) {
  startServer();
} else {
  console.error(MISSING_PACKAGES_MESSAGE);
  process.exitCode = 1;
}
