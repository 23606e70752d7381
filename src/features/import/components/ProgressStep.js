import { StyleSheet, View } from 'react-native';

import { DetailScreen, ProgressRing, Text } from '@/shared/components';
import { colors, space } from '@/shared/theme';

const TITLE_BY_STEP = { reading: 'Reading your file', saving: 'Adding your history' };

export function ProgressStep({ flow }) {
  const title = TITLE_BY_STEP[flow.step];
  const percentage = Math.round(flow.progress * 100);
  return (
    <DetailScreen title="Import">
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.container}
      >
        <ProgressRing progress={flow.progress} color={colors.brand} size={120}>
          <Text variant="figure">{percentage}%</Text>
        </ProgressRing>
        <Text variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="description" align="center">
          Keep Evenpace open for a moment.
        </Text>
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.gap },
  title: { marginTop: space.gap },
});
