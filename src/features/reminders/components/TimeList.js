import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';

import { GroupRow, IconButton, RowGroup, TimeChip } from '@/shared/components';

import { MAX_TIME_COUNT } from '../constants/reminders';
import { suggestNextTime } from '../utils/reminderForm';

/** Edits a list of one to MAX_TIME_COUNT times. */
export function TimeList({ value: times, onChange, color }) {
  const replaceTime = (index, time) => onChange(times.toSpliced(index, 1, time));
  const removeTime = (index) => onChange(times.toSpliced(index, 1));

  return (
    <RowGroup>
      {times.map((time, index) => {
        const label = times.length > 1 ? `Time ${index + 1}` : 'Time';
        const removeButton = times.length > 1 && (
          <IconButton icon={MinusIcon} label={`Remove time ${index + 1}`} onPress={() => removeTime(index)} />
        );
        return (
          <GroupRow key={label} label={label} accessory={removeButton}>
            <TimeChip label={label} value={time} onChange={(nextTime) => replaceTime(index, nextTime)} />
          </GroupRow>
        );
      })}
      {times.length < MAX_TIME_COUNT && (
        <GroupRow
          icon={PlusIcon}
          label="Add a time"
          color={color}
          accessory={false}
          onPress={() => onChange([...times, suggestNextTime(times)])}
        />
      )}
    </RowGroup>
  );
}
