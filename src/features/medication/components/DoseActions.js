import { useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/ServicesProvider';
import { Button, Row } from '@/shared/components';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { colors } from '@/shared/theme';
import { countMinutesBetween, createTimestamp, getLocalDate } from '@/shared/utils/dates';
import { playSuccessHaptic } from '@/shared/utils/haptics';

import { markDoseSkipped, markDoseTaken } from '../actions';
import { useDoseRecords } from '../hooks/useDoseRecords';
import { useNearbyDoseConfirmation } from '../hooks/useNearbyDoseConfirmation';
import { describeOccurrence } from '../utils/describe';
import { findScheduleOn } from '../utils/schedules';

/** Taken and Skip, for the dose that `outlook` names. */
export function DoseActions({ outlook }) {
  const navigation = useNavigation();
  const { dialog } = useServices();
  const { schedules, doseLogs } = useDoseRecords();
  const confirmNearbyDose = useNearbyDoseConfirmation();
  // One lock for both buttons, so that Taken and Skip cannot write the same dose concurrently.
  const [runExclusively] = useExclusiveAction((action) => action(new Date()));
  const [occurrence] = outlook.candidates;

  async function takeDose(now) {
    if (!outlook.isCertain) {
      navigation.navigate('DoseForm');
      return;
    }
    const { frequency } = findScheduleOn(schedules, occurrence.dueDate);
    const isConfirmed = await confirmNearbyDose({ doseLogs, takenAt: createTimestamp(now), frequency });
    if (isConfirmed && (await markDoseTaken(occurrence, now))) playSuccessHaptic();
  }

  async function skipDose(now) {
    if (outlook.candidates.length > 1) {
      navigation.navigate('DoseForm', { status: 'skipped' });
      return;
    }
    const isDue = countMinutesBetween(occurrence.dueAt, now) >= 0;
    const confirmation = {
      title: 'Skip a dose that isn’t due yet?',
      message: describeOccurrence(occurrence, getLocalDate(now)),
      confirmLabel: 'Skip this dose',
    };
    if (isDue || (await dialog.confirm(confirmation))) await markDoseSkipped(occurrence);
  }

  return (
    <Row>
      <Button
        label="Taken"
        icon={CheckIcon}
        color={colors.medication}
        onPress={() => runExclusively(takeDose)}
        style={styles.taken}
      />
      <Button label="Skip" variant="secondary" onPress={() => runExclusively(skipDose)} style={styles.skip} />
    </Row>
  );
}

const styles = StyleSheet.create({
  taken: { flexGrow: 3, minHeight: 46 },
  skip: { flexGrow: 1, minHeight: 46 },
});
