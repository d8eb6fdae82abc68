import { setTimeout as sleep } from 'node:timers/promises';

import type { Coordinates } from '@farm/core/geometry/polygon';
import type { Topsoil } from '@farm/core/soil/topsoil';

import type { Services } from '../../services';
import { loadTopsoils, readStoredTopsoils } from './soil-store';

const SOIL_TIMEOUT_MS = 3000;

/**
 * `loadTopsoils` for a reply that a slow provider must not delay. A position whose tile has not
 * arrived by the timeout is null, and the fetch continues for a later call.
 */
export async function loadReadyTopsoils(
  services: Pick<Services, 'db' | 'log' | 'soil'>,
  positions: Coordinates[],
): Promise<(Topsoil | null)[]> {
  const topsoils = await Promise.race([
    loadTopsoils(services, positions),
    sleep(SOIL_TIMEOUT_MS, null, { ref: false }),
  ]);
  return topsoils ?? readStoredTopsoils(services.db, positions);
}
