import type { overviewRoutes } from '@farm/core/overview/routes';

import type { Handlers } from '../../http/handlers';
import { createNotFoundError } from '../../http/problem-error';
import type { Services } from '../../services';
import { selectFieldOverviews, toFieldOverview } from './field-overviews';

export function createOverviewHandlers({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Handlers<typeof overviewRoutes> {
  return {
    listFields: async ({ caller }) => {
      const rows = await selectFieldOverviews(db, caller.ownerId).execute();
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
