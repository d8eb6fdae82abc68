// Each package's root module would add all 18 of its font files to the app.
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

const textFonts = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  BarlowSemiCondensed_600SemiBold,
  BarlowSemiCondensed_700Bold,
};

export type FontFamily = keyof typeof textFonts;

export function loadFonts(): Promise<void> {
  return loadAsync({ ...textFonts, ...MaterialCommunityIcons.font });
}
