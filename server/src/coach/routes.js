import { Router } from 'express';

import { parseTimeZone } from './quota/parseTimeZone.js';
import { validateRequest } from '../http/validateRequest.js';

export function createCoachRouter({ coachService }) {
  return Router().post('/', validateRequest('sendCoachMessage'), async ({ body, ip }, response) => {
    const reply = await coachService.answerMessage({
      text: body.text,
      history: body.history,
      summary: body.summary,
      timeZone: parseTimeZone(body.timeZone),
      claims: response.locals.claims,
      ipAddress: ip,
    });
    response.json(reply);
  });
}
