import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export type Environment = Record<string, string | undefined>;

/** The process's variables over those of the project's `.env`. */
export function readEnvironment(): Environment {
  return { ...readEnvironmentFile('.env'), ...process.env };
}

/** The variables of a file in the project's root, or none when it does not exist. */
export function readEnvironmentFile(fileName: string): Environment {
  const fileUrl = new URL(`../${fileName}`, import.meta.url);
  return existsSync(fileUrl) ? parseEnv(readFileSync(fileUrl, 'utf8')) : {};
}
