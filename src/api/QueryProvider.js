import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesProvider';

/** Also reports connection and foreground changes to react-query, which only listens to browser events. */
export function QueryProvider({ children }) {
  const { network, queryClient } = useServices();

  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
