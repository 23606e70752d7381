import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler } from '../index';

// The Android preset cannot load the library, so its enums are restated here.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date', WEEKLY: 'weekly' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DAILY_TRIGGER = { type: 'daily', time: '08:05' };

function buildPlan(overrides) {
  return { id: 'sips', kind: 'water', title: 'Title', body: 'Body', triggers: [DAILY_TRIGGER], ...overrides };
}

let scheduler;
let pendingRequests;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00') });
  pendingRequests = new Map();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    pendingRequests.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => pendingRequests.delete(id));
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => pendingRequests.clear());
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pendingRequests.values(),
  ]);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  scheduler = createReminderScheduler();
});

describe('schedule', () => {
  it('passes a daily trigger with a numeric time and the channel of its kind', async () => {
    await scheduler.schedule(buildPlan());

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'sips_daily_08:05',
      content: { title: 'Title', body: 'Body', sound: true, data: { kind: 'water', time: '08:05' } },
      trigger: { type: 'daily', hour: 8, minute: 5, channelId: 'water' },
    });
  });

  it.each([
    [0, 1],
    [1, 2],
    [6, 7],
  ])('passes weekday %i as %i', async (weekday, expectedWeekday) => {
    const [id] = await scheduler.schedule(
      buildPlan({ triggers: [{ type: 'weekly', weekday, time: '00:00' }] }),
    );

    expect(pendingRequests.get(id).trigger).toEqual({
      type: 'weekly',
      weekday: expectedWeekday,
      hour: 0,
      minute: 0,
      channelId: 'water',
    });
  });

  it('keeps the local time of a dated trigger beyond a daylight saving transition', async () => {
    const [id] = await scheduler.schedule(
      buildPlan({ triggers: [{ type: 'date', date: '2027-03-15', time: '08:00' }] }),
    );

    expect(pendingRequests.get(id).trigger).toEqual({
      type: 'date',
      date: new Date('2027-03-15T08:00:00-04:00'),
      channelId: 'water',
    });
  });

  it('skips a dated trigger that has passed', async () => {
    await scheduler.schedule(buildPlan({ triggers: [{ type: 'date', date: '2027-01-11', time: '09:00' }] }));

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('creates a vibrating, high-importance medication channel on Android only', async () => {
    await scheduler.schedule(buildPlan({ kind: 'medication' }));

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({
        ios: [],
        android: [
          [
            'medication',
            { name: 'Medication', importance: Notifications.AndroidImportance.HIGH, enableVibrate: true },
          ],
        ],
      }),
    );
  });

  it('returns ids that cancel its requests', async () => {
    const ids = await scheduler.schedule(buildPlan());

    await scheduler.cancel(ids);

    expect(pendingRequests.size).toBe(0);
  });
});

describe('replaceAll', () => {
  it('cancels only the requests that are no longer planned', async () => {
    await scheduler.replaceAll([buildPlan({ id: 'kept' }), buildPlan({ id: 'deleted' })]);

    await scheduler.replaceAll([buildPlan({ id: 'kept' })]);

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['deleted_daily_08:05']]);
  });

  it('schedules a request again although the system still lists it', async () => {
    pendingRequests.set('sips_daily_08:05', { identifier: 'sips_daily_08:05' });

    await scheduler.replaceAll([buildPlan()]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('leaves the last of several overlapping calls in effect', async () => {
    const plans = ['08:00', '09:00', '10:00'].map((time) =>
      buildPlan({ triggers: [{ type: 'daily', time }] }),
    );

    await Promise.all(plans.map((plan) => scheduler.replaceAll([plan])));

    expect([...pendingRequests.keys()]).toEqual(['sips_daily_10:00']);
  });

  it('schedules nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });

    await scheduler.replaceAll([buildPlan()]);

    expect(pendingRequests.size).toBe(0);
  });

  it('schedules the remaining requests before it reports a failed one', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Injected failure'));

    const result = scheduler.replaceAll([buildPlan({ id: 'first' }), buildPlan({ id: 'second' })]);

    await expect(result).rejects.toThrow('Failed to schedule 1 of 2 notification requests');
    expect([...pendingRequests.keys()]).toEqual(['second_daily_08:05']);
  });
});

describe('cancelAll', () => {
  it('is not undone by a rescheduling in progress', async () => {
    await Promise.all([scheduler.replaceAll([buildPlan()]), scheduler.cancelAll()]);

    expect(pendingRequests.size).toBe(0);
  });

  it('dismisses delivered notifications', async () => {
    await scheduler.cancelAll();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});
