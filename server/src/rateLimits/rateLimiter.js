import { getNetworkPrefix } from './getNetworkPrefix.js';
import { RATE_LIMITS } from './limits.js';
import {
  decrementCounter,
  deleteCountersByEmail,
  findCounterResetTime,
  incrementCounter,
} from './rateLimitRepository.js';
import { addDuration } from '../durations.js';
import { ApiError } from '../http/ApiError.js';
import { computeHmac } from '../secrets.js';

export function createRateLimiter({ config, pool, clock }) {
  function hashSubject(value) {
    return computeHmac({ secret: config.authSecret, purpose: 'rate-limit', value });
  }

  function getCounterKey(name, { email, ipAddress }) {
    const { scope } = RATE_LIMITS[name];
    return {
      name,
      emailHash: scope.includes('email') ? hashSubject(email) : '',
      ipHash: scope.includes('ip') ? hashSubject(getNetworkPrefix(ipAddress)) : '',
    };
  }

  async function incrementOrThrow(transaction, key) {
    const now = clock.getNow();
    const maxCount = config.rateLimits[key.name];
    const nextResetsAt = addDuration(now, RATE_LIMITS[key.name].windowMs);
    const resetsAt = await incrementCounter(transaction, key, { maxCount, now, nextResetsAt });
    if (resetsAt) return { key, resetsAt };

    throw new ApiError({
      status: 429,
      code: 'rate_limited',
      message: `Rate limit ${key.name} exceeded: expected at most ${maxCount}`,
      resetsAt: await findCounterResetTime(transaction, key),
    });
  }

  /**
   * Counts one request against every limit in `limitNames`, or against none and throws `rate_limited`.
   * @param {(keyof typeof RATE_LIMITS)[]} limitNames
   * @param {{ email?: string, ipAddress?: string }} subject
   * @returns {Promise<{ refund: () => Promise<void> }>}
   */
  async function countRequest(limitNames, subject) {
    const counters = [];
    await pool.runTransaction(async (transaction) => {
      for (const name of limitNames) {
        counters.push(await incrementOrThrow(transaction, getCounterKey(name, subject)));
      }
    });
    return {
      async refund() {
        for (const { key, resetsAt } of counters) await decrementCounter(pool, key, resetsAt);
      },
    };
  }

  function deleteCounters(database, email) {
    return deleteCountersByEmail(database, hashSubject(email));
  }

  return { countRequest, deleteCounters };
}
