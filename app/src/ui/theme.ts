import { darkPalette, lightPalette, type Palette } from '@farm/core/look/palette';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import type { FontFamily } from './fonts';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CORNER_RADIUS = 4;
export const MIN_TARGET_SIZE = 48;
export const MAIN_CONTROL_HEIGHT = 56;
export const BOTTOM_TABS_HEIGHT = 64;

export type ColorName = keyof Palette;

function createTextStyle(fontFamily: FontFamily, fontSize: number, lineHeight: number) {
  // The weight is in the font file. Given a bold weight, Android falls back to the system font.
  return { fontFamily, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 } as const;
}

export const typography = {
  readout: createTextStyle('BarlowSemiCondensed_700Bold', 56, 62),
  figure: createTextStyle('BarlowSemiCondensed_700Bold', 34, 38),
  screenTitle: createTextStyle('BarlowSemiCondensed_700Bold', 24, 28),
  panelTitle: createTextStyle('BarlowSemiCondensed_600SemiBold', 20, 24),
  label: createTextStyle('Barlow_600SemiBold', 17, 22),
  body: createTextStyle('Barlow_500Medium', 17, 24),
  caption: createTextStyle('Barlow_500Medium', 14, 19),
};

const paperFonts = {
  ...configureFonts({ config: { fontFamily: typography.body.fontFamily, fontWeight: '400' } }),
  headlineSmall: typography.screenTitle,
  titleLarge: typography.screenTitle,
  labelLarge: typography.label,
  bodyLarge: typography.body,
  bodyMedium: typography.body,
  bodySmall: typography.caption,
};

function createTheme(base: MD3Theme, palette: Palette) {
  const { surface } = palette;
  return {
    ...base,
    // Paper multiplies this by up to 7, depending on the component.
    roundness: 1,
    fonts: paperFonts,
    colors: {
      ...base.colors,
      ...palette,
      // Paper draws text in `primary`, and yellow is unreadable on a light surface.
      primary: palette.text,
      onPrimary: surface,
      primaryContainer: palette.signal,
      onPrimaryContainer: palette.onSignal,
      secondaryContainer: palette.signal,
      onSecondaryContainer: palette.onSignal,
      onBackground: palette.text,
      onSurface: palette.text,
      surfaceVariant: palette.background,
      onSurfaceVariant: palette.mutedText,
      outlineVariant: palette.divider,
      inverseSurface: palette.text,
      inverseOnSurface: surface,
      error: palette.danger,
      backdrop: 'rgba(10, 12, 14, 0.6)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export function useColors(): Palette {
  return useTheme<typeof lightTheme>().colors;
}
