import { useEffect } from 'react';

import { Completion } from '../components/player/Completion';
import { Player } from '../components/player/Player';
import { activeSessionStore, sessionStore } from '../store';
import { isSessionCompleted } from '../utils/sessions';

/** Follows the stored status of the session: it plays while active, summarizes once completed, and otherwise closes. */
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
