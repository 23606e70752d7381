import { getRoutesAfterSignIn } from '../getRoutesAfterSignIn';

function getNextRouteNames(routeNames, overrides) {
  return getRoutesAfterSignIn({
    routes: routeNames.map((name) => ({ name })),
    purpose: 'sign_in',
    user: { hasPassword: true },
    profile: { deviceLock: false },
    ...overrides,
  }).map((route) => route.name);
}

it('returns to a form that the sign-in interrupted', () => {
  const routeNames = getNextRouteNames(['Tabs', 'Settings', 'ProfileForm', 'SignIn']);

  expect(routeNames).toEqual(['Tabs', 'Settings', 'ProfileForm']);
});

it('closes every sign-in screen above the paywall', () => {
  const routeNames = getNextRouteNames(['Tabs', 'Paywall', 'SignIn', 'EmailCode', 'EmailLink']);

  expect(routeNames).toEqual(['Tabs', 'Paywall']);
});

it('offers a password, then the lock, after an account is created by email', () => {
  const routeNames = getNextRouteNames(['Tabs', 'EmailCode'], {
    purpose: 'create_account',
    user: { hasPassword: false },
  });

  expect(routeNames).toEqual(['Tabs', 'LockOffer', 'PasswordForm']);
});

it('does not offer a lock that is already on', () => {
  const routeNames = getNextRouteNames(['Tabs', 'CreateAccount'], {
    purpose: 'create_account',
    profile: { deviceLock: true },
  });

  expect(routeNames).toEqual(['Tabs']);
});

it('does not offer the lock before setup', () => {
  const routeNames = getNextRouteNames(['Welcome', 'CreateAccount'], {
    purpose: 'create_account',
    profile: null,
  });

  expect(routeNames).toEqual(['Welcome', 'Setup']);
});
