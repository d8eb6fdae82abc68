import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 200;

function spawnExpo(args: string[]) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: new URL('../app', import.meta.url),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function exportWebApp(outputDirectory: string): Promise<void> {
  const expo = spawnExpo([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ]);
  await once(expo, 'exit');
  if (expo.exitCode !== 0)
    throw new Error(`expo export exited with ${String(expo.exitCode ?? expo.signalCode)}`);
}

/** Resolves when Metro accepts requests. It builds the bundle on the first request for it. */
export async function startMetro(port: number) {
  const url = `http://localhost:${port}`;
  const expo = spawnExpo(['start', '--localhost', '--port', String(port)]);
  const exit = once(expo, 'exit');
  // Also covers a failure later in this process's start. Metro's workers exit with Metro.
  process.once('exit', () => expo.kill());

  while (!(await isAnswering(`${url}/status`))) {
    const exitStatus = expo.exitCode ?? expo.signalCode;
    if (exitStatus !== null) throw new Error(`expo start exited with ${exitStatus}`);
    await delay(POLL_INTERVAL_MS);
  }

  return {
    url,
    stop: async () => {
      expo.kill();
      await exit;
    },
  };
}

function isAnswering(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
