import FeatherIcon from 'lucide-react-native/icons/feather';
import PlayIcon from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/shared/components';

import { useLighterReason } from '../hooks/useLighterReason';
import { useSessionActions } from '../hooks/useSessionActions';

/** Starts `plan` in one tap. When today's check-in suggests it, the lighter version comes first. */
export function StartButtons({ plan }) {
  const { startWorkout } = useSessionActions();
  const isLighterSuggested = useLighterReason() !== null;
  const startFullWorkout = () => startWorkout({ plan });

  if (!isLighterSuggested) {
    return (
      <Button
        label="Start"
        accessibilityLabel={`Start ${plan.title}`}
        icon={PlayIcon}
        onPress={startFullWorkout}
      />
    );
  }
  return (
    <Row>
      <Button
        label="Start lighter"
        accessibilityLabel={`Start lighter ${plan.title}`}
        icon={FeatherIcon}
        onPress={() => startWorkout({ plan, isLighter: true })}
        style={styles.lighterButton}
      />
      <Button
        variant="secondary"
        label="Full"
        accessibilityLabel={`Start full ${plan.title}`}
        onPress={startFullWorkout}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  lighterButton: { flex: 1 },
});
