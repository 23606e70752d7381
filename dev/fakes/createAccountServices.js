import { createApi } from '@/api/createApi';
import { createQueryClient } from '@/api/createQueryClient';
import { createAccount } from '@/features/account/actions';
import { updateEntitlement } from '@/features/subscription/actions';

import { createFakeSubscriptionService } from './createFakeSubscriptionService';

/** The services that use the server, with the fake store. Tests call `signInAsNewUser` to skip the forms. */
export function createAccountServices({ httpClient, secureStorage }) {
  const api = createApi({ httpClient, secureStorage });
  const subscriptions = createFakeSubscriptionService({ api, httpClient });

  async function signInAsNewUser({ email, password, proExpiresAt }) {
    await createAccount(api, { email, password });
    if (proExpiresAt) await subscriptions.setProExpiry(proExpiresAt);
    await updateEntitlement(subscriptions.getEntitlement);
  }

  return { api, queryClient: createQueryClient(), subscriptions, signInAsNewUser };
}
