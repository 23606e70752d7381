import { updateProfile } from '@/features/profile/actions';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { useServices } from '@/services/ServicesProvider';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { showToast } from '@/shared/utils/toast';
import { runWithRetry } from '@/shared/utils/writes';

/** Turning the lock on also authenticates, which proves that the owner will be able to unlock. */
export function useLockSetting({ onSaved } = {}) {
  const { deviceLock } = useServices();
  const isEnabled = useProfile().deviceLock;

  const [setIsEnabled] = useExclusiveAction(async (shouldEnable) => {
    const result = await deviceLock.authenticateOwner(`Turn ${shouldEnable ? 'on' : 'off'} device lock`);
    if (result === 'refused') return;

    if (result === 'unavailable' && shouldEnable) {
      showToast({ message: 'Set a passcode for your phone first, then try again.' });
    } else if (await runWithRetry(() => updateProfile({ deviceLock: shouldEnable }))) {
      onSaved?.();
    }
  });

  return { isEnabled, setIsEnabled };
}
