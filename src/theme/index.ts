import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export { getTintColor, type ColorName } from './colors';
export { MIN_TARGET_SIZE, radius, spacing } from './metrics';
export { typography, type TextVariant } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const darkTheme: Theme = { isDark: true, colors: darkColors };
const lightTheme: Theme = { isDark: false, colors: lightColors };

/** Spares each text and icon its own subscription to the system's appearance. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Follows the system's appearance. Components inside AppProviders call `useTheme` instead. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per appearance, and returns a hook that selects the current one. */
export function createStylesHook<Styles>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = createStyles(darkColors);
  const lightStyles = createStyles(lightColors);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
