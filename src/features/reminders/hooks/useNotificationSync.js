import { useEffect } from 'react';

import { doseLogStore, scheduleStore } from '@/features/medication/store';
import { useServices } from '@/services/ServicesProvider';
import { useToday } from '@/shared/hooks/useNow';
import { useOnForeground } from '@/shared/hooks/useOnForeground';

import { syncNotifications } from '../actions';
import { reminderStore } from '../store';
import { useDeliveryState } from './useDeliveryState';
import { getLastPlannedDate } from '../utils/doseTriggers';

/** Reschedules at launch, on foreground, at midnight and when a record that affects the plan changes. */
export function useNotificationSync() {
  const { reminderScheduler } = useServices();
  const today = useToday();
  const reminders = reminderStore.useRecords();
  const schedules = scheduleStore.useRecords();
  const upcomingDoseLogs = doseLogStore.useRecordsBetween(today, getLastPlannedDate(schedules, today));

  useEffect(() => {
    syncNotifications(reminderScheduler);
  }, [reminderScheduler, reminders, schedules, upcomingDoseLogs, today]);
  useOnForeground(() => syncNotifications(reminderScheduler));

  // Nothing keeps the state current once this hook has unmounted.
  useEffect(() => () => useDeliveryState.setState(useDeliveryState.getInitialState()), []);
}
