export function TodayReminders() {
  return null;
}
