import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import SyringeIcon from 'lucide-react-native/icons/syringe';
import { StyleSheet, View } from 'react-native';

import { IconTile, Row, Text } from '@/shared/components';
import { colors, space } from '@/shared/theme';

const APPEARANCE_BY_GROUP_FIELD = {
  daysSinceDose: { title: 'Days after your dose', icon: SyringeIcon, color: colors.medication },
  weekday: { title: 'Weekdays and weekends', icon: CalendarDaysIcon, color: colors.water },
  hasMovement: { title: 'Active days and rest days', icon: FootprintsIcon, color: colors.movement },
};

export function ComparisonRow({ groupField, description }) {
  const { title, icon, color } = APPEARANCE_BY_GROUP_FIELD[groupField];
  return (
    <Row accessible gap={space.gap}>
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption">{description}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
