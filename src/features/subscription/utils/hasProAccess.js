import { countMinutesBetween, MINUTES_PER_HOUR } from '@/shared/utils/dates';

const CACHE_LIFETIME_MINUTES = 7 * 24 * MINUTES_PER_HOUR;

/**
 * `expiresAt` is ignored, because a subscription can renew while the phone is offline. The age is
 * absolute, so that a clock set far back does not keep the cache valid.
 *
 * @param {{ entitlement: import('../schema').CachedEntitlement | null, userId?: string, now: Date }} options
 */
export function hasProAccess({ entitlement, userId, now }) {
  if (!entitlement?.pro || entitlement.userId !== userId) return false;
  return Math.abs(countMinutesBetween(entitlement.checkedAt, now)) <= CACHE_LIFETIME_MINUTES;
}
