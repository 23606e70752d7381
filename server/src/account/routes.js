import { Router } from 'express';

import { validateRequest } from '../http/validateRequest.js';

export function createAccountRouter({ accountService, passwordService }) {
  return Router()
    .get('/', (_request, response) => {
      response.json(accountService.getAccount(response.locals.session));
    })
    .delete('/', async (_request, response) => {
      await accountService.deleteAccount(response.locals.session);
      response.status(204).end();
    })
    .put('/password', validateRequest('setPassword'), async ({ body }, response) => {
      const { password, currentPassword } = body;
      await passwordService.setPassword({
        session: response.locals.session,
        password,
        currentPassword,
      });
      response.status(204).end();
    });
}
