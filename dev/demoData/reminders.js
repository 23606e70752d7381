export function createReminderRecords() {
  return {};
}
