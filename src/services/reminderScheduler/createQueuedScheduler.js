import { createSerialQueue } from '@/shared/utils/queue';

/**
 * @typedef {object} Trigger
 * @property {'daily' | 'weekly' | 'date'} type
 * @property {string} time
 * @property {number} [weekday] For `weekly`.
 * @property {string} [date] For `date`.
 */

/**
 * @typedef {object} PlannedReminder
 * @property {string} id
 * @property {string} kind
 * @property {string} title
 * @property {string} body
 * @property {Trigger[]} triggers Each becomes one pending request.
 */

/** @typedef {{ id: string, kind: string, title: string, body: string, trigger: Trigger }} NotificationRequest */

/**
 * Ids are deterministic, so scheduling a request again replaces it.
 *
 * @returns {NotificationRequest[]}
 */
function listRequests({ id, triggers, ...content }) {
  return triggers.map((trigger) => ({
    ...content,
    id: [id, trigger.date ?? trigger.weekday ?? trigger.type, trigger.time].join('_'),
    trigger,
  }));
}

/** Builds the ReminderScheduler on `notificationCenter`. Its writes run one at a time, in call order. */
export function createQueuedScheduler(notificationCenter) {
  const enqueue = createSerialQueue();
  const { maxPendingCount, getPermission, requestPermission, listMutedKinds, subscribeToTaps } =
    notificationCenter;

  /** A request that fails does not prevent the later ones. */
  async function addRequests(requests) {
    const errors = [];
    for (const request of requests) {
      await notificationCenter.addRequest(request).catch((error) => errors.push(error));
    }
    if (errors.length > 0) {
      throw new Error(`Failed to schedule ${errors.length} of ${requests.length} notification requests`, {
        cause: errors[0],
      });
    }
    return requests.map((request) => request.id);
  }

  async function removeRequests(ids) {
    for (const id of ids) await notificationCenter.removeRequest(id);
  }

  async function replaceRequests(requests) {
    const expectedIds = new Set(requests.map((request) => request.id));
    const pendingIds = await notificationCenter.listPendingIds();
    await removeRequests(pendingIds.filter((id) => !expectedIds.has(id)));
    // Pending requests are added again, because Android still lists those whose alarms it has dropped.
    if ((await getPermission()) === 'granted') await addRequests(requests);
  }

  return {
    maxPendingCount,
    getPermission,
    requestPermission,
    listMutedKinds,
    subscribeToTaps,
    /** Takes a PlannedReminder and resolves to the ids of its requests. */
    schedule: (reminder) => enqueue(() => addRequests(listRequests(reminder))),
    cancel: (ids) => enqueue(() => removeRequests(ids)),
    /** Cancels every request that is not in `reminders`, then schedules them if that is permitted. */
    replaceAll: (reminders) => enqueue(() => replaceRequests(reminders.flatMap(listRequests))),
    /** Cancels pending notifications and dismisses delivered ones. */
    cancelAll: () => enqueue(notificationCenter.removeAll),
  };
}
