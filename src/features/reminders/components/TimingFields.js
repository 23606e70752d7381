import { useNavigation } from '@react-navigation/native';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { useWatch } from 'react-hook-form';

import { scheduleStore } from '@/features/medication/store';
import { findActiveSchedule } from '@/features/medication/utils/schedules';
import { GroupRow, Notice, RowGroup, WeekdayPicker } from '@/shared/components';
import { ChoiceField, FieldFrame } from '@/shared/forms';
import { colors } from '@/shared/theme';
import { formatList, formatTime } from '@/shared/utils/format';

import { TimeList } from './TimeList';
import { useDoseTiming } from '../hooks/useDoseTiming';
import { listTimesInFoodDelay } from '../utils/reminderForm';

function DoseTimingField({ schedule }) {
  const navigation = useNavigation();
  const editSchedule = () => navigation.navigate('ScheduleForm', { mode: 'edit' });
  return (
    <FieldFrame
      label="When"
      hint="Follows your medication schedule, and stays quiet if you’ve already logged the dose."
    >
      <RowGroup>
        <GroupRow label={useDoseTiming()} onPress={schedule && editSchedule} />
      </RowGroup>
    </FieldFrame>
  );
}

function FoodDelayHint({ kind, schedule }) {
  const times = listTimesInFoodDelay({ kind, times: useWatch({ name: 'times' }), schedule });
  if (times.length === 0) return null;
  return (
    <Notice
      icon={HourglassIcon}
      color={colors.medication}
      title={`${formatList(times.map(formatTime))} ${times.length === 1 ? 'is' : 'are'} close to your pill`}
      message={`You entered a ${schedule.foodDelayMinutes}-minute wait before food or drink, and your pill is at ${formatTime(schedule.time)}.`}
    />
  );
}

export function TimingFields({ kind, color, onChange }) {
  const schedule = findActiveSchedule(scheduleStore.useRecords());
  if (kind === 'medication') return <DoseTimingField schedule={schedule} />;
  return (
    <>
      <ChoiceField as={TimeList} name="times" label="Times" color={color} onChange={onChange} />
      <FoodDelayHint kind={kind} schedule={schedule} />
      <ChoiceField
        as={WeekdayPicker}
        name="weekdays"
        label="Days"
        color={color}
        isMultiple
        onChange={onChange}
      />
    </>
  );
}
