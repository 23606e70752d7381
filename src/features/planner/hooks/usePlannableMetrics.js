import { useHealthRecords } from '@/features/progress/hooks/useHealthRecords';
import { useToday } from '@/shared/hooks/useNow';

import { listPlannableMetrics } from '../utils/plannedTargets';

export function usePlannableMetrics() {
  return listPlannableMetrics(useHealthRecords(), useToday());
}
