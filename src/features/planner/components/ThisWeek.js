import { useProfile } from '@/features/profile/hooks/useProfile';
import { Footnote, Notice, SectionHeader } from '@/shared/components';
import { ESTIMATE_NOTE } from '@/shared/copy/messages';
import { useToday } from '@/shared/hooks/useNow';

import { DayCard } from './DayCard';
import { WeekTotalsCard } from './WeekTotalsCard';
import { usePlannerDays } from '../hooks/usePlannerDays';
import { fourWeekPlanStore } from '../store';
import { getFocusOption, isDateInWeek, listPlanWeeks } from '../utils/fourWeekPlan';

function CurrentFocusNotice() {
  const today = useToday();
  const profile = useProfile();
  const plan = fourWeekPlanStore.useValue();
  const currentWeek = plan && listPlanWeeks(plan.startDate).find((week) => isDateInWeek(today, week));
  if (!currentWeek) return null;

  const { icon, color, title, description } = getFocusOption(plan.focuses[currentWeek.index], profile);
  return (
    <Notice
      icon={icon}
      color={color}
      title={`Week ${currentWeek.index + 1}: ${title}`}
      message={description}
    />
  );
}

function DaySection({ title, days }) {
  if (days.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {days.map((day) => (
        <DayCard key={day.date} day={day} />
      ))}
    </>
  );
}

export function ThisWeek() {
  const today = useToday();
  const days = usePlannerDays();
  return (
    <>
      <WeekTotalsCard days={days} />
      <CurrentFocusNotice />
      <DaySection title="Coming up" days={days.filter((day) => day.date >= today)} />
      <DaySection title="Earlier this week" days={days.filter((day) => day.isTracked && day.date < today)} />
      <Footnote>
        Suggested workouts have a rest day between them, and avoid a weekly dose day and the day after.
      </Footnote>
      <Footnote>{ESTIMATE_NOTE}</Footnote>
    </>
  );
}
