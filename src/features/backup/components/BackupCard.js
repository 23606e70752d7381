import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Row, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { colors, space } from '@/shared/theme';
import { getTimestampDate } from '@/shared/utils/dates';
import { formatRelativeDate, formatTimestampTime } from '@/shared/utils/format';

function formatExportTime(exportedAt, today) {
  return `${formatRelativeDate(getTimestampDate(exportedAt), today, 'short')}, ${formatTimestampTime(exportedAt)}`;
}

/** Shows when a backup was made. `exportedAt` is null if none was. */
export function BackupCard({ icon, label, exportedAt, description }) {
  const today = useToday();
  return (
    <Card color={colors.brand}>
      <Row gap={space.gap}>
        <IconTile icon={icon} />
        <View style={styles.text}>
          <Text variant="sectionLabel" color={colors.brand}>
            {label}
          </Text>
          <Text variant="heading">{exportedAt ? formatExportTime(exportedAt, today) : 'Not yet'}</Text>
        </View>
      </Row>
      <Text variant="caption">{description}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
