import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/features/account/hooks/useAccount';
import { useServices } from '@/services/ServicesProvider';

import { updateEntitlement } from '../actions';

/** Updates the cached entitlement on mount, sign-in, foreground and reconnection. Returns the query. */
export function useEntitlementCheck() {
  const { subscriptions } = useServices();
  const userId = useAccount()?.id;

  return useQuery({
    queryKey: ['entitlement', userId],
    queryFn: () => updateEntitlement(subscriptions.getEntitlement),
    enabled: userId !== undefined,
  });
}
