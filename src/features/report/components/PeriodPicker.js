import { DateChip, GroupRow, RowGroup, SegmentedControl } from '@/shared/components';
import { getEarliestDate, getLatestDate } from '@/shared/utils/dates';

import { PRESET_OPTIONS } from '../utils/period';

/** Picking a date past the other end moves that end too, so the period is never empty. */
export function PeriodPicker({ preset, startDate, endDate, firstRecordDate, today, onChange }) {
  // A preset can start before the first record.
  const minimumDate = getEarliestDate([firstRecordDate, startDate]);
  return (
    <>
      <SegmentedControl
        label="Period"
        options={PRESET_OPTIONS}
        value={preset}
        onChange={(value) => onChange({ preset: value })}
      />
      <RowGroup>
        <GroupRow label="From">
          <DateChip
            label="From"
            value={startDate}
            minimumDate={minimumDate}
            maximumDate={today}
            onChange={(date) => onChange({ startDate: date, endDate: getLatestDate([date, endDate]) })}
          />
        </GroupRow>
        <GroupRow label="To">
          <DateChip
            label="To"
            value={endDate}
            minimumDate={minimumDate}
            maximumDate={today}
            onChange={(date) => onChange({ startDate: getEarliestDate([date, startDate]), endDate: date })}
          />
        </GroupRow>
      </RowGroup>
    </>
  );
}
