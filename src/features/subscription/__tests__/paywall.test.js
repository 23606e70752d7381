import { act, screen } from '@testing-library/react-native';

import { readSnapshot } from '@/storage';
import { submitCredentials } from '@test/accountFlow';
import { signInAsFree, signInAsPro } from '@test/accounts';
import { doublePressButton, pressButton, pressRadio } from '@test/interactions';
import { advanceTime, renderApp, restartApp, resumeAppAt } from '@test/renderApp';

const FUTURE_EXPIRY = '2028-01-11T14:00:00.000Z';

async function openPaywall({ prepare = signInAsFree, ...subscriptionOverrides } = {}) {
  const services = await renderApp({ prepare });
  Object.assign(services.subscriptions, subscriptionOverrides);
  await pressButton('Settings');
  await pressButton(/^Evenpace Pro/);
  return services;
}

describe('offerings', () => {
  it('shows that prices are loading', async () => {
    await openPaywall({ getOfferings: () => new Promise(() => {}) });

    expect(screen.getByText('Loading prices')).toBeOnTheScreen();
  });

  it('offers nothing to buy when the store has no offerings', async () => {
    await openPaywall({ getOfferings: async () => [] });

    expect(screen.getByText('Pro isn’t on sale right now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Buy Pro' })).toBeNull();
  });

  it('loads the prices again after a failure', async () => {
    const getOfferings = jest.fn(async () => [{ id: 'monthly', price: '£4.99', period: 'month' }]);
    await openPaywall({
      getOfferings: getOfferings.mockRejectedValueOnce(new Error('Store is unreachable')),
    });

    await pressButton('Try again');

    expect(screen.getByRole('radio', { name: 'Monthly, £4.99 every month' })).toBeChecked();
  });
});

describe('purchase', () => {
  it('buys the selected offering once for a double tap', async () => {
    const { fakeServer } = await openPaywall();

    await pressRadio(/^Monthly/);
    await doublePressButton('Buy Pro');

    expect(screen.getByRole('heading', { name: 'You have Pro.' })).toBeOnTheScreen();
    expect(fakeServer.listRequestBodies('PUT /entitlements/{userId}')).toEqual([
      { expiresAt: expect.stringMatching(/^2027-02-11/), source: 'development' },
    ]);
  });

  it.each([
    ['cancelled', 'Cancelled. You haven’t been charged.'],
    ['pending', 'Pro starts once your payment is approved.'],
    ['failed', 'That didn’t go through. Please try again.'],
  ])('explains a %s purchase', async (code, expectedMessage) => {
    const { subscriptions } = await openPaywall();
    subscriptions.failNextPurchase(code);

    await pressButton('Buy Pro');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('returns a visitor to the selected offering after creating an account', async () => {
    await openPaywall({ prepare: null });
    await pressRadio(/^Monthly/);

    await pressButton('Buy Pro');
    await submitCredentials('Create account');
    await pressButton('Not now');

    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeChecked();
  });
});

describe('restore', () => {
  it('restores Pro that was bought on another phone', async () => {
    const { subscriptions } = await openPaywall();
    await subscriptions.setProExpiry(FUTURE_EXPIRY);

    await pressButton('Restore purchases');

    expect(screen.getByRole('heading', { name: 'Pro is restored.' })).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('This account has nothing to restore.')).toBeOnTheScreen();
  });

  it('says when there is no connection', async () => {
    const { fakeServer } = await openPaywall();
    fakeServer.setIsReachable(false);

    await pressButton('Restore purchases');

    expect(screen.getByText('No connection. Try again when you’re online.')).toBeOnTheScreen();
  });
});

describe('cached entitlement', () => {
  it.each([
    ['holds for 7 days offline', '2027-01-18T09:00:00', 'Evenpace Pro, Active'],
    ['ends just after 7 days offline', '2027-01-18T09:00:01', 'Evenpace Pro'],
  ])('%s', async (_title, now, expectedLabel) => {
    const services = await renderApp({ prepare: signInAsPro });
    services.fakeServer.setIsReachable(false);

    await restartApp(services, { now });
    await pressButton('Settings');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('is checked again on reconnection', async () => {
    const { network, subscriptions } = await openPaywall();
    await subscriptions.setProExpiry(FUTURE_EXPIRY);

    await act(async () => network.setIsOnline(false));
    await act(async () => network.setIsOnline(true));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'You have Pro.' })).toBeOnTheScreen();
  });

  it('ends at the next foreground after the server ends Pro, and no record changes', async () => {
    const { subscriptions } = await openPaywall({ prepare: signInAsPro });
    const snapshotWithPro = await readSnapshot();
    await subscriptions.setProExpiry('2027-01-11T14:30:00.000Z');

    await resumeAppAt('2027-01-11T10:00');

    expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeOnTheScreen();
    expect(await readSnapshot()).toEqual(snapshotWithPro);
  });
});
