import { create } from 'zustand';

/** The result of the latest sync with the device. `permission` is null until known, and during the prompt. */
export const useDeliveryState = create(() => ({ permission: null, mutedKinds: [], hasFailed: false }));
