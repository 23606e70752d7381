import { useState } from 'react';

import { DetailScreen, SegmentedControl } from '@/shared/components';

import { FourWeeks } from '../components/FourWeeks';
import { ThisWeek } from '../components/ThisWeek';
import { fourWeekPlanStore } from '../store';

const PERIOD_OPTIONS = [
  { value: 'this_week', label: 'This week' },
  { value: 'four_weeks', label: 'Four weeks' },
];

export function PlannerScreen() {
  const [period, setPeriod] = useState('this_week');
  const plan = fourWeekPlanStore.useValue();
  return (
    <DetailScreen title="Planner" bodyKey={plan?.startDate}>
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      {period === 'this_week' ? <ThisWeek /> : <FourWeeks />}
    </DetailScreen>
  );
}
