import { useProfile } from '@/features/profile/hooks/useProfile';
import { Card, FigureRow, Footnote, Notice, SectionHeader } from '@/shared/components';
import { ESTIMATE_NOTE } from '@/shared/copy/messages';
import { colors } from '@/shared/theme';
import { groupBy } from '@/shared/utils/arrays';
import { formatNumber } from '@/shared/utils/format';

import { ExerciseRow } from './ExerciseRow';
import { describeCompletedSets } from '../utils/describe';

export function SessionSummary({ session }) {
  const { weightUnit } = useProfile();
  const { minutes, kcalEst, isRemovedFromLog } = session;
  const setCount = session.completedSets.length;
  const setsByExercise = [...groupBy(session.completedSets, (set) => set.exerciseId)];

  return (
    <>
      <Card color={colors.movement}>
        <FigureRow
          figures={[
            { label: minutes === 1 ? 'Minute' : 'Minutes', value: formatNumber(minutes) },
            { label: setCount === 1 ? 'Set' : 'Sets', value: formatNumber(setCount) },
            { label: 'kcal estimate', value: formatNumber(kcalEst) },
          ]}
        />
      </Card>
      {isRemovedFromLog && (
        <Notice message="You removed this workout from your movement log, so it isn’t in your totals." />
      )}
      {setsByExercise.length > 0 && <SectionHeader title="What you did" />}
      {setsByExercise.map(([exerciseId, sets]) => (
        <ExerciseRow
          key={exerciseId}
          exerciseId={exerciseId}
          subtitle={describeCompletedSets(sets, weightUnit)}
        />
      ))}
      <Footnote>{ESTIMATE_NOTE}</Footnote>
    </>
  );
}
