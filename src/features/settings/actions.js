import { signOut } from '@/features/account/actions';
import { hideToast } from '@/shared/utils/toast';
import { deleteAllRecords } from '@/storage';

/** Returns this phone to a first launch, signed out. The account itself is not deleted. */
export async function deleteAllData({ api, files, queryClient, reminderScheduler }) {
  // An Undo could bring a record back.
  hideToast();
  // The records go first, so that nothing is left to schedule a reminder from.
  await deleteAllRecords();
  queryClient.clear();
  await Promise.all([reminderScheduler.cancelAll(), files.removeTemporaryFiles(), api.logOut()]);
}

/** This phone's part of signing out, and of deleting the account. */
export async function removeAccountFromDevice(services, { shouldKeepLogs }) {
  if (shouldKeepLogs) {
    await signOut(services.api);
    services.queryClient.clear();
  } else {
    await deleteAllData(services);
  }
}
