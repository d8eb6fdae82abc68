import { lightPalette } from '@farm/core/look/palette';
import type { Style } from 'pdfmake';

// Lengths are in points.
export const PAGE_WIDTH = 595.28;
export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const BLOCK_GAP = 16;

export const BODY_FONT = 'Barlow';
export const TITLE_FONT = 'BarlowSemiCondensed';

export const textStyles = {
  body: { font: BODY_FONT, fontSize: 9.5, color: lightPalette.text },
  title: { font: TITLE_FONT, fontSize: 24 },
  heading: { font: TITLE_FONT, fontSize: 13 },
  caption: { fontSize: 8.5, color: lightPalette.mutedText },
} satisfies Record<string, Style>;
