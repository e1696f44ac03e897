import type { TextStyle } from 'react-native';

/** Colours that are the same in both schemes. */
const fixedColors = {
  accent: '#F2CC0D',
  onAccent: '#18181B',
  onHero: '#FAFAFA',
  onHeroSecondary: '#A1A1AA',
  heroBorder: '#3F3F46',
  danger: '#E11D48',
  onDanger: '#FFFFFF',
  locationDot: '#2563EB',
  scrim: 'rgba(9, 9, 11, 0.55)',
};

export const lightColors = {
  ...fixedColors,
  background: '#FAFAFA',
  card: '#FFFFFF',
  border: '#E4E4E7',
  borderStrong: '#C4C4CC',
  fill: '#F4F4F5',
  skeleton: '#ECECEF',
  text: '#18181B',
  textSecondary: '#62626B',
  inverse: '#18181B',
  onInverse: '#FAFAFA',
  hero: '#18181B',
  primary: '#18181B',
  onPrimary: '#FAFAFA',
  accentTint: '#FEFCE8',
  accentBorder: '#FEF08A',
  accentText: '#854D0E',
  accentLine: '#CA8A04',
  chartPoint: '#8E8E98',
  successTint: '#E4F9F1',
  successText: '#047857',
  warningTint: '#FEF3DD',
  warningText: '#92400E',
  errorTint: '#FCE7EA',
  errorText: '#9F1239',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#09090B',
  card: '#18181B',
  border: '#2E2E33',
  borderStrong: '#52525B',
  fill: '#27272A',
  skeleton: '#27272A',
  text: '#FAFAFA',
  textSecondary: '#A1A1AA',
  inverse: '#FAFAFA',
  onInverse: '#18181B',
  hero: '#27272A',
  primary: '#F2CC0D',
  onPrimary: '#18181B',
  accentTint: '#2A2508',
  accentBorder: '#574A08',
  accentText: '#FFE44D',
  accentLine: '#F2CC0D',
  chartPoint: '#7C7C86',
  successTint: '#0B2E23',
  successText: '#6EE7B7',
  warningTint: '#33230A',
  warningText: '#FCD34D',
  errorTint: '#3B0D18',
  errorText: '#FDA4AF',
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const motion = {
  fast: 150,
  base: 200,
  slow: 400,
  ring: 700,
  pressScale: 0.97,
  pressOpacity: 0.55,
} as const;

export const shadows = {
  card: '0 4px 12px rgba(0, 0, 0, 0.04)',
  control: '0 1px 3px rgba(0, 0, 0, 0.14)',
  raised: '0 4px 16px rgba(0, 0, 0, 0.14)',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heading: 'PlusJakartaSans_700Bold',
  display: 'PlusJakartaSans_800ExtraBold',
} as const;

export const textVariants = {
  hero: { fontFamily: fonts.display, fontSize: 64, lineHeight: 72, letterSpacing: -2 },
  readout: { fontFamily: fonts.display, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 36, letterSpacing: -0.7 },
  statistic: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  figure: { fontFamily: fonts.display, fontSize: 18, lineHeight: 24, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
