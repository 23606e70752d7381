import { useServices } from '@/services/ServicesProvider';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { runWithRetry } from '@/shared/utils/writes';

import { saveReminder } from '../actions';

/** Returns a function that saves a reminder from a one-tap control, and offers Retry if that fails. */
export function useSaveReminder() {
  const { reminderScheduler } = useServices();
  const [saveWithRetry] = useExclusiveAction((reminder) =>
    runWithRetry(() => saveReminder({ reminder, reminderScheduler })),
  );
  return saveWithRetry;
}
