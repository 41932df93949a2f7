import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import { type Theme, THEMES } from './themes';

/** Builds one style sheet per scheme and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create<Styles>(buildStyles(THEMES.light)),
    dark: StyleSheet.create<Styles>(buildStyles(THEMES.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
