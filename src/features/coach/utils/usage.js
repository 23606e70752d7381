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

/** Returns the usage that a quota error implies, or null for any other error. */
export function inferUsageFromError({ code, resetsAt }) {
  const limit = LIMIT_BY_ERROR_CODE[code];
  return limit ? { count: limit, limit, resetsAt } : null;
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
  return `${usage.limit - usage.count} of ${usage.limit} ${isVisitor ? 'left' : 'left today'}`;
}
