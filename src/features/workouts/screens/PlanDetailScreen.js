import PencilIcon from 'lucide-react-native/icons/pencil';
import PlayIcon from 'lucide-react-native/icons/play';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button, DetailScreen, Footnote, IconButton, Notice, SegmentedControl } from '@/shared/components';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { formatList } from '@/shared/utils/format';
import { saveWithUndo } from '@/shared/utils/writes';

import { deletePlan } from '../actions';
import { LighterSuggestion } from '../components/LighterSuggestion';
import { PlanExercises } from '../components/PlanExercises';
import { PlanOverviewCard } from '../components/PlanOverviewCard';
import { SAFETY_NOTE } from '../constants/messages';
import { useLighterReason } from '../hooks/useLighterReason';
import { usePlans } from '../hooks/usePlans';
import { useSessionActions } from '../hooks/useSessionActions';
import { activeSessionStore, planStore } from '../store';
import { listPlanExercises } from '../utils/plans';

const VERSION_OPTIONS = [
  { value: false, label: 'Full' },
  { value: true, label: 'Lighter' },
];

/** Keeps returning a deleted plan, so that the screen keeps its content while it closes. */
function useDisplayedPlan(planId) {
  const plan = usePlans().find(({ id }) => id === planId);
  const [initialPlan] = useState(plan);
  return plan ?? initialPlan;
}

/** Params: `planId`. */
export function PlanDetailScreen({ navigation, route }) {
  const plan = useDisplayedPlan(route.params.planId);
  const isLighterSuggested = useLighterReason() !== null;
  const [isLighter, setIsLighter] = useState(isLighterSuggested);
  const { startWorkout, openPlayer } = useSessionActions();
  const closeScreen = useCloseScreen();
  const isInProgress = activeSessionStore
    .useRecords()
    .some((session) => session.planId === plan.id && session.isLighter === isLighter);
  const exercises = listPlanExercises(plan, { isLighter });

  const [deleteAndClose] = useExclusiveAction(() => {
    closeScreen();
    return deletePlan(plan.id);
  });

  function saveExercises(swappedExercises) {
    saveWithUndo({
      store: planStore,
      record: { ...plan, exercises: swappedExercises },
      message: 'Exercise swapped',
    });
  }

  const renameButton = !plan.starter && (
    <IconButton
      icon={PencilIcon}
      label="Rename plan"
      onPress={() => navigation.navigate('PlanNameForm', { planId: plan.id })}
    />
  );
  const footer = isInProgress ? (
    <Button label="Resume workout" icon={PlayIcon} onPress={openPlayer} />
  ) : (
    <Button
      label={isLighter ? 'Start lighter workout' : 'Start workout'}
      icon={PlayIcon}
      onPress={() => startWorkout({ plan, isLighter })}
    />
  );

  return (
    <DetailScreen title={plan.title} actions={renameButton} footer={footer}>
      <PlanOverviewCard exercises={exercises} preferences={plan.preferences} />
      <SegmentedControl label="Version" options={VERSION_OPTIONS} value={isLighter} onChange={setIsLighter} />
      <LighterSuggestion />
      {plan.excludedExerciseNames.length > 0 && (
        <Notice
          title="Adjusted for what’s sore or difficult"
          message={`Replaced or left out: ${formatList(plan.excludedExerciseNames)}.`}
        />
      )}
      <PlanExercises
        exercises={exercises}
        preferences={plan.preferences}
        onSwap={isLighter ? undefined : saveExercises}
      />
      {!plan.starter && (
        <Button variant="destructive" icon={TrashIcon} label="Delete plan" onPress={deleteAndClose} />
      )}
      <Footnote>{SAFETY_NOTE}</Footnote>
    </DetailScreen>
  );
}
