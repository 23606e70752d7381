export function createFakeReminderScheduler() {
  return {};
}
