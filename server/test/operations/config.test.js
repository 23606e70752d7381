import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { loadConfig } from '../../src/config.js';
import { TEST_ENVIRONMENT } from '../support/testEnvironment.js';

describe('loadConfig', () => {
  it('names every missing variable', () => {
    assert.throws(() => loadConfig({}), {
      message:
        'Missing or invalid environment variables: ' +
        'DATABASE_URL, PUBLIC_URL, AUTH_SECRET, BILLING_API_KEY, SMTP_URL, MAIL_FROM',
    });
  });

  for (const [name, value] of [
    ['AUTH_SECRET', 'too-short'],
    ['BILLING_API_KEY', ''],
    ['SMTP_URL', 'https://user:secret@mail.invalid'],
    ['PUBLIC_URL', 'api.evenpace.test'],
    ['PORT', '70000'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['RATE_LIMIT_EMAILS_PER_HOUR', '0'],
  ]) {
    it(`refuses ${name}="${value}" without quoting the value`, () => {
      const environment = { ...TEST_ENVIRONMENT, [name]: value };

      assert.throws(() => loadConfig(environment), {
        message: `Missing or invalid environment variables: ${name}`,
      });
    });
  }

  it('requires LANGUAGE_MODEL_NAME with LANGUAGE_MODEL_URL', () => {
    const environment = { ...TEST_ENVIRONMENT, LANGUAGE_MODEL_URL: 'http://model.invalid' };

    assert.throws(() => loadConfig(environment), /variables: LANGUAGE_MODEL_NAME$/);
  });

  it('configures no language model when LANGUAGE_MODEL_URL is empty', () => {
    const config = loadConfig({ ...TEST_ENVIRONMENT, LANGUAGE_MODEL_URL: '' });

    assert.equal(config.languageModel, null);
  });

  it('gives the language model 12 seconds by default', () => {
    const config = loadConfig({
      ...TEST_ENVIRONMENT,
      LANGUAGE_MODEL_URL: 'http://model.invalid',
      LANGUAGE_MODEL_NAME: 'small',
    });

    assert.equal(config.languageModel.timeoutMs, 12_000);
  });

  it('allows 100 login failures per IP address by default', () => {
    assert.equal(loadConfig(TEST_ENVIRONMENT).rateLimits.LOGIN_FAILURES_PER_IP, 100);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    const config = loadConfig({ ...TEST_ENVIRONMENT, PUBLIC_URL: 'https://evenpace.test/api/' });

    assert.equal(config.publicUrl, 'https://evenpace.test/api');
  });
});
