import regular from '@expo-google-fonts/open-sans/400Regular/OpenSans_400Regular.ttf';
import semibold from '@expo-google-fonts/open-sans/600SemiBold/OpenSans_600SemiBold.ttf';
import bold from '@expo-google-fonts/open-sans/700Bold/OpenSans_700Bold.ttf';
import wordmark from '@expo-google-fonts/poppins/300Light/Poppins_300Light.ttf';
import display from '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf';
import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import { fonts, ICON_FONT } from './tokens';

export const fontFiles = {
  [ICON_FONT]: icons,
  [fonts.regular]: regular,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
  [fonts.wordmark]: wordmark,
  [fonts.display]: display,
};
