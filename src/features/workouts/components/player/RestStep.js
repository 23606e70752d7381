import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Figure, ProgressRing, SectionHeader, Text } from '@/shared/components';
import { colors } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/format';
import { calculateProgress } from '@/shared/utils/numbers';

import { describeSetPosition, describeSetAmount, formatClock } from '../../utils/describe';
import { getRemainingSeconds, getStep } from '../../utils/steps';
import { ExerciseRow } from '../ExerciseRow';

const RING_SIZE_PER_WINDOW_HEIGHT = 0.36;

export function RestStep({ state }) {
  const ringSize = Math.round(useWindowDimensions().height * RING_SIZE_PER_WINDOW_HEIGHT);
  const step = getStep(state);
  const remainingSeconds = getRemainingSeconds(state);

  return (
    <>
      <View style={styles.ring}>
        <ProgressRing
          progress={calculateProgress(remainingSeconds, step.restSec)}
          color={colors.movement}
          size={ringSize}
          thickness={12}
        >
          <Text variant="sectionLabel" role="heading">
            Rest
          </Text>
          <Figure variant="display" value={formatClock(remainingSeconds)} />
        </ProgressRing>
      </View>
      <SectionHeader title="Up next" />
      <ExerciseRow
        exerciseId={step.exercise.exerciseId}
        subtitle={joinDetails([describeSetPosition(step), describeSetAmount(step.exercise)])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ring: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
