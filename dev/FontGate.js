import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { fontFamilies } from '@/shared/theme';

const FONTS = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.extraBold]: Inter_800ExtraBold,
};

/** Loads the fonts that a release build embeds. Only a browser redraws its text when a font arrives. */
export function FontGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (fontError) throw fontError;
  return areFontsLoaded || Platform.OS === 'web' ? children : null;
}
