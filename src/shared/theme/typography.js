import { colors } from './tokens';

/** One family per weight: Android does not select a weight of a font that is loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

const { regular, semibold, bold, extraBold } = fontFamilies;
const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontFamily: extraBold, fontSize: 44, lineHeight: 52, letterSpacing: -1, ...TABULAR_FIGURES },
  screenTitle: { fontFamily: extraBold, fontSize: 34, lineHeight: 41, letterSpacing: -1 },
  formTitle: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  figure: { fontFamily: bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4, ...TABULAR_FIGURES },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.2 },
  description: {
    fontFamily: regular,
    fontSize: 16,
    lineHeight: 23,
    letterSpacing: -0.2,
    color: colors.textSoft,
  },
  control: { fontFamily: semibold, fontSize: 14, lineHeight: 18, letterSpacing: -0.1 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 17, letterSpacing: -0.1, color: colors.textSoft },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: 0, color: colors.textSoft },
  small: { fontFamily: semibold, fontSize: 12, lineHeight: 16, color: colors.textSoft },
  sectionLabel: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: colors.textFaint,
  },
};
