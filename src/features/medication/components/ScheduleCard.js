import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlayIcon from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, IconTile, Row, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { colors, sizes, space } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/format';

import { ICON_BY_FORM } from '../constants/routines';
import { describeScheduleStart, describeScheduleTiming, getRoutineOption } from '../utils/describe';

export function ScheduleCard({ schedule }) {
  const navigation = useNavigation();
  const today = useToday();
  const isPaused = schedule.endDate !== null;

  return (
    <Card color={colors.medication}>
      <Row gap={space.gap}>
        <IconTile icon={ICON_BY_FORM[schedule.form]} color={colors.medication} size={sizes.touchTarget} />
        <View style={styles.name}>
          <Text variant="heading">{schedule.name ?? 'Your medication'}</Text>
          <Text variant="caption">
            {joinDetails([getRoutineOption(schedule).label, schedule.doseStrength])}
          </Text>
        </View>
        {isPaused && <Badge label="Paused" color={colors.medication} />}
      </Row>
      <View>
        <Text variant="rowTitle">
          {isPaused ? 'No doses are scheduled' : describeScheduleTiming(schedule)}
        </Text>
        {!isPaused && schedule.startDate > today && (
          <Text variant="caption">{describeScheduleStart(schedule, today)}</Text>
        )}
        {schedule.foodDelayMinutes && (
          <Text variant="caption">Wait {schedule.foodDelayMinutes} min before food or drink</Text>
        )}
      </View>
      <Button
        label={isPaused ? 'Resume' : 'Edit'}
        icon={isPaused ? PlayIcon : PencilIcon}
        color={colors.medication}
        onPress={() => navigation.navigate('ScheduleForm', { mode: isPaused ? 'resume' : 'edit' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
