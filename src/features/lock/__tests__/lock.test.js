import { act, screen } from '@testing-library/react-native';

import { profileStore } from '@/features/profile/store';
import { runSystemPrompt } from '@/services/systemPrompts';
import { openLatestEmailLink, submitCredentials } from '@test/accountFlow';
import { signInAsFree } from '@test/accounts';
import { fillField, pressButton, pressSwitch } from '@test/interactions';
import { advanceTime, renderApp, restartApp, resumeAppAt, setAppState } from '@test/renderApp';

const queryToday = () => screen.queryByRole('heading', { name: 'Today' });

/** Launches with the lock on, and unlocks. Every later prompt is refused. */
async function renderUnlockedApp(prepare) {
  const services = await renderApp({ profile: { deviceLock: true }, prepare });
  services.deviceLock.authenticateOwner.mockClear().mockResolvedValue('refused');
  return services;
}

async function unlockApp({ deviceLock }) {
  deviceLock.authenticateOwner.mockResolvedValueOnce('authenticated');
  await pressButton('Unlock');
}

describe('locking', () => {
  it('mounts no screen at launch until the owner authenticates', async () => {
    await restartApp(await renderUnlockedApp());

    expect(screen.getByText('Evenpace is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Today', { includeHiddenElements: true })).toBeNull();
  });

  it('locks on return from the background', async () => {
    await renderUnlockedApp();

    await resumeAppAt('2027-01-11T09:00:01');

    expect(screen.getByText('Evenpace is locked')).toBeOnTheScreen();
    expect(queryToday()).toBeNull();
  });

  it('covers the app switcher', async () => {
    const { deviceLock } = await renderUnlockedApp();

    await setAppState('inactive');

    expect(queryToday()).toBeNull();
    expect(deviceLock.setIsHiddenInAppSwitcher).toHaveBeenLastCalledWith(true);
  });

  it('does not lock after being only inactive', async () => {
    await renderUnlockedApp();

    await setAppState('inactive');
    await setAppState('active');

    expect(queryToday()).toBeOnTheScreen();
  });

  it.each([
    ['does not lock after a minute in a system prompt', '2027-01-11T09:01:00', 0],
    ['locks after more than a minute in a system prompt', '2027-01-11T09:01:01', 1],
  ])('%s', async (_title, now, expectedLockCount) => {
    await renderUnlockedApp();

    await runSystemPrompt(() => resumeAppAt(now));

    expect(screen.queryAllByText('Evenpace is locked')).toHaveLength(expectedLockCount);
  });

  it('opens nothing for a notification that is tapped while locked', async () => {
    const { reminderScheduler } = await renderUnlockedApp();
    await resumeAppAt('2027-01-11T10:00');

    await act(async () => reminderScheduler.tapNotification({ kind: 'water' }));

    expect(screen.queryByText('Save water', { includeHiddenElements: true })).toBeNull();
  });

  it('hides a modal screen that opens while locked', async () => {
    const { fakeServer } = await renderUnlockedApp(signInAsFree);
    fakeServer.endAllSessions();

    await resumeAppAt('2027-01-11T10:00');

    expect(screen.getByLabelText('Email', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('ignores a dialog that is confirmed while locked', async () => {
    const { dialog } = await renderUnlockedApp();
    let answerDialog;
    dialog.confirm.mockReturnValueOnce(new Promise((resolve) => (answerDialog = resolve)));
    await pressButton('Settings');
    await pressButton('Delete all data');
    await resumeAppAt('2027-01-11T10:00');

    await act(async () => answerDialog(true));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Evenpace is locked' })).toBeOnTheScreen();
    expect(profileStore.getValue()).not.toBeNull();
  });

  it('uses a sign-in link only after unlocking', async () => {
    const services = await renderUnlockedApp();
    await services.api.sendEmailLink({ email: 'user@evenpace.test' });
    await resumeAppAt('2027-01-11T10:00');

    await openLatestEmailLink(services);
    const requestsWhileLocked = services.fakeServer.listRequestBodies('POST /auth/verify');
    await unlockApp(services);

    expect(requestsWhileLocked).toEqual([]);
    expect(screen.getByText('Signed in as user@evenpace.test')).toBeOnTheScreen();
  });
});

describe('unlocking', () => {
  it('keeps the text in an open form', async () => {
    const services = await renderUnlockedApp();
    await pressButton('Add meal');
    await fillField('Calories', '450');

    await resumeAppAt('2027-01-11T10:00');
    await unlockApp(services);

    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('450');
  });

  it.each([
    ['refused', 'inactive'],
    ['refused', 'background'],
    ['authenticated', 'inactive'],
    ['authenticated', 'background'],
  ])('does not repeat a prompt that ends as %s while the app is %s', async (result, appState) => {
    const { deviceLock } = await renderUnlockedApp();
    let closePrompt;
    const prompt = new Promise((resolve) => (closePrompt = resolve));
    deviceLock.authenticateOwner.mockImplementationOnce(() => runSystemPrompt(() => prompt));
    await resumeAppAt('2027-01-11T10:00');

    await setAppState(appState);
    await act(async () => closePrompt(result));
    await setAppState('active');

    expect(deviceLock.authenticateOwner).toHaveBeenCalledTimes(1);
  });

  it('opens, and turns the lock off, when the phone no longer has a passcode', async () => {
    const services = await renderUnlockedApp();
    services.deviceLock.authenticateOwner.mockResolvedValue('unavailable');

    await restartApp(services);

    expect(queryToday()).toBeOnTheScreen();
    expect(profileStore.getValue().deviceLock).toBe(false);
  });
});

describe('setting', () => {
  it.each([
    [false, 'authenticated', true],
    [false, 'unavailable', false],
    [true, 'authenticated', false],
    [true, 'refused', true],
  ])('toggled from %s with the result %s, is %s', async (isEnabled, result, isExpectedEnabled) => {
    const { deviceLock } = await renderApp({ profile: { deviceLock: isEnabled } });
    deviceLock.authenticateOwner.mockResolvedValue(result);
    await pressButton('Settings');

    await pressSwitch(/^Device lock/);

    expect(
      screen.getByRole('switch', { name: /^Device lock/, checked: isExpectedEnabled }),
    ).toBeOnTheScreen();
  });

  it('is offered after account creation', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Create account');
    await submitCredentials('Create account');

    await pressButton('Turn on device lock');

    expect(profileStore.getValue().deviceLock).toBe(true);
    expect(queryToday()).toBeOnTheScreen();
  });
});
