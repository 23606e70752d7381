import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 6000;

/**
 * @typedef {object} Toast
 * @property {string} message
 * @property {{ label: string, onPress: () => void }} [action]
 * @property {boolean} [isError] An error stays until the user dismisses it.
 */

export const useToastState = create(() => ({ toast: null }));

let hideTimeout = null;

export function hideToast() {
  clearTimeout(hideTimeout);
  useToastState.setState({ toast: null });
}

/** @param {Toast} toast */
export function showToast(toast) {
  clearTimeout(hideTimeout);
  useToastState.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
  if (!toast.isError) hideTimeout = setTimeout(hideToast, TOAST_DURATION_MS);
}
