import { darkPalette, lightPalette } from '@farm/core/look/palette';
import { drawCurveSvg } from '@farm/core/record/drawing/draw-curve';
import type { RecordedSeason } from '@farm/core/record/schemas';
import { Box, useTheme } from '@mui/material';

import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';

const DRAWING_OPTIONS = { width: 790, fontSize: 14, fontFamily: 'Barlow' };

export function SeasonCurve({ season }: { season: RecordedSeason }) {
  const t = useText();
  const language = useLanguage();
  const palette = useTheme().palette.mode === 'dark' ? darkPalette : lightPalette;
  const { svg } = drawCurveSvg(season, { ...DRAWING_OPTIONS, language, palette });

  return (
    <Box
      role="img"
      aria-label={t('record.curve')}
      sx={{ '& svg': { display: 'block', width: '100%', height: 'auto' } }}
      // Inline, because an <img> cannot use the page's fonts. The markup holds no typed text.
      dangerouslySetInnerHTML={{ __html: svg }}
    />
  );
}
