export function TodayWorkout() {
  return null;
}
