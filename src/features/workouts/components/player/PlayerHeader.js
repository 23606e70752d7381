import XIcon from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton, ProgressBar, Row, Text } from '@/shared/components';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { colors, space } from '@/shared/theme';

import { describeExercisePosition, formatClock } from '../../utils/describe';
import { isPlayerRunning } from '../../utils/playerReducer';
import { getStep } from '../../utils/steps';

/** Equal on both sides, which centres the clock. */
const SIDE_MIN_WIDTH = 72;

function calculateExerciseProgress(step, exerciseIndex) {
  if (!step || exerciseIndex < step.exerciseIndex) return 1;
  return exerciseIndex === step.exerciseIndex ? step.setIndex / step.exercise.sets : 0;
}

export function PlayerHeader({ state, onFinish }) {
  const closeScreen = useCloseScreen();
  const step = getStep(state);

  return (
    <View style={styles.header}>
      <Row>
        <View style={styles.side}>
          <IconButton icon={XIcon} label="Close and continue later" onPress={closeScreen} />
        </View>
        <View accessible role="timer" style={styles.clock}>
          <Text variant="figure" color={isPlayerRunning(state) ? colors.text : colors.textFaint}>
            {formatClock(state.activeSeconds)}
          </Text>
          <Text variant="caption" align="center">
            {describeExercisePosition(state)}
          </Text>
        </View>
        <View style={styles.side}>
          <Chip label="Finish" onPress={onFinish} />
        </View>
      </Row>
      <Row gap={space.tiny}>
        {state.exercises.map(({ exerciseId }, index) => (
          <ProgressBar
            key={exerciseId}
            progress={calculateExerciseProgress(step, index)}
            style={styles.segment}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.gap },
  side: { minWidth: SIDE_MIN_WIDTH },
  clock: { flex: 1, alignItems: 'center' },
  segment: { flex: 1 },
});
