import BellIcon from 'lucide-react-native/icons/bell';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Platform } from 'react-native';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { Button, DetailScreen, EmptyState, Footnote, SectionHeader } from '@/shared/components';

import { DeliveryNotice } from '../components/DeliveryNotice';
import { PresetRow, ReminderRow } from '../components/ReminderRows';
import { reminderStore } from '../store';
import { listSuggestedKinds, sortReminders } from '../utils/reminders';

/** Android delays alarms without this access, and expo-notifications cannot tell whether it was given. */
const EXACT_ALARM_NOTE =
  'If reminders arrive late, allow “Alarms & reminders” for Evenpace in your phone’s settings.';

export function RemindersScreen({ navigation }) {
  const reminders = sortReminders(reminderStore.useRecords());
  const hasReminders = reminders.length > 0;
  const suggestedKinds = listSuggestedKinds({ reminders, profile: useProfile() });
  const addButton = (
    <Button icon={PlusIcon} label="Add reminder" onPress={() => navigation.navigate('ReminderForm')} />
  );

  return (
    <DetailScreen title="Reminders" footer={addButton}>
      <DeliveryNotice />
      {!hasReminders && (
        <EmptyState
          icon={BellIcon}
          title="A nudge when it helps"
          message="Start with a suggestion, or add your own."
        />
      )}
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
      {suggestedKinds.length > 0 && <SectionHeader title="Suggestions" />}
      {suggestedKinds.map((kind) => (
        <PresetRow key={kind} kind={kind} />
      ))}
      {hasReminders && Platform.OS === 'android' && <Footnote>{EXACT_ALARM_NOTE}</Footnote>}
    </DetailScreen>
  );
}
