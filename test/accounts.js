export const CREDENTIALS = { email: 'user@evenpace.test', password: 'steady-pace-test' };

// Both are `prepare` functions of renderApp.

export function signInAsFree(services) {
  return services.signInAsNewUser(CREDENTIALS);
}

export function signInAsPro(services) {
  return services.signInAsNewUser({ ...CREDENTIALS, proExpiresAt: '2040-01-11T14:00:00.000Z' });
}
