import { fileURLToPath } from 'node:url';

import { collectDefaultMetrics, Registry } from 'prom-client';

import { createApi } from '../api';
import { assertApplicationKeysConfigured } from '../features/loans/key-rotation';
import { drainServer } from '../http/drain-server';
import { serveBackOffice } from '../http/serve-back-office';
import { createMonitoringServer } from '../monitoring/monitoring-server';
import { recordRequestDurations } from '../monitoring/request-metrics';
import type { Services } from '../services';
import { startWorker } from '../worker';

// Relative to the bundle, server/dist/main.js.
const BACK_OFFICE_DIRECTORY = fileURLToPath(new URL('../../backoffice/dist', import.meta.url));

type RoleStarter = (services: Services, registry: Registry) => Promise<RunningRole>;

interface RunningRole {
  /** Resolves when the running requests or jobs have finished. */
  stop: () => Promise<void>;
}

export async function startApiRole(services: Services, registry: Registry): Promise<RunningRole> {
  const api = await createApi(services);
  recordRequestDurations(api, registry);
  await serveBackOffice(api, BACK_OFFICE_DIRECTORY, services.settings);
  await api.listen({ host: services.settings.HOST, port: services.settings.PORT });
  return { stop: () => drainServer(api) };
}

export async function startWorkerRole(services: Services): Promise<RunningRole> {
  const runner = await startWorker(services);
  services.log.info('Worker started');
  return runner;
}

/** Runs the roles and the monitoring server until SIGINT or SIGTERM. */
export async function runRoles(services: Services, starters: RoleStarter[]): Promise<void> {
  const { settings, log } = services;
  await assertApplicationKeysConfigured(services);

  let isAcceptingWork = false;
  const registry = new Registry();
  const monitoring = createMonitoringServer(services, registry, () => isAcceptingWork);
  if (settings.MONITORING_PORT !== undefined) {
    collectDefaultMetrics({ register: registry });
    await monitoring.listen({ host: settings.MONITORING_HOST, port: settings.MONITORING_PORT });
  }

  const stopSignal = waitForStopSignal();
  const roles = await Promise.all(starters.map((startRole) => startRole(services, registry)));
  isAcceptingWork = true;

  log.info({ signal: await stopSignal }, 'Shutdown started');
  isAcceptingWork = false;
  startShutdownTimeout(services);
  await Promise.all(roles.map((role) => role.stop()));
  await monitoring.close();
  log.info('Shutdown complete');
}

function waitForStopSignal(): Promise<NodeJS.Signals> {
  // Not `once`: npm forwards a signal that its process group also gets, and a repeat would kill.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

function startShutdownTimeout({ settings, log }: Services): void {
  setTimeout(() => {
    log.error('Shutdown exceeded SHUTDOWN_TIMEOUT_SECONDS');
    process.exit(1);
  }, settings.SHUTDOWN_TIMEOUT_SECONDS * 1000).unref();
}
