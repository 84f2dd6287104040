import { colorScheme, useColorScheme } from 'nativewind';
import { useEffect } from 'react';
import { Platform, useColorScheme as useSystemColorScheme } from 'react-native';
import { usePreferenceStore } from '../store/preferenceStore';
import { PALETTES } from '../theme/usePalette';

/** Applies the chosen appearance to NativeWind's `dark:` classes, and returns its palette. */
export function useAppearance() {
  const appearance = usePreferenceStore((state) => state.appearance);
  const systemScheme = useSystemColorScheme();
  // NativeWind follows the system by itself only on a phone, where any other value overrides it.
  const scheme = appearance === 'system' && Platform.OS === 'web' ? systemScheme : appearance;
  useEffect(() => {
    colorScheme.set(scheme);
  }, [scheme]);
  return useColorScheme().colorScheme === 'dark' ? PALETTES.dark : PALETTES.light;
}
