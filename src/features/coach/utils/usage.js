import { MESSAGE_LIMITS } from '../constants/limits';

const LIMIT_BY_ERROR_CODE = {
  visitor_limit_reached: MESSAGE_LIMITS.visitor,
  free_limit_reached: MESSAGE_LIMITS.free,
  pro_limit_reached: MESSAGE_LIMITS.pro,
};

/** @returns {import('../constants/limits').Tier} */
export function getTier({ account, isPro }) {
  if (!account) return 'visitor';
  return isPro ? 'pro' : 'free';
}

export function isQuotaError({ code }) {
  return code in LIMIT_BY_ERROR_CODE;
}

/** Returns the usage that a quota error implies. */
export function inferUsageFromError({ code, resetsAt }) {
  const limit = LIMIT_BY_ERROR_CODE[code];
  return { count: limit, limit, resetsAt };
}

export function hasLimitReset({ resetsAt }, now) {
  return Boolean(resetsAt) && now >= new Date(resetsAt);
}

/** States only the allowance until the server has reported a count for this account, tier and day. */
export function describeUsage({ usage, accountId, tier, now }) {
  const isVisitor = tier === 'visitor';
  if (usage?.accountId !== accountId || usage.tier !== tier || hasLimitReset(usage, now)) {
    return `${MESSAGE_LIMITS[tier]} ${isVisitor ? 'messages' : 'a day'}`;
  }
  const remainingCount = usage.limit - usage.count;
  return isVisitor ? `${remainingCount} of ${usage.limit} left` : `${remainingCount} left today`;
}
