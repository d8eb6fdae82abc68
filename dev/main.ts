import { printAdminInvitation } from './admin-invitation';
import { startBrowserApp } from './app-host/browser-app';
import { startBackOfficeHost } from './back-office-host';
import { startControlServer } from './controls/control-server';
import { loadDataSource } from './data-source';
import { getDatabaseName, readDatabaseUrl } from './database/database-url';
import { prepareDatabase } from './database/prepare-database';
import { readOptions } from './options';
import { addSamples } from './samples/add-samples';
import { startStack } from './stack';
import { StartupError } from './startup-error';

async function runDevelopmentStack(): Promise<void> {
  const options = readOptions();
  const source = await loadDataSource(options);
  const databaseUrl = await prepareDatabase(readDatabaseUrl(), source.name);
  const stopSignal = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });

  const stack = await startStack({
    ...source,
    environment: { LOG_LEVEL: 'warn', ...source.environment },
    databaseUrl,
    port: options.PORT,
    now: options.now,
    onMessage: ({ channel, to, text }) => console.log(`[${channel} to ${to}] ${text}`),
    writeLogLine: (line) => process.stderr.write(line),
  });
  await addSamples(stack.services);
  const controls = await startControlServer(stack, options.PORT + 1);
  const backOffice = await startBackOfficeHost({ apiUrl: stack.apiUrl });
  console.log(`Database     ${getDatabaseName(databaseUrl)} (${source.name} data)`);
  console.log(`API          ${stack.apiUrl}`);
  console.log(`Controls     ${controls.url}`);
  console.log(`Back office  ${backOffice.url}`);
  await printAdminInvitation(stack.services, backOffice.url);

  const app = options['api-only']
    ? undefined
    : await startBrowserApp({ apiUrl: stack.apiUrl, controlUrl: controls.url });
  if (app)
    console.log(`App          ${app.url} (blank for a minute while the first bundle builds)`);
  console.log('Sign-in codes appear here. Ctrl-C stops everything.');

  await stopSignal;
  await Promise.all([app?.stop(), backOffice.stop(), controls.stop(), stack.stop()]);
}

function describeError(error: unknown): unknown {
  if (error instanceof StartupError) return error.message;
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE')
    return `${message}\nSet PORT to a port that is free, as is the next one.`;
  return code?.startsWith('ERR_PARSE_ARGS') ? message : error;
}

try {
  await runDevelopmentStack();
  process.exit(0);
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
