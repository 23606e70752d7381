import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { logUnexpectedError } from '@/api/ApiError';
import { useAccount } from '@/features/account/hooks/useAccount';
import { useServices } from '@/services/ServicesProvider';
import { useNow } from '@/shared/hooks/useNow';

import { updateEntitlement } from '../actions';
import { IsProContext } from '../hooks/useIsPro';
import { entitlementStore } from '../store';
import { hasProAccess } from '../utils/hasProAccess';

/** Checks the entitlement at launch, sign-in, foreground and reconnection, and clears it at sign-out. */
export function EntitlementProvider({ children }) {
  const { subscriptions } = useServices();
  const now = useNow();
  const userId = useAccount()?.id;
  const entitlement = entitlementStore.useValue();
  const isFromPreviousUser = entitlement !== null && entitlement.userId !== userId;

  const { error } = useQuery({
    queryKey: ['entitlement', userId],
    queryFn: () => updateEntitlement(subscriptions.getEntitlement),
    enabled: userId !== undefined,
  });

  useEffect(() => {
    if (error) logUnexpectedError(error);
  }, [error]);

  useEffect(() => {
    if (isFromPreviousUser) entitlementStore.removeValue().catch(console.error);
  }, [isFromPreviousUser]);

  return <IsProContext value={hasProAccess({ entitlement, userId, now })}>{children}</IsProContext>;
}
