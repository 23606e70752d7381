import { useEffect } from 'react';

import { logUnexpectedError } from '@/api/ApiError';
import { useAccount } from '@/features/account/hooks/useAccount';
import { useNow } from '@/shared/hooks/useNow';

import { useEntitlementCheck } from '../hooks/useEntitlementCheck';
import { IsProContext } from '../hooks/useIsPro';
import { entitlementStore } from '../store';
import { hasProAccess } from '../utils/hasProAccess';

/** Checks the entitlement at launch, sign-in, foreground and reconnection, and clears it at sign-out. */
export function EntitlementProvider({ children }) {
  const now = useNow();
  const userId = useAccount()?.id;
  const entitlement = entitlementStore.useValue();
  const isFromPreviousUser = entitlement !== null && entitlement.userId !== userId;
  const { error } = useEntitlementCheck();

  useEffect(() => {
    if (error) logUnexpectedError(error);
  }, [error]);

  useEffect(() => {
    if (isFromPreviousUser) entitlementStore.removeValue().catch(console.error);
  }, [isFromPreviousUser]);

  return <IsProContext value={hasProAccess({ entitlement, userId, now })}>{children}</IsProContext>;
}
