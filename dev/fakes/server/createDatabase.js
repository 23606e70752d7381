import { createId } from '@/shared/utils/ids';

import { createRouteError } from './errors';

export function hasPro(caller) {
  return Boolean(caller.entitlement) && new Date(caller.entitlement.expiresAt) > new Date();
}

export function serializeUser({ id, email, password }) {
  return { id, email, hasPassword: password !== null };
}

/** The fake server's state. A session's `caller` is a user, or a visitor, which has no `email`. */
export function createDatabase() {
  const usersByEmail = new Map();
  let sessions = [];

  function findSession(tokenName, token) {
    const session = token && sessions.find((candidate) => candidate[tokenName] === token);
    if (!session) throw createRouteError('unauthorized');
    return session;
  }

  function rotateTokens(session) {
    const tokens = { accessToken: createId(), refreshToken: createId() };
    Object.assign(session, tokens);
    return tokens;
  }

  return {
    usersByEmail,
    findSession,
    rotateTokens,
    insertUser({ email, password }) {
      usersByEmail.set(email, { id: createId(), email, password, isVerified: false, entitlement: null });
      return usersByEmail.get(email);
    },
    findUserSession(accessToken) {
      const session = findSession('accessToken', accessToken);
      if (!session.caller.email) throw createRouteError('account_required');
      return session;
    },
    startSession(caller, signInMethod) {
      sessions.push({ caller, signInMethod, startedAt: new Date() });
      return rotateTokens(sessions.at(-1));
    },
    endSessions(shouldEnd) {
      sessions = sessions.filter((session) => !shouldEnd(session));
    },
    expireAccessTokens() {
      for (const session of sessions) session.accessToken = null;
    },
  };
}
