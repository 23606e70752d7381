import BellIcon from 'lucide-react-native/icons/bell';
import { useWatch } from 'react-hook-form';

import { ListRow } from '@/shared/components';
import { FieldFrame } from '@/shared/forms';

import { getNotificationContent } from '../utils/notificationPlan';

export function NotificationPreview({ kind, color }) {
  const { title, body } = getNotificationContent({ kind, label: useWatch({ name: 'label' }).trim() });
  return (
    <FieldFrame label="Preview" hint="This can show on your lock screen.">
      <ListRow icon={BellIcon} color={color} title={title} subtitle={body} />
    </FieldFrame>
  );
}
