import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { ServicesProvider, useServices } from '@/services/ServicesProvider';

import { useLockedServices } from '../hooks/useLockedServices';
import { useLockState } from '../hooks/useLockState';
import { LockContext } from '../LockContext';
import { CoveredContent } from './CoveredContent';
import { LockOverlay } from './LockOverlay';

/** Mounts `children` at the first unlock, so that nothing opens at launch, and only covers them after that. */
export function LockGate({ children }) {
  const { deviceLock } = useServices();
  const isEnabled = useProfile()?.deviceLock ?? false;
  const lockState = useLockState(isEnabled);
  const { isLocked } = lockState;
  const lockedServices = useLockedServices(isLocked);
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) setHasUnlocked(true);

  useEffect(() => {
    deviceLock.setIsHiddenInAppSwitcher(isEnabled).catch(console.error);
  }, [deviceLock, isEnabled]);

  // The keyboard is drawn above the overlay, and would type into a covered field.
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <LockContext value={lockState}>
      <ServicesProvider services={lockedServices}>
        <CoveredContent cover={<LockOverlay />}>{hasUnlocked && children}</CoveredContent>
      </ServicesProvider>
    </LockContext>
  );
}
