import { z } from 'zod';

import { localizedTextSchema } from '../text/language';
import { tierSchema } from './score-rules';

export const scoreSchema = z.object({
  points: z.number(),
  tier: tierSchema,
  /** What the bank offers at this tier. */
  benefits: z.array(localizedTextSchema),
});
