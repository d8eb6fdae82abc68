import type { Settings } from '../settings';

export type BaseMapSettings = Pick<Settings, 'MAP_STYLE_URL' | 'MAP_TILE_ORIGINS'>;

/** Helmet's options. The back office's base map is all that may come from another origin. */
export function createContentSecurityPolicy({ MAP_STYLE_URL, MAP_TILE_ORIGINS }: BaseMapSettings) {
  const mapOrigins = MAP_STYLE_URL ? [new URL(MAP_STYLE_URL).origin, ...MAP_TILE_ORIGINS] : [];
  return {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      connectSrc: ["'self'", ...mapOrigins],
      // The back office's components insert their styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // Vite inlines small assets, and MapLibre decodes some images from blobs.
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:'],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'none'"],
    },
  };
}
