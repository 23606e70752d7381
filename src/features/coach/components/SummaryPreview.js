import { Fragment } from 'react';

import { getHealthRecords } from '@/features/progress/healthRecords';
import { GroupRow, RowGroup, SectionHeader } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';

import { describeSummary } from '../utils/describeSummary';
import { buildSummary } from '../utils/summary';

export function SummaryPreview({ periodDays, withheldTargets }) {
  const summary = buildSummary({
    records: getHealthRecords(),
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
