import { scheduleStore } from '@/features/medication/store';
import { findActiveSchedule } from '@/features/medication/utils/schedules';
import { useToday } from '@/shared/hooks/useNow';

import { describeDoseTiming } from '../utils/describe';

/** Returns text that says when the medication reminder is sent. */
export function useDoseTiming() {
  return describeDoseTiming(findActiveSchedule(scheduleStore.useRecords()), useToday());
}
