import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { combineDateAndTime } from '@/shared/utils/dates';

import { runSystemPrompt } from '../systemPrompts';

/** iOS silently drops requests beyond 64. Android throws at 500 alarms, which other libraries share. */
const MAX_PENDING_COUNT = { ios: 64, android: 400 };
/** `notification.date` is in seconds on iOS and in milliseconds on Android. */
const MS_PER_DATE_UNIT = { ios: 1000, android: 1 };

/** One Android channel per reminder kind. Its importance and vibration cannot change once it exists on a phone. */
const CHANNELS = {
  medication: { name: 'Medication', importance: Notifications.AndroidImportance.HIGH, enableVibrate: true },
  water: { name: 'Water', importance: Notifications.AndroidImportance.DEFAULT },
  meal: { name: 'Meals', importance: Notifications.AndroidImportance.DEFAULT },
  movement: { name: 'Movement', importance: Notifications.AndroidImportance.DEFAULT },
  wellbeing: { name: 'Check-ins', importance: Notifications.AndroidImportance.DEFAULT },
};

/** Android shows no banner without `shouldPlaySound`. */
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createChannel(kind) {
  if (Platform.OS === 'android') await Notifications.setNotificationChannelAsync(kind, CHANNELS[kind]);
}

/** Lists the kinds whose Android channel the user has turned off. */
async function listMutedKinds() {
  const channels = Platform.OS === 'android' ? await Notifications.getNotificationChannelsAsync() : [];
  return channels
    .filter((channel) => channel.importance === Notifications.AndroidImportance.NONE)
    .map((channel) => channel.id);
}

/**
 * On Android 13 and later, `status` is `denied` even before the first prompt, and `granted` ignores
 * whether notifications are enabled.
 *
 * @returns {Promise<'granted' | 'requestable' | 'denied'>}
 */
async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return !granted && canAskAgain ? 'requestable' : 'denied';
}

/** Prompts only if the system still allows it. Resolves to the permission afterwards. */
async function requestPermission() {
  if ((await getPermission()) === 'requestable') {
    // Android shows no prompt until a channel exists.
    await Promise.all(Object.keys(CHANNELS).map(createChannel));
    await runSystemPrompt(() =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  }
  return getPermission();
}

function convertTrigger({ type, time, weekday, date }) {
  const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const [hour, minute] = time.split(':').map(Number);
  if (type === 'daily') return { type: DAILY, hour, minute };
  // The library numbers weekdays from 1 (Sunday) to 7.
  if (type === 'weekly') return { type: WEEKLY, weekday: weekday + 1, hour, minute };
  return { type: DATE, date: combineDateAndTime(date, time) };
}

/** @param {import('./createQueuedScheduler').NotificationRequest} request */
async function addRequest({ id, kind, title, body, trigger }) {
  await createChannel(kind);
  const nativeTrigger = convertTrigger(trigger);
  // The instant can pass while the request is queued, and iOS rejects a past one.
  if (trigger.type === 'date' && nativeTrigger.date <= new Date()) return;

  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { kind, time: trigger.time } },
    trigger: { ...nativeTrigger, channelId: kind },
  });
}

async function listPendingIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

async function removeAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** @typedef {{ kind: string, time: string, deliveredAt: Date }} NotificationTap `time` is the trigger's. */

/**
 * Calls `listener(tap)` for the last unhandled tap, such as the one that launched the app, and for each
 * later one. Returns an unsubscribe function.
 */
function subscribeToTaps(listener) {
  function handleResponse({ notification }) {
    // The library keeps the last response, which the next subscriber would otherwise receive again.
    Notifications.clearLastNotificationResponse();
    const { kind, time } = notification.request.content.data ?? {};
    if (!Object.hasOwn(CHANNELS, kind)) return;
    listener({ kind, time, deliveredAt: new Date(notification.date * MS_PER_DATE_UNIT[Platform.OS]) });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const unhandledResponse = Notifications.getLastNotificationResponse();
  if (unhandledResponse) handleResponse(unhandledResponse);
  return () => subscription.remove();
}

/** The device's local notifications. Creating it also lets them show while the app is in the foreground. */
export function createNotificationCenter() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    maxPendingCount: MAX_PENDING_COUNT[Platform.OS],
    getPermission,
    requestPermission,
    listMutedKinds,
    listPendingIds,
    addRequest,
    removeRequest: Notifications.cancelScheduledNotificationAsync,
    removeAll,
    subscribeToTaps,
  };
}
