import type { TextStyle } from 'react-native';

/** Colours that are the same in every theme. */
export const brandColors = {
  navy: '#003463',
  midnight: '#001428',
  gold: '#F0C975',
  white: '#FFFFFF',
  mist: '#D3E3F2',
  sky: '#8FC1FF',
  ice: '#DCEBFF',
  aqua: '#5FD0E0',
  sos: '#C2412D',
  transparent: 'transparent',
} as const;

const lightColors = {
  background: '#F5F8FC',
  card: '#FFFFFF',
  surface: '#EAF0F7',
  border: '#DCE4EE',
  /** Outline of an empty control, at 3:1 against `card`. */
  outline: '#8494A6',
  text: '#12202F',
  textSecondary: '#56677A',
  primary: '#003463',
  onPrimary: '#FFFFFF',
  primarySoft: '#E4EDF7',
  success: '#0B7355',
  onSuccess: '#FFFFFF',
  successSoft: '#DFF3EB',
  accent: '#855B0A',
  accentSoft: '#FBF2DC',
  danger: '#B23A27',
  dangerSoft: '#FBE9E5',
  chartBar: '#B4CBE6',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

const darkColors: Theme['colors'] = {
  background: '#07131F',
  card: '#102233',
  surface: '#172D42',
  border: '#213A52',
  outline: '#5E7891',
  text: '#EDF3FA',
  textSecondary: '#A3B6CA',
  primary: '#8FC1FF',
  onPrimary: '#002244',
  primarySoft: '#17334F',
  success: '#5FD4AC',
  onSuccess: '#04251C',
  successSoft: '#10362F',
  accent: '#F0C975',
  accentSoft: '#352E1B',
  danger: '#FFA897',
  dangerSoft: '#40221E',
  chartBar: '#34597F',
};

/** For content on a gradient: translucent surfaces, white text and gold actions. */
const nightColors: Theme['colors'] = {
  ...darkColors,
  background: brandColors.midnight,
  card: 'rgba(255, 255, 255, 0.09)',
  surface: 'rgba(255, 255, 255, 0.12)',
  border: 'rgba(255, 255, 255, 0.18)',
  outline: 'rgba(255, 255, 255, 0.5)',
  text: brandColors.white,
  textSecondary: brandColors.mist,
  primary: brandColors.gold,
  primarySoft: 'rgba(255, 255, 255, 0.12)',
  accentSoft: 'rgba(240, 201, 117, 0.16)',
};

export const themes = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
  night: { isDark: true, colors: nightColors },
} as const satisfies Record<string, Theme>;

export type ThemeName = keyof typeof themes;

/** A colour that has a matching `<tone>Soft` background. */
export type Tone = 'primary' | 'success' | 'accent' | 'danger';

export const gradients = {
  hero: [brandColors.navy, '#0C4A6E', '#0E6784'],
  night: [brandColors.navy, brandColors.midnight],
  gold: ['#F8E0A0', '#DDA53F'],
  blue: [brandColors.navy, '#1A5AA6'],
  teal: ['#0C4A6E', '#0E7490'],
  green: ['#064E3B', '#047857'],
  indigo: ['#312E81', '#5145B5'],
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export type SpaceName = keyof typeof space;

export const radii = { tile: 12, card: 16, feature: 20, sheet: 28, hero: 32, pill: 999 } as const;

export const sizes = { touchTarget: 44, field: 52, button: 56, icon: 22, smallIcon: 18 } as const;

export const shadows = {
  raised: '0 1px 3px rgba(0, 20, 40, 0.14)',
  sos: '0 8px 20px rgba(194, 65, 45, 0.28)',
} as const;

export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
  arabic: 'Amiri_400Regular',
  quran: 'AmiriQuran_400Regular',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 60, lineHeight: 68, letterSpacing: -1.5 },
  headline: { fontFamily: fontFamilies.extraBold, fontSize: 36, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 26, lineHeight: 33, letterSpacing: -0.4 },
  subtitle: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 19 },
  smallLabel: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
