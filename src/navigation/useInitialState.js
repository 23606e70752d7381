import { useEffect } from 'react';

import { SETUP_STEPS } from '@/features/onboarding/constants/steps';
import { setupDraftStore } from '@/features/onboarding/store';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { getTimestampDate } from '@/shared/utils/dates';

const SETUP_COMPLETE_STATE = { routes: [{ name: 'Tabs' }, { name: 'SetupComplete' }] };

function isProfileFromDraft(profile, draft) {
  return draft.stepIndex === SETUP_STEPS.length - 1 && draft.date === getTimestampDate(profile.createdAt);
}

/**
 * Starts on setup's closing screen until that screen has removed the setup draft. A draft that was
 * abandoned for a restored backup is removed here.
 */
export function useInitialState() {
  const profile = useProfile();
  // Not subscribed to, because the draft changes at every keystroke of setup.
  const draft = profile && setupDraftStore.getValue();
  const isDraftAbandoned = draft !== null && !isProfileFromDraft(profile, draft);

  useEffect(() => {
    if (isDraftAbandoned) setupDraftStore.removeValue().catch(console.error);
  }, [isDraftAbandoned]);

  return draft && !isDraftAbandoned ? SETUP_COMPLETE_STATE : undefined;
}
