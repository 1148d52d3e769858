import type { Tier } from '../domain/tier';

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FFFFFF',
  surface: '#F3F5F8',
  raised: '#FFFFFF',
  divider: '#DDE3EA',
  outline: '#7A8794',
  text: '#1F2933',
  secondaryText: '#55636F',
  primary: '#0A60B8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D5E6FA',
  onPrimaryContainer: '#0B2A4A',
  warning: '#FFF4DD',
  onWarning: '#5C4200',
  favorite: '#C8184D',
  success: '#256B29',
  danger: '#C62828',
  inverseSurface: '#1F2933',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#9CCAFF',
  /** The score badge and ring. Text on it, and on a tier color, is `onAccent`. */
  score: '#FFBF00',
  onAccent: '#1F2933',
  backdrop: 'rgba(11, 16, 23, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0B1017',
  surface: '#131C27',
  raised: '#1B2733',
  divider: '#2A3947',
  text: '#E5EAF0',
  secondaryText: '#A9B4C0',
  primary: '#9CCAFF',
  onPrimary: '#001529',
  primaryContainer: '#1E3550',
  onPrimaryContainer: '#D6E4FF',
  warning: '#412F00',
  onWarning: '#FFE3A0',
  favorite: '#FF8FAB',
  success: '#81C784',
  danger: '#F28B82',
  inverseSurface: '#E5EAF0',
  onInverseSurface: '#1F2933',
  inversePrimary: '#0A60B8',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const TIER_COLORS: Record<Tier, string> = {
  S: '#FF8A8A',
  A: '#FFB870',
  B: '#FFE070',
  C: '#B8E986',
  D: '#86D7F7',
  F: '#C7ADF8',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 12, card: 16, sheet: 28, pill: 999 } as const;
export const TOUCH_TARGET = 44;

export const SHADOWS = {
  card: '0 1px 3px rgba(11, 16, 23, 0.08)',
  floating: '0 6px 16px rgba(11, 16, 23, 0.28)',
} as const;

export const TYPOGRAPHY = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  item: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const;

const TILE_OPACITY: Record<ColorScheme, number> = { light: 0.18, dark: 0.24 };

/** The opaque background of an image tile: `color` (#RRGGBB) blended over the background. */
export function getTileColor(color: string, scheme: ColorScheme): string {
  const opacity = TILE_OPACITY[scheme];
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hex: string) => parseInt(hex.slice(offset, offset + 2), 16);
    const blended =
      readChannel(color) * opacity + readChannel(COLORS[scheme].background) * (1 - opacity);
    return Math.round(blended).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
