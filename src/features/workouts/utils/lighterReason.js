import { getLatestAnswer } from '@/features/wellbeing/utils/checkins';

const MAX_LOW_ENERGY = 2;

/**
 * Returns why one day's `checkins` suggest the lighter version of a workout.
 *
 * @returns {'side effects' | 'low energy' | null}
 */
export function findLighterReason(checkins) {
  if (checkins.some((checkin) => checkin.symptoms.length > 0)) return 'side effects';
  const energy = getLatestAnswer(checkins, 'energy');
  return energy !== null && energy <= MAX_LOW_ENERGY ? 'low energy' : null;
}
