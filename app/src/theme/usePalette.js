import { useColorScheme } from 'nativewind';
import colors from './colors.json';

const LIGHT_PALETTE = { ...colors.light, ...colors.fixed, isDark: false };
const DARK_PALETTE = { ...colors.dark, ...colors.fixed, isDark: true };

/** Returns the current color values, for props that cannot take a class. */
export const usePalette = () =>
  useColorScheme().colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
