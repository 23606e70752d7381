import { signOut } from '@/features/account/actions';
import { hideToast } from '@/shared/utils/toast';
import { deleteAllRecords } from '@/storage';

/** Returns this phone to a first launch, signed out. The account itself is not deleted. */
export async function deleteAllData({ api, files, queryClient, reminderScheduler }) {
  // An Undo could bring a record back.
  hideToast();
  // These go first, because nothing would repeat them on a phone with no profile.
  await Promise.all([reminderScheduler.cancelAll(), files.removeTemporaryFiles()]);
  await deleteAllRecords();
  queryClient.clear();
  // A return to the foreground can have scheduled the reminders again meanwhile.
  await Promise.all([reminderScheduler.cancelAll(), api.logOut()]);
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
