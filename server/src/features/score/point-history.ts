import type { Page, PageQuery } from '@farm/core/api/route';
import type { PointsSummary, ScoreEvent } from '@farm/core/score/schemas';
import { scoreReasonSchema } from '@farm/core/score/score-rules';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { createPage, parseCursor } from '../../http/pagination';

const sortKeySchema = z.tuple([z.int()]);

export async function listScoreEvents(
  db: Database,
  ownerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<ScoreEvent>> {
  let query = db
    .selectFrom('scoreEvents')
    .select(['id', 'reason', 'points', 'at', 'sequenceNumber'])
    .where('ownerId', '=', ownerId)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
  const sortKey = parseCursor(cursor, sortKeySchema);
  if (sortKey) query = query.where('sequenceNumber', '<', sortKey[0]);

  const page = createPage(await query.execute(), limit, (row) => [row.sequenceNumber]);
  const items = page.items.map(({ id, reason, points, at }) => ({
    id,
    ownerId,
    reason,
    points,
    at: at.toISOString(),
  }));
  return { ...page, items };
}

export async function summarizePoints(db: Database, ownerId: string): Promise<PointsSummary> {
  const rows = await db
    .selectFrom('scoreEvents')
    .select((eb) => [
      'reason',
      eb.fn.sum<number>(sql`sign(points)::integer`).as('awardCount'),
      eb.fn.sum<number>('points').as('points'),
    ])
    .where('ownerId', '=', ownerId)
    .groupBy('reason')
    .execute();
  return scoreReasonSchema.options.map(
    (reason) => rows.find((row) => row.reason === reason) ?? { reason, awardCount: 0, points: 0 },
  );
}
