import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

import type { Verdict } from '@/rules/verdict';

export type ColorScheme = 'light' | 'dark';

export type ColorRole =
  | 'page'
  | 'card'
  | 'raised'
  | 'selected'
  | 'text'
  | 'secondary'
  | 'accent'
  | 'accentMuted'
  | 'pass'
  | 'fail'
  | 'caution'
  | 'vip'
  | 'primary'
  | 'onPrimary';

export type Palette = Record<ColorRole, string> & { scheme: ColorScheme };

const WHITE = '#FFFFFF';
const NEAR_BLACK = '#111827';

export const SCHEME_PALETTES: Record<ColorScheme, Palette> = {
  dark: {
    scheme: 'dark',
    page: '#000000',
    card: '#1C1C1E',
    raised: '#2C2C2E',
    selected: '#48484A',
    text: '#F9FAFB',
    secondary: '#9CA3AF',
    accent: '#93C5FD',
    accentMuted: '#58718E',
    pass: '#10B981',
    fail: '#F87171',
    caution: '#F59E0B',
    vip: '#C4B5FD',
    primary: '#F9FAFB',
    onPrimary: NEAR_BLACK,
  },
  light: {
    scheme: 'light',
    page: WHITE,
    card: '#F3F5F9',
    raised: '#E5E7EB',
    selected: WHITE,
    text: NEAR_BLACK,
    secondary: '#5F6672',
    accent: '#0069B4',
    accentMuted: '#5F93BA',
    pass: '#047857',
    fail: '#B91C1C',
    caution: '#92400E',
    vip: '#6D28D9',
    primary: NEAR_BLACK,
    onPrimary: WHITE,
  },
};

function createDarkFillPalette(fill: string): Palette {
  return {
    ...SCHEME_PALETTES.dark,
    page: fill,
    card: 'rgba(0, 0, 0, 0.22)',
    text: WHITE,
    secondary: 'rgba(255, 255, 255, 0.9)',
    primary: WHITE,
    onPrimary: fill,
  };
}

/** The same in both schemes. */
export const VERDICT_PALETTES: Record<Verdict, Palette> = {
  green: createDarkFillPalette('#047857'),
  red: createDarkFillPalette('#B91C1C'),
  amber: {
    ...SCHEME_PALETTES.light,
    page: '#F59E0B',
    card: 'rgba(255, 255, 255, 0.28)',
    secondary: 'rgba(17, 24, 39, 0.85)',
  },
};

/** For the dark banners on a verdict fill. */
export const BANNER_PALETTE: Palette = {
  ...SCHEME_PALETTES.dark,
  card: '#111111',
  secondary: '#D1D5DB',
};

/** For controls over the live camera, which can be white behind them. */
export const CAMERA_PALETTE: Palette = {
  ...SCHEME_PALETTES.dark,
  card: 'rgba(17, 17, 17, 0.78)',
  secondary: '#D1D5DB',
};

export const FIXED_COLORS = {
  torch: '#FFC800',
  passportCover: '#1E3A5F',
  passportFoil: '#D9C58A',
  markBackground: '#1F2229',
  markLamp: WHITE,
  markBeam: ['#A7F3D0', '#10B981', '#047857'],
} as const;

export const FONT_FILES = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

const FONT_FAMILIES = {
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
} as const;

interface FontStyle {
  fontFamily: keyof typeof FONT_FILES;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

const HEADING_MIN_SIZE = 24;

function createFontStyle(fontSize: number, weight: keyof typeof FONT_FAMILIES): FontStyle {
  const isHeading = fontSize >= HEADING_MIN_SIZE;
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight: Math.round(fontSize * (isHeading ? 1.21 : 1.36)),
    letterSpacing: isHeading ? fontSize * -0.02 : 0,
  };
}

export const TEXT_STYLES = {
  age: createFontStyle(216, 800),
  display: createFontStyle(40, 700),
  title: createFontStyle(34, 700),
  verdict: createFontStyle(32, 700),
  figure: createFontStyle(28, 700),
  name: createFontStyle(24, 700),
  heading: createFontStyle(21, 700),
  banner: createFontStyle(20, 800),
  section: createFontStyle(18, 600),
  label: createFontStyle(16, 600),
  body: createFontStyle(16, 500),
  control: createFontStyle(14, 600),
  detail: createFontStyle(14, 500),
  caption: createFontStyle(13, 500),
  overline: createFontStyle(12, 600),
  chartLabel: createFontStyle(11, 500),
};

export type TextVariant = keyof typeof TEXT_STYLES;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_BODY_SIZE = 32;

/** For headings, and for fixed controls that would otherwise leave no room for the content. */
export const COMPACT_FONT_SCALE = 1.3;

/** The system text size doubles body text, and scales larger text progressively less. */
export function getMaxFontScale(fontSize: number): number {
  const scale = MAX_SCALED_BODY_SIZE / fontSize;
  return Math.min(MAX_FONT_SCALE, Math.max(COMPACT_FONT_SCALE, scale));
}

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const RADII = { badge: 12, tile: 14, button: 16, card: 20, sheet: 28, pill: 999 };

export const SIZES = { target: 44, button: 56, decisionButton: 68, maxContentWidth: 760 };

export const OPACITIES = { pressed: 0.6, disabled: 0.4, backdrop: 0.6 };
