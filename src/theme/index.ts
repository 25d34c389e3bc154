import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palette';

export * from './palette';
export * from './tokens';

export type Appearance = 'light' | 'dark';

const PALETTES = { light: lightPalette, dark: darkPalette };

export const AppearanceContext = createContext<Appearance>('light');

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppearance()];
}

/** Builds a style sheet for each appearance and returns a hook for the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (palette: Palette) => T,
): () => T {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightPalette)),
    dark: StyleSheet.create(buildStyles(darkPalette)),
  };
  return function useStyles(): T {
    return styleSheets[useAppearance()];
  };
}
