import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';

import { Card, Row, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { colors, space } from '@/shared/theme';

import { WorkoutDayTiles } from './WorkoutDayTiles';
import { useWorkoutDays } from '../hooks/useWorkoutDays';
import { describeWorkoutCount } from '../utils/workoutWeek';

export function WorkoutWeekCard() {
  const navigation = useNavigation();
  const workoutDays = useWorkoutDays(useToday());
  return (
    <Card accessibilityHint="Opens the planner" onPress={() => navigation.navigate('Planner')}>
      <Row isSpread canWrap>
        <Text variant="sectionLabel">This week</Text>
        <Row gap={space.tiny}>
          <Text variant="caption">{describeWorkoutCount(workoutDays)}</Text>
          <ChevronRightIcon color={colors.textSoft} size={16} />
        </Row>
      </Row>
      <WorkoutDayTiles workoutDays={workoutDays} />
    </Card>
  );
}
