const LIGHT_PALETTE = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  /** The selected segment of a control whose track is `input`. */
  raised: '#FFFFFF',
  input: '#F0F3F8',
  border: '#E0E5EE',
  foreground: '#0E1729',
  muted: '#5A667C',
  primary: '#1D56DB',
  primarySubtle: '#E8EFFE',
  /** Text and icons on `primary`, `siteA`, `siteB` and `danger`. */
  onAccent: '#FFFFFF',
  siteA: '#1D56DB',
  siteB: '#A02BC4',
  success: '#08784F',
  successSubtle: '#E3F1EB',
  warning: '#9A5700',
  warningSubtle: '#FDF3E1',
  danger: '#C42B2B',
  dangerSubtle: '#FCEAEA',
  terrain: '#73839E',
  /** The knob of a switch or slider. */
  thumb: '#FFFFFF',
  scrim: '#0A101C99',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

const DARK_PALETTE: Palette = {
  background: '#0A101C',
  surface: '#141C2C',
  raised: '#35435F',
  input: '#1E283B',
  border: '#27334A',
  foreground: '#EEF2F9',
  muted: '#98A5BC',
  primary: '#7BA7FF',
  primarySubtle: '#1A2A4D',
  onAccent: '#0A101C',
  siteA: '#7BA7FF',
  siteB: '#DD94F5',
  success: '#43D39A',
  successSubtle: '#193339',
  warning: '#F6B94B',
  warningSubtle: '#322F2C',
  danger: '#FF8080',
  dangerSubtle: '#352735',
  terrain: '#7C8DAB',
  thumb: '#FFFFFF',
  scrim: '#000000A6',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export type ColorScheme = keyof typeof PALETTES;
