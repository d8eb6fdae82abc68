import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import type { Environment } from '../../../dev/environment';

export type Role = 'api' | 'worker';
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

const READY_PATTERNS: Record<Role, RegExp> = {
  api: /Server listening at (?<url>http:[^"]+)/,
  worker: /Worker started/,
};

const children: ChildProcess[] = [];
// A harness that crashes must leave no server running.
process.once('exit', () => {
  for (const child of children) child.kill('SIGKILL');
});

/** Runs the built entry point with `environment` alone, and resolves when its role has started. */
export async function startServerProcess(
  buildDirectory: string,
  role: Role,
  environment: Environment,
) {
  const child = spawn(process.execPath, [join(buildDirectory, 'main.js'), role], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  children.push(child);
  const exited = once(child, 'exit');

  const readyMatch = await new Promise<RegExpExecArray>((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The ${role} exited with code ${String(code)}`)));
    createInterface(child.stdout).on('line', (line) => {
      if (process.env.TEST_LOG) console.log(line);
      const match = READY_PATTERNS[role].exec(line);
      if (match) resolve(match);
    });
  });

  return {
    /** Empty for a worker. */
    url: readyMatch.groups?.url ?? '',
    kill: async () => {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
