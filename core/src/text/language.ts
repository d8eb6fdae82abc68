import { z } from 'zod';

export const languageSchema = z.enum(['tr', 'en']);

export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE: Language = 'tr';

export const localizedTextSchema = z.object({ tr: z.string(), en: z.string() });
