import { useNavigation } from '@react-navigation/native';
import WeightIcon from 'lucide-react-native/icons/weight';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { Card, EntryList, EntryRow, FigureRow } from '@/shared/components';
import { colors } from '@/shared/theme';
import { formatDate, formatTimestampTime, joinDetails } from '@/shared/utils/format';
import { formatMeasure, formatMeasureChange } from '@/shared/utils/measures';

import { deleteWeightEntry } from '../actions';
import { useWeightKgOn } from '../hooks/useWeightKgOn';
import { weightStore } from '../store';

export function WeightDayLog({ date }) {
  const navigation = useNavigation();
  const { weightUnit, startWeightKg } = useProfile();
  const entries = weightStore.useRecordsOn(date);
  const previousEntry = weightStore.useRecords().findLast((entry) => entry.date < date);
  const weightKg = useWeightKgOn(date);

  const renderEntry = (entry) => (
    <EntryRow
      icon={WeightIcon}
      color={colors.weight}
      title={formatMeasure(entry.kg, weightUnit)}
      subtitle={joinDetails([
        formatTimestampTime(entry.at),
        previousEntry &&
          `${formatMeasureChange(entry.kg - previousEntry.kg, weightUnit)} since ${formatDate(previousEntry.date)}`,
      ])}
      onEdit={() => navigation.navigate('WeightForm', { entryId: entry.id })}
      onDelete={() => deleteWeightEntry(entry)}
    />
  );

  return (
    <>
      <Card>
        <FigureRow
          figures={[
            { label: 'Latest', value: formatMeasure(weightKg, weightUnit), color: colors.weight },
            { label: 'Since start', value: formatMeasureChange(weightKg - startWeightKg, weightUnit) },
          ]}
        />
      </Card>
      <EntryList
        title="Weigh-in"
        entries={entries}
        renderEntry={renderEntry}
        emptyState={{
          icon: WeightIcon,
          color: colors.weight,
          message: 'No weigh-in on this day. Weigh as often as suits you.',
        }}
      />
    </>
  );
}
