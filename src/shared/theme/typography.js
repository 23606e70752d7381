import { Platform } from 'react-native';

import { colors } from './tokens';

/** app.config.js embeds the files. Android names a font after its file, and iOS by its PostScript name. */
export const fontFamilies = {
  regular: Platform.select({ android: 'Inter_400Regular', default: 'Inter-Regular' }),
  semibold: Platform.select({ android: 'Inter_600SemiBold', default: 'Inter-SemiBold' }),
  bold: Platform.select({ android: 'Inter_700Bold', default: 'Inter-Bold' }),
  extraBold: Platform.select({ android: 'Inter_800ExtraBold', default: 'Inter-ExtraBold' }),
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
