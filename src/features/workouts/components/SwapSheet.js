import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';

import { BottomSheet, EmptyState } from '@/shared/components';

import { ExerciseRow } from './ExerciseRow';
import { describeEquipment } from '../utils/describe';
import { listSwapCandidates, swapPlanExercise } from '../utils/planning';

/** Calls `onSwap` with `exercises` in which the chosen alternative replaces `exercise`. */
export function SwapSheet({ exercise, exercises, preferences, onSwap, onClose }) {
  const swap = { exercises, exerciseId: exercise.exerciseId, preferences };
  const candidates = listSwapCandidates(swap);

  function chooseReplacement(replacementId) {
    onSwap(swapPlanExercise({ ...swap, replacementId }));
    onClose();
  }

  return (
    <BottomSheet title={`Swap: ${exercise.name}`} onClose={onClose}>
      {candidates.map((candidate) => (
        <ExerciseRow
          key={candidate.id}
          exerciseId={candidate.id}
          subtitle={describeEquipment([candidate])}
          icon={ArrowLeftRightIcon}
          onPress={() => chooseReplacement(candidate.id)}
        />
      ))}
      {candidates.length === 0 && (
        <EmptyState
          icon={ArrowLeftRightIcon}
          message="No similar exercise suits this plan’s equipment, time and sore spots. You can try the easier version, or skip it during the workout."
        />
      )}
    </BottomSheet>
  );
}
