import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MINUTE_MS } from '../../src/durations.js';
import { createUser, receiveEmailLink } from '../support/callers.js';
import { EMAIL } from '../support/createApiClient.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome, sendConcurrently } from '../support/responses.js';
import { readDatabase } from '../support/testDatabase.js';

describe('POST /auth/email-link', () => {
  it('sends from MAIL_FROM to the normalized address', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);

    await api.sendEmailLink(' User@Example.test');

    const addresses = inbox.map(({ from, to }) => [from.value[0].address, to.text]);
    assert.deepEqual(addresses, [['hello@evenpace.test', 'user@example.test']]);
  });

  it('links to the sign-in page with a 256-bit token in the fragment', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);

    await api.sendEmailLink();

    assert.match(inbox[0].text, /^https:\/\/api\.evenpace\.test\/sign-in\/#token=[\w-]{43}$/m);
  });

  it('includes an 8-digit code', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);

    const { code } = await receiveEmailLink({ api, inbox });

    assert.match(code, /^\d{8}$/);
  });

  it('repeats the code and the link in the HTML part', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);

    const { code, token } = await receiveEmailLink({ api, inbox });

    assert.match(inbox[0].html, new RegExp(`>${code}<.*href="[^"]+#token=${token}"`, 's'));
  });

  it('stores neither the code nor the token', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);

    const { code, token } = await receiveEmailLink({ api, inbox });

    assert.doesNotMatch(JSON.stringify(await readDatabase()), new RegExp(`${code}|${token}`));
  });

  it('responds identically for a known and an unknown address', async (testContext) => {
    const { api } = await createTestServer(testContext);
    await createUser(api);

    const responses = [await api.sendEmailLink(EMAIL), await api.sendEmailLink('unknown@example.test')];

    assert.deepEqual(
      responses.map(({ status, text }) => `${status}:${text}`),
      ['202:', '202:'],
    );
  });

  it('sends 1 email a minute to an address', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const responses = await sendConcurrently(3, () => api.sendEmailLink());

    assert.deepEqual(countOutcomes(responses), { 202: 1, '429 rate_limited': 2 });
  });

  it('sends 5 emails an hour to an address', async (testContext) => {
    const { api, clock } = await createTestServer(testContext);
    const responses = [];

    for (let index = 0; index < 6; index += 1) {
      responses.push(await api.sendEmailLink());
      clock.advanceBy(MINUTE_MS);
    }

    assert.deepEqual(countOutcomes(responses), { 202: 5, '429 rate_limited': 1 });
  });

  it('applies the configured limit per IP across addresses', async (testContext) => {
    const { api } = await createTestServer(testContext, { environment: { RATE_LIMIT_EMAILS_PER_IP: '2' } });

    const responses = await sendConcurrently(3, (index) => api.sendEmailLink(`${index}@example.test`));

    assert.deepEqual(countOutcomes(responses), { 202: 2, '429 rate_limited': 1 });
  });
});

describe('the sign-in page', () => {
  it('has a button that opens the app', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const [page, script] = await Promise.all([api.http.get('/sign-in/'), api.http.get('/sign-in/page.js')]);

    assert.match(page.text, />Open Evenpace</);
    assert.match(script.text, /evenpace:\/\/auth\/verify\?token=/);
  });

  it('leaves the token usable when a mail scanner fetches it', async (testContext) => {
    const { api, inbox } = await createTestServer(testContext);
    const { token } = await receiveEmailLink({ api, inbox });

    await api.http.get(`/sign-in/#token=${token}`).expect(200);

    assert.equal(getOutcome(await api.verifyToken(token)), '200');
  });
});
