import { GroupRow, RowGroup, Text } from '@/shared/components';
import { formatNumber } from '@/shared/utils/format';

/** Takes results of listRecordCounts. `storedCounts` adds this phone's count to each row where it differs. */
export function RecordCountList({ recordCounts, storedCounts }) {
  const rows = recordCounts
    .map((row, index) => ({ ...row, storedCount: storedCounts?.[index].count ?? 0 }))
    .filter((row) => row.count > 0 || row.storedCount > 0);

  return (
    <RowGroup>
      {rows.map(({ label, icon, count, storedCount }) => (
        <GroupRow
          key={label}
          icon={icon}
          label={label}
          description={
            storedCount > 0 && storedCount !== count && `${formatNumber(storedCount)} on this phone now`
          }
          accessory={<Text variant="description">{formatNumber(count)}</Text>}
        />
      ))}
    </RowGroup>
  );
}
