import { darkPalette, lightPalette, type Palette } from '@farm/core/look/palette';
import type { RaThemeOptions } from 'react-admin';

const ON_PHONE = '@media (width < 600px)';

const INPUT_PROPS = {
  variant: 'outlined',
  margin: 'dense',
  size: 'small',
  fullWidth: true,
} as const;

function createHeadingStyle(fontSize: string, fontWeight: number) {
  return {
    fontFamily: '"Barlow Semi Condensed", sans-serif',
    fontSize,
    fontWeight,
    lineHeight: 1.2,
  };
}

function createTheme(mode: 'light' | 'dark', colors: Palette): RaThemeOptions {
  const signalStyle = { backgroundColor: colors.signal, color: colors.onSignal };
  return {
    palette: {
      mode,
      // Material UI draws text in `primary`, and yellow is unreadable on a light surface.
      primary: { main: colors.text, contrastText: colors.surface },
      secondary: { main: colors.frame, contrastText: colors.onFrame },
      error: { main: colors.danger },
      warning: { main: colors.signal, contrastText: colors.onSignal },
      info: { main: colors.water },
      success: { main: colors.text, contrastText: colors.surface },
      background: { default: colors.background, paper: colors.surface },
      text: { primary: colors.text, secondary: colors.mutedText },
      divider: colors.divider,
    },
    typography: {
      fontFamily: 'Barlow, sans-serif',
      fontWeightRegular: 500,
      fontWeightMedium: 600,
      fontWeightBold: 600,
      h4: createHeadingStyle('2.125rem', 700),
      h5: createHeadingStyle('1.5rem', 700),
      h6: createHeadingStyle('1.25rem', 600),
      body2: { fontSize: '0.9375rem' },
      caption: { fontSize: '0.875rem', lineHeight: 1.35 },
      button: { fontSize: '1rem', textTransform: 'none' },
    },
    motion: { reducedMotion: 'system' },
    sidebar: { width: 220, closedWidth: 56 },
    components: {
      MuiTextField: { defaultProps: INPUT_PROPS },
      MuiFormControl: { defaultProps: INPUT_PROPS },
      MuiAutocomplete: { defaultProps: { fullWidth: true } },
      MuiOutlinedInput: {
        styleOverrides: {
          root: { backgroundColor: colors.surface },
          notchedOutline: { borderColor: colors.outline },
        },
      },
      MuiPaper: { styleOverrides: { root: { boxShadow: 'none', backgroundImage: 'none' } } },
      MuiCard: { defaultProps: { variant: 'outlined' } },
      MuiPopover: { styleOverrides: { paper: { border: `1px solid ${colors.outline}` } } },
      MuiDialog: {
        styleOverrides: {
          paperFullWidth: { [ON_PHONE]: { margin: 12, width: '100%' } },
        },
      },
      MuiDialogActions: { styleOverrides: { root: { padding: '0 24px 20px' } } },
      MuiAppBar: { defaultProps: { enableColorOnDark: true } },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: { sizeSmall: { fontSize: '0.9375rem' } },
        variants: [
          {
            props: { variant: 'contained', color: 'primary' },
            style: { ...signalStyle, '&:hover': { filter: 'brightness(0.94)' } },
          },
        ],
      },
      MuiChip: {
        styleOverrides: { root: { borderRadius: 4, fontSize: '0.875rem', fontWeight: 600 } },
      },
      MuiAlert: {
        variants: [
          { props: { severity: 'error' }, style: { backgroundColor: colors.dangerTint } },
          {
            props: { severity: 'warning' },
            style: {
              backgroundColor: colors.noticeTint,
              color: colors.text,
              '& .MuiAlert-icon': { color: colors.text },
            },
          },
        ],
      },
      MuiFab: { styleOverrides: { primary: signalStyle } },
      MuiTable: {
        styleOverrides: {
          // A table scrolls sideways instead of wrapping at every word.
          root: { [ON_PHONE]: { width: 'max-content', minWidth: '100%', maxWidth: 960 } },
        },
      },
      MuiTableCell: {
        styleOverrides: {
          root: { borderColor: colors.divider, fontVariantNumeric: 'tabular-nums' },
          sizeSmall: { paddingBlock: 10 },
          head: { color: colors.mutedText },
        },
      },
      RaAppBar: {
        // The default, an inline block, is clipped without an ellipsis.
        styleOverrides: { root: { '& .RaAppBar-title > span': { display: 'inline' } } },
      },
      RaLayout: {
        styleOverrides: {
          // By default a wide table widens the whole page.
          root: {
            minWidth: 0,
            '& .RaLayout-content': { minWidth: 0, padding: '8px min(24px, 3vw) 24px' },
          },
        },
      },
      RaList: {
        styleOverrides: {
          root: {
            '& .RaList-main': { minWidth: 0 },
            [ON_PHONE]: {
              '& .RaList-actions, & .RaList-actions .MuiToolbar-root': {
                background: 'none',
                minHeight: 0,
                marginBottom: 4,
              },
            },
          },
        },
      },
      RaLocalesMenuButton: {
        styleOverrides: {
          // The icon alone leaves room for the page's title.
          root: {
            [ON_PHONE]: {
              '& button': { fontSize: 0, minWidth: 40, minHeight: 40 },
              '& .MuiButton-startIcon': { margin: 0 },
              '& .MuiButton-endIcon': { display: 'none' },
            },
          },
        },
      },
      RaSidebar: {
        styleOverrides: {
          root: {
            height: 'auto',
            // On a phone the drawer is not docked, and its root covers the whole page.
            '&.MuiDrawer-docked, & .MuiPaper-root': { backgroundColor: colors.frame },
          },
        },
      },
      RaMenuItemLink: {
        styleOverrides: {
          root: {
            paddingBlock: 12,
            color: colors.onFrame,
            '& .RaMenuItemLink-icon': { color: 'inherit' },
            '&:hover, &.Mui-focusVisible': { backgroundColor: darkPalette.divider },
            '&.RaMenuItemLink-active': signalStyle,
          },
        },
      },
      RaSkipNavigationButton: { styleOverrides: { root: { color: colors.text } } },
      RaToolbar: {
        styleOverrides: {
          root: { backgroundColor: colors.surface, borderTop: `1px solid ${colors.divider}` },
        },
      },
    },
  };
}

export const lightTheme = createTheme('light', lightPalette);
export const darkTheme = createTheme('dark', darkPalette);
