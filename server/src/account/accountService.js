import { deleteEmailLink } from '../auth/emailLinkRepository.js';
import { deleteUser } from '../auth/userRepository.js';

export function createAccountService({ pool, rateLimiter }) {
  /** Returns the `Account` of openapi.yaml. */
  function getAccount(session) {
    return {
      user: { id: session.userId, email: session.email, hasPassword: session.passwordHash !== null },
      entitlement: {
        pro: session.isPro,
        expiresAt: session.proExpiresAt,
        source: session.proSource ?? 'none',
      },
    };
  }

  function deleteAccount({ userId, email }) {
    return pool.runTransaction(async (transaction) => {
      await deleteEmailLink(transaction, email);
      await deleteUser(transaction, userId);
      await rateLimiter.deleteCounters(transaction, email);
    });
  }

  return { getAccount, deleteAccount };
}
