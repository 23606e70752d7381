/** @typedef {'sign_in' | 'create_account' | 'reset_password'} SignInPurpose */

const SIGN_IN_ROUTE_NAMES = [
  'SignIn',
  'CreateAccount',
  'EmailSignIn',
  'EmailCode',
  'EmailLink',
  'PasswordForm',
];

/** These sit on top of Today, and close with the sign-in screens. */
const ENTRY_ROUTE_NAMES = ['Settings', 'SetupComplete'];

function getDestinationRoutes(routes, profile) {
  if (!profile) return [routes[0], routes.find((route) => route.name === 'Setup') ?? { name: 'Setup' }];

  const originRoutes = routes.filter((route) => !SIGN_IN_ROUTE_NAMES.includes(route.name));
  return ENTRY_ROUTE_NAMES.includes(originRoutes.at(-1).name) ? originRoutes.slice(0, -1) : originRoutes;
}

/**
 * Returns the stack that replaces `routes`: setup, Today or the screen that asked for an account, with
 * the offers of the device lock and of a password on top.
 *
 * @param {{ routes: object[], purpose: SignInPurpose, user: import('../schema').User, profile: object | null }} options
 */
export function getRoutesAfterSignIn({ routes, purpose, user, profile }) {
  const nextRoutes = getDestinationRoutes(routes, profile);
  if (purpose === 'create_account' && profile && !profile.deviceLock) nextRoutes.push({ name: 'LockOffer' });
  if (purpose === 'reset_password' || !user.hasPassword) {
    nextRoutes.push({ name: 'PasswordForm', params: { isAfterEmailSignIn: true } });
  }
  return nextRoutes;
}
