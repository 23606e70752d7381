import PlayIcon from 'lucide-react-native/icons/play';
import { useState } from 'react';

import { BottomSheet, Button } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { formatRelativeDate } from '@/shared/utils/format';

import { WorkoutHeading } from './WorkoutHeading';
import { useSessionActions } from '../hooks/useSessionActions';
import { activeSessionStore } from '../store';
import { describeSessionProgress, describeSessionTitle } from '../utils/describe';

/** Asks about a session that was already active at launch. Dismissing it leaves the session active. */
export function ResumePrompt() {
  const today = useToday();
  const { openPlayer, discardWorkout } = useSessionActions();
  const [sessionId, setSessionId] = useState(() => activeSessionStore.getRecords()[0]?.id);
  const session = activeSessionStore.useRecord(sessionId);
  if (!session) return null;

  const closePrompt = () => setSessionId(undefined);

  function resumeWorkout() {
    closePrompt();
    openPlayer();
  }

  return (
    <BottomSheet title="Resume your workout?" onClose={closePrompt}>
      <WorkoutHeading
        eyebrow={formatRelativeDate(session.date, today)}
        title={describeSessionTitle(session)}
        subtitle={describeSessionProgress(session)}
      />
      <Button label="Resume workout" icon={PlayIcon} onPress={resumeWorkout} />
      <Button variant="secondary" label="Discard workout" onPress={() => discardWorkout(session)} />
    </BottomSheet>
  );
}
