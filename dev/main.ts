import { printAdminInvitation } from './admin-invitation';
import { startBrowserApp } from './app-host/browser-app';
import { startBackOfficeHost } from './back-office-host';
import { startControlServer } from './controls/control-server';
import { loadDataSource } from './data-source';
import { getDatabaseName, readDatabaseUrl } from './database/database-url';
import { prepareDatabase } from './database/prepare-database';
import { readOptions } from './options';
import { addSamples } from './samples/add-samples';
import { type Stack, startStack } from './stack';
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
    now: options.now,
    onMessage: ({ channel, to, text }) => console.log(`[${channel} to ${to}] ${text}`),
    writeLogLine: (line) => process.stderr.write(line),
  });
  await addSamples(stack.services);
  const controls = await startControlServer(stack, options.PORT + 1);
  // Last, so that a 200 from /health means that the samples and the controls are ready too.
  const apiUrl = await stack.listen(options.PORT);
  console.log(`Database     ${getDatabaseName(databaseUrl)} (${source.name} data)`);
  console.log(`API          ${apiUrl}`);
  console.log(`Controls     ${controls.url}`);

  const clients = options['api-only'] ? [] : await startClients(stack, apiUrl, controls.url);
  console.log('Sign-in codes appear here. Ctrl-C stops everything.');

  await stopSignal;
  await Promise.all([...clients, controls, stack].map((server) => server.stop()));
}

async function startClients({ services }: Stack, apiUrl: string, controlUrl: string) {
  const backOffice = await startBackOfficeHost({ apiUrl });
  console.log(`Back office  ${backOffice.url}`);
  await printAdminInvitation(services, backOffice.url);

  const app = await startBrowserApp({ apiUrl, controlUrl });
  console.log(`App          ${app.url} (blank for a minute while the first bundle builds)`);
  return [backOffice, app];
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
