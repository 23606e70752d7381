import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { colors } from '@/shared/theme';

import { ROUTES_AFTER_SETUP, ROUTES_BEFORE_SETUP } from './routes';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.brand, background: colors.background, card: colors.card },
};

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const hasProfile = useProfile() !== null;
  const routes = hasProfile ? ROUTES_AFTER_SETUP : ROUTES_BEFORE_SETUP;

  // The key discards the navigation history when a profile is created, restored or deleted.
  return (
    <NavigationContainer key={String(hasProfile)} theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map(({ name, component, isModal, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ presentation: isModal ? 'modal' : undefined, ...options }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
