import { useProfile } from '@/features/profile/hooks/useProfile';
import { Card, FigureRow, Footnote, Notice, SectionHeader } from '@/shared/components';
import { ESTIMATE_NOTE } from '@/shared/copy/messages';
import { colors } from '@/shared/theme';
import { groupBy } from '@/shared/utils/arrays';
import { formatNumber, joinDetails } from '@/shared/utils/format';

import { ExerciseRow } from './ExerciseRow';
import { useSessionTotals } from '../hooks/useSessionTotals';
import { describeCompletedSet } from '../utils/describe';

export function SessionSummary({ session }) {
  const { weightUnit } = useProfile();
  const { minutes, kcalEst, isInMovementLog } = useSessionTotals(session);
  const setsByExercise = [...groupBy(session.completedSets, (set) => set.exerciseId)];

  return (
    <>
      <Card color={colors.movement}>
        <FigureRow
          figures={[
            { label: 'Minutes', value: formatNumber(minutes) },
            { label: 'Sets', value: formatNumber(session.completedSets.length) },
            { label: 'kcal estimate', value: formatNumber(kcalEst) },
          ]}
        />
      </Card>
      {!isInMovementLog && (
        <Notice message="You removed this workout from your movement log, so it isn’t in your totals." />
      )}
      {setsByExercise.length > 0 && <SectionHeader title="What you did" />}
      {setsByExercise.map(([exerciseId, sets]) => (
        <ExerciseRow
          key={exerciseId}
          exerciseId={exerciseId}
          subtitle={joinDetails(sets.map((set) => describeCompletedSet(set, weightUnit)))}
        />
      ))}
      <Footnote>{ESTIMATE_NOTE}</Footnote>
    </>
  );
}
