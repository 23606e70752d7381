import BellOffIcon from 'lucide-react-native/icons/bell-off';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { useServices } from '@/services/ServicesProvider';
import { Notice } from '@/shared/components';
import { colors } from '@/shared/theme';
import { formatList } from '@/shared/utils/format';

import { requestNotificationPermission, syncNotifications } from '../actions';
import { useDeliveryState } from '../hooks/useDeliveryState';
import { reminderStore } from '../store';
import { getReminderTitle } from '../utils/describe';
import { partitionByLimit } from '../utils/notificationPlan';

function formatTitles(reminders) {
  return formatList(reminders.map((reminder) => `“${getReminderTitle(reminder)}”`));
}

function UndeliveredNotice(noticeProps) {
  return <Notice icon={BellOffIcon} color={colors.calories} {...noticeProps} />;
}

/** Shows the most serious reason why an enabled reminder will not arrive, if there is one. */
export function DeliveryNotice() {
  const { reminderScheduler, systemSettings } = useServices();
  const { permission, mutedKinds, hasFailed, isPromptOpen } = useDeliveryState();
  const reminders = reminderStore.useRecords().filter((reminder) => reminder.enabled);
  const mutedReminders = reminders.filter((reminder) => mutedKinds.includes(reminder.kind));
  const { excessReminders } = partitionByLimit({
    reminders,
    maxPendingCount: reminderScheduler.maxPendingCount,
  });

  const settingsAction = { label: 'Open settings', onPress: systemSettings.openAppSettings };
  const allowAction = {
    label: 'Allow',
    accessibilityLabel: 'Allow notifications',
    onPress: () => requestNotificationPermission(reminderScheduler),
  };

  if (hasFailed) {
    return (
      <Notice
        icon={TriangleAlertIcon}
        color={colors.error}
        title="We couldn’t update your notifications"
        message="Your reminders are saved, but they may not arrive as you set them."
        actions={[{ label: 'Try again', onPress: () => syncNotifications(reminderScheduler) }]}
      />
    );
  }
  if (reminders.length === 0 || permission === null || isPromptOpen) return null;
  if (permission !== 'granted') {
    return (
      <UndeliveredNotice
        title="Notifications are off"
        message="Your reminders only show in the app until you allow notifications."
        actions={permission === 'requestable' ? [allowAction, settingsAction] : [settingsAction]}
      />
    );
  }
  if (mutedReminders.length > 0) {
    return (
      <UndeliveredNotice
        title="Some notifications are off"
        message={`Your phone’s settings are blocking ${formatTitles(mutedReminders)}.`}
        actions={[settingsAction]}
      />
    );
  }
  if (excessReminders.length > 0) {
    return (
      <UndeliveredNotice
        title="Too many reminders for this phone"
        message={`There’s no room to schedule ${formatTitles(excessReminders)}. Remove a few times, or set a reminder to every day, which takes the least room.`}
      />
    );
  }
  return null;
}
