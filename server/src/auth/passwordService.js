import { createInvalidCredentialsError } from './errors.js';
import { rejectCommonPassword } from './rejectCommonPassword.js';
import { deleteUserSessions } from './sessionRepository.js';
import { findUserByEmail, insertUser, lockUser, updatePasswordHash } from './userRepository.js';
import { MINUTE_MS } from '../durations.js';
import { ApiError } from '../http/ApiError.js';

const LOGIN_LIMITS = ['LOGIN_FAILURES_PER_EMAIL_AND_IP', 'LOGIN_FAILURES_PER_EMAIL', 'LOGIN_FAILURES_PER_IP'];
const RECENT_SIGN_IN_MS = 15 * MINUTE_MS;

/** Hashing runs outside any transaction, so the password may have been replaced or removed meanwhile. */
async function lockUnchangedPassword(transaction, { userId, passwordHash }) {
  const user = await lockUser(transaction, userId);
  if (user?.passwordHash !== passwordHash) throw createInvalidCredentialsError();
}

function isCurrentPasswordRequired(session, now) {
  const isRecentEmailSignIn = session.signInMethod === 'email' && now - session.createdAt < RECENT_SIGN_IN_MS;
  return session.passwordHash !== null && !isRecentEmailSignIn;
}

export function createPasswordService({ pool, clock, rateLimiter, passwordHasher, sessionService }) {
  async function registerUser({ email, password, ipAddress }) {
    rejectCommonPassword(password);
    await rateLimiter.countRequest(['REGISTRATIONS_PER_IP'], { ipAddress });
    const passwordHash = await passwordHasher.hashPassword(password);

    return pool.runTransaction(async (transaction) => {
      const user = await insertUser(transaction, { email, passwordHash });
      if (!user) throw new ApiError({ status: 409, code: 'email_taken', message: 'email has an account' });
      return sessionService.startSession(transaction, { user, signInMethod: 'password' });
    });
  }

  async function findUserByCredentials({ email, password }) {
    const user = await findUserByEmail(pool, email);
    const isMatch = await passwordHasher.verifyPassword({ password, passwordHash: user?.passwordHash });
    return isMatch ? user : undefined;
  }

  /** Counts every attempt as a failure in advance, so that concurrent guesses cannot exceed the limits. */
  async function logIn({ email, password, ipAddress }) {
    const attempt = await rateLimiter.countRequest(LOGIN_LIMITS, { email, ipAddress });
    const user = await findUserByCredentials({ email, password }).catch(async (error) => {
      await attempt.refund();
      throw error;
    });
    if (!user) throw createInvalidCredentialsError();
    await attempt.refund();

    return pool.runTransaction(async (transaction) => {
      await lockUnchangedPassword(transaction, { userId: user.id, passwordHash: user.passwordHash });
      return sessionService.startSession(transaction, { user, signInMethod: 'password' });
    });
  }

  async function verifyCurrentPassword({ password, passwordHash }) {
    if (password === undefined) {
      throw new ApiError({
        status: 403,
        code: 'current_password_required',
        message: 'currentPassword is required',
      });
    }
    const isMatch = await passwordHasher.verifyPassword({ password, passwordHash });
    if (!isMatch) throw createInvalidCredentialsError();
  }

  async function setPassword({ session, password, currentPassword }) {
    const { userId, email } = session;
    rejectCommonPassword(password);
    await rateLimiter.countRequest(['PASSWORD_CHANGES_PER_USER'], { email });
    if (isCurrentPasswordRequired(session, clock.getNow())) {
      await verifyCurrentPassword({ password: currentPassword, passwordHash: session.passwordHash });
    }
    const passwordHash = await passwordHasher.hashPassword(password);

    await pool.runTransaction(async (transaction) => {
      await lockUnchangedPassword(transaction, session);
      await updatePasswordHash(transaction, { userId, passwordHash });
      await deleteUserSessions(transaction, { userId, exceptSessionId: session.id });
    });
  }

  return { registerUser, logIn, setPassword };
}
