import { useNavigation } from '@react-navigation/native';
import GlassWaterIcon from 'lucide-react-native/icons/glass-water';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { getTargetsOn } from '@/features/profile/utils/datedTargets';
import { Card, EntryList, EntryRow, Figure, ProgressBar, Row, SectionHeader } from '@/shared/components';
import { colors, space } from '@/shared/theme';
import { formatTimestampTime } from '@/shared/utils/format';
import { formatMeasure, formatWholeMeasure } from '@/shared/utils/measures';
import { calculateProgress } from '@/shared/utils/numbers';

import { deleteWaterEntry } from '../actions';
import { QUICK_WATER_ML_BY_UNIT } from '../constants/water';
import { waterStore } from '../store';
import { WaterChip } from './WaterChip';
import { sumWaterMl } from '../utils/totals';

const WaterRow = memo(function WaterRow({ entry }) {
  const navigation = useNavigation();
  const { waterUnit } = useProfile();
  return (
    <EntryRow
      icon={GlassWaterIcon}
      color={colors.water}
      title={formatMeasure(entry.ml, waterUnit)}
      subtitle={formatTimestampTime(entry.at)}
      onEdit={() => navigation.navigate('WaterForm', { entryId: entry.id })}
      onDelete={() => deleteWaterEntry(entry)}
    />
  );
});

export function WaterDayLog({ date }) {
  const { waterUnit, targets } = useProfile();
  const entries = waterStore.useRecordsOn(date);
  const totalMl = sumWaterMl(entries);
  const targetMl = getTargetsOn(targets, date).waterMl;

  return (
    <>
      <Card>
        <Figure
          value={formatWholeMeasure(totalMl, waterUnit)}
          unit={targetMl > 0 ? `of ${formatWholeMeasure(targetMl, waterUnit)}` : 'in total'}
          color={colors.water}
        />
        {targetMl > 0 && <ProgressBar progress={calculateProgress(totalMl, targetMl)} color={colors.water} />}
      </Card>
      <SectionHeader title="Quick add" />
      <Row canWrap>
        {QUICK_WATER_ML_BY_UNIT[waterUnit].map((ml) => (
          <WaterChip key={ml} ml={ml} date={date} waterUnit={waterUnit} style={styles.chip} />
        ))}
      </Row>
      <EntryList
        title="Drinks"
        entries={entries}
        renderEntry={(entry) => <WaterRow entry={entry} />}
        emptyState={{
          icon: GlassWaterIcon,
          color: colors.water,
          message: 'No drinks logged yet.',
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: space.small },
});
