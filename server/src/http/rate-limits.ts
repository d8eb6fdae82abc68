import type { ProblemCode } from '@farm/core/api/problem';
import { MINUTE_MS } from '@farm/core/calendar/durations';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { computeKeyedHash } from '../db/keyed-hash';
import type { Services } from '../services';
import { ProblemError } from './problem-error';

export interface RateLimit {
  name: string;
  maxPerHour: number;
  problemCode: ProblemCode;
}

export type RateLimitServices = Pick<Services, 'pool' | 'settings'>;

const SECONDS_PER_HOUR = 3600;
// Some proxies write the client's port into X-Forwarded-For.
const ADDRESS_WITH_PORT = /^(?:(?<ipv4>[\d.]+)|\[(?<ipv6>.+)\]):\d+$/;

/** Counts `useCount` uses by `subject`, and throws the limit's problem if they exceed the limit. */
export async function consumeRateLimit(
  { pool, settings }: RateLimitServices,
  limit: RateLimit,
  subject: string,
  useCount = 1,
): Promise<void> {
  try {
    await createLimiter(pool, limit).consume(computeKeyedHash(settings, subject), useCount);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const waitMinutes = Math.ceil(rejection.msBeforeNext / MINUTE_MS);
    throw new ProblemError(
      limit.problemCode,
      `Limit ${limit.name} of ${limit.maxPerHour} an hour reached; retry in ${waitMinutes} minutes`,
    );
  }
}

export async function resetRateLimit(
  { pool, settings }: RateLimitServices,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(pool, limit).delete(computeKeyedHash(settings, subject));
}

/** The subject of a limit by address. One IPv6 subscriber holds a whole /64. */
export function getClientNetwork(clientAddress: string): string {
  const host = clientAddress.replace(ADDRESS_WITH_PORT, '$<ipv4>$<ipv6>');
  if (!ipaddr.isValid(host)) return 'unknown';
  const address = ipaddr.process(host);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

function createLimiter(pool: Services['pool'], limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxPerHour,
    duration: SECONDS_PER_HOUR,
  });
}
