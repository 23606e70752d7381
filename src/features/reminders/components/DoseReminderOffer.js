export function DoseReminderOffer() {
  return null;
}
