import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { CANVAS, layOutIllustration } from './layout';
import { Shapes } from './Shapes';
import { getExercise } from '../../constants/exercises';
import { SCENES } from '../../constants/poses';

/** Draws the start and end pose at the parent's width. Memoized, because the player renders on every tick. */
export const ExerciseIllustration = memo(function ExerciseIllustration({ exerciseId }) {
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`${getExercise(exerciseId).name}: start and end position`}
      style={styles.canvas}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <Shapes shapes={layOutIllustration(SCENES[exerciseId])} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { width: '100%', aspectRatio: CANVAS.width / CANVAS.height },
});
