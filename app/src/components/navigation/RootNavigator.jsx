import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useLiveSession } from '../../hooks/useLiveSession';
import { rootNavigation, TABS_SCREEN } from '../../services/navigation';
import { useCurrentMember, useSessionStore } from '../../store/sessionStore';
import { usePalette } from '../../theme/usePalette';
import { FULL_SCREENS } from './stacks';
import { firstPasswordScreens, signedOutScreens } from './stacks/accountStack';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();
const SIGNED_IN_SCREENS = { [TABS_SCREEN]: TabNavigator, ...FULL_SCREENS };

const RootNavigator = () => {
  const screens = selectScreens(useCurrentMember());
  const token = useSessionStore((state) => state.token);
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  useLiveSession(screens === SIGNED_IN_SCREENS ? token : null);

  return (
    <NavigationContainer ref={rootNavigation} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

function selectScreens(member) {
  if (!member) return signedOutScreens;
  return member.mustChangePassword ? firstPasswordScreens : SIGNED_IN_SCREENS;
}

const createNavigationTheme = (palette) => ({
  ...DefaultTheme,
  dark: palette.isDark,
  colors: {
    primary: palette.action,
    background: palette.page,
    card: palette.card,
    text: palette.title,
    border: palette.line,
    notification: palette.danger,
  },
});

export default RootNavigator;
