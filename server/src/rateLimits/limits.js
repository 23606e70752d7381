import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations.js';

/**
 * Fixed windows that start at the first request. `scope` lists what identifies a counter.
 * The environment variable RATE_LIMIT_<name> overrides `defaultMaxCount`.
 */
export const RATE_LIMITS = {
  LOGIN_FAILURES_PER_EMAIL_AND_IP: { scope: ['email', 'ip'], defaultMaxCount: 10, windowMs: 10 * MINUTE_MS },
  LOGIN_FAILURES_PER_EMAIL: { scope: ['email'], defaultMaxCount: 20, windowMs: HOUR_MS },
  LOGIN_FAILURES_PER_IP: { scope: ['ip'], defaultMaxCount: 100, windowMs: HOUR_MS },
  REGISTRATIONS_PER_IP: { scope: ['ip'], defaultMaxCount: 10, windowMs: HOUR_MS },
  PASSWORD_CHANGES_PER_USER: { scope: ['email'], defaultMaxCount: 10, windowMs: HOUR_MS },
  EMAILS_PER_MINUTE: { scope: ['email'], defaultMaxCount: 1, windowMs: MINUTE_MS },
  EMAILS_PER_HOUR: { scope: ['email'], defaultMaxCount: 5, windowMs: HOUR_MS },
  EMAILS_PER_IP: { scope: ['ip'], defaultMaxCount: 30, windowMs: HOUR_MS },
  VISITORS_PER_IP: { scope: ['ip'], defaultMaxCount: 10, windowMs: HOUR_MS },
  VISITOR_MESSAGES_PER_IP: { scope: ['ip'], defaultMaxCount: 30, windowMs: DAY_MS },
  WORKOUTS_PER_USER: { scope: ['email'], defaultMaxCount: 30, windowMs: HOUR_MS },
};
