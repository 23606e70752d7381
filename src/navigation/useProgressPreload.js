import { useEffect } from 'react';

import { useStorageState } from '@/storage';

/** The chart's first render is the slowest of any tab, so it happens while the app is idle after launch. */
export function useProgressPreload(tabNavigation) {
  const isHistoryLoaded = useStorageState((state) => state.isHistoryLoaded);

  useEffect(() => {
    if (!isHistoryLoaded) return undefined;
    const callbackId = requestIdleCallback(() => tabNavigation.preload('Progress'));
    return () => cancelIdleCallback(callbackId);
  }, [isHistoryLoaded, tabNavigation]);
}
