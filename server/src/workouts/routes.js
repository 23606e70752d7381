import { Router } from 'express';

export function createWorkoutRouter({ workoutService }) {
  return Router().post('/generate', async ({ body }, response) => {
    const { email } = response.locals.caller.session;
    response.json(await workoutService.generateWorkout({ email, workoutRequest: body }));
  });
}
