import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { logUnexpectedError } from '@/api/ApiError';
import { useServices } from '@/services/ServicesProvider';
import { PurchaseError } from '@/services/subscriptions';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { playSuccessHaptic } from '@/shared/utils/haptics';

import { updateEntitlement } from '../actions';
import { OUTCOME_NOTICES } from '../constants/outcomes';

function getFailureStatus(error) {
  if (error instanceof PurchaseError) return error.code;
  logUnexpectedError(error);
  return error.code === 'no_connection' ? 'no_connection' : 'failed';
}

/** `status` is `idle`, `purchasing`, `purchased`, `restoring`, `restored` or a key of OUTCOME_NOTICES. */
export function usePurchase() {
  const { subscriptions } = useServices();
  const [status, setStatus] = useState('idle');

  // VoiceOver has no live regions, so it would not read the notice.
  useEffect(() => {
    if (status in OUTCOME_NOTICES)
      AccessibilityInfo.announceForAccessibility(OUTCOME_NOTICES[status].message);
  }, [status]);

  const [runTransaction] = useExclusiveAction(
    async (requestEntitlement, { busyStatus, proStatus, freeStatus }) => {
      setStatus(busyStatus);
      try {
        const entitlement = await updateEntitlement(requestEntitlement);
        if (entitlement.pro) playSuccessHaptic();
        setStatus(entitlement.pro ? proStatus : freeStatus);
      } catch (error) {
        setStatus(getFailureStatus(error));
      }
    },
  );

  return {
    status,
    buyOffering: (offeringId) =>
      runTransaction(() => subscriptions.purchase(offeringId), {
        busyStatus: 'purchasing',
        proStatus: 'purchased',
        freeStatus: 'pending',
      }),
    restorePurchases: () =>
      runTransaction(subscriptions.restore, {
        busyStatus: 'restoring',
        proStatus: 'restored',
        freeStatus: 'nothing_to_restore',
      }),
  };
}
