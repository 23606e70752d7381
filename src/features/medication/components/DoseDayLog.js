import { useNavigation } from '@react-navigation/native';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';

import { Card, EntryList, FigureRow, ListRow, SectionHeader } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { countDaysBetween } from '@/shared/utils/dates';
import { formatCount, formatNumber, MISSING_FIGURE } from '@/shared/utils/format';

import { DoseRow } from './DoseRow';
import { ICON_BY_FORM } from '../constants/routines';
import { useDoseRecords } from '../hooks/useDoseRecords';
import { describeMedication, describeScheduleTiming } from '../utils/describe';
import { listDoseHistory } from '../utils/doseHistory';
import { findLastTakenLog, getDoseLogDate } from '../utils/doseLogs';
import { findScheduleInEffect } from '../utils/schedules';

export function DoseDayLog({ date }) {
  const navigation = useNavigation();
  const now = useNow();
  const { schedules, doseLogs } = useDoseRecords();
  const items = listDoseHistory({ schedules, doseLogs, startDate: date, endDate: date, now });
  const takenCount = items.filter((item) => item.status === 'taken').length;
  const previousLog = findLastTakenLog(doseLogs.filter((log) => getDoseLogDate(log) < date));
  const intervalText = previousLog
    ? formatCount(countDaysBetween(getDoseLogDate(previousLog), date), 'day')
    : MISSING_FIGURE;
  const schedule = findScheduleInEffect(schedules, date);

  return (
    <>
      <Card>
        <FigureRow
          figures={[
            { label: 'Taken', value: formatNumber(takenCount), color: colors.medication },
            { label: 'Since previous dose', value: intervalText },
          ]}
        />
      </Card>
      <EntryList
        title="Doses"
        entries={items}
        loggedCount={items.filter((item) => item.log).length}
        renderEntry={(item) => <DoseRow item={item} />}
        emptyState={{
          icon: CalendarDaysIcon,
          color: colors.medication,
          message: 'No dose logged for this day.',
        }}
      />
      {schedule && (
        <>
          <SectionHeader title="Schedule" />
          <ListRow
            icon={ICON_BY_FORM[schedule.form]}
            color={colors.medication}
            title={describeMedication(schedule)}
            subtitle={describeScheduleTiming(schedule)}
            onPress={() => navigation.navigate('Medication')}
          />
        </>
      )}
    </>
  );
}
