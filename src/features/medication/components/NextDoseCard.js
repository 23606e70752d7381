import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, IconTile, Notice, Row, Text, Touchable } from '@/shared/components';
import { colors, sizes, space } from '@/shared/theme';
import { getLatestDate, getLocalDate } from '@/shared/utils/dates';
import { formatCount, joinDetails } from '@/shared/utils/format';

import { DoseActions } from './DoseActions';
import { ICON_BY_FORM } from '../constants/routines';
import {
  describeMedication,
  describeOccurrence,
  describeSkippedDose,
  describeTakenTime,
  getSiteLabel,
} from '../utils/describe';
import {
  countFoodDelayMinutesLeft,
  findLastTakenLog,
  findNextSkippedLog,
  getDoseLogDate,
} from '../utils/doseLogs';
import { findScheduleOn } from '../utils/schedules';

function NextDoseHeading({ schedule, candidates, today }) {
  const navigation = useNavigation();
  const eyebrow = candidates[0].dueDate < today ? 'Not logged yet' : 'Next dose';
  const title = candidates.length > 1 ? 'Yesterday’s or today’s' : describeOccurrence(candidates[0], today);
  return (
    <Touchable
      label={`${eyebrow}: ${title}. Open medication`}
      onPress={() => navigation.navigate('Medication')}
    >
      <Row gap={space.gap}>
        <IconTile icon={ICON_BY_FORM[schedule.form]} color={colors.medication} size={sizes.touchTarget} />
        <View style={styles.headingText}>
          <Text variant="sectionLabel" color={colors.medication}>
            {eyebrow}
          </Text>
          <Text variant="heading">{title}</Text>
        </View>
        <ChevronRightIcon color={colors.textSoft} size={20} />
      </Row>
    </Touchable>
  );
}

function FoodDelayNotice({ takenAt, foodDelayMinutes, now }) {
  const minutesLeft = countFoodDelayMinutesLeft({ takenAt, foodDelayMinutes, now });
  if (minutesLeft === 0) return null;
  return (
    <Notice
      icon={HourglassIcon}
      color={colors.medication}
      title={`${formatCount(minutesLeft, 'minute')} until food or drink`}
      message={`You set a wait of ${formatCount(foodDelayMinutes, 'minute')}.`}
    />
  );
}

function describeLastDose(log, today) {
  if (!log) return 'No dose logged as taken yet';
  return joinDetails([`Last taken ${describeTakenTime(log, today)}`, getSiteLabel(log.site)?.toLowerCase()]);
}

export function NextDoseCard({ schedules, doseLogs, outlook, now }) {
  const navigation = useNavigation();
  const today = getLocalDate(now);
  // Around a switch, the last dose and the next one belong to different medications.
  const findDoseSchedule = ({ dueDate }) => findScheduleOn(schedules, getLatestDate([dueDate, today]));
  const schedule = findDoseSchedule(outlook.candidates[0]);
  const lastTakenLog = findLastTakenLog(doseLogs);
  const isTakenToday = Boolean(lastTakenLog) && getDoseLogDate(lastTakenLog) === today;
  const skippedLog = !isTakenToday && findNextSkippedLog(doseLogs, today);
  const isDoneForToday =
    outlook.candidates[0].dueDate > today && doseLogs.some((log) => getDoseLogDate(log) === today);

  return (
    <Card color={colors.medication}>
      <NextDoseHeading schedule={schedule} candidates={outlook.candidates} today={today} />
      <View>
        {(schedule.name ?? schedule.doseStrength) && (
          <Text variant="label">{describeMedication(schedule)}</Text>
        )}
        <Text variant="caption">{describeLastDose(lastTakenLog, today)}</Text>
        {skippedLog && <Text variant="caption">{describeSkippedDose(skippedLog, today)}</Text>}
      </View>
      {lastTakenLog && schedule.foodDelayMinutes && (
        <FoodDelayNotice
          takenAt={lastTakenLog.takenAt}
          foodDelayMinutes={schedule.foodDelayMinutes}
          now={now}
        />
      )}
      {!isDoneForToday && <DoseActions outlook={outlook} />}
      {isTakenToday && findDoseSchedule(lastTakenLog).form === 'injection' && !lastTakenLog.site && (
        <Chip
          label="Add injection site"
          icon={MapPinIcon}
          color={colors.medication}
          onPress={() => navigation.navigate('DoseForm', { entryId: lastTakenLog.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headingText: { flex: 1 },
});
