import { useNavigation } from '@react-navigation/native';

import { usePlans } from '@/features/workouts/hooks/usePlans';
import { useSessionActions } from '@/features/workouts/hooks/useSessionActions';
import { useWorkoutDays } from '@/features/workouts/hooks/useWorkoutDays';
import { Chip, Row } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';

/** Starts the lighter version of today's planned workout, or of the starter plan on a rest day. */
function LighterWorkoutChip(chipProps) {
  const today = useToday();
  const { startWorkout } = useSessionActions();
  const [starterPlan] = usePlans();
  const plan = useWorkoutDays(today).find((day) => day.date === today).plan ?? starterPlan;
  return <Chip {...chipProps} onPress={() => startWorkout({ plan, isLighter: true })} />;
}

function ActionChip({ action: { value, label, icon, routeName } }) {
  const navigation = useNavigation();
  const chipProps = { label, icon, color: colors.brand };
  if (value === 'start_lighter_workout') return <LighterWorkoutChip {...chipProps} />;
  return <Chip {...chipProps} onPress={() => navigation.navigate(routeName)} />;
}

/** `actions` holds items of REPLY_ACTIONS. */
export function ReplyActions({ actions }) {
  return (
    <Row canWrap>
      {actions.map((action) => (
        <ActionChip key={action.value} action={action} />
      ))}
    </Row>
  );
}
