export const SAFETY_NOTE =
  'Move at your own pace and keep water nearby. Stop if you feel pain, dizziness or sickness.';
