import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_900Black } from '@expo-google-fonts/montserrat/900Black';

export const FONT_FILES = { Montserrat_400Regular, Montserrat_700Bold, Montserrat_900Black };

export const FONTS = {
  regular: 'Montserrat_400Regular',
  bold: 'Montserrat_700Bold',
  black: 'Montserrat_900Black',
};
