import { useNavigation } from '@react-navigation/native';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import { memo } from 'react';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { getTargetsOn } from '@/features/profile/utils/datedTargets';
import { Card, EntryList, EntryRow, FigureRow, Footnote } from '@/shared/components';
import { ESTIMATE_NOTE } from '@/shared/copy/messages';
import { colors } from '@/shared/theme';
import { formatNumber, formatTimestampTime, joinDetails } from '@/shared/utils/format';
import { findOption } from '@/shared/utils/options';

import { deleteMovementEntry } from '../actions';
import { MOVEMENT_TYPE_OPTIONS } from '../constants/movement';
import { movementStore } from '../store';
import { sumMovement } from '../utils/totals';

const MovementRow = memo(function MovementRow({ entry }) {
  const navigation = useNavigation();
  const type = findOption(MOVEMENT_TYPE_OPTIONS, entry.type);
  return (
    <EntryRow
      icon={type.icon}
      color={colors.movement}
      title={type.label}
      subtitle={joinDetails([formatTimestampTime(entry.at), `${entry.minutes} min`, entry.intensity])}
      value={formatNumber(entry.kcalEst)}
      unit="kcal"
      onEdit={() => navigation.navigate('MovementForm', { entryId: entry.id })}
      onDelete={() => deleteMovementEntry(entry)}
    />
  );
});

export function MovementDayLog({ date }) {
  const entries = movementStore.useRecordsOn(date);
  const { moveMin } = getTargetsOn(useProfile().targets, date);
  const { minutes, kcal } = sumMovement(entries);

  return (
    <>
      <Card>
        <FigureRow
          figures={[
            {
              label: moveMin > 0 ? `of ${moveMin} min` : 'min',
              value: formatNumber(minutes),
              color: colors.movement,
            },
            { label: 'kcal estimate', value: formatNumber(kcal) },
          ]}
        />
      </Card>
      <EntryList
        title="Activities"
        entries={entries}
        renderEntry={(entry) => <MovementRow entry={entry} />}
        emptyState={{
          icon: FootprintsIcon,
          color: colors.movement,
          message: 'No movement logged yet.',
        }}
      />
      {entries.length > 0 && <Footnote>{ESTIMATE_NOTE}</Footnote>}
    </>
  );
}
