import { useNavigation } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import { StyleSheet } from 'react-native';

import { Card, GroupRow, OptionTiles, Text } from '@/shared/components';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { colors, space } from '@/shared/theme';

import { logMood } from '../actions';
import { MOOD_OPTIONS } from '../constants/options';
import { checkinStore } from '../store';
import { describeCheckinDetails, getLatestAnswer, hasCheckinDetails } from '../utils/checkins';

export function MoodCard({ date }) {
  const navigation = useNavigation();
  const checkins = checkinStore.useRecordsOn(date);
  const detailedCheckin = checkins.findLast(hasCheckinDetails);
  const [selectMood] = useExclusiveAction((mood) => logMood({ mood, date }));

  return (
    <Card style={styles.card}>
      <Text variant="rowTitle" role="heading">
        How are you feeling?
      </Text>
      <OptionTiles
        label="Mood"
        options={MOOD_OPTIONS}
        value={getLatestAnswer(checkins, 'mood')}
        onChange={selectMood}
        color={colors.mood}
      />
      <GroupRow
        icon={detailedCheckin ? CircleCheckIcon : ClipboardListIcon}
        label="Daily check-in"
        description={
          detailedCheckin
            ? (describeCheckinDetails({ ...detailedCheckin, note: null }) ?? 'Note added')
            : 'Energy, appetite and side effects'
        }
        onPress={() =>
          navigation.navigate('CheckinForm', { entryId: (detailedCheckin ?? checkins.at(-1))?.id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.tiny, gap: 10 },
});
