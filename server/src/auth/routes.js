import { Router } from 'express';

import { parseEmail } from './parseEmail.js';
import { validateRequest } from '../http/validateRequest.js';

export function createAuthRouter({ visitorService, passwordService, emailLinkService, sessionService }) {
  return Router()
    .post('/visitor', validateRequest('createVisitorToken'), async ({ body, ip }, response) => {
      const accessToken = await visitorService.issueToken({
        installationId: body.installationId,
        ipAddress: ip,
      });
      response.json({ accessToken });
    })
    .post('/register', validateRequest('register'), async ({ body, ip }, response) => {
      const email = parseEmail(body.email);
      const session = await passwordService.registerUser({ email, password: body.password, ipAddress: ip });
      response.status(201).json(session);
    })
    .post('/login', validateRequest('logIn'), async ({ body, ip }, response) => {
      const email = parseEmail(body.email);
      response.json(await passwordService.logIn({ email, password: body.password, ipAddress: ip }));
    })
    .post('/email-link', validateRequest('sendEmailLink'), async ({ body, ip }, response) => {
      await emailLinkService.sendLink({ email: parseEmail(body.email), ipAddress: ip });
      response.status(202).end();
    })
    .post('/verify', validateRequest('verifyEmailLink'), async ({ body }, response) => {
      const session = body.token
        ? await emailLinkService.signInWithToken(body.token)
        : await emailLinkService.signInWithCode({ email: parseEmail(body.email), code: body.code });
      response.json(session);
    })
    .post('/refresh', validateRequest('refreshTokens'), async ({ body }, response) => {
      response.json(await sessionService.refreshSession(body.refreshToken));
    })
    .post('/logout', validateRequest('logOut'), async ({ body }, response) => {
      await sessionService.endSession(body.refreshToken);
      response.status(204).end();
    });
}
