import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { closeStorage, openStorage, useStorageState } from '@/storage';

import { StorageFailureScreen } from './StorageFailureScreen';
import { ALL_STORES } from './stores';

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
  return <StorageFailureScreen error={storageError} onSkip={loadStores} />;
}
