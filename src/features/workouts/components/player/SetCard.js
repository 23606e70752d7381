import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { Card, Figure, ProgressBar, Stepper, Text } from '@/shared/components';
import { colors, space } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/format';
import { convertFromStored, convertToStored, formatMeasure } from '@/shared/utils/measures';
import { roundToStep } from '@/shared/utils/numbers';

import { getExercise } from '../../constants/exercises';
import { LOAD_KG_LIMITS, REPS_LIMITS } from '../../constants/limits';
import { describeCompletedSet, describeSetPosition, formatClock } from '../../utils/describe';
import { getLoadStep, getLoadUnit } from '../../utils/loads';
import { calculateTimedSetProgress, getStep, getTimedSetPhase, isTimedSet } from '../../utils/steps';

const SIDE_LABELS = { first_side: 'First side', side_change: 'Change sides', second_side: 'Second side' };

/** Puts the set counter above the figure in `children`, and last time's values beneath it. */
function SetFigure({ step, sideLabel = 'Each side', children }) {
  const { weightUnit } = useProfile();
  const { exerciseId, previousSet } = step.exercise;
  return (
    <View style={styles.figure}>
      <Text variant="sectionLabel" align="center">
        {joinDetails([describeSetPosition(step), getExercise(exerciseId).isPerSide && sideLabel])}
      </Text>
      {children}
      {previousSet && (
        <Text variant="caption" align="center">
          Last time: {describeCompletedSet(previousSet, weightUnit)}
        </Text>
      )}
    </View>
  );
}

function RepsStepper({ step, onChange }) {
  const { reps } = step.exercise;
  return (
    <Stepper label="reps" value={reps} limits={REPS_LIMITS} onChange={onChange}>
      <SetFigure step={step}>
        <Figure variant="display" value={reps} unit={reps === 1 ? 'rep' : 'reps'} />
      </SetFigure>
    </Stepper>
  );
}

function SetCountdown({ state }) {
  const { phase, seconds } = getTimedSetPhase(state);
  const isWorking = phase !== 'ready' && phase !== 'side_change';
  return (
    <>
      <SetFigure step={getStep(state)} sideLabel={SIDE_LABELS[phase]}>
        <Figure
          variant="display"
          value={formatClock(seconds)}
          color={isWorking ? colors.movement : colors.text}
        />
      </SetFigure>
      <ProgressBar progress={calculateTimedSetProgress(state)} color={colors.movement} />
    </>
  );
}

function LoadStepper({ exercise: { exerciseId, loadKg }, onChange }) {
  const unit = getLoadUnit(useProfile().weightUnit);
  const step = getLoadStep(exerciseId, unit);
  if (!step) return null;

  return (
    <View style={styles.load}>
      <Stepper
        label="weight"
        value={roundToStep(convertFromStored(loadKg ?? 0, unit), step)}
        step={step}
        limits={{ min: 0, max: Math.floor(convertFromStored(LOAD_KG_LIMITS.max, unit)) }}
        onChange={(load) => onChange(load === 0 ? null : convertToStored(load, unit))}
      >
        <Text variant="rowTitle">{loadKg ? formatMeasure(loadKg, unit) : 'Not recorded'}</Text>
        <Text variant="caption">Weight, optional</Text>
      </Stepper>
    </View>
  );
}

export function SetCard({ state, onEdit }) {
  const step = getStep(state);
  return (
    <Card>
      {isTimedSet(step) ? (
        <SetCountdown state={state} />
      ) : (
        <RepsStepper step={step} onChange={(reps) => onEdit({ reps })} />
      )}
      <LoadStepper exercise={step.exercise} onChange={(loadKg) => onEdit({ loadKg })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', maxWidth: '100%' },
  load: { paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colors.border },
});
