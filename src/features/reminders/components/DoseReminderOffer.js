import BellIcon from 'lucide-react-native/icons/bell';

import { RowGroup, SwitchRow } from '@/shared/components';

import { MEDICATION_REMINDER_ID } from '../constants/reminders';
import { useSaveReminder } from '../hooks/useSaveReminder';
import { reminderStore } from '../store';
import { DeliveryNotice } from './DeliveryNotice';
import { createReminder } from '../utils/reminders';

export function DoseReminderOffer() {
  const reminder =
    reminderStore.useRecord(MEDICATION_REMINDER_ID) ?? createReminder({ kind: 'medication', enabled: false });
  const saveReminder = useSaveReminder();

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={BellIcon}
          label="Remind me at dose time"
          description="The notification won’t name your medication."
          value={reminder.enabled}
          onChange={(enabled) => saveReminder({ ...reminder, enabled })}
        />
      </RowGroup>
      <DeliveryNotice />
    </>
  );
}
