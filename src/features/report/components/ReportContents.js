import { GroupRow, RowGroup, SectionHeader } from '@/shared/components';

import {
  describeDoseCounts,
  describeMedication,
  describeSideEffects,
  listKeyFigures,
} from '../utils/describeReport';

/** Shows what the PDF will say before it is shared. */
export function ReportContents({ report }) {
  return (
    <>
      <SectionHeader title="In this report" />
      <RowGroup>
        <GroupRow label="Medication" description={describeMedication(report)} />
        <GroupRow label="Doses" description={describeDoseCounts(report)} />
        <GroupRow label="Side effects" description={describeSideEffects(report)} />
        {listKeyFigures(report).map(({ label, value, detail }) => (
          <GroupRow key={label} label={label} value={value} description={detail} />
        ))}
      </RowGroup>
    </>
  );
}
