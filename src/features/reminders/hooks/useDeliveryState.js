import { create } from 'zustand';

/** The result of the latest sync with the device. `permission` is null until the first one. */
export const useDeliveryState = create(() => ({
  permission: null,
  mutedKinds: [],
  hasFailed: false,
  isPromptOpen: false,
}));
