import { createQueuedScheduler } from '@/services/reminderScheduler/createQueuedScheduler';

const IOS_MAX_PENDING_COUNT = 64;

/**
 * The real scheduler on an in-memory notification centre. `calls` records the writes that reach it,
 * and `configureDevice` overrides any of the fields of `device`.
 */
export function createFakeReminderScheduler() {
  const device = {
    permission: 'granted',
    promptResult: 'granted',
    mutedKinds: [],
    /** Awaited before a request is added, to inject a delay or a failure. */
    beforeAddRequest: async () => {},
  };
  const calls = [];
  const pendingRequests = new Map();
  let tapListener = null;
  let unhandledTap = null;

  const scheduler = createQueuedScheduler({
    maxPendingCount: IOS_MAX_PENDING_COUNT,
    getPermission: async () => device.permission,
    async requestPermission() {
      if (device.permission === 'requestable') {
        calls.push({ name: 'requestPermission' });
        device.permission = device.promptResult;
      }
      return device.permission;
    },
    listMutedKinds: async () => device.mutedKinds,
    listPendingIds: async () => [...pendingRequests.keys()],
    async addRequest(request) {
      await device.beforeAddRequest(request);
      calls.push({ name: 'addRequest', id: request.id });
      pendingRequests.set(request.id, request);
    },
    async removeRequest(id) {
      calls.push({ name: 'removeRequest', id });
      pendingRequests.delete(id);
    },
    async removeAll() {
      calls.push({ name: 'removeAll' });
      pendingRequests.clear();
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (unhandledTap) listener(unhandledTap);
      unhandledTap = null;
      return () => {
        tapListener = null;
      };
    },
  });

  return {
    ...scheduler,
    calls,
    listPendingRequests: () => [...pendingRequests.values()],
    configureDevice(overrides) {
      Object.assign(device, overrides);
    },
    /** Like the device, keeps `tap` for the next subscriber if there is none. */
    tapNotification(tap) {
      if (tapListener) tapListener(tap);
      else unhandledTap = tap;
    },
  };
}
