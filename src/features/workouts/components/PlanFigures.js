import { FigureRow } from '@/shared/components';
import { formatNumber } from '@/shared/utils/format';

import { summarizeExercises } from '../utils/plans';

export function PlanFigures({ exercises }) {
  const { exerciseCount, setCount, minutes } = summarizeExercises(exercises);
  return (
    <FigureRow
      figures={[
        { label: 'Exercises', value: formatNumber(exerciseCount) },
        { label: 'Sets', value: formatNumber(setCount) },
        { label: 'Minutes', value: formatNumber(minutes) },
      ]}
    />
  );
}
