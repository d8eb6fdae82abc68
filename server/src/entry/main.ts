import { buildInvitationUrl } from '@farm/core/staff/back-office-url';
import { invitationRequestSchema } from '@farm/core/staff/schemas';

import { migrateDatabase } from '../db/migrate';
import { inviteAdmin } from '../features/staff/invitations';
import type { Services } from '../services';
import { parseSettings, SettingsError } from '../settings';
import { createLogger } from './create-logger';
import { createServices } from './create-services';
import { runImportPricesCommand } from './import-prices-command';
import { runRotateKeysCommand } from './rotate-keys-command';
import { runRoles, startApiRole, startWorkerRole } from './run-roles';
import { UsageError } from './usage-error';

// Relative to the bundle, server/dist/main.js.
const THREAD_URL = new URL('thread.js', import.meta.url);

const COMMANDS = new Map<string, (services: Services, args: string[]) => Promise<void>>([
  ['all', runAll],
  ['api', (services) => runRoles(services, [startApiRole])],
  ['worker', (services) => runRoles(services, [startWorkerRole])],
  ['migrate', ({ pool }) => migrateDatabase(pool)],
  ['invite-admin', printAdminInvitation],
  ['import-prices', (services, args) => runImportPricesCommand(services, args).then(printResult)],
  ['rotate-keys', (services, args) => runRotateKeysCommand(services, args).then(printResult)],
]);

async function runAll(services: Services): Promise<void> {
  await migrateDatabase(services.pool);
  await runRoles(services, [startApiRole, startWorkerRole]);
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

function printResult({ exitCode, lines }: { exitCode: number; lines: string[] }): void {
  console.log(lines.join('\n'));
  process.exitCode = exitCode;
}

function exitWithUsage(message: string): never {
  console.error(message);
  process.exit(2);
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
  process.on('uncaughtExceptionMonitor', (error) => {
    log.fatal({ err: error }, 'Uncaught exception');
  });
  const services = createServices(settings, systemClock, log, THREAD_URL);
  await runCommand(services, commandArguments);
  await services.pool.end();
} catch (error) {
  if (error instanceof UsageError) exitWithUsage(error.message);
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
