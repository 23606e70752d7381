import { inspect } from 'node:util';

import { AxiosError, CanceledError } from 'axios';

import { CREDENTIALS } from '@test/accounts';

import { createApi } from '../createApi';
import { createTestApi } from './createTestApi';

const MESSAGE = { text: 'Progress feels slow', timeZone: 'America/New_York' };

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new CanceledError())),
  );
}

describe('failures', () => {
  it('reports an unreachable server as no_connection', async () => {
    const { api, server } = createTestApi();
    server.setIsReachable(false);

    await expect(api.logIn(CREDENTIALS)).rejects.toMatchObject({ code: 'no_connection', status: null });
  });

  it.each([
    [14_999, []],
    [15_000, ['no_connection']],
  ])('after %i ms without a response, has rejected with %j', async (durationMs, expectedCodes) => {
    jest.useFakeTimers();
    const { api, interceptNextRequest } = createTestApi();
    interceptNextRequest('/auth/login', waitForAbort);
    const codes = [];

    api.logIn(CREDENTIALS).catch((error) => codes.push(error.code));
    await jest.advanceTimersByTimeAsync(durationMs);

    expect(codes).toEqual(expectedCodes);
  });

  it('reports the code, status and reset time of a refusal', async () => {
    const { api, server } = createTestApi();
    server.failNextRequest('POST /auth/login', 'rate_limited', '2027-01-11T14:10:00.000Z');

    await expect(api.logIn(CREDENTIALS)).rejects.toMatchObject({
      code: 'rate_limited',
      status: 429,
      resetsAt: '2027-01-11T14:10:00.000Z',
    });
  });

  it('reports a proxy’s error page as unexpected_response', async () => {
    const { api, interceptNextRequest } = createTestApi();
    const response = { status: 502, data: '<h1>Bad Gateway</h1>' };
    interceptNextRequest('/auth/login', (config) =>
      Promise.reject(new AxiosError('502', AxiosError.ERR_BAD_RESPONSE, config, null, response)),
    );

    await expect(api.logIn(CREDENTIALS)).rejects.toMatchObject({ code: 'unexpected_response', status: 502 });
  });

  it('keeps the password out of the error', async () => {
    const { api } = createTestApi();

    const [{ reason: error }] = await Promise.allSettled([api.logIn(CREDENTIALS)]);

    expect(error.code).toBe('invalid_credentials');
    expect(inspect(error, { depth: null })).not.toContain('steady-pace-test');
  });
});

describe('a visitor', () => {
  it('requests one token for several messages', async () => {
    const { api, server } = createTestApi();

    await api.sendCoachMessage(MESSAGE);
    await api.sendCoachMessage(MESSAGE);

    expect(server.listRequestBodies('POST /auth/visitor')).toHaveLength(1);
  });

  it('renews an expired token and repeats the message', async () => {
    const { api, server } = createTestApi();
    await api.sendCoachMessage(MESSAGE);
    server.expireAccessTokens();

    const { usage } = await api.sendCoachMessage(MESSAGE);

    expect(usage).toEqual({ count: 2, limit: 3, resetsAt: null });
  });

  it('keeps its installation id across a sign-out and a restart', async () => {
    const { api, httpClient, secureStorage } = createTestApi();
    await api.sendCoachMessage(MESSAGE);
    await api.registerUser(CREDENTIALS);
    await api.logOut();

    const { usage } = await createApi({ httpClient, secureStorage }).sendCoachMessage(MESSAGE);

    expect(usage).toEqual({ count: 2, limit: 3, resetsAt: null });
  });

  it('uses the account’s quota after signing in', async () => {
    const { api } = createTestApi();
    await api.sendCoachMessage(MESSAGE);
    await api.registerUser(CREDENTIALS);

    const { usage } = await api.sendCoachMessage(MESSAGE);

    expect(usage).toMatchObject({ count: 1, limit: 10 });
  });
});
