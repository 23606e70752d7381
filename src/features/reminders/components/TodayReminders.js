import { useNavigation } from '@react-navigation/native';
import BellIcon from 'lucide-react-native/icons/bell';

import { useDoseRecords } from '@/features/medication/hooks/useDoseRecords';
import { ListRow, SectionHeader } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { formatTime } from '@/shared/utils/format';

import { reminderStore } from '../store';
import { DeliveryNotice } from './DeliveryNotice';
import { describeTodayStatus, getReminderTitle } from '../utils/describe';
import { getKindOption } from '../utils/reminders';
import { listTodayReminders } from '../utils/todayReminders';

const NO_REMINDERS_TEXT = {
  title: 'Set a gentle reminder',
  subtitle: 'For your dose, water, meals and more',
};
const NONE_TODAY_TEXT = { title: 'No reminders today', subtitle: 'See the rest of your week, or add one' };

export function TodayReminders() {
  const navigation = useNavigation();
  const reminders = reminderStore.useRecords();
  const items = listTodayReminders({ reminders, ...useDoseRecords(), now: useNow() });
  const emptyText = reminders.some((reminder) => reminder.enabled) ? NONE_TODAY_TEXT : NO_REMINDERS_TEXT;
  const openReminders = () => navigation.navigate('Reminders');

  return (
    <>
      <SectionHeader title="Today’s reminders" />
      <DeliveryNotice />
      {items.length === 0 && <ListRow icon={BellIcon} onPress={openReminders} {...emptyText} />}
      {items.map((item) => {
        const { icon, color } = getKindOption(item.reminder.kind);
        return (
          <ListRow
            key={item.reminder.id}
            icon={icon}
            color={color}
            title={getReminderTitle(item.reminder)}
            subtitle={describeTodayStatus(item)}
            value={formatTime(item.time)}
            onPress={openReminders}
          />
        );
      })}
    </>
  );
}
