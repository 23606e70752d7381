import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';

import { IconButton, ListRow, Switch } from '@/shared/components';
import { createId } from '@/shared/utils/ids';

import { useDoseTiming } from '../hooks/useDoseTiming';
import { useSaveReminder } from '../hooks/useSaveReminder';
import { describeTiming, getReminderTitle } from '../utils/describe';
import { createReminder, getKindOption } from '../utils/reminders';

function TimingRow({ kind, timing, ...rowProps }) {
  const doseTiming = useDoseTiming();
  const { icon, color } = getKindOption(kind);
  const subtitle = kind === 'medication' ? doseTiming : describeTiming(timing);
  return <ListRow icon={icon} color={color} subtitle={subtitle} {...rowProps} />;
}

export function ReminderRow({ reminder }) {
  const navigation = useNavigation();
  const saveReminder = useSaveReminder();
  const title = getReminderTitle(reminder);

  return (
    <TimingRow
      kind={reminder.kind}
      timing={reminder}
      title={title}
      onPress={() => navigation.navigate('ReminderForm', { reminderId: reminder.id })}
      accessory={
        <Switch
          label={`${title} reminder`}
          value={reminder.enabled}
          onChange={(enabled) => saveReminder({ ...reminder, enabled })}
        />
      }
    />
  );
}

/** Adds the preset reminder of `kind` with one tap. */
export function PresetRow({ kind }) {
  const saveReminder = useSaveReminder();
  const { title, color, preset } = getKindOption(kind);

  return (
    <TimingRow
      kind={kind}
      timing={preset}
      title={title}
      accessory={
        <IconButton
          icon={PlusIcon}
          color={color}
          label={`Add ${title.toLowerCase()} reminder`}
          onPress={() => saveReminder(createReminder({ id: createId(), kind }))}
        />
      }
    />
  );
}
