import { GroupRow, RowGroup, SectionHeader } from '@/shared/components';
import { formatCount, formatList, joinDetails } from '@/shared/utils/format';

import { describeDoseCounts, listKeyFigures } from '../utils/describeReport';

const MAX_NAMED_SIDE_EFFECT_COUNT = 3;

function describeMedicationPeriods(periods) {
  if (periods.length === 0) return 'No doses logged';
  const { name, strength } = periods.at(-1);
  return joinDetails([
    name ?? 'No name recorded',
    strength ?? 'no strength recorded',
    periods.length > 1 && formatCount(periods.length - 1, 'change'),
  ]);
}

function describeSideEffects(sideEffects) {
  if (sideEffects.length === 0) return 'None logged';
  const labels = sideEffects.slice(0, MAX_NAMED_SIDE_EFFECT_COUNT).map((sideEffect) => sideEffect.label);
  const otherCount = sideEffects.length - labels.length;
  return formatList(otherCount > 0 ? [...labels, `${otherCount} more`] : labels);
}

/** Shows what the PDF will say before it is shared. */
export function ReportContents({ report }) {
  return (
    <>
      <SectionHeader title="In this report" />
      <RowGroup>
        <GroupRow label="Medication" description={describeMedicationPeriods(report.medicationPeriods)} />
        <GroupRow label="Doses" description={describeDoseCounts(report)} />
        <GroupRow label="Side effects" description={describeSideEffects(report.sideEffects)} />
        {listKeyFigures(report).map(({ label, value, detail }) => (
          <GroupRow key={label} label={label} value={value} description={detail} />
        ))}
      </RowGroup>
    </>
  );
}
