import { useNavigation } from '@react-navigation/native';
import WeightIcon from 'lucide-react-native/icons/weight';
import { useMemo, useState } from 'react';

import { Card, EmptyState, SegmentedControl } from '@/shared/components';
import { addDays } from '@/shared/utils/dates';
import { findOption } from '@/shared/utils/options';

import { WeightChart } from './WeightChart';
import { WeightFigures, WeightHeadline } from './WeightFigures';
import { WEIGHT_RANGE_OPTIONS } from '../constants/weightRanges';
import { listMedicationChanges, listMedicationPeriods } from '../utils/medicationPeriods';
import { listTrendPoints } from '../utils/weightTrend';

export function WeightCard({ records: { profile, weightEntries, schedules, doseLogs }, summary, today }) {
  const navigation = useNavigation();
  const [range, setRange] = useState('quarter');
  const { dayCount } = findOption(WEIGHT_RANGE_OPTIONS, range);
  const startDate = dayCount ? addDays(today, -dayCount) : weightEntries[0].date;
  const points = useMemo(
    () => listTrendPoints({ weightEntries, startDate, endDate: today }),
    [weightEntries, startDate, today],
  );
  const medicationChanges = useMemo(
    () => listMedicationChanges(listMedicationPeriods({ schedules, doseLogs, lastDate: today })),
    [schedules, doseLogs, today],
  );

  return (
    <Card>
      <WeightHeadline summary={summary} unit={profile.weightUnit} />
      {points.length > 0 ? (
        <WeightChart
          points={points}
          medicationChanges={medicationChanges}
          unit={profile.weightUnit}
          today={today}
        />
      ) : (
        <EmptyState
          icon={WeightIcon}
          message="No weigh-ins in this range. Add one, or choose a longer range."
          action={{ label: 'Add weight', onPress: () => navigation.navigate('WeightForm') }}
        />
      )}
      <SegmentedControl label="Range" options={WEIGHT_RANGE_OPTIONS} value={range} onChange={setRange} />
      <WeightFigures summary={summary} profile={profile} />
    </Card>
  );
}
