import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPro } from '@/features/subscription/hooks/useIsPro';
import { Badge, Card, IconButton, Row, Text } from '@/shared/components';
import { colors } from '@/shared/theme';
import { addDays, DAYS_PER_WEEK, getLocalDate, getWeekStart, getYear } from '@/shared/utils/dates';
import { formatDate } from '@/shared/utils/format';

import { WeekChart } from './WeekChart';
import { WeekFigures } from './WeekFigures';
import { getFirstRecordDate } from '../utils/dateRanges';
import { summarizeWeek } from '../utils/weekSummary';

const RECENT_WEEK_TITLES = ['This week', 'Last week'];

function describeWeekDates(days, today) {
  const endDate = days.at(-1).date;
  const endDateStyle = getYear(endDate) < getYear(today) ? 'shortWithYear' : 'short';
  return `${formatDate(days[0].date)} – ${formatDate(endDate, endDateStyle)}`;
}

export function WeekSection({ records, now }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const [selectedWeeksAgo, setSelectedWeeksAgo] = useState(0);
  const weeksAgo = isPro ? selectedWeeksAgo : 0;
  const today = getLocalDate(now);
  const weekStart = addDays(getWeekStart(today), -weeksAgo * DAYS_PER_WEEK);
  const summary = summarizeWeek(records, { weekStart, now });

  return (
    <>
      <Card>
        <Row>
          <View aria-live="polite" style={styles.title}>
            <Text variant="sectionLabel" role="heading">
              {RECENT_WEEK_TITLES[weeksAgo] ?? `${weeksAgo} weeks ago`}
            </Text>
            <Text variant="caption">{describeWeekDates(summary.days, today)}</Text>
          </View>
          {!isPro && <Badge label="Pro" color={colors.pro} />}
          <IconButton
            icon={ChevronLeftIcon}
            label="Previous week"
            isDisabled={isPro && weekStart <= getFirstRecordDate(records)}
            onPress={() => (isPro ? setSelectedWeeksAgo(weeksAgo + 1) : navigation.navigate('Paywall'))}
          />
          {isPro && (
            <IconButton
              icon={ChevronRightIcon}
              label="Next week"
              isDisabled={weeksAgo === 0}
              onPress={() => setSelectedWeeksAgo(weeksAgo - 1)}
            />
          )}
        </Row>
        <WeekFigures summary={summary} waterUnit={records.profile.waterUnit} today={today} />
      </Card>
      <WeekChart records={records} summary={summary} today={today} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, gap: 2 },
});
