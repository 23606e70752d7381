import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time the app becomes active again. */
export function useOnForeground(callback) {
  const onForeground = useEffectEvent(callback);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') onForeground();
    });
    return () => subscription.remove();
  }, []);
}
