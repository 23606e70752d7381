import { useNavigation } from '@react-navigation/native';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CheckIcon from 'lucide-react-native/icons/check';
import ClockIcon from 'lucide-react-native/icons/clock';
import SkipForwardIcon from 'lucide-react-native/icons/skip-forward';

import { EntryRow, ListRow } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { formatDate, formatRelativeDate, formatTimestampTime, joinDetails } from '@/shared/utils/format';

import { deleteDoseLog } from '../actions';
import { getSiteLabel } from '../utils/describe';

const APPEARANCE_BY_STATUS = {
  taken: { label: 'Taken', icon: CheckIcon, color: colors.medication },
  due: { label: 'Due', icon: ClockIcon, color: colors.medication },
  skipped: { label: 'Skipped', icon: SkipForwardIcon, color: colors.textSoft },
  missed: { label: 'Missed', icon: CalendarClockIcon, color: colors.textSoft },
};

/** @param {{ item: import('../utils/doseHistory').DoseHistoryItem }} props */
export function DoseRow({ item }) {
  const navigation = useNavigation();
  const today = useToday();
  const { date, dueDate, at, status, log } = item;
  const { label, icon, color } = APPEARANCE_BY_STATUS[status];
  const rowProps = {
    icon,
    color,
    title: `${label} · ${formatRelativeDate(date, today)}`,
    subtitle: joinDetails([
      at && formatTimestampTime(at),
      date !== dueDate && `due ${formatDate(dueDate)}`,
      log?.doseStrength,
      getSiteLabel(log?.site),
      log?.note,
    ]),
  };

  if (!log) {
    return <ListRow {...rowProps} onPress={() => navigation.navigate('DoseForm', { dueDate, date })} />;
  }
  return (
    <EntryRow
      {...rowProps}
      onEdit={() => navigation.navigate('DoseForm', { entryId: log.id })}
      onDelete={() => deleteDoseLog(log)}
    />
  );
}
