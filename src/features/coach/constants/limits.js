/** The `maxLength` of `CoachRequest.text` in server/openapi.yaml. */
export const MESSAGE_MAX_LENGTH = 1000;

/** Far above MESSAGE_MAX_LENGTH, so that pasted text is kept for the user to shorten. */
export const DRAFT_MAX_LENGTH = 20_000;

/** @typedef {'visitor' | 'free' | 'pro'} Tier */

/** For display. The server enforces them. */
export const MESSAGE_LIMITS = { visitor: 3, free: 10, pro: 100 };

/** The server ignores older messages, so they are not sent. */
export const HISTORY_MESSAGE_COUNT = { free: 6, pro: 20 };

export const SUMMARY_PERIOD_DAYS = { free: 7, pro: 28 };
