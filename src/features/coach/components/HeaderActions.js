import TrashIcon from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/ServicesProvider';
import { Badge, IconButton, Row } from '@/shared/components';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { useNow } from '@/shared/hooks/useNow';

import { useUsage } from '../hooks/useUsage';
import { describeUsage } from '../utils/usage';

const CLEAR_DIALOG = {
  title: 'Clear this conversation?',
  message: 'Every message will be removed from this phone. This can’t be undone.',
  confirmLabel: 'Clear',
  isDestructive: true,
};

export function HeaderActions({ canClear, onClear }) {
  const { dialog } = useServices();
  const { usage, accountId, tier } = useUsage();
  const now = useNow();

  const [confirmClear] = useExclusiveAction(async () => {
    if (await dialog.confirm(CLEAR_DIALOG)) await onClear();
  });

  return (
    <Row style={styles.actions}>
      <View style={styles.usage}>
        <Badge label={describeUsage({ usage, accountId, tier, now })} />
      </View>
      {canClear && <IconButton icon={TrashIcon} label="Clear conversation" onPress={confirmClear} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text, the badge wraps before the title does.
  actions: { maxWidth: '58%' },
  usage: { flexShrink: 1 },
});
