import type { OwnerStore } from './owner-store';

/** One owner's JSON texts by key. */
export function createJsonTable(
  { database, ownerId }: OwnerStore,
  table: 'cached_queries' | 'drafts',
) {
  return {
    getItem: async (key: string) => {
      const sql = `select json from ${table} where owner_id = ? and key = ?`;
      const [row] = await database.execute<{ json: string }>(sql, [ownerId, key]);
      return row?.json;
    },
    setItem: async (key: string, json: string) => {
      const sql = `insert or replace into ${table} (owner_id, key, json) values (?, ?, ?)`;
      await database.execute(sql, [ownerId, key, json]);
    },
    removeItem: async (key: string) => {
      await database.execute(`delete from ${table} where owner_id = ? and key = ?`, [ownerId, key]);
    },
  };
}
