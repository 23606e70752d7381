import PlayIcon from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';

import { Button, Card, Row } from '@/shared/components';
import { colors } from '@/shared/theme';

import { WorkoutHeading } from './WorkoutHeading';
import { useSessionActions } from '../hooks/useSessionActions';
import { describeSessionProgress, describeSessionTitle } from '../utils/describe';

export function ActiveSessionCard({ session }) {
  const { openPlayer, discardWorkout } = useSessionActions();
  const title = describeSessionTitle(session);
  return (
    <Card color={colors.movement}>
      <WorkoutHeading eyebrow="In progress" title={title} subtitle={describeSessionProgress(session)} />
      <Row>
        <Button
          label="Resume"
          accessibilityLabel={`Resume ${title}`}
          icon={PlayIcon}
          onPress={openPlayer}
          style={styles.resumeButton}
        />
        <Button
          variant="secondary"
          label="Discard"
          accessibilityLabel={`Discard ${title}`}
          onPress={() => discardWorkout(session)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  resumeButton: { flex: 1 },
});
