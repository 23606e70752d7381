import { reloadAppAsync } from 'expo';

import { showToast } from './toast';

/** Starts a new JavaScript runtime, with new instances of the native modules. */
export async function reloadApp() {
  try {
    await reloadAppAsync();
  } catch (error) {
    console.error(error);
    showToast({ message: 'Evenpace couldn’t restart. Close it and open it again.', isError: true });
  }
}
