import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createPasswordService } from '../../src/auth/passwordService.js';
import { MINUTE_MS } from '../../src/durations.js';
import { createRateLimiter } from '../../src/rateLimits/rateLimiter.js';
import { createServices } from '../../src/services.js';
import { createUser, signInByEmail } from '../support/callers.js';
import { EMAIL, PASSWORD } from '../support/createApiClient.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome } from '../support/responses.js';

describe('an address that a stranger registered', () => {
  it("loses the stranger's password at the first email sign-in", async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    await createUser(api);

    const { user } = await signInByEmail({ api, inbox });

    assert.deepEqual([user.hasPassword, getOutcome(await api.logIn())], [false, '403 invalid_credentials']);
  });

  it("loses the stranger's sessions at the first email sign-in", async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    const strangerSession = await createUser(api);

    await signInByEmail({ api, inbox });

    const responses = [await api.getAccount(strangerSession), await api.refreshTokens(strangerSession)];
    assert.deepEqual(countOutcomes(responses), { '401 unauthorized': 2 });
  });

  it('refuses a login whose password was being verified during the first email sign-in', async (testContext) => {
    const server = await createTestServer(testContext);
    await createUser(server.api);
    const passwordService = createPasswordService({
      ...server,
      rateLimiter: createRateLimiter(server),
      sessionService: createServices(server).sessionService,
      passwordHasher: {
        async verifyPassword() {
          await signInByEmail(server);
          return true;
        },
      },
    });

    const login = passwordService.logIn({ email: EMAIL, password: PASSWORD, ipAddress: '192.0.2.1' });

    await assert.rejects(login, { code: 'invalid_credentials' });
  });

  it("keeps the owner's password and sessions at later email sign-ins", async (testContext) => {
    const { api, inbox, clock } = await createTestServer(testContext);
    const firstSession = await signInByEmail({ api, inbox });
    await api.setPassword(firstSession, { password: PASSWORD });
    clock.advanceBy(MINUTE_MS);

    await signInByEmail({ api, inbox });

    assert.deepEqual(countOutcomes([await api.logIn(), await api.getAccount(firstSession)]), { 200: 2 });
  });
});
