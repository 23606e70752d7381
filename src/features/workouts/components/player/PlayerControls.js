import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Row, Text } from '@/shared/components';

import { useSessionActions } from '../../hooks/useSessionActions';
import { describeNextStep } from '../../utils/describe';
import { isPlayerRunning, REST_EXTENSION_SECONDS } from '../../utils/playerReducer';
import { getRemainingSeconds, getStep, isTimedSet } from '../../utils/steps';

/** The main action keeps its position in every state. `children` are the controls before it. */
function ControlBar({ hint, mainAction, children }) {
  return (
    <>
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.3} aria-live="polite">
        {hint}
      </Text>
      <Row>
        {children}
        <Button style={styles.mainAction} {...mainAction} />
      </Row>
    </>
  );
}

export function PlayerControls({ state, sendAction }) {
  const { discardWorkout } = useSessionActions();
  const step = getStep(state);
  const nextAction = { label: 'Next', onPress: () => sendAction('complete_step') };
  const pauseButton = <IconButton icon={PauseIcon} label="Pause" onPress={() => sendAction('pause')} />;

  if (!isPlayerRunning(state)) {
    return (
      <ControlBar
        hint="Paused. Take the time you need."
        mainAction={{ label: 'Resume', icon: PlayIcon, onPress: () => sendAction('resume') }}
      >
        <Button variant="secondary" label="Discard" onPress={() => discardWorkout(state)} />
      </ControlBar>
    );
  }

  if (step.kind === 'rest') {
    return (
      <ControlBar hint="Move on whenever you feel ready" mainAction={nextAction}>
        {pauseButton}
        <Button
          variant="secondary"
          label={`+${REST_EXTENSION_SECONDS} s`}
          accessibilityLabel={`+${REST_EXTENSION_SECONDS} s of rest`}
          onPress={() => sendAction('extend_rest')}
          style={styles.secondaryAction}
        />
      </ControlBar>
    );
  }

  const canStartTimer = isTimedSet(step) && getRemainingSeconds(state) === null;
  return (
    <ControlBar
      hint={`Up next: ${describeNextStep(state)}`}
      mainAction={
        canStartTimer ? { label: 'Start timer', onPress: () => sendAction('start_timer') } : nextAction
      }
    >
      {pauseButton}
      <Button
        variant="secondary"
        label="Skip"
        accessibilityLabel="Skip exercise"
        onPress={() => sendAction('skip_exercise')}
        style={styles.secondaryAction}
      />
    </ControlBar>
  );
}

const styles = StyleSheet.create({
  mainAction: { flex: 1 },
  secondaryAction: { minWidth: 84 },
});
