import { DateChip, GroupRow, RowGroup, SegmentedControl } from '@/shared/components';
import { getEarliestDate, getLatestDate } from '@/shared/utils/dates';

import { PRESET_OPTIONS } from '../utils/period';

/** Picking a date past the other end moves that end too, so the period is never empty. */
export function PeriodPicker({ preset, startDate, endDate, today, onChange }) {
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
            maximumDate={today}
            onChange={(date) => onChange({ startDate: date, endDate: getLatestDate([date, endDate]) })}
          />
        </GroupRow>
        <GroupRow label="To">
          <DateChip
            label="To"
            value={endDate}
            maximumDate={today}
            onChange={(date) => onChange({ startDate: getEarliestDate([date, startDate]), endDate: date })}
          />
        </GroupRow>
      </RowGroup>
    </>
  );
}
