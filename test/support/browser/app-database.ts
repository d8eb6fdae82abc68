import { expect, type Page } from '@playwright/test';

/** Set by dev/app/browser-database.ts. */
declare const database: { execute: (sql: string) => Promise<unknown[]> };

/** Runs `sql` on the app's SQLite connection, after every statement that the app has queued. */
export async function executeAppSql(page: Page, sql: string) {
  // The app renders nothing until its database is open and migrated.
  await expect(page.getByRole('heading').first()).toBeVisible();
  return page.evaluate((statement) => database.execute(statement), sql);
}

/** Waits until the app has stored all that it prefetches for each of its `fieldCount` fields. */
export async function waitForFieldPrefetch(page: Page, fieldCount = 1) {
  // The analysis is a field's last prefetched query.
  const sql = `select key from cached_queries where query_key like '%"analysis"%'`;
  await expect.poll(() => executeAppSql(page, sql)).toHaveLength(fieldCount);
}
