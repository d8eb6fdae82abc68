import { camelCase } from 'es-toolkit';
import { type Compilable, type RawBuilder, sql } from 'kysely';
import type { FieldDef, Pool } from 'pg';

type RowMapper<Row> = (columnValues: unknown[]) => Row;

type Placeholders<Values> = { [Index in keyof Values]: RawBuilder<Values[Index]> };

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

  let mapRow: RowMapper<Row> | undefined;

  return async (...values) => {
    const { fields, rows } = await pool.query<unknown[], unknown[]>({
      name,
      text,
      values,
      rowMode: 'array',
    });
    mapRow ??= createRowMapper(fields);
    return rows.map(mapRow);
  };
}

function createRowMapper<Row>(fields: FieldDef[]): RowMapper<Row> {
  const propertyNames = fields.map(({ name }) => camelCase(name));
  // V8 turns an object that gains this many properties one by one into a slow dictionary.
  const emptyRow = { ...Object.fromEntries<unknown>(propertyNames.map((name) => [name, null])) };
  return (columnValues) => {
    const row = { ...emptyRow };
    propertyNames.forEach((name, index) => {
      row[name] = columnValues[index];
    });
    return row as Row;
  };
}
