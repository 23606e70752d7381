import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createSubscriptionService } from '../subscriptions';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const ENTITLEMENT = { pro: true, expiresAt: '2028-01-11T14:00:00.000Z', source: 'app_store' };
const subscriptions = createSubscriptionService({ getAccount: async () => ({ entitlement: ENTITLEMENT }) });

it('has no offerings', async () => {
  expect(await subscriptions.getOfferings()).toEqual([]);
});

it('fails every purchase', async () => {
  await expect(subscriptions.purchase('pro_yearly')).rejects.toMatchObject({ code: 'failed' });
});

it.each(['getEntitlement', 'restore'])('answers %s with the server’s entitlement', async (methodName) => {
  expect(await subscriptions[methodName]()).toEqual(ENTITLEMENT);
});

it('opens the subscriptions page of this platform’s store', async () => {
  await subscriptions.openStore();

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});
