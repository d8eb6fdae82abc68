import { userInfo } from 'node:os';

import { readEnvironment } from '../environment';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/farm_dev';

/** `DATABASE_URL` from the environment or `.env`. Without a role in it, the login name is the role. */
export function readDatabaseUrl(): string {
  const environment = readEnvironment();
  const url = new URL(environment.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.username ||= environment.PGUSER ?? userInfo().username;
  return url.href;
}

export function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export function withDatabaseName(url: string, name: string): string {
  const renamed = new URL(url);
  renamed.pathname = `/${encodeURIComponent(name)}`;
  return renamed.href;
}
