import { useEffect } from 'react';

import { Completion } from '../components/player/Completion';
import { Player } from '../components/player/Player';
import { activeSessionStore, sessionStore } from '../store';
import { isSessionCompleted } from '../utils/sessions';

/** Plays the session while it is active, summarizes it once completed, and closes if it is discarded. */
export function PlayerScreen({ navigation, route }) {
  const activeSession = activeSessionStore.useRecord(route.params.sessionId);
  const endedSession = sessionStore.useRecord(route.params.sessionId);
  const isDiscarded = !activeSession && !(endedSession && isSessionCompleted(endedSession));

  useEffect(() => {
    if (isDiscarded) navigation.goBack();
  }, [isDiscarded, navigation]);

  if (isDiscarded) return null;
  return activeSession ? (
    <Player key={activeSession.id} storedSession={activeSession} />
  ) : (
    <Completion session={endedSession} />
  );
}
