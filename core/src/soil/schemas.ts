import { z } from 'zod';

import { SOIL_TEXTURES } from './texture';

export const fieldSoilSchema = z.object({
  texture: z.enum(SOIL_TEXTURES).nullable(),
  ph: z.number().nullable(),
});

export type FieldSoil = z.infer<typeof fieldSoilSchema>;
