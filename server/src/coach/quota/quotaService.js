import {
  decrementDailyUsage,
  decrementVisitorUsage,
  findDailyResetTime,
  incrementDailyUsage,
  incrementVisitorUsage,
} from './usageRepository.js';
import { createUnauthorizedError } from '../../auth/errors.js';

/**
 * @typedef {object} Reservation
 * @property {'visitor' | 'free' | 'pro'} tier
 * @property {boolean} isGranted
 * @property {{ count: number, limit: number, resetsAt: Date | null }} usage
 * @property {() => Promise<void>} [refund] Present when granted.
 */

const MESSAGE_LIMITS = { visitor: 3, free: 10, pro: 100 };
const UNKNOWN_TIME_ZONE_CODE = '22023';

function grantMessage({ tier, count, resetsAt, refund }) {
  return { tier, isGranted: true, usage: { count, limit: MESSAGE_LIMITS[tier], resetsAt }, refund };
}

function denyMessage({ tier, resetsAt }) {
  const limit = MESSAGE_LIMITS[tier];
  return { tier, isGranted: false, usage: { count: limit, limit, resetsAt } };
}

export function createQuotaService({ pool, clock, rateLimiter }) {
  async function reserveVisitorMessage({ installationHash, ipAddress }) {
    const quota = { tier: 'visitor', resetsAt: null };
    const count = await incrementVisitorUsage(pool, { installationHash, limit: MESSAGE_LIMITS.visitor });
    if (!count) return denyMessage(quota);

    try {
      const attempt = await rateLimiter.countRequest(['VISITOR_MESSAGES_PER_IP'], { ipAddress });
      const refund = async () => {
        await decrementVisitorUsage(pool, installationHash);
        await attempt.refund();
      };
      return grantMessage({ ...quota, count, refund });
    } catch (error) {
      await decrementVisitorUsage(pool, installationHash);
      if (error.code === 'rate_limited') return denyMessage(quota);
      throw error;
    }
  }

  /** Phones report legacy names, such as Asia/Calcutta, that some PostgreSQL installations lack. */
  async function incrementInZoneOrUtc(request) {
    try {
      return await incrementDailyUsage(pool, request);
    } catch (error) {
      if (error.code !== UNKNOWN_TIME_ZONE_CODE) throw error;
      return incrementDailyUsage(pool, { ...request, timeZone: 'UTC' });
    }
  }

  async function reserveUserMessage({ sessionId, timeZone }) {
    const now = clock.getNow();
    const usage = await incrementInZoneOrUtc({ sessionId, now, timeZone, limits: MESSAGE_LIMITS });
    if (!usage) throw createUnauthorizedError('accessToken');

    const { userId, isPro, count, resetsAt } = usage;
    const tier = isPro ? 'pro' : 'free';
    if (count === null) return denyMessage({ tier, resetsAt: await findDailyResetTime(pool, userId) });

    const refund = () => decrementDailyUsage(pool, { userId, resetsAt });
    return grantMessage({ tier, count, resetsAt, refund });
  }

  /**
   * Rejects with `unauthorized` when the session of the access token's `claims` has ended.
   * @returns {Promise<Reservation>}
   */
  function reserveMessage({ claims, timeZone, ipAddress }) {
    const { sessionId, installationHash } = claims;
    return sessionId
      ? reserveUserMessage({ sessionId, timeZone })
      : reserveVisitorMessage({ installationHash, ipAddress });
  }

  return { reserveMessage };
}
