import type { overviewRoutes } from '@farm/core/overview/routes';
import type { RawBuilder } from 'kysely';

import { createPreparedQuery } from '../../db/prepared-query';
import type { Handlers } from '../../http/handlers';
import { createNotFoundError } from '../../http/problem-error';
import type { Services } from '../../services';
import { selectFieldOverviews, toFieldOverview } from './field-overviews';

export function createOverviewHandlers({
  db,
  pool,
  clock,
}: Pick<Services, 'db' | 'pool' | 'clock'>): Handlers<typeof overviewRoutes> {
  const listOverviews = createPreparedQuery(pool, 'listOverviews', (ownerId: RawBuilder<string>) =>
    selectFieldOverviews(db, ownerId),
  );

  return {
    listFields: async ({ caller }) => {
      const rows = await listOverviews(caller.ownerId);
      const today = clock.getToday();
      return rows.map((row) => toFieldOverview(row, today));
    },

    getField: async ({ caller, params: { id } }) => {
      const row = await selectFieldOverviews(db, caller.ownerId)
        .where('fields.id', '=', id)
        .executeTakeFirstOrThrow(() => createNotFoundError('field', id));
      return toFieldOverview(row, clock.getToday());
    },
  };
}
