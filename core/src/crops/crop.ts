import { z } from 'zod';

export const CROPS = [
  'wheat',
  'barley',
  'maize',
  'sunflower',
  'cotton',
  'sugarBeet',
  'rice',
  'chickpea',
  'lentil',
  'potato',
  'tomato',
  'onion',
  'rapeseed',
  'alfalfa',
  'grape',
  'olive',
  'apple',
  'cherry',
  'apricot',
  'citrus',
  'pistachio',
  'tea',
  'hazelnut',
  'fallow',
  'other',
] as const;

export const cropSchema = z.enum(CROPS, {
  error: ({ input }) => (input ? 'unknownCrop' : 'required'),
});

export type Crop = z.infer<typeof cropSchema>;

/** False for `fallow` and `other`, whose growth is unknown. */
export function isSpecificCrop(crop: Crop): boolean {
  return crop !== 'fallow' && crop !== 'other';
}
