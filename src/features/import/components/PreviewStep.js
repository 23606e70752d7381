import { FlatList, StyleSheet, View } from 'react-native';

import { Button, DetailScreen, Footnote, screenContentStyle, Text } from '@/shared/components';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { space, surfaceStyles } from '@/shared/theme';
import { formatCount, formatNumber } from '@/shared/utils/format';

import { PreviewSummary } from './PreviewSummary';
import { formatEntryCount } from '../utils/describe';

function renderRejectedRow({ item: { lineNumber, reason } }) {
  return (
    <View accessible style={styles.rejectedRow}>
      <Text variant="control">Line {formatNumber(lineNumber)}</Text>
      <Text variant="caption">{reason}</Text>
    </View>
  );
}

function PreviewFooter({ flow }) {
  const closeScreen = useCloseScreen();
  const { newCount } = flow.plan;
  const rejectedCount = flow.parsedFile.rejectedRows.length;
  if (newCount === 0 && !flow.shouldSetStartWeight) return <Button label="Done" onPress={closeScreen} />;
  if (newCount === 0) return <Button label="Save start weight" onPress={flow.confirmImport} />;
  return (
    <>
      {rejectedCount > 0 && <Footnote>{formatCount(rejectedCount, 'line')} can’t be imported.</Footnote>}
      <Button label={`Import ${formatEntryCount(newCount)}`} onPress={flow.confirmImport} />
    </>
  );
}

export function PreviewStep({ flow }) {
  return (
    <DetailScreen title="Import" body="custom" footer={<PreviewFooter flow={flow} />}>
      <FlatList
        data={flow.parsedFile.rejectedRows}
        keyExtractor={(row) => String(row.lineNumber)}
        renderItem={renderRejectedRow}
        ListHeaderComponent={<PreviewSummary flow={flow} />}
        contentContainerStyle={screenContentStyle}
        windowSize={5}
        tabIndex={0}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  rejectedRow: { ...surfaceStyles.row, gap: 2, paddingHorizontal: space.card, paddingVertical: space.gap },
});
