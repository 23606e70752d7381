import { useWindowDimensions } from 'react-native';

import { Footnote, Text } from '@/shared/components';

import { ConflictNotice } from './ConflictNotice';
import { SetCard } from './SetCard';
import { getExercise } from '../../constants/exercises';
import { SAFETY_NOTE } from '../../constants/messages';
import { getStep } from '../../utils/steps';
import { ExerciseCues } from '../ExerciseCues';
import { IllustrationCard } from '../IllustrationCard';

/** Below this window height, the cues would push the reps or the countdown out of view. */
const MIN_FULL_LAYOUT_HEIGHT = 760;
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = { full: 0.36, compact: 0.3 };

export function SetStep({ state, onEdit }) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const { exerciseId } = getStep(state).exercise;
  const cues = <ExerciseCues exerciseId={exerciseId} />;

  return (
    <>
      <ConflictNotice exerciseId={exerciseId} />
      <IllustrationCard
        exerciseId={exerciseId}
        maxWidth={height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT[isCompact ? 'compact' : 'full']}
      />
      <Text variant={isCompact ? 'heading' : 'formTitle'} role="heading">
        {getExercise(exerciseId).name}
      </Text>
      {!isCompact && cues}
      <SetCard state={state} onEdit={onEdit} />
      {isCompact && cues}
      {state.stepIndex === 0 && <Footnote>{SAFETY_NOTE}</Footnote>}
    </>
  );
}
