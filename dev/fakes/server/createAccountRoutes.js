import { countMinutesBetween } from '@/shared/utils/dates';
import { createId } from '@/shared/utils/ids';

import { DEV_BILLING_API_KEY } from '../createFakeSubscriptionService';
import { hasPro, serializeUser } from './createDatabase';
import { createRouteError } from './errors';

const COMMON_PASSWORDS = ['password', '12345678'];
const FIRST_EMAIL_CODE = 24681350;
const RECENT_SIGN_IN_MINUTES = 15;

function rejectCommonPassword(password) {
  if (COMMON_PASSWORDS.includes(password)) throw createRouteError('password_too_common');
}

function verifyCurrentPassword({ caller, signInMethod, startedAt }, currentPassword) {
  const isRecent = countMinutesBetween(startedAt, new Date()) < RECENT_SIGN_IN_MINUTES;
  if (caller.password === null || (signInMethod === 'email' && isRecent)) return;
  if (currentPassword === undefined) throw createRouteError('current_password_required');
  if (currentPassword !== caller.password) throw createRouteError('invalid_credentials');
}

/** Appends each sign-in email to `sentEmails`, as `{ email, code, token }`. */
export function createAccountRoutes({ database, sentEmails }) {
  const { usersByEmail } = database;
  const visitorsById = new Map();

  function startUserSession(user, signInMethod) {
    return { ...database.startSession(user, signInMethod), user: serializeUser(user) };
  }

  function consumeEmailLink({ token, email, code }) {
    const link = sentEmails.findLast((sentEmail) =>
      token ? sentEmail.token === token : sentEmail.email === email,
    );
    if (!link || link.isUsed || (!token && link.code !== code)) {
      throw createRouteError(token ? 'invalid_link' : 'invalid_code');
    }
    link.isUsed = true;
    return link.email;
  }

  return {
    'POST /auth/visitor': ({ body: { installationId } }) => {
      if (!visitorsById.has(installationId)) visitorsById.set(installationId, { id: installationId });
      return { accessToken: database.startSession(visitorsById.get(installationId)).accessToken };
    },
    'POST /auth/register': ({ body }) => {
      rejectCommonPassword(body.password);
      if (usersByEmail.has(body.email)) throw createRouteError('email_taken');
      return startUserSession(database.insertUser(body), 'password');
    },
    'POST /auth/login': ({ body }) => {
      const user = usersByEmail.get(body.email);
      if (user?.password !== body.password) throw createRouteError('invalid_credentials');
      return startUserSession(user, 'password');
    },
    'POST /auth/email-link': ({ body }) => {
      sentEmails.push({
        email: body.email,
        code: String(FIRST_EMAIL_CODE + sentEmails.length),
        token: createId(),
      });
    },
    'POST /auth/verify': ({ body }) => {
      const email = consumeEmailLink(body);
      const user = usersByEmail.get(email) ?? database.insertUser({ email, password: null });
      if (!user.isVerified) {
        Object.assign(user, { isVerified: true, password: null });
        database.endSessions((session) => session.caller === user);
      }
      return startUserSession(user, 'email');
    },
    'POST /auth/refresh': ({ body }) =>
      database.rotateTokens(database.findSession('refreshToken', body.refreshToken)),
    'POST /auth/logout': ({ body }) =>
      database.endSessions((session) => session.refreshToken === body.refreshToken),
    'GET /account': ({ bearerToken }) => {
      const { caller } = database.findUserSession(bearerToken);
      const entitlement = { pro: hasPro(caller), expiresAt: null, source: 'none', ...caller.entitlement };
      return { user: serializeUser(caller), entitlement };
    },
    'DELETE /account': ({ bearerToken }) => {
      const { caller } = database.findUserSession(bearerToken);
      usersByEmail.delete(caller.email);
      database.endSessions((session) => session.caller === caller);
    },
    'PUT /account/password': ({ bearerToken, body }) => {
      const session = database.findUserSession(bearerToken);
      rejectCommonPassword(body.password);
      verifyCurrentPassword(session, body.currentPassword);
      session.caller.password = body.password;
      database.endSessions(
        (otherSession) => otherSession !== session && otherSession.caller === session.caller,
      );
    },
    'PUT /entitlements/{userId}': ({ bearerToken, body, userId }) => {
      if (bearerToken !== DEV_BILLING_API_KEY) throw createRouteError('invalid_billing_key');
      [...usersByEmail.values()].find((user) => user.id === userId).entitlement = body;
    },
  };
}
