import { useAccount } from '@/features/account/hooks/useAccount';
import { useIsPro } from '@/features/subscription/hooks/useIsPro';
import { runWithRetry } from '@/shared/utils/writes';

import { usageStore } from '../store';
import { getTier } from '../utils/usage';

/** The stored `usage` can belong to an earlier `accountId` or `tier`. */
export function useUsage() {
  const account = useAccount();
  const tier = getTier({ account, isPro: useIsPro() });
  const accountId = account?.id ?? null;

  function saveUsage({ count, limit, resetsAt }) {
    return runWithRetry(() => usageStore.saveValue({ accountId, tier, count, limit, resetsAt }));
  }

  return { usage: usageStore.useValue(), accountId, tier, saveUsage };
}
