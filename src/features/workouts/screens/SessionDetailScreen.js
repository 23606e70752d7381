import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { movementStore } from '@/features/movement/store';
import { useServices } from '@/services/ServicesProvider';
import { Button, DetailScreen, Text } from '@/shared/components';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { useToday } from '@/shared/hooks/useNow';
import { formatRelativeDate, formatTimestampTime, joinDetails } from '@/shared/utils/format';
import { runWithRetry } from '@/shared/utils/writes';

import { deleteSession } from '../actions';
import { SessionSummary } from '../components/SessionSummary';
import { sessionStore } from '../store';
import { applyLogCorrections } from '../utils/sessionHistory';

const DELETE_DIALOG = {
  title: 'Delete this workout?',
  message: 'Its minutes will be removed from your movement too.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Params: `sessionId`. */
export function SessionDetailScreen({ route }) {
  const { sessionId } = route.params;
  const { dialog } = useServices();
  const today = useToday();
  const closeScreen = useCloseScreen();
  // Fixed at mount, so that the screen keeps its content while it closes after a deletion.
  const [session] = useState(() =>
    applyLogCorrections(sessionStore.findRecord(sessionId), movementStore.findRecord(sessionId)),
  );

  const [deleteAndClose] = useExclusiveAction(async () => {
    if (!(await dialog.confirm(DELETE_DIALOG))) return;
    await runWithRetry(async () => {
      await deleteSession(sessionId);
      closeScreen();
    });
  });

  return (
    <DetailScreen title={session.title}>
      <Text variant="description">
        {joinDetails([
          formatRelativeDate(session.date, today, 'long'),
          formatTimestampTime(session.at),
          session.isLighter && 'lighter version',
        ])}
      </Text>
      <SessionSummary session={session} />
      <Button variant="destructive" icon={TrashIcon} label="Delete workout" onPress={deleteAndClose} />
    </DetailScreen>
  );
}
