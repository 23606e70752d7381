import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { ScreenFrame } from '@/shared/components';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { runWithRetry } from '@/shared/utils/writes';

import { EndStep } from './EndStep';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { RestStep } from './RestStep';
import { SetStep } from './SetStep';
import { finishSession } from '../../actions';
import { usePlayer } from '../../hooks/usePlayer';
import { getStep } from '../../utils/steps';

const EARLY_FINISH_DIALOG = {
  title: 'Finish here?',
  message: 'What you’ve done so far counts, and will be saved.',
  confirmLabel: 'Finish',
  cancelLabel: 'Keep going',
};

function WakeLock() {
  // On Android, deactivation rejects when the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function Player({ storedSession }) {
  const { dialog } = useServices();
  const { state, isTicking, sendAction } = usePlayer(storedSession);
  const step = getStep(state);
  const hasStepsLeft = step !== undefined;

  const [finishWorkout] = useExclusiveAction(async () => {
    if (hasStepsLeft && !(await dialog.confirm(EARLY_FINISH_DIALOG))) return;
    await runWithRetry(() => finishSession(state));
  });

  const isComplete = !hasStepsLeft && state.completedSets.length > 0;
  const finishCompleteWorkout = useEffectEvent(finishWorkout);
  useEffect(() => {
    if (isComplete) finishCompleteWorkout();
  }, [isComplete]);

  return (
    <>
      {isTicking && <WakeLock />}
      <ScreenFrame
        bodyKey={state.stepIndex}
        header={<PlayerHeader state={state} onFinish={finishWorkout} />}
        footer={hasStepsLeft && <PlayerControls state={state} sendAction={sendAction} />}
      >
        {step?.kind === 'set' && (
          <SetStep state={state} onEdit={(changes) => sendAction('edit_exercise', { changes })} />
        )}
        {step?.kind === 'rest' && <RestStep state={state} />}
        {!hasStepsLeft && <EndStep state={state} onFinish={finishWorkout} />}
      </ScreenFrame>
    </>
  );
}
