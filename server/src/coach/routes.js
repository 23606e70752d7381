import { Router } from 'express';

import { parseTimeZone } from './quota/parseTimeZone.js';

export function createCoachRouter({ coachService }) {
  return Router().post('/', async ({ body, ip }, response) => {
    const reply = await coachService.answerMessage({
      ...body,
      timeZone: parseTimeZone(body.timeZone),
      caller: response.locals.caller,
      ipAddress: ip,
    });
    response.json(reply);
  });
}
