import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { isSystemPromptOpen } from '../../systemPrompts';
import { createNotificationCenter } from '../notificationCenter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };
const NOT_YET_ASKED = {
  status: Platform.select({ ios: 'undetermined', android: 'denied' }),
  granted: false,
  canAskAgain: true,
};

function buildResponse(data) {
  const date = Platform.select({ ios: 1_799_672_400, android: 1_799_672_400_000 });
  return { notification: { date, request: { content: { data } } } };
}

let notificationCenter;

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  notificationCenter = createNotificationCenter();
});

it('shows a notification with a banner and a sound in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

it('reports the platform’s limit of pending requests', () => {
  expect(notificationCenter.maxPendingCount).toBe(Platform.select({ ios: 64, android: 400 }));
});

describe('permission', () => {
  it.each([
    ['granted', GRANTED],
    ['requestable', NOT_YET_ASKED],
    ['denied', REFUSED],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s for %j', async (expectedPermission, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notificationCenter.getPermission()).toBe(expectedPermission);
  });

  it('is requested as a system prompt, which the device lock ignores', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(NOT_YET_ASKED);
    Notifications.requestPermissionsAsync.mockImplementationOnce(isSystemPromptOpen);

    await notificationCenter.requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveReturnedWith(true);
  });

  it('is requested after the Android channels exist', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(NOT_YET_ASKED);
    Notifications.requestPermissionsAsync.mockImplementationOnce(
      () => Notifications.setNotificationChannelAsync.mock.calls.length,
    );

    await notificationCenter.requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveReturnedWith(Platform.select({ ios: 0, android: 5 }));
  });

  it('is not requested again after a final refusal', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(REFUSED);

    await notificationCenter.requestPermission();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('lists the kinds whose Android channel is turned off', async () => {
    Notifications.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'medication', importance: Notifications.AndroidImportance.NONE },
      { id: 'water', importance: Notifications.AndroidImportance.LOW },
    ]);

    expect(await notificationCenter.listMutedKinds()).toEqual(
      Platform.select({ ios: [], android: ['medication'] }),
    );
  });
});

describe('subscribeToTaps', () => {
  const expectedTap = { kind: 'water', time: '08:00', deliveredAt: new Date('2027-01-11T13:00:00Z') };

  it('reports the tap that launched the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(
      buildResponse({ kind: 'water', time: '08:00' }),
    );

    notificationCenter.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[expectedTap]]);
  });

  it('reports a tap while the app is running', () => {
    const listener = jest.fn();
    notificationCenter.subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(buildResponse({ kind: 'water', time: '08:00' }));

    expect(listener.mock.calls).toEqual([[expectedTap]]);
  });

  it('clears a response that it has reported', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(
      buildResponse({ kind: 'water', time: '08:00' }),
    );

    notificationCenter.subscribeToTaps(jest.fn());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('ignores a response that is not for a reminder', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(null));

    notificationCenter.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
