import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/App';
import { hideToast } from '@/shared/utils/toast';
import { ALL_STORES } from '@/shell/stores';
import { closeStorage, openStorage, restoreSnapshot } from '@/storage';

import { createTestServices } from './createTestServices';
import { buildProfile, buildSchedule, TODAY } from './factories';

/** Long enough for the history to load, and for a navigation or a save to finish. */
const SETTLE_MS = 100;

const appStateListeners = new Set();

function trackAppStateListeners() {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/** Runs the timers and promises of the next `durationMs`. */
export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(services) {
  hideToast();
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
}

/**
 * Renders the whole app on fake timers and fake services, and returns the services.
 *
 * @param {object} [options]
 * @param {string} [options.now] Local time, such as `2027-01-11T09:00`.
 * @param {object | null} [options.profile] Overrides of the default profile. With null, nothing is seeded.
 * @param {object} [options.records] Records to seed, by store name. The default is one weekly schedule.
 * @param {(services: object) => Promise<void>} [options.prepare] Runs before launch, with the stores open.
 */
export async function renderApp({
  now = `${TODAY}T09:00`,
  profile = {},
  records,
  prepare,
  services = createTestServices(),
} = {}) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['requestIdleCallback', 'cancelIdleCallback'] });
  trackAppStateListeners();
  if (profile) {
    await openStorage({ keyValueStorage: services.keyValueStorage, stores: ALL_STORES });
    await restoreSnapshot({
      profile: [{ id: 'value', value: buildProfile(profile) }],
      medicationSchedules: [buildSchedule()],
      ...records,
    });
    await prepare?.(services);
    closeStorage();
  }
  await launchApp(services);
  return services;
}

/** Kills the app and launches it on the same storage, optionally at the local time `now`. */
export async function restartApp(services, { now } = {}) {
  screen.unmount();
  if (now) jest.setSystemTime(new Date(now));
  await launchApp(services);
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime();
}

/** Sends the app to the background and brings it back at the local time `now`. No timer runs in between. */
export async function resumeAppAt(now) {
  await setAppState('background');
  jest.setSystemTime(new Date(now));
  await setAppState('active');
}
