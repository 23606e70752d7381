import { AxiosError } from 'axios';

import { CREDENTIALS } from '@test/accounts';
import { allowConsoleError } from '@test/console';

import { createTestApi } from './createTestApi';

const OTHER_CREDENTIALS = { ...CREDENTIALS, email: 'other@evenpace.test' };

/** Signs in, then expires the access token. */
async function createApiWithExpiredToken() {
  const testApi = createTestApi();
  const onExpiry = jest.fn();
  testApi.api.subscribeToSessionExpiry(onExpiry);
  await testApi.api.registerUser(CREDENTIALS);
  testApi.server.expireAccessTokens();
  return { ...testApi, onExpiry };
}

async function getEmail(api) {
  return (await api.getAccount()).user.email;
}

it('refreshes once for five simultaneous 401s', async () => {
  const { api, server } = await createApiWithExpiredToken();

  const emails = await Promise.all(Array.from({ length: 5 }, () => getEmail(api)));

  expect(emails).toEqual(Array(5).fill('user@evenpace.test'));
  expect(server.listRequestBodies('GET /account')).toHaveLength(10);
  expect(server.listRequestBodies('POST /auth/refresh')).toHaveLength(1);
});

it('does not refresh again for a 401 that arrives after the refresh', async () => {
  const { api, server, interceptNextRequest } = await createApiWithExpiredToken();
  interceptNextRequest('/account', async (config) => {
    await api.getAccount();
    return server.handleRequest(config);
  });

  await api.getAccount();

  expect(server.listRequestBodies('POST /auth/refresh')).toHaveLength(1);
});

it('removes the tokens and reports the expiry when the refresh is refused', async () => {
  const { api, server, secureStorage, onExpiry } = await createApiWithExpiredToken();
  server.endAllSessions();

  await expect(api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onExpiry).toHaveBeenCalledTimes(1);
  expect(await secureStorage.getItem('evenpace.session')).toBeNull();
});

it.each([
  ['a network failure', undefined],
  ['a 503', { status: 503, data: { error: { code: 'service_unavailable' } } }],
  ['a proxy’s 401', { status: 401, data: 'Unauthorized' }],
])('stays signed in after %s during the refresh', async (_description, response) => {
  const { api, interceptNextRequest, onExpiry } = await createApiWithExpiredToken();
  interceptNextRequest('/auth/refresh', (config) =>
    Promise.reject(new AxiosError('Injected failure', undefined, config, null, response)),
  );

  await expect(api.getAccount()).rejects.toThrow('Injected failure');

  expect(onExpiry).not.toHaveBeenCalled();
  expect(await getEmail(api)).toBe('user@evenpace.test');
});

it('does not store the tokens of a refresh that ends after sign-out', async () => {
  const { api, server, secureStorage, interceptNextRequest } = await createApiWithExpiredToken();
  interceptNextRequest('/auth/refresh', (config) => server.handleRequest(config).finally(api.logOut));

  await expect(api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(await secureStorage.getItem('evenpace.session')).toBeNull();
});

it('does not repeat one user’s request with the next user’s token', async () => {
  const { api, server, interceptNextRequest } = await createApiWithExpiredToken();
  interceptNextRequest('/account', (config) =>
    server.handleRequest(config).finally(() => api.registerUser(OTHER_CREDENTIALS)),
  );

  await expect(api.deleteAccount()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(await getEmail(api)).toBe('other@evenpace.test');
});

it('ends the previous session on the server when another user signs in', async () => {
  const { api, server, secureStorage } = await createApiWithExpiredToken();
  const { refreshToken } = JSON.parse(await secureStorage.getItem('evenpace.session'));

  await api.registerUser(OTHER_CREDENTIALS);

  expect(server.listRequestBodies('POST /auth/logout')).toEqual([{ refreshToken }]);
});

it('stays signed in after a secure storage read error', async () => {
  const { api, secureStorage, onExpiry } = await createApiWithExpiredToken();
  jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(api.getAccount()).rejects.toThrow('Keychain is locked');

  expect(onExpiry).not.toHaveBeenCalled();
  expect(await getEmail(api)).toBe('user@evenpace.test');
});

it('signs in over a stored session that cannot be read', async () => {
  allowConsoleError(/SyntaxError/);
  const { api, secureStorage } = createTestApi();
  await secureStorage.setItem('evenpace.session', '{');

  await api.registerUser(CREDENTIALS);

  expect(await getEmail(api)).toBe('user@evenpace.test');
});
