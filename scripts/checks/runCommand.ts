import {spawnSync} from 'node:child_process';

import {PROJECT_ROOT} from '../projectRoot';

/** Returns the command's stdout, and passes its stderr through. */
export function runCommand(file: string, args: string[]): string {
  const {status, stdout, error} = spawnSync(file, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw error ?? new Error(`${file} ${args.join(' ')} exited with ${status}`);
  }
  return stdout;
}
