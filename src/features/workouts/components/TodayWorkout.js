import { useNavigation } from '@react-navigation/native';

import { Card, Touchable } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';

import { ActiveSessionCard } from './ActiveSessionCard';
import { LighterSuggestion } from './LighterSuggestion';
import { StartButtons } from './StartButtons';
import { WorkoutHeading } from './WorkoutHeading';
import { useWorkoutDays } from '../hooks/useWorkoutDays';
import { activeSessionStore } from '../store';
import { describePlanLength } from '../utils/describe';

/** Shows the workout in progress, or else today's planned workout until it is done. */
export function TodayWorkout() {
  const navigation = useNavigation();
  const today = useToday();
  const [activeSession] = activeSessionStore.useRecords();
  const { plan, isDone } = useWorkoutDays(today).find((day) => day.date === today);

  if (activeSession) return <ActiveSessionCard session={activeSession} />;
  if (!plan || isDone) return null;
  return (
    <Card color={colors.movement}>
      <Touchable
        label={`Today’s workout: ${plan.title}, ${describePlanLength(plan.exercises)}. Open plan`}
        onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
      >
        <WorkoutHeading
          eyebrow="Today’s workout"
          title={plan.title}
          subtitle={describePlanLength(plan.exercises)}
          hasChevron
        />
      </Touchable>
      <LighterSuggestion />
      <StartButtons plan={plan} />
    </Card>
  );
}
