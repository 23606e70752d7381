import { QueryClient } from '@tanstack/react-query';

/** By default, an offline request would pause without an error, and retries would multiply the timeout. */
const REQUEST_OPTIONS = { networkMode: 'always', retry: false };

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: { queries: { ...REQUEST_OPTIONS, refetchOnReconnect: true }, mutations: REQUEST_OPTIONS },
  });
}
