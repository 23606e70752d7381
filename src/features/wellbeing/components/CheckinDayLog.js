import { useNavigation } from '@react-navigation/native';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import { memo } from 'react';

import { Card, EntryList, EntryRow, FigureRow } from '@/shared/components';
import { colors } from '@/shared/theme';
import { formatTimestampTime, joinDetails, MISSING_FIGURE } from '@/shared/utils/format';
import { findOption } from '@/shared/utils/options';

import { deleteCheckin } from '../actions';
import { APPETITE_OPTIONS, ENERGY_OPTIONS, MOOD_OPTIONS } from '../constants/options';
import { checkinStore } from '../store';
import { describeCheckinDetails, getLatestAnswer } from '../utils/checkins';

const CheckinRow = memo(function CheckinRow({ checkin }) {
  const navigation = useNavigation();
  const mood = findOption(MOOD_OPTIONS, checkin.mood);
  return (
    <EntryRow
      icon={mood?.icon ?? ClipboardListIcon}
      color={colors.mood}
      title={mood ? `Feeling ${mood.label.toLowerCase()}` : 'Check-in'}
      subtitle={joinDetails([formatTimestampTime(checkin.at), describeCheckinDetails(checkin)])}
      onEdit={() => navigation.navigate('CheckinForm', { entryId: checkin.id })}
      onDelete={() => deleteCheckin(checkin)}
    />
  );
});

export function CheckinDayLog({ date }) {
  const checkins = checkinStore.useRecordsOn(date);
  const formatAnswer = (fieldName, options) =>
    findOption(options, getLatestAnswer(checkins, fieldName))?.label ?? MISSING_FIGURE;

  return (
    <>
      <Card>
        <FigureRow
          figures={[
            { label: 'Mood', value: formatAnswer('mood', MOOD_OPTIONS), color: colors.mood },
            { label: 'Energy', value: formatAnswer('energy', ENERGY_OPTIONS) },
            { label: 'Appetite', value: formatAnswer('appetite', APPETITE_OPTIONS) },
          ]}
        />
      </Card>
      <EntryList
        title="Check-ins"
        entries={checkins}
        renderEntry={(checkin) => <CheckinRow checkin={checkin} />}
        emptyState={{
          icon: ClipboardListIcon,
          color: colors.mood,
          message: 'No check-in logged yet.',
        }}
      />
    </>
  );
}
