import { useNavigation } from '@react-navigation/native';
import WeightIcon from 'lucide-react-native/icons/weight';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { Card, EntryList, EntryRow, FigureRow } from '@/shared/components';
import { colors } from '@/shared/theme';
import { formatDate, formatTimestampTime, MISSING_FIGURE } from '@/shared/utils/format';
import { formatMeasure, formatMeasureChange } from '@/shared/utils/measures';

import { deleteWeightEntry } from '../actions';
import { weightStore } from '../store';

function LatestWeightCard({ latestEntry }) {
  const { weightUnit, startWeightKg } = useProfile();
  const weightText = latestEntry ? formatMeasure(latestEntry.kg, weightUnit) : MISSING_FIGURE;
  const changeText = latestEntry
    ? formatMeasureChange(latestEntry.kg - startWeightKg, weightUnit)
    : MISSING_FIGURE;
  return (
    <Card>
      <FigureRow
        figures={[
          { label: 'Latest', value: weightText, color: colors.weight },
          { label: 'Since start', value: changeText },
        ]}
      />
    </Card>
  );
}

function WeightRow({ entry, previousEntry }) {
  const navigation = useNavigation();
  const { weightUnit } = useProfile();
  return (
    <EntryRow
      icon={WeightIcon}
      color={colors.weight}
      title={formatMeasure(entry.kg, weightUnit)}
      subtitle={formatTimestampTime(entry.at)}
      value={previousEntry && formatMeasureChange(entry.kg - previousEntry.kg, weightUnit)}
      unit={previousEntry && `since ${formatDate(previousEntry.date)}`}
      onEdit={() => navigation.navigate('WeightForm', { entryId: entry.id })}
      onDelete={() => deleteWeightEntry(entry)}
    />
  );
}

export function WeightDayLog({ date }) {
  const allEntries = weightStore.useRecords();
  const entries = weightStore.useRecordsOn(date);
  const previousEntry = allEntries.findLast((entry) => entry.date < date);

  return (
    <>
      <LatestWeightCard latestEntry={entries[0] ?? previousEntry} />
      <EntryList
        title="Weigh-in"
        entries={entries}
        renderEntry={(entry) => <WeightRow entry={entry} previousEntry={previousEntry} />}
        emptyState={{
          icon: WeightIcon,
          color: colors.weight,
          message: 'No weigh-in on this day.',
        }}
      />
    </>
  );
}
