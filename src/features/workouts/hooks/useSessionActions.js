import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/services/ServicesProvider';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { runWithRetry } from '@/shared/utils/writes';

import { discardSession, startSession } from '../actions';
import { activeSessionStore } from '../store';

const DISCARD_DIALOG = {
  title: 'Discard this workout?',
  message: 'Its minutes won’t be added to your movement.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

const REPLACE_DIALOG = {
  title: 'Start a new workout?',
  message: 'The workout you have in progress will be discarded.',
  confirmLabel: 'Start new',
  isDestructive: true,
};

export function useSessionActions() {
  const navigation = useNavigation();
  const { dialog } = useServices();

  function openPlayer() {
    navigation.navigate('Player', { sessionId: activeSessionStore.getRecords()[0].id });
  }

  const [startWorkout] = useExclusiveAction(async ({ plan, isLighter = false }) => {
    const [activeSession] = activeSessionStore.getRecords();
    if (activeSession && !(await dialog.confirm(REPLACE_DIALOG))) return;

    await runWithRetry(async () => {
      if (activeSession) await discardSession(activeSession);
      await startSession({ plan, isLighter });
      openPlayer();
    });
  });

  const [discardWorkout] = useExclusiveAction(async (session) => {
    if (await dialog.confirm(DISCARD_DIALOG)) await runWithRetry(() => discardSession(session));
  });

  return { startWorkout, openPlayer, discardWorkout };
}
