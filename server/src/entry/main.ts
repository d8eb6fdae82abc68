import { createApi } from '../api';
import { migrateDatabase } from '../db/migrate';
import { startJobRunner } from '../jobs/job-runner';
import type { Services } from '../services';
import { parseSettings, SettingsError } from '../settings';
import { createWorkerJobs } from '../worker';
import { createLogger } from './create-logger';
import { createServices } from './create-services';

const COMMANDS = new Map<string, (services: Services) => Promise<void>>([
  ['all', runAll],
  ['api', runApi],
  ['worker', runWorker],
  ['migrate', ({ pool }) => migrateDatabase(pool)],
]);

async function runAll(services: Services): Promise<void> {
  await migrateDatabase(services.pool);
  await Promise.all([runApi(services), runWorker(services)]);
}

async function runApi(services: Services): Promise<void> {
  const api = await createApi(services);
  await api.listen({ host: services.settings.HOST, port: services.settings.PORT });
  await waitForStopSignal();
  await api.close();
}

async function runWorker(services: Services): Promise<void> {
  const runner = await startJobRunner(services, createWorkerJobs(services));
  services.log.info('Worker started');
  await waitForStopSignal();
  await runner.stop();
}

function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
}

const [commandName = 'all'] = process.argv.slice(2);
const runCommand = COMMANDS.get(commandName);
if (!runCommand) {
  console.error(`Unknown command "${commandName}". Use one of: ${[...COMMANDS.keys()].join(', ')}`);
  process.exit(2);
}

try {
  const settings = parseSettings(process.env);
  const systemClock = { now: () => new Date() };
  const services = createServices(settings, systemClock, createLogger(settings.LOG_LEVEL));
  await runCommand(services);
  await services.pool.end();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
