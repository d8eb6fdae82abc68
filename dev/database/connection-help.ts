import pg from 'pg';

import { StartupError } from '../startup-error';

const ROLE_COMMAND = 'sudo -u postgres createuser --createdb --pwprompt farm';

/** Explains a failure to connect to PostgreSQL, or to create a database there. */
export function explainDatabaseError(databaseUrl: string, error: unknown): StartupError {
  const url = new URL(databaseUrl);
  url.password = '';
  const { message, code } = error as NodeJS.ErrnoException;
  const wasRefused = error instanceof pg.DatabaseError || message.startsWith('SASL');
  const summary = wasRefused
    ? `PostgreSQL at ${url.href} refused the login or its rights (${message}).`
    : `No PostgreSQL server answers at ${url.href} (${code ?? message}).`;
  return new StartupError(
    [
      summary,
      'Start PostgreSQL and make a role that may create databases:',
      `  ${ROLE_COMMAND}`,
      'Then set DATABASE_URL in the environment or in .env:',
      '  DATABASE_URL=postgres://farm:PASSWORD@localhost:5432/farm_dev',
    ].join('\n'),
  );
}
