import { createContext, useContext } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';

import { palettes } from './tokens';

const themes = {
  dark: { colorScheme: 'dark', colors: palettes.dark },
  light: { colorScheme: 'light', colors: palettes.light },
};

const ThemeContext = createContext(themes.dark);

/** @param {{ mode: 'system' | 'light' | 'dark' }} props */
export function ThemeProvider({ mode, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[mode === 'system' ? systemScheme : mode];

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Turns a style factory into a hook that returns its styles for the current theme. */
export function createStyleHook(createStyles) {
  const stylesByScheme = {
    dark: StyleSheet.create(createStyles(palettes.dark)),
    light: StyleSheet.create(createStyles(palettes.light)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
