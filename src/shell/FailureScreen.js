import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState, screenContentStyle } from '@/shared/components';
import { colors } from '@/shared/theme';

/** Replaces the whole app, so it uses no navigation. */
export function FailureScreen({ title, message, onRetry, children }) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={screenContentStyle}>
        <EmptyState
          icon={TriangleAlertIcon}
          color={colors.error}
          title={title}
          message={message}
          action={{ label: 'Try again', variant: 'filled', onPress: onRetry }}
        />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
