import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountEffects } from '@/features/account/components/AccountEffects';
import { CoveredContent } from '@/features/lock/components/CoveredContent';
import { LockCover } from '@/features/lock/components/LockCover';
import { useIsLocked } from '@/features/lock/hooks/useIsLocked';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { colors } from '@/shared/theme';

import { ROUTES_AFTER_SETUP, ROUTES_BEFORE_SETUP } from './routes';
import { useInitialState } from './useInitialState';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.brand, background: colors.background, card: colors.card },
};

const Stack = createNativeStackNavigator();

/** iOS draws a modal screen above the lock's overlay if it opens later, so each screen has its own cover. */
function renderScreenLayout({ children }) {
  return <CoveredContent cover={<LockCover />}>{children}</CoveredContent>;
}

export function RootNavigator() {
  const hasProfile = useProfile() !== null;
  const isLocked = useIsLocked();
  const initialState = useInitialState();
  const routes = hasProfile ? ROUTES_AFTER_SETUP : ROUTES_BEFORE_SETUP;

  // The key discards the navigation history when a profile is created, restored or deleted.
  return (
    <NavigationContainer key={String(hasProfile)} initialState={initialState} theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        {routes.map(({ name, getComponent, isModal, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ presentation: isModal ? 'modal' : undefined, ...options }}
          />
        ))}
      </Stack.Navigator>
      <AccountEffects isLocked={isLocked} />
    </NavigationContainer>
  );
}
