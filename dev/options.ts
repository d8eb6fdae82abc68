import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { readEnvironment } from './environment';
import { StartupError } from './startup-error';

const optionsSchema = z
  .object({
    site: z
      .string()
      .transform((directory) => resolve(directory))
      .refine((directory) => existsSync(join(directory, 'site.json')), 'It holds no site.json')
      .optional(),
    now: z.iso
      .datetime({ offset: true, error: 'Expected an instant such as 2026-06-15T09:00:00Z' })
      .optional(),
    live: z.boolean().default(false),
    'api-only': z.boolean().default(false),
    PORT: z.coerce.number().int().min(1).max(65_534).default(3000),
  })
  .refine(({ live, site }) => !(live && site), '--site cannot be combined with live data');

export type DevOptions = z.infer<typeof optionsSchema>;

export function readOptions(): DevOptions {
  const { values } = parseArgs({
    options: {
      site: { type: 'string' },
      now: { type: 'string' },
      live: { type: 'boolean' },
      'api-only': { type: 'boolean' },
    },
  });
  const result = optionsSchema.safeParse({ ...values, PORT: readEnvironment().PORT });
  if (!result.success) throw new StartupError(`Invalid options:\n${z.prettifyError(result.error)}`);
  return result.data;
}
