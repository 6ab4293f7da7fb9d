export const colors = {
  primary: '#14365C',
  primarySoft: '#E8EEF6',
  accent: '#8A5A0B',
  accentSoft: '#FBF1DC',
  info: '#5B3FA3',
  infoSoft: '#EFEAFA',
  success: '#1B6B45',
  successSoft: '#E3F2EA',
  danger: '#B3261E',
  dangerSoft: '#FBE9E7',
  text: '#17191E',
  textMuted: '#5D626C',
  textDisabled: '#84888F',
  textInverse: '#FFFFFF',
  black: '#000000',
  background: '#F6F6F4',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEFEC',
  border: '#E3E3DF',
  borderStrong: '#C9CAC6',
  swatchOutline: 'rgba(0, 0, 0, 0.09)',
  backdrop: 'rgba(23, 25, 30, 0.5)',
};

/** Pairs of a foreground and a background, each with a contrast of at least 5:1. */
export const tones = {
  primary: { color: 'primary', backgroundColor: colors.primarySoft },
  accent: { color: 'accent', backgroundColor: colors.accentSoft },
  info: { color: 'info', backgroundColor: colors.infoSoft },
  success: { color: 'success', backgroundColor: colors.successSoft },
  danger: { color: 'danger', backgroundColor: colors.dangerSoft },
  neutral: { color: 'textMuted', backgroundColor: colors.surfaceMuted },
  inverse: { color: 'textInverse', backgroundColor: colors.text },
};

export const logoColors = [
  '#34486B',
  '#4F8A8B',
  '#A9C7BF',
  '#E9DFCB',
  '#DDA93F',
  '#C47A5A',
  '#9C4A45',
];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const radii = { tag: 8, input: 12, button: 14, card: 18, sheet: 26, pill: 999 };

export const sizes = { touchTarget: 48, button: 52, compactControl: 40 };

// One family per weight: Android does not pick a weight from separately loaded font files.
export const fonts = {
  serif: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const MAX_FONT_SCALE = 2;

export const typography = {
  hero: { fontFamily: fonts.serif, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 28 },
  amount: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};
