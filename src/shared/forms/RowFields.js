import ClockIcon from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { DateChip, ErrorText, GroupRow, Row, SwitchRow, TimeChip } from '../components';
import { useToday } from '../hooks/useNow';
import { space } from '../theme';
import { useChoiceController } from './useChoiceController';

// Each of these fields is one row of a RowGroup.

function RowField({ ref, error, ...rowProps }) {
  return (
    <View ref={ref} style={error && styles.invalidRow}>
      <GroupRow {...rowProps} />
      <ErrorText message={error?.message} />
    </View>
  );
}

export function SwitchField({ name, ...rowProps }) {
  const { value, setValue } = useChoiceController({ name });
  return <SwitchRow value={value} onChange={setValue} {...rowProps} />;
}

export function DateField({ name, label, icon, minimumDate, maximumDate }) {
  const { value, setValue, error, viewRef } = useChoiceController({ name });
  return (
    <RowField icon={icon} label={label} ref={viewRef} error={error}>
      <DateChip
        label={label}
        value={value}
        onChange={setValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
      />
    </RowField>
  );
}

export function TimeField({ name, label, icon }) {
  const { value, setValue, error, viewRef } = useChoiceController({ name });
  return (
    <RowField icon={icon} label={label} ref={viewRef} error={error}>
      <TimeChip label={label} value={value} onChange={setValue} />
    </RowField>
  );
}

/** Edits a DateTimeInput: when an entry happened, up to today. */
export function DateTimeField({ name, onChange }) {
  const today = useToday();
  const { value, setValue, error, viewRef } = useChoiceController({ name, onChange });
  const { date, time } = value;

  return (
    <RowField icon={ClockIcon} label="When" ref={viewRef} error={error}>
      <Row canWrap style={styles.chips}>
        <DateChip
          label="Date"
          value={date}
          maximumDate={today}
          onChange={(nextDate) => setValue({ date: nextDate, time })}
        />
        <TimeChip label="Time" value={time} onChange={(nextTime) => setValue({ date, time: nextTime })} />
      </Row>
    </RowField>
  );
}

const styles = StyleSheet.create({
  invalidRow: { paddingBottom: space.gap },
  chips: { flexShrink: 1 },
});
