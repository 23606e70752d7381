import CheckIcon from 'lucide-react-native/icons/check';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import SyringeIcon from 'lucide-react-native/icons/syringe';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { colors, getTint, radii, space } from '@/shared/theme';
import { getWeekday } from '@/shared/utils/dates';
import { formatWeekday } from '@/shared/utils/format';

import { describeWorkoutDays, getDayStatus } from '../utils/workoutWeek';

const ICON_BY_STATUS = { done: CheckIcon, planned: DumbbellIcon, dose: SyringeIcon };
const ICON_COLOR_BY_STATUS = { done: colors.background, planned: colors.movement, dose: colors.medication };

export function WorkoutDayTiles({ workoutDays }) {
  const today = useToday();
  return (
    <Row accessible role="img" aria-label={describeWorkoutDays(workoutDays)} gap={6} style={styles.week}>
      {workoutDays.map((day) => {
        const status = getDayStatus(day);
        const Icon = ICON_BY_STATUS[status];
        const isToday = day.date === today;
        return (
          <View key={day.date} style={styles.day}>
            <View style={[styles.tile, styles[status]]}>
              {Icon && <Icon color={ICON_COLOR_BY_STATUS[status]} size={18} />}
            </View>
            <Text variant="small" color={isToday ? colors.text : colors.textSoft} maxFontSizeMultiplier={1.3}>
              {formatWeekday(getWeekday(day.date), 1)}
            </Text>
            {isToday && <View style={styles.todayMarker} />}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { marginBottom: space.tiny },
  day: { flex: 1, alignItems: 'center', gap: space.tiny },
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  done: { backgroundColor: colors.movement },
  planned: { backgroundColor: getTint(colors.movement), borderWidth: 1, borderColor: colors.movement },
  dose: { backgroundColor: getTint(colors.medication) },
  rest: { backgroundColor: getTint(colors.text, 0.05) },
  todayMarker: {
    position: 'absolute',
    bottom: -6,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
