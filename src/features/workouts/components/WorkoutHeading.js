import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import { StyleSheet, View } from 'react-native';

import { IconTile, Row, Text } from '@/shared/components';
import { colors, sizes, space } from '@/shared/theme';

export function WorkoutHeading({ eyebrow, title, subtitle, hasChevron = false }) {
  return (
    <Row gap={space.gap}>
      <IconTile icon={DumbbellIcon} color={colors.movement} size={sizes.touchTarget} />
      <View style={styles.text}>
        <Text variant="sectionLabel" color={colors.movement}>
          {eyebrow}
        </Text>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {hasChevron && <ChevronRightIcon color={colors.textSoft} size={20} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
