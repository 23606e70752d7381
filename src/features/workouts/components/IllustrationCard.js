import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components';
import { colors } from '@/shared/theme';

import { ExerciseIllustration } from './ExerciseIllustration';

/** `maxWidth` limits the drawing, and with it the height of the card. */
export function IllustrationCard({ exerciseId, maxWidth }) {
  return (
    <Card color={colors.movement} style={styles.card}>
      <View style={[styles.drawing, { maxWidth }]}>
        <ExerciseIllustration exerciseId={exerciseId} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, alignItems: 'center' },
  drawing: { width: '100%' },
});
