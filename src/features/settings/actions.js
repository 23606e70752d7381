import { signOut } from '@/features/account/actions';
import { hideToast, showToast } from '@/shared/utils/toast';
import { runWithRetry } from '@/shared/utils/writes';
import { deleteAllRecords } from '@/storage';

const DELETE_ALL_DIALOG = {
  title: 'Delete all data?',
  message:
    'This erases your profile, logs, reminders and coach chat from this phone, and can’t be undone. ' +
    'If you have an account, you’ll be signed out, and the account and any subscription are kept.',
  confirmLabel: 'Delete all',
  isDestructive: true,
};

/** Returns this phone to a first launch, signed out. The account itself is not deleted. */
async function resetDevice({ api, files, queryClient, reminderScheduler }) {
  // An Undo could bring a record back.
  hideToast();
  // These go first, because nothing would repeat them on a phone with no profile.
  await Promise.all([reminderScheduler.cancelAll(), files.removeTemporaryFiles()]);
  await deleteAllRecords();
  queryClient.clear();
  // A return to the foreground can have scheduled the reminders again meanwhile.
  await Promise.all([reminderScheduler.cancelAll(), api.logOut()]);
}

/** Reports the result in a toast. The caller has asked for confirmation. */
export async function deleteAllData(services, successMessage = 'Your data has been deleted') {
  try {
    await resetDevice(services);
    showToast({ message: successMessage });
  } catch (error) {
    console.error(error);
    showToast({
      message: 'We couldn’t finish deleting your data.',
      isError: true,
      // Retry asks again, because the toast can stay until after a new setup.
      action: { label: 'Retry', onPress: () => confirmAndDeleteAllData(services) },
    });
  }
}

export async function confirmAndDeleteAllData(services) {
  if (await services.dialog.confirm(DELETE_ALL_DIALOG)) await deleteAllData(services);
}

/** Reports the result in a toast. */
export function signOutAndKeepLogs({ api, queryClient }, successMessage) {
  return runWithRetry(async () => {
    await signOut(api);
    queryClient.clear();
    showToast({ message: successMessage });
  });
}
