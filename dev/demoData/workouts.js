export function createWorkoutRecords() {
  return {};
}
