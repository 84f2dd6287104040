import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { usePreferenceStore } from '../store/preferenceStore';

/** Applies the chosen appearance to NativeWind's `dark:` classes. */
export function useAppearance() {
  const appearance = usePreferenceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  // NativeWind follows the system by itself only on a phone, where any other value overrides it.
  const scheme = appearance === 'system' && Platform.OS === 'web' ? systemScheme : appearance;
  useEffect(() => {
    colorScheme.set(scheme);
  }, [scheme]);
}
