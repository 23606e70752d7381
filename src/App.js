import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { QueryProvider } from '@/api/QueryProvider';
import { LockGate } from '@/features/lock/components/LockGate';
import { EntitlementProvider } from '@/features/subscription/components/EntitlementProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesProvider } from '@/services/ServicesProvider';
import { ClockProvider } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { ErrorBoundary } from '@/shell/ErrorBoundary';
import { LaunchGate } from '@/shell/LaunchGate';

/** @param {{ services: import('@/services/createDeviceServices').Services }} props */
export function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <ClockProvider>
              <ErrorBoundary>
                <LaunchGate>
                  <LockGate>
                    <QueryProvider>
                      <EntitlementProvider>
                        <RootNavigator />
                      </EntitlementProvider>
                    </QueryProvider>
                  </LockGate>
                </LaunchGate>
              </ErrorBoundary>
            </ClockProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
