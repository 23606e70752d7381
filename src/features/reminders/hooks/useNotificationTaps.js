import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useIsLocked } from '@/features/lock/hooks/useIsLocked';
import { doseLogStore, scheduleStore } from '@/features/medication/store';
import { useServices } from '@/services/ServicesProvider';

import { getTapRoute } from '../utils/tapRoute';

/** Opens the screen for a tapped notification, unless that screen is already open. */
export function useNotificationTaps() {
  const { reminderScheduler } = useServices();
  const navigation = useNavigation();
  const isLocked = useIsLocked();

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
    if (isLocked) return undefined;
    return reminderScheduler.subscribeToTaps((tap) => openTapRoute(tap));
  }, [reminderScheduler, isLocked]);
}
