import { Router } from 'express';

import { validateRequest } from '../http/validateRequest.js';

export function createWorkoutRouter({ workoutService }) {
  return Router().post('/generate', validateRequest('generateWorkout'), async ({ body }, response) => {
    const { email } = response.locals.session;
    response.json(await workoutService.generateWorkout({ email, workoutRequest: body }));
  });
}
