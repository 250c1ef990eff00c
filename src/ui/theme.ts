import { createContext, use } from 'react';

const DARK_COLORS = {
  background: '#0f1018',
  card: '#1a1c29',
  line: '#2e3145',
  text: '#f3f3f8',
  textMuted: '#9b9fb5',
  accent: '#a996ff',
  onAccent: '#17132e',
  inTune: '#45dfa6',
  flat: '#66b5ff',
  sharp: '#ffb454',
  record: '#ff6b7a',
  /** Graph lanes of the piano's black keys. */
  shadedLane: '#151622',
  backdrop: '#000000a6',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  background: '#f6f5f2',
  card: '#ffffff',
  line: '#dfdee6',
  text: '#191a24',
  textMuted: '#5f6275',
  accent: '#5b45d6',
  onAccent: '#ffffff',
  inTune: '#087a55',
  flat: '#1668c2',
  sharp: '#a85700',
  record: '#c9283d',
  shadedLane: '#f3f2f8',
  backdrop: '#191a2473',
};

export const COLORS_BY_SCHEME = { dark: DARK_COLORS, light: LIGHT_COLORS };
export type ThemePreference = keyof typeof COLORS_BY_SCHEME | 'system';

export const INTONATION_COLORS = { flat: 'flat', 'in-tune': 'inTune', sharp: 'sharp' } as const;

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { small: 12, card: 18, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const FONTS = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TYPOGRAPHY = {
  poster: { fontFamily: FONTS.bold, fontSize: 128, lineHeight: 148 },
  display: { fontFamily: FONTS.bold, fontSize: 88, lineHeight: 100 },
  hero: { fontFamily: FONTS.bold, fontSize: 56, lineHeight: 66 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const ColorsContext = createContext<Colors>(DARK_COLORS);

export function useColors(): Colors {
  return use(ColorsContext);
}
