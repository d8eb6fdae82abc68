import { fileURLToPath } from 'node:url';

import { buildInvitationUrl } from '@farm/core/staff/back-office-url';
import { invitationRequestSchema } from '@farm/core/staff/schemas';

import { createApi } from '../api';
import { migrateDatabase } from '../db/migrate';
import { inviteAdmin } from '../features/staff/invitations';
import { serveBackOffice } from '../http/serve-back-office';
import { startJobRunner } from '../jobs/job-runner';
import type { Services } from '../services';
import { parseSettings, SettingsError } from '../settings';
import { createWorkerJobs } from '../worker';
import { createLogger } from './create-logger';
import { createServices } from './create-services';
import { runImportPricesCommand } from './import-prices-command';
import { UsageError } from './usage-error';

// Relative to the bundle, server/dist/main.js.
const BACK_OFFICE_DIRECTORY = fileURLToPath(new URL('../../backoffice/dist', import.meta.url));
const THREAD_URL = new URL('thread.js', import.meta.url);

const COMMANDS = new Map<string, (services: Services, args: string[]) => Promise<void>>([
  ['all', runAll],
  ['api', runApi],
  ['worker', runWorker],
  ['migrate', ({ pool }) => migrateDatabase(pool)],
  ['invite-admin', printAdminInvitation],
  ['import-prices', printPriceImport],
]);

async function runAll(services: Services): Promise<void> {
  await migrateDatabase(services.pool);
  await Promise.all([runApi(services), runWorker(services)]);
}

async function runApi(services: Services): Promise<void> {
  const api = await createApi(services);
  await serveBackOffice(api, BACK_OFFICE_DIRECTORY);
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

async function printAdminInvitation(services: Services, [argument]: string[]): Promise<void> {
  const { data: email } = invitationRequestSchema.shape.email.safeParse(argument);
  if (!email) throw new UsageError('Expected an e-mail address: npm start -- invite-admin EMAIL');

  await migrateDatabase(services.pool);
  const { token, expiresAt } = await inviteAdmin(services, email);
  const { BACK_OFFICE_ORIGIN, HOST, PORT } = services.settings;
  console.log(`Single-use invitation for ${email}, valid until ${expiresAt}:`);
  console.log(buildInvitationUrl(BACK_OFFICE_ORIGIN ?? `http://${HOST}:${PORT}`, token));
}

async function printPriceImport(services: Services, args: string[]): Promise<void> {
  const { exitCode, lines } = await runImportPricesCommand(services, args);
  console.log(lines.join('\n'));
  process.exitCode = exitCode;
}

function exitWithUsage(message: string): never {
  console.error(message);
  process.exit(2);
}

function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
}

const [commandName = 'all', ...commandArguments] = process.argv.slice(2);
const runCommand = COMMANDS.get(commandName);
if (!runCommand) {
  exitWithUsage(`Unknown command "${commandName}". Use one of: ${[...COMMANDS.keys()].join(', ')}`);
}

try {
  const settings = parseSettings(process.env);
  const systemClock = { now: () => new Date() };
  const log = createLogger(settings.LOG_LEVEL);
  const services = createServices(settings, systemClock, log, THREAD_URL);
  await runCommand(services, commandArguments);
  await services.pool.end();
} catch (error) {
  if (error instanceof UsageError) exitWithUsage(error.message);
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
