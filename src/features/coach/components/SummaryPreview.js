import { Fragment } from 'react';

import { useHealthRecords } from '@/features/progress/hooks/useHealthRecords';
import { GroupRow, RowGroup, SectionHeader } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';

import { describeSummary } from '../utils/describeSummary';
import { buildSummary } from '../utils/summary';

export function SummaryPreview({ periodDays, withheldTargets }) {
  const summary = buildSummary({
    records: useHealthRecords(),
    today: useToday(),
    periodDays,
    withheldTargets,
  });

  return describeSummary(summary).map(({ title, rows }) => (
    <Fragment key={title}>
      <SectionHeader title={title} />
      <RowGroup>
        {rows.map(({ label, value }) => (
          <GroupRow key={label} label={label} value={value} />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
