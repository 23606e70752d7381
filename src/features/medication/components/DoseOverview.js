import { useNavigation } from '@react-navigation/native';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PauseIcon from 'lucide-react-native/icons/pause';

import { ListRow, Notice } from '@/shared/components';
import { useNow, useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { formatRelativeDate } from '@/shared/utils/format';

import { NextDoseCard } from './NextDoseCard';
import { useDoseRecords } from '../hooks/useDoseRecords';
import { getDoseOutlook } from '../utils/doseOutlook';
import { findActiveSchedule } from '../utils/schedules';

function MissedDoseNotice({ dueDate }) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Notice
      icon={CalendarClockIcon}
      color={colors.medication}
      title={`Missed dose: ${formatRelativeDate(dueDate, today)}`}
      message="It happens. Follow your clinician’s or the leaflet’s instructions on what to do next."
      actions={[
        { label: 'I took it', onPress: () => navigation.navigate('DoseForm', { dueDate }) },
        {
          label: 'Ask the coach',
          accessibilityLabel: 'Ask the coach: I missed a day',
          icon: MessageCircleIcon,
          onPress: () => navigation.navigate('Coach', { prompt: 'I missed a day' }),
        },
      ]}
    />
  );
}

/** The medication part of Today. */
export function DoseOverview() {
  const navigation = useNavigation();
  const now = useNow();
  const { schedules, doseLogs } = useDoseRecords();

  if (!findActiveSchedule(schedules)) {
    return (
      <ListRow
        icon={PauseIcon}
        color={colors.medication}
        title={schedules.length > 0 ? 'Medication paused' : 'No medication yet'}
        subtitle="No doses are scheduled"
        onPress={() => navigation.navigate('Medication')}
      />
    );
  }

  const outlook = getDoseOutlook({ schedules, doseLogs, now });
  return (
    <>
      <NextDoseCard schedules={schedules} doseLogs={doseLogs} outlook={outlook} now={now} />
      {outlook.missedOccurrence && <MissedDoseNotice dueDate={outlook.missedOccurrence.dueDate} />}
    </>
  );
}
