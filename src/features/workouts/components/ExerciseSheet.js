import { BottomSheet, Text } from '@/shared/components';

import { ExerciseCues } from './ExerciseCues';
import { IllustrationCard } from './IllustrationCard';
import { describePrescription } from '../utils/describe';

export function ExerciseSheet({ exercise, onClose }) {
  return (
    <BottomSheet title={exercise.name} onClose={onClose}>
      <IllustrationCard exerciseId={exercise.exerciseId} />
      <Text variant="rowTitle">{describePrescription(exercise)}</Text>
      <ExerciseCues exerciseId={exercise.exerciseId} />
    </BottomSheet>
  );
}
