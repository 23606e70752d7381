import {
  ImpactFeedbackStyle,
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// A haptic only accompanies an action, so its failure is logged and never interrupts that action.

export function playSelectionHaptic() {
  selectionAsync().catch(console.warn);
}

export function playImpactHaptic() {
  impactAsync(ImpactFeedbackStyle.Medium).catch(console.warn);
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
}
