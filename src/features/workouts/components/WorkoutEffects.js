export function WorkoutEffects() {
  return null;
}
