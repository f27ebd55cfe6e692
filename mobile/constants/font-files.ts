import regular from '@expo-google-fonts/open-sans/400Regular/OpenSans_400Regular.ttf';
import semibold from '@expo-google-fonts/open-sans/600SemiBold/OpenSans_600SemiBold.ttf';
import bold from '@expo-google-fonts/open-sans/700Bold/OpenSans_700Bold.ttf';
import wordmark from '@expo-google-fonts/poppins/300Light/Poppins_300Light.ttf';
import display from '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './tokens';

export const fontFiles = {
  ...Ionicons.font,
  [fonts.regular]: regular,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
  [fonts.wordmark]: wordmark,
  [fonts.display]: display,
};
