import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';

import { IconTile, Row, Text } from '@/shared/components';
import { colors, space } from '@/shared/theme';

const BENEFITS = [
  {
    icon: DumbbellIcon,
    color: colors.movement,
    title: 'New workouts any time',
    description: 'For your body and equipment',
  },
  {
    icon: ChartColumnIcon,
    color: colors.protein,
    title: 'Your weekly patterns',
    description: 'How dose days shape your week',
  },
  {
    icon: CalendarCheckIcon,
    color: colors.water,
    title: 'Four-week plans',
    description: 'Small steps, laid out ahead',
  },
  {
    icon: MessageCircleIcon,
    color: colors.medication,
    title: '100 coach messages a day',
    description: 'Up from 10',
  },
];

export function ProBenefits() {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, color, title, description }) => (
        <Row key={title} accessible gap={space.gap}>
          <IconTile icon={icon} color={color} />
          <View style={styles.text}>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="caption">{description}</Text>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.gap, marginTop: space.tiny, marginBottom: space.gap },
  text: { flex: 1 },
});
