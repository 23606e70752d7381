import { useServices } from '@/services/ServicesProvider';
import { useToday } from '@/shared/hooks/useNow';

import { describeTakenTime } from '../utils/describe';
import { findNearbyTakenLog } from '../utils/doseLogs';

/** Returns a function that resolves to whether to log a dose at `takenAt`. It asks if another is close. */
export function useNearbyDoseConfirmation() {
  const { dialog } = useServices();
  const today = useToday();

  return async function confirmNearbyDose({ doseLogs, takenAt, frequency }) {
    const nearbyLog = findNearbyTakenLog({ doseLogs, takenAt, frequency });
    if (!nearbyLog) return true;
    return dialog.confirm({
      title: 'Log another dose?',
      message: `You already logged a dose taken ${describeTakenTime(nearbyLog, today)}. If you are unsure about a dose, ask your clinician or pharmacist.`,
      confirmLabel: 'Log this dose',
    });
  };
}
