import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { closeStorage, openStorage, UnsupportedSchemaError, useStorageState } from '@/storage';

import { FailureScreen } from './FailureScreen';
import { ALL_STORES } from './stores';

const NEWER_DATA_MESSAGE = 'They were saved by a newer version of Evenpace. Update the app and try again.';
const READ_FAILED_MESSAGE = 'Nothing has been changed or deleted. Try again, or restart your phone.';

preventAutoHideAsync().catch(console.error);

/** Keeps the splash screen up until the recent records have loaded. */
export function LaunchGate({ children }) {
  const { keyValueStorage } = useServices();
  const status = useStorageState((state) => state.status);
  const storageError = useStorageState((state) => state.error);
  const isLoading = status === 'loading';

  const loadStores = useCallback(
    () => openStorage({ keyValueStorage, stores: ALL_STORES }),
    [keyValueStorage],
  );
  useEffect(() => {
    loadStores();
    return closeStorage;
  }, [loadStores]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === 'ready') return children;
  const message = storageError instanceof UnsupportedSchemaError ? NEWER_DATA_MESSAGE : READ_FAILED_MESSAGE;
  return <FailureScreen title="We couldn’t open your logs" message={message} onRetry={loadStores} />;
}
