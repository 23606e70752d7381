import { Text } from '@/shared/components';

import { LighterHint } from './LighterHint';
import { getExercise } from '../constants/exercises';

export function ExerciseCues({ exerciseId }) {
  const { cues, easierVariation } = getExercise(exerciseId);
  return (
    <>
      <Text variant="description">{cues.join(' ')}</Text>
      <LighterHint text={`Easier: ${easierVariation}`} />
    </>
  );
}
