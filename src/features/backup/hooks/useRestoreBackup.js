import { useNavigation } from '@react-navigation/native';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { useServices } from '@/services/ServicesProvider';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { playSuccessHaptic } from '@/shared/utils/haptics';
import { hideToast, showToast } from '@/shared/utils/toast';

import { restoreBackup } from '../actions';

const CONFIRMATION_AFTER_SETUP = {
  title: 'Replace your data with this backup?',
  message: 'Anything you logged that isn’t in the backup will be lost. This can’t be undone.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

// A phone without a profile still holds logs if only its profile is corrupt.
const CONFIRMATION_BEFORE_SETUP = {
  title: 'Restore this backup?',
  message: 'It replaces anything Evenpace has saved on this phone.',
  confirmLabel: 'Restore',
};

const RESTORE_FAILED_MESSAGE =
  'The backup wasn’t restored, and nothing has changed. Check that your phone has free space, then try again.';

/** Returns `[requestRestore, isRestoring]`. `requestRestore(backup)` asks first, and ends on Today. */
export function useRestoreBackup() {
  const navigation = useNavigation();
  const { dialog } = useServices();
  const hasProfile = useProfile() !== null;

  return useExclusiveAction(async (backup) => {
    if (!(await dialog.confirm(hasProfile ? CONFIRMATION_AFTER_SETUP : CONFIRMATION_BEFORE_SETUP))) return;

    // An Undo or a Retry would apply an old change to the restored records.
    hideToast();
    try {
      await restoreBackup(backup);
    } catch (error) {
      console.error(error);
      showToast({ message: RESTORE_FAILED_MESSAGE, isError: true });
      return;
    }
    playSuccessHaptic();
    showToast({ message: 'Backup restored' });
    // Before setup, the restored profile resets the navigation by itself.
    if (hasProfile && navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Today' });
  });
}
