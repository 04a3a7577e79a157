// One import for each weight: the packages' main entries would bundle all thirty files.
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { PlayfairDisplay_500Medium } from '@expo-google-fonts/playfair-display/500Medium';
import { PlayfairDisplay_500Medium_Italic } from '@expo-google-fonts/playfair-display/500Medium_Italic';
import { fonts } from './theme.js';

export const fontFiles = {
  [fonts.regular]: DMSans_400Regular,
  [fonts.medium]: DMSans_500Medium,
  [fonts.bold]: DMSans_700Bold,
  [fonts.serif]: PlayfairDisplay_500Medium,
  [fonts.serifItalic]: PlayfairDisplay_500Medium_Italic,
};
