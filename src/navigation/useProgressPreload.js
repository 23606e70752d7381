import { useOnIdle } from '@/shared/hooks/useOnIdle';
import { useStorageState } from '@/storage';

/** The chart's first render is the slowest of any tab, so it happens while the app is idle after launch. */
export function useProgressPreload(tabNavigation) {
  const isHistoryLoaded = useStorageState((state) => state.isHistoryLoaded);
  useOnIdle(() => tabNavigation.preload('Progress'), { isEnabled: isHistoryLoaded });
}
