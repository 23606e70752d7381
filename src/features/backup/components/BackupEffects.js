export function BackupEffects() {
  return null;
}
