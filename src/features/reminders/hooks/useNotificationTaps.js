import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { doseLogStore, scheduleStore } from '@/features/medication/store';
import { useServices } from '@/services/ServicesProvider';

import { getTapRoute } from '../utils/tapRoute';

/** Opens the screen for a tapped notification, unless that screen is already open. */
export function useNotificationTaps() {
  const { reminderScheduler } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps((tap) => {
        const { name, params } = getTapRoute({
          tap,
          schedules: scheduleStore.getRecords(),
          doseLogs: doseLogStore.getRecords(),
          now: new Date(),
        });
        const isOpen = navigation.getState().routes.some((route) => route.name === name);
        if (!isOpen) navigation.navigate(name, params);
      }),
    [reminderScheduler, navigation],
  );
}
