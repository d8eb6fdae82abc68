import { ApiError } from '@farm/core/api/client-errors';
import type { FieldOverview } from '@farm/core/overview/schemas';

/** Leaves a connection for the open screen: Android runs at most five requests a host. */
const CONCURRENT_FIELD_COUNT = 2;

/** Rejects with the first error, and stops early at one that would recur for every field. */
export async function runPrefetchPool(
  fields: FieldOverview[],
  signal: AbortSignal | undefined,
  prefetchField: (field: FieldOverview) => Promise<void>,
) {
  const pendingFields = [...fields];
  const errors: unknown[] = [];

  async function prefetchPendingFields() {
    while (!signal?.aborted) {
      const field = pendingFields.shift();
      if (!field) return;
      try {
        await prefetchField(field);
      } catch (error) {
        errors.push(error);
        if (!isLimitedToOneField(error)) pendingFields.length = 0;
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_FIELD_COUNT }, prefetchPendingFields));
  if (errors.length > 0) throw errors[0];
}

function isLimitedToOneField(error: unknown): boolean {
  return error instanceof ApiError && ['notFound', 'internalError'].includes(error.problem.code);
}
