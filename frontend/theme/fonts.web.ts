import Montserrat_400Regular from '@fontsource/montserrat/files/montserrat-latin-400-normal.woff2';
import Montserrat_700Bold from '@fontsource/montserrat/files/montserrat-latin-700-normal.woff2';
import Montserrat_900Black from '@fontsource/montserrat/files/montserrat-latin-900-normal.woff2';

export const FONT_FILES = { Montserrat_400Regular, Montserrat_700Bold, Montserrat_900Black };

// These files hold Latin letters only, and a browser would draw any other script in a serif.
export const FONTS = {
  regular: 'Montserrat_400Regular, sans-serif',
  bold: 'Montserrat_700Bold, sans-serif',
  black: 'Montserrat_900Black, sans-serif',
};
