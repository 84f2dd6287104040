import { createContext, useContext } from 'react';
import colors from './colors.json';

export const PALETTES = {
  light: { ...colors.light, ...colors.fixed, isDark: false },
  dark: { ...colors.dark, ...colors.fixed, isDark: true },
};

// On a phone, NativeWind's useColorScheme never unsubscribes, so only the root may call it.
export const PaletteContext = createContext(PALETTES.light);

/** Returns the current color values, for props that cannot take a class. */
export const usePalette = () => useContext(PaletteContext);
