import { spawnSync } from 'node:child_process';

const TIMEOUT_MS = 10 * 60_000;

/** A process inherits the peak memory figure of its parent, so a small shell starts it and waits for it. */
const SHELL_ARGUMENTS = ['-c', '"$@"; exit $?', 'sh'];

/** Runs `command`, an executable and its arguments, and returns `{ stdout, stderr }`. Throws when it fails. */
export function runProcess(command, options) {
  const spawnOptions = { encoding: 'utf8', maxBuffer: Infinity, timeout: TIMEOUT_MS, ...options };
  const { status, error, stdout, stderr } = spawnSync('sh', [...SHELL_ARGUMENTS, ...command], spawnOptions);
  if (status !== 0) {
    throw new Error(`${command[0]} exited with status=${status}:\n${stderr}`, { cause: error });
  }
  return { stdout, stderr };
}
