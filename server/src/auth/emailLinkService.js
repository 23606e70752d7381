import { randomInt } from 'node:crypto';

import { composeSignInEmail } from './composeSignInEmail.js';
import {
  consumeLinkByCode,
  consumeLinkByToken,
  incrementAttemptCount,
  upsertEmailLink,
} from './emailLinkRepository.js';
import { deleteUserSessions } from './sessionRepository.js';
import { insertOrLockUser, verifyEmailAndClearPassword } from './userRepository.js';
import { addDuration, MINUTE_MS } from '../durations.js';
import { ApiError } from '../http/ApiError.js';
import { computeHmac, generateToken, hashToken } from '../secrets.js';

const LINK_LIFETIME_MINUTES = 10;
const CODE_DIGIT_COUNT = 8;
const MAX_CODE_ATTEMPT_COUNT = 5;

function generateCode() {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
}

function createInvalidCodeError() {
  return new ApiError({ status: 403, code: 'invalid_code', message: 'code is incorrect, used or expired' });
}

/** Anyone can register any address, so its owner's first sign-in revokes every earlier credential. */
async function claimAccount(transaction, email) {
  const user = await insertOrLockUser(transaction, email);
  if (user.isEmailVerified) return user;

  await deleteUserSessions(transaction, { userId: user.id });
  return verifyEmailAndClearPassword(transaction, user.id);
}

export function createEmailLinkService({ config, pool, mailer, clock, rateLimiter, sessionService }) {
  function hashCode({ email, code }) {
    return computeHmac({ secret: config.authSecret, purpose: 'email-code', value: `${email}:${code}` });
  }

  /** Never reads `users`, so neither the response nor its timing depends on whether an account exists. */
  async function sendLink({ email, ipAddress }) {
    await rateLimiter.countRequest(['EMAILS_PER_IP'], { ipAddress });
    const attempt = await rateLimiter.countRequest(['EMAILS_PER_HOUR', 'EMAILS_PER_MINUTE'], { email });
    const token = generateToken();
    const code = generateCode();
    // Browsers do not send the fragment, so the token reaches no access log.
    const linkUrl = `${config.publicUrl}/sign-in/#token=${token}`;
    const content = composeSignInEmail({ linkUrl, code, lifetimeMinutes: LINK_LIFETIME_MINUTES });
    try {
      await mailer.sendEmail({ to: email, ...content });
    } catch (cause) {
      await attempt.refund();
      throw new ApiError({ status: 503, code: 'email_unavailable', message: 'Sending email failed', cause });
    }

    // Stored after sending, so a failed email neither replaces the previous link nor resets its attempts.
    await upsertEmailLink(pool, {
      email,
      tokenHash: hashToken(token),
      codeHash: hashCode({ email, code }),
      expiresAt: addDuration(clock.getNow(), LINK_LIFETIME_MINUTES * MINUTE_MS),
    });
  }

  async function startEmailSession(transaction, email) {
    const user = await claimAccount(transaction, email);
    return sessionService.startSession(transaction, { user, signInMethod: 'email' });
  }

  function signInWithToken(token) {
    return pool.runTransaction(async (transaction) => {
      const email = await consumeLinkByToken(transaction, {
        tokenHash: hashToken(token),
        now: clock.getNow(),
      });
      if (!email) {
        throw new ApiError({
          status: 403,
          code: 'invalid_link',
          message: 'token is unknown, used or expired',
        });
      }
      return startEmailSession(transaction, email);
    });
  }

  async function signInWithCode({ email, code }) {
    // Outside the transaction, whose rollback would otherwise undo the count of an incorrect attempt.
    const canAttempt = await incrementAttemptCount(pool, { email, maxAttemptCount: MAX_CODE_ATTEMPT_COUNT });
    if (!canAttempt) throw createInvalidCodeError();

    const codeHash = hashCode({ email, code });
    return pool.runTransaction(async (transaction) => {
      const isMatch = await consumeLinkByCode(transaction, { email, codeHash, now: clock.getNow() });
      if (!isMatch) throw createInvalidCodeError();
      return startEmailSession(transaction, email);
    });
  }

  return { sendLink, signInWithToken, signInWithCode };
}
