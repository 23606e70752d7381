import { createSerialQueue } from '@/shared/utils/queue';

import { ApiError, logUnexpectedError } from './ApiError';

const SESSION_KEY = 'evenpace.session';

/** @typedef {{ userId: string, accessToken: string, refreshToken: string }} StoredSession */

function createSignedOutError() {
  return new ApiError({ code: 'unauthorized', status: 401, message: 'The user has no stored session' });
}

/** Keeps a signed-in user's tokens in `secureStorage`, and sends requests with them. */
export function createUserSession({ httpClient, secureStorage }) {
  const enqueue = createSerialQueue();
  const expiryListeners = new Set();
  let pendingRefresh = null;

  /** @returns {Promise<StoredSession | null>} */
  async function readSession() {
    return JSON.parse(await secureStorage.getItem(SESSION_KEY));
  }

  function writeSession(session) {
    return session
      ? secureStorage.setItem(SESSION_KEY, JSON.stringify(session))
      : secureStorage.removeItem(SESSION_KEY);
  }

  /** Does not wait for the server to end the previous session, so that signing out works offline. */
  function replaceSession(session) {
    return enqueue(async () => {
      // A value that cannot be decrypted must not prevent signing in or out.
      const previousSession = await readSession().catch(console.error);
      await writeSession(session);
      if (!previousSession) return;

      const data = { refreshToken: previousSession.refreshToken };
      httpClient.sendRequest({ method: 'POST', url: '/auth/logout', data }).catch(logUnexpectedError);
    });
  }

  /** Rejects if the user signed out, or signed in again, while the refresh was in flight. */
  function commitRefresh(refreshToken, nextSession) {
    return enqueue(async () => {
      if ((await readSession())?.refreshToken !== refreshToken) throw createSignedOutError();
      await writeSession(nextSession);
    });
  }

  function notifyExpiry() {
    expiryListeners.forEach((listener) => listener());
  }

  /** Resolves to an access token that is newer than the one in `rejectedSession`. */
  async function refreshAccessToken(rejectedSession) {
    const session = await enqueue(readSession);
    if (session?.userId !== rejectedSession.userId) throw createSignedOutError();
    if (session.refreshToken !== rejectedSession.refreshToken) return session.accessToken;

    const { userId, refreshToken } = session;
    const tokens = await httpClient
      .sendRequest({ method: 'POST', url: '/auth/refresh', data: { refreshToken } })
      .catch(async (error) => {
        if (error.code === 'unauthorized') {
          await commitRefresh(refreshToken, null);
          notifyExpiry();
        }
        throw error;
      });
    await commitRefresh(refreshToken, { userId, ...tokens });
    return tokens.accessToken;
  }

  /** Repeats `request` once after a 401. Concurrent requests share one refresh. */
  async function sendRequest(request) {
    const session = await enqueue(readSession);
    if (!session) {
      // Android deletes a stored value whose encryption key it has lost.
      notifyExpiry();
      throw createSignedOutError();
    }

    try {
      return await httpClient.sendRequest({ ...request, bearerToken: session.accessToken });
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
      pendingRefresh ??= refreshAccessToken(session).finally(() => {
        pendingRefresh = null;
      });
      return httpClient.sendRequest({ ...request, bearerToken: await pendingRefresh });
    }
  }

  return {
    sendRequest,
    replaceSession,
    hasSession: async () => (await enqueue(readSession)) !== null,
    subscribeToExpiry(listener) {
      expiryListeners.add(listener);
      return () => expiryListeners.delete(listener);
    },
  };
}
