export const SUMMARY = {
  periodDays: 7,
  loggedDayCount: 6,
  goal: 'weight_loss',
  units: { weight: 'lb', water: 'fl_oz' },
  targets: { kcal: 1400, proteinG: 95, waterMl: 2250, moveMin: 15 },
  averages: { kcal: 1310.4, proteinG: 71.6, waterMl: 1500, moveMin: null, mood: 3.5, energy: 3 },
  weightChangeKg: -0.5,
  strengthSessionCount: 1,
  symptoms: ['nausea'],
};

export const WORKOUT_REQUEST = {
  goal: 'strength',
  experience: 'new',
  minutesPerSession: 10,
  candidateExercises: [
    { id: 'march', name: 'March in place', category: 'warm_up', measure: 'seconds' },
    { id: 'sit_to_stand', name: 'Sit to stand', category: 'squat', measure: 'reps' },
  ],
};

/** A valid model reply to `WORKOUT_REQUEST`. */
export const WORKOUT = {
  title: 'Steady start',
  exercises: [
    { exerciseId: 'march', sets: 1, amount: 60, restSec: 15 },
    { exerciseId: 'sit_to_stand', sets: 2, amount: 8, restSec: 45 },
  ],
};
