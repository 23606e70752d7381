import { useServices } from '@/services/ServicesProvider';

import { Chip } from './Chip';
import { useToday } from '../hooks/useNow';
import { formatRelativeDate, formatTime } from '../utils/format';

function PickerChip({ label, text, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  return (
    <DateTimePicker title={label} {...pickerProps}>
      {(openPicker) => <Chip label={text} accessibilityLabel={`${label}, ${text}`} onPress={openPicker} />}
    </DateTimePicker>
  );
}

/** Shows a date and opens the system picker. `value` may be null; `minimumDate` and `maximumDate` are optional. */
export function DateChip({ value, ...chipProps }) {
  const today = useToday();
  const text = value ? formatRelativeDate(value, today) : 'Choose';
  return (
    <PickerChip
      mode="date"
      text={text}
      value={value ?? chipProps.maximumDate ?? chipProps.minimumDate ?? today}
      {...chipProps}
    />
  );
}

/** Shows a time and opens the system picker. */
export function TimeChip(chipProps) {
  return <PickerChip mode="time" text={formatTime(chipProps.value)} {...chipProps} />;
}
