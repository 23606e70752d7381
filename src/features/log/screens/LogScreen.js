import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import PlusIcon from 'lucide-react-native/icons/plus';

import { useServices } from '@/services/ServicesProvider';
import { Button, IconButton, Row, SegmentedControl, TabScreen } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { addDays, DAYS_PER_WEEK, getEarliestDate, getWeekStart } from '@/shared/utils/dates';
import { formatRelativeDate } from '@/shared/utils/format';
import { findOption } from '@/shared/utils/options';
import { useStorageState } from '@/storage';

import { DaySelector } from '../components/DaySelector';
import { LOG_SEGMENTS } from '../constants/segments';
import { findAddedDate } from '../utils/findAddedDate';

function DateActions({ date, today, onSelect }) {
  const { DateTimePicker } = useServices();
  const weekStart = getWeekStart(date);
  return (
    <Row>
      <IconButton
        icon={ChevronLeftIcon}
        label="Previous week"
        onPress={() => onSelect(addDays(weekStart, -1))}
      />
      <IconButton
        icon={ChevronRightIcon}
        label="Next week"
        isDisabled={weekStart >= getWeekStart(today)}
        onPress={() => onSelect(getEarliestDate([addDays(date, DAYS_PER_WEEK), today]))}
      />
      <DateTimePicker
        mode="date"
        title="Go to a day"
        value={getEarliestDate([date, today])}
        maximumDate={today}
        onChange={onSelect}
      >
        {(openPicker) => <IconButton icon={CalendarIcon} label="Go to a day" onPress={openPicker} />}
      </DateTimePicker>
    </Row>
  );
}

/** Params: `segment`, and `date`. A null `date` follows today across midnight. */
export function LogScreen({ navigation, route }) {
  const today = useToday();
  const date = route.params?.date ?? today;
  const segment = route.params?.segment ?? LOG_SEGMENTS[0].value;
  const { DayLog, store, addLabel, formRoute } = findOption(LOG_SEGMENTS, segment);
  const selectDate = (nextDate) => navigation.setParams({ date: nextDate === today ? null : nextDate });

  /** The user can change the date in the form, so on return Log selects the date of the new entry. */
  function openForm() {
    const previousRecords = store.getRecords();
    // An old entry that loads meanwhile would look like the new one.
    const { isHistoryLoaded } = useStorageState.getState();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const addedDate = isHistoryLoaded && findAddedDate(previousRecords, store.getRecords());
      if (addedDate && addedDate !== date) selectDate(addedDate);
    });
    navigation.navigate(formRoute, { date });
  }

  return (
    <TabScreen
      title="Log"
      eyebrow={formatRelativeDate(date, today)}
      actions={<DateActions date={date} today={today} onSelect={selectDate} />}
      footer={<Button label={addLabel} icon={PlusIcon} onPress={openForm} />}
    >
      <DaySelector selectedDate={date} today={today} onSelect={selectDate} />
      <SegmentedControl
        label="Kind of entry"
        options={LOG_SEGMENTS}
        value={segment}
        onChange={(nextSegment) => navigation.setParams({ segment: nextSegment })}
      />
      <DayLog date={date} />
    </TabScreen>
  );
}
