import { LIMITATION_OPTIONS } from '@/features/profile/constants/options';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { Notice } from '@/shared/components';
import { formatList } from '@/shared/utils/format';
import { findOption } from '@/shared/utils/options';

import { getExercise } from '../../constants/exercises';

/** Warns of a limitation that was entered after the session started, or deselected for its plan. */
export function ConflictNotice({ exerciseId }) {
  const { limitations } = useProfile().workoutPreferences;
  const conflicts = getExercise(exerciseId).conflicts.filter((conflict) => limitations.includes(conflict));
  if (conflicts.length === 0) return null;

  const labels = conflicts.map((conflict) => findOption(LIMITATION_OPTIONS, conflict).label.toLowerCase());
  return (
    <Notice
      title="You may want to skip this"
      message={`It involves something you marked as sore or difficult: ${formatList(labels)}.`}
    />
  );
}
