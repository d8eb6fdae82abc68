import { camelCase, memoize, zipObject } from 'es-toolkit';
import { type Compilable, type RawBuilder, sql } from 'kysely';
import type { Pool } from 'pg';

type Placeholders<Values> = { [Index in keyof Values]: RawBuilder<Values[Index]> };

const toPropertyName = memoize(camelCase);

/**
 * Compiles a query once, and runs it as a prepared statement that PostgreSQL need not plan again.
 * `buildQuery` gets a placeholder for each of its parameters. Its constants must be `sql.lit`.
 */
export function createPreparedQuery<Values extends unknown[], Row>(
  pool: Pool,
  name: string,
  buildQuery: (...placeholders: Placeholders<Values>) => Compilable<Row>,
): (...values: Values) => Promise<Row[]> {
  const placeholders = Array.from({ length: buildQuery.length }, (_item, index) =>
    sql.raw(`$${index + 1}`),
  );
  const { sql: text, parameters } = buildQuery(...(placeholders as Placeholders<Values>)).compile();
  if (parameters.length > 0) {
    throw new Error(`Prepared query ${name} has a value that is neither a placeholder nor sql.lit`);
  }

  return async (...values) => {
    const { fields, rows } = await pool.query<unknown[], unknown[]>({
      name,
      text,
      values,
      rowMode: 'array',
    });
    const propertyNames = fields.map((field) => toPropertyName(field.name));
    return rows.map((row) => zipObject(propertyNames, row) as Row);
  };
}
