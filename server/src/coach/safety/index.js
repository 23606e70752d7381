export { classifyCoachMessage } from './classifyCoachMessage.js';
export { isUnsafeReply } from './isUnsafeReply.js';
export { REFERRAL_REPLIES } from './referralReplies.js';
