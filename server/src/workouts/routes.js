import { Router } from 'express';

export function createWorkoutRouter({ workoutService }) {
  return Router().post('/workouts/generate', async ({ body }, response) => {
    const { email } = response.locals.caller.session;
    response.json(await workoutService.generateWorkout({ email, workoutRequest: body }));
  });
}
