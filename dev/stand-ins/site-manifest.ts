import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

const manifestSchema = z.object({
  epsg: z.int(),
  scale: z.number(),
  offset: z.number(),
  scenes: z.array(z.object({ datetime: z.coerce.date(), folder: z.string() })),
});

/** The `site.json` of a recorded site. */
export async function readSiteManifest(siteDirectory: string) {
  return manifestSchema.parse(JSON.parse(await readFile(join(siteDirectory, 'site.json'), 'utf8')));
}
