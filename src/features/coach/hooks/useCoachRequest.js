import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

import { logUnexpectedError } from '@/api/ApiError';
import { getHealthRecords } from '@/features/progress/healthRecords';
import { useServices } from '@/services/ServicesProvider';
import { useNow } from '@/shared/hooks/useNow';
import { getLocalDate } from '@/shared/utils/dates';

import { useSummarySharing } from './useSummarySharing';
import { useUsage } from './useUsage';
import { sharingStore } from '../store';
import { listHistoryTurns } from '../utils/history';
import { buildSummary } from '../utils/summary';
import { hasLimitReset, inferUsageFromError, isQuotaError } from '../utils/usage';

/**
 * The only caller of POST /coach. `requestReply(text)` resolves to the reply, or to undefined after it
 * sets `failure`. `resetRequest` clears `failure`, and stops a request in flight from setting it.
 */
export function useCoachRequest(messages) {
  const navigation = useNavigation();
  const { api } = useServices();
  const { tier, saveUsage } = useUsage();
  const { isShared, periodDays, withheldTargets } = useSummarySharing();
  const now = useNow();
  const { mutateAsync, error: latestError, reset: resetRequest } = useMutation({ mutationFn: sendRequest });
  const failure = latestError && !hasLimitReset(latestError, now) ? latestError : null;

  // Signing in or upgrading resolves a failure. Being signed out is what `unauthorized` reports.
  const clearResolvedFailure = useEffectEvent(() => failure && resetRequest());
  useEffect(() => {
    if (tier !== 'visitor') clearResolvedFailure();
  }, [tier]);

  function sendRequest(text) {
    const { historyIds } = sharingStore.getValue();
    const today = getLocalDate(new Date());
    return api.sendCoachMessage({
      text,
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
      history: listHistoryTurns({ messages, historyIds, isPro: tier === 'pro' }),
      summary: isShared
        ? buildSummary({ records: getHealthRecords(), today, periodDays, withheldTargets })
        : undefined,
    });
  }

  function handleError(error) {
    if (isQuotaError(error)) saveUsage(inferUsageFromError(error));
    if (error.code === 'free_limit_reached' && navigation.isFocused()) navigation.navigate('Paywall');
  }

  function requestReply(text) {
    // Callbacks passed here do not run after unmounting, so nothing is stored after all data is deleted.
    const callbacks = { onSuccess: (reply) => saveUsage(reply.usage), onError: handleError };
    return mutateAsync(text, callbacks).catch(logUnexpectedError);
  }

  return { requestReply, failure, resetRequest };
}
