import { RATE_LIMITS } from '../../src/rateLimits/limits.js';

/** Every required variable. Tests that connect replace DATABASE_URL and SMTP_URL. */
export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.invalid/evenpace',
  PUBLIC_URL: 'https://api.evenpace.test',
  AUTH_SECRET: 'test-auth-secret-0000000000000000',
  BILLING_API_KEY: 'test-billing-key-0000000000000000',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Evenpace <hello@evenpace.test>',
};

export const RAISED_RATE_LIMITS = Object.fromEntries(
  Object.keys(RATE_LIMITS).map((name) => [`RATE_LIMIT_${name}`, '1000000000']),
);
