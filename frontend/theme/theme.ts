import { StyleSheet, useColorScheme } from 'react-native';
import { darkColours, lightColours, type Colours } from './colours';

export interface Theme {
  scheme: 'light' | 'dark';
  colours: Colours;
}

const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colours: lightColours },
  dark: { scheme: 'dark', colours: darkColours },
};

export function useTheme(): Theme {
  return THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** Makes a hook for a style sheet that depends on the theme. Each sheet is built once a scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));

  return function useStyles() {
    return sheetFor(useTheme());
  };
}
