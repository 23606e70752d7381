import { useNavigation } from '@react-navigation/native';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';

import { useIsPro } from '@/features/subscription/hooks/useIsPro';
import { SectionHeader } from '@/shared/components';

import { ExerciseRow } from './ExerciseRow';
import { ExerciseSheet } from './ExerciseSheet';
import { SwapSheet } from './SwapSheet';
import { describePrescription } from '../utils/describe';

/** Numbered rows that open each exercise's cues. With `onSwap`, Pro users can also replace an exercise. */
export function PlanExercises({ exercises, preferences, onSwap }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const [isSwapRequested, setIsSwapRequested] = useState(false);
  const [selectedExercise, setSelectedExercise] = useState(null);
  const isSwapping = isSwapRequested && Boolean(onSwap);

  function getSwapAction() {
    if (isSwapping) {
      return { label: 'Done', accessibilityLabel: 'Done swapping', onPress: () => setIsSwapRequested(false) };
    }
    if (!isPro) return { label: 'Swap with Pro', onPress: () => navigation.navigate('Paywall') };
    return { label: 'Swap', accessibilityLabel: 'Swap an exercise', onPress: () => setIsSwapRequested(true) };
  }

  const sheetProps = { exercise: selectedExercise, onClose: () => setSelectedExercise(null) };

  return (
    <>
      <SectionHeader
        title={isSwapping ? 'Choose one to swap' : 'Exercises'}
        action={onSwap && getSwapAction()}
      />
      {exercises.map((exercise, index) => (
        <ExerciseRow
          key={exercise.exerciseId}
          exerciseId={exercise.exerciseId}
          position={index + 1}
          subtitle={describePrescription(exercise)}
          icon={isSwapping ? ArrowLeftRightIcon : undefined}
          onPress={() => setSelectedExercise(exercise)}
        />
      ))}
      {selectedExercise && !isSwapping && <ExerciseSheet {...sheetProps} />}
      {selectedExercise && isSwapping && (
        <SwapSheet {...sheetProps} exercises={exercises} preferences={preferences} onSwap={onSwap} />
      )}
    </>
  );
}
