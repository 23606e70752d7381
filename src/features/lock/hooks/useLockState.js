import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { updateProfile } from '@/features/profile/actions';
import { useServices } from '@/services/ServicesProvider';
import { isSystemPromptOpen } from '@/services/systemPrompts';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { showToast } from '@/shared/utils/toast';
import { runWithRetry } from '@/shared/utils/writes';

/** A user can leave from a share sheet or a file picker, so those defer the lock only for this long. */
const SYSTEM_PROMPT_TIMEOUT_MS = 60_000;

function shouldLockAfter({ isForSystemPrompt, startedAtMs }) {
  return !isForSystemPrompt || Math.abs(Date.now() - startedAtMs) > SYSTEM_PROMPT_TIMEOUT_MS;
}

async function disableUnavailableLock() {
  await updateProfile({ deviceLock: false });
  showToast({ message: 'Device lock is off, because this phone has no passcode.' });
}

/**
 * `isLocked` until the owner authenticates. `isCovered` is also true while the app is only inactive, as
 * in the app switcher. The prompt opens by itself once per return, so cancelling it cannot loop.
 */
export function useLockState(isEnabled) {
  const { deviceLock } = useServices();
  const [isAuthenticated, setIsAuthenticated] = useState(!isEnabled);
  const [isActive, setIsActive] = useState(AppState.currentState === 'active');
  // Null in the foreground. A launch counts as a return from the background.
  const backgroundPeriodRef = useRef({ isForSystemPrompt: false });

  const [unlockApp] = useExclusiveAction(async () => {
    const result = await deviceLock.authenticateOwner('Unlock Evenpace');
    if (result === 'refused') return;

    // Android's PIN screen reports its result while the app is in the background. The return must not lock.
    if (backgroundPeriodRef.current) {
      backgroundPeriodRef.current = { isForSystemPrompt: true, startedAtMs: Date.now() };
    }
    setIsAuthenticated(true);
    // Only someone who knows the passcode can remove it, and staying locked would be permanent.
    if (result === 'unavailable') await runWithRetry(disableUnavailableLock);
  });

  const handleBackground = useEffectEvent(() => {
    backgroundPeriodRef.current ??= { isForSystemPrompt: isSystemPromptOpen(), startedAtMs: Date.now() };
    if (isEnabled && shouldLockAfter(backgroundPeriodRef.current)) setIsAuthenticated(false);
  });

  const handleForeground = useEffectEvent(() => {
    const backgroundPeriod = backgroundPeriodRef.current;
    backgroundPeriodRef.current = null;
    if (!isEnabled || !backgroundPeriod || !shouldLockAfter(backgroundPeriod)) return;

    setIsAuthenticated(false);
    unlockApp();
  });

  useEffect(() => {
    function handleAppState(appState) {
      setIsActive(appState === 'active');
      if (appState === 'background') handleBackground();
      if (appState === 'active') handleForeground();
    }

    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, []);

  const isLocked = isEnabled && !isAuthenticated;
  return { isLocked, isCovered: isLocked || (isEnabled && !isActive), unlockApp };
}
