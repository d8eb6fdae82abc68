export const lightPalette = {
  frame: '#1C2024',
  onFrame: '#FFFFFF',
  signal: '#FFC400',
  onSignal: '#14171A',
  background: '#ECEEF0',
  surface: '#FFFFFF',
  text: '#14171A',
  mutedText: '#4A525A',
  divider: '#CDD2D7',
  outline: '#69727B',
  danger: '#C1121F',
  dangerTint: '#FDE8E9',
  noticeTint: '#FFF3C2',
  water: '#0B5CAD',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  frame: '#0A0C0E',
  onFrame: '#F2F3F4',
  signal: '#FFC400',
  onSignal: '#14171A',
  background: '#14171A',
  surface: '#20252A',
  text: '#F2F3F4',
  mutedText: '#B0B8C0',
  divider: '#39414A',
  outline: '#89939D',
  danger: '#FF8A80',
  dangerTint: '#43191B',
  noticeTint: '#3B3208',
  water: '#82BDF7',
};

/** A red zone on a map, in both themes. */
export const ZONE_COLOR = '#E5001F';
