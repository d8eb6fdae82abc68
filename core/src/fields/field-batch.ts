import { z } from 'zod';

import { idSchema, MAX_JSON_BYTES } from '../api/route';
import { newFieldSchema } from './schemas';

/** The limit of one account, and so of one batch. */
export const MAX_FIELD_COUNT = 500;

const identifiedFieldSchema = newFieldSchema.extend({ id: idSchema });

export type IdentifiedField = z.infer<typeof identifiedFieldSchema>;

export const fieldBatchSchema = z.object({
  fields: z
    .array(identifiedFieldSchema)
    .min(1, 'required')
    .max(MAX_FIELD_COUNT, 'tooManyFields')
    .refine((fields) => new Set(fields.map(({ id }) => id)).size === fields.length, 'duplicateId'),
});

/** One batch when `fields` fit into one request's body, and otherwise several that each do. */
export function splitFieldBatch(fields: IdentifiedField[]): IdentifiedField[][] {
  const byteCount = new TextEncoder().encode(JSON.stringify({ fields })).length;
  if (byteCount <= MAX_JSON_BYTES || fields.length === 1) return [fields];
  const middleIndex = Math.ceil(fields.length / 2);
  return [fields.slice(0, middleIndex), fields.slice(middleIndex)].flatMap(splitFieldBatch);
}
