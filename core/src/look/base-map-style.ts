import { z } from 'zod';

/** Enough to tell a MapLibre style from an error document. The engine validates the rest. */
export const baseMapStyleSchema = z.looseObject({
  version: z.literal(8),
  sources: z.record(z.string(), z.unknown()),
  layers: z.array(z.unknown()),
});

type BaseMapStyle = z.infer<typeof baseMapStyleSchema>;

const EMPTY_STYLE: BaseMapStyle = { version: 8, sources: {}, layers: [] };

/**
 * The bank's base map on a plain ground, or the ground alone until the base map has loaded.
 * MapLibre draws no overlay while it waits for a style URL, so it is only given loaded styles.
 */
export function buildMapStyle(groundColor: string, baseStyle = EMPTY_STYLE): BaseMapStyle {
  const paint = { 'background-color': groundColor };
  return {
    ...baseStyle,
    layers: [{ id: 'plain-ground', type: 'background', paint }, ...baseStyle.layers],
  };
}
