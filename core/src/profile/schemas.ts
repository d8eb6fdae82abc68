import { z } from 'zod';

import { languageSchema } from '../text/language';
import { createRequiredTextSchema } from '../text/text-schema';
import { regionSchema } from './region';

export const displayNameSchema = createRequiredTextSchema(80);

export const profileSchema = z.object({
  id: z.string(),
  /** Empty until the person gives a name. */
  displayName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  region: z.string(),
  isBankCustomer: z.boolean(),
  language: languageSchema,
  hasPassword: z.boolean(),
  createdAt: z.string(),
});

export type Profile = z.infer<typeof profileSchema>;

export const profileDetailsSchema = z.object({
  displayName: displayNameSchema,
  region: regionSchema,
  /** Declared by the person, and not verified. */
  isBankCustomer: z.boolean('required'),
});

export const profileUpdateSchema = profileDetailsSchema
  .extend({ language: languageSchema })
  .partial();
