import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

import { LockContext } from '@/features/lock/LockContext';
import { doseLogStore, scheduleStore } from '@/features/medication/store';
import { useServices } from '@/services/ServicesProvider';

import { getTapRoute } from '../utils/tapRoute';

/** Opens the screen for a tapped notification, unless that screen is already open. */
export function useNotificationTaps() {
  const { reminderScheduler } = useServices();
  const navigation = useNavigation();
  // Not `isLocked`: a tap can arrive before the app is active and has decided whether to lock.
  const { isCovered } = useContext(LockContext);

  const openTapRoute = useEffectEvent((tap) => {
    const { name, params } = getTapRoute({
      tap,
      schedules: scheduleStore.getRecords(),
      doseLogs: doseLogStore.getRecords(),
      now: new Date(),
    });
    const isOpen = navigation.getState().routes.some((route) => route.name === name);
    if (!isOpen) navigation.navigate(name, params);
  });

  // The scheduler keeps a tap until there is a subscriber, so it is handled after the unlock.
  useEffect(() => {
    if (isCovered) return undefined;
    return reminderScheduler.subscribeToTaps((tap) => openTapRoute(tap));
  }, [reminderScheduler, isCovered]);
}
