import * as v from 'valibot';

import { allowNull, idSchema, timestampSchema } from '@/storage/fieldSchemas';

import { MESSAGE_LIMITS, SUMMARY_PERIOD_DAYS } from './constants/limits';
import { URGENT_REPLIES } from './constants/urgentReplies';

/**
 * An exchange is a user's message and its reply. Both have the same `at`, so one write stores both.
 *
 * @typedef {object} CoachMessage
 * @property {string} id
 * @property {'user' | 'coach'} role
 * @property {string} text
 * @property {string} at
 * @property {number} exchangeIndex Orders the thread, because `at` goes back when the clock or zone changes.
 * @property {boolean} flagged The exchange was urgent, and was answered without a request.
 * @property {'urgent' | 'crisis' | null} urgency Set on the reply of a flagged exchange.
 * @property {string[]} actions Can hold values of a newer server, which are not displayed.
 * @property {{ urgedTargets: string[], text: string }} [alternative] See `selectReplyText`.
 */
export const messageSchema = v.object({
  id: idSchema,
  role: v.picklist(['user', 'coach']),
  text: v.string(),
  at: timestampSchema,
  exchangeIndex: v.pipe(v.number(), v.safeInteger()),
  flagged: v.boolean(),
  urgency: allowNull(v.picklist(Object.keys(URGENT_REPLIES))),
  actions: v.array(v.string()),
  alternative: v.optional(v.object({ urgedTargets: v.array(v.string()), text: v.string() })),
});

/**
 * @typedef {object} SummaryApproval
 * @property {number} periodDays
 * @property {string[]} withheldTargets The missing targets that the approval screen pointed out.
 */
const approvalSchema = v.object({
  periodDays: v.picklist(Object.values(SUMMARY_PERIOD_DAYS)),
  withheldTargets: v.array(v.string()),
});

/**
 * What a request may carry besides its text. It is one value, so that a withdrawal is atomic.
 *
 * @typedef {object} Sharing
 * @property {SummaryApproval | null} approval
 * @property {string[]} historyIds The only messages that may be sent as history, oldest first.
 * @property {number} withdrawalCount Detects a withdrawal that happened while a request was in flight.
 */
export const sharingSchema = v.object({
  approval: allowNull(approvalSchema),
  historyIds: v.array(idSchema),
  withdrawalCount: v.number(),
});

/**
 * The quota as the server last reported it.
 *
 * @typedef {object} Usage
 * @property {string | null} accountId Null for a visitor.
 * @property {import('./constants/limits').Tier} tier
 * @property {number} count
 * @property {number} limit
 * @property {string | null} resetsAt Null for a visitor, whose quota never resets.
 */
export const usageSchema = v.object({
  accountId: allowNull(idSchema),
  tier: v.picklist(Object.keys(MESSAGE_LIMITS)),
  count: v.number(),
  limit: v.number(),
  resetsAt: allowNull(v.string()),
});
