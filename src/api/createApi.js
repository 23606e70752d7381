import { createUserSession } from './createUserSession';
import { createVisitorSession } from './createVisitorSession';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** One function per route. A failed request rejects with an ApiError. Tokens never leave this directory. */
export function createApi({ httpClient, secureStorage }) {
  const userSession = createUserSession({ httpClient, secureStorage });
  const visitorSession = createVisitorSession({ httpClient, secureStorage });

  /** @returns {Promise<Schemas['User']>} */
  async function startSession(url, data) {
    const { user, accessToken, refreshToken } = await httpClient.sendRequest({ method: 'POST', url, data });
    await userSession.replaceSession({ userId: user.id, accessToken, refreshToken });
    return user;
  }

  return {
    /** @param {Schemas['RegisterRequest']} data */
    registerUser: (data) => startSession('/auth/register', data),

    /** @param {Schemas['LoginRequest']} data */
    logIn: (data) => startSession('/auth/login', data),

    /** @param {Schemas['EmailLinkRequest']} data */
    sendEmailLink: (data) => httpClient.sendRequest({ method: 'POST', url: '/auth/email-link', data }),

    /** @param {Schemas['VerifyRequest']} data */
    verifyEmailLink: (data) => startSession('/auth/verify', data),

    /** Removes the stored tokens, if there are any. It succeeds offline. */
    logOut: () => userSession.replaceSession(null),

    /** Calls `listener` when the session cannot be refreshed. Returns an unsubscribe function. */
    subscribeToSessionExpiry: userSession.subscribeToExpiry,

    /** @returns {Promise<Schemas['Account']>} */
    getAccount: () => userSession.sendRequest({ method: 'GET', url: '/account' }),

    deleteAccount: () => userSession.sendRequest({ method: 'DELETE', url: '/account' }),

    /** @param {Schemas['PasswordRequest']} data */
    setPassword: (data) => userSession.sendRequest({ method: 'PUT', url: '/account/password', data }),

    /**
     * @param {Schemas['CoachRequest']} data
     * @returns {Promise<Schemas['CoachReply']>}
     */
    async sendCoachMessage(data) {
      const session = (await userSession.hasSession()) ? userSession : visitorSession;
      return session.sendRequest({ method: 'POST', url: '/coach', data });
    },

    /**
     * @param {Schemas['WorkoutRequest']} data
     * @returns {Promise<Schemas['GeneratedWorkout']>}
     */
    generateWorkout: (data) => userSession.sendRequest({ method: 'POST', url: '/workouts/generate', data }),
  };
}
