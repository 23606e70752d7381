import FlagIcon from 'lucide-react-native/icons/flag';

import { EmptyState } from '@/shared/components';

import { useSessionActions } from '../../hooks/useSessionActions';

/** Follows the last step for as long as the session is unsaved: no set was completed, or the write failed. */
export function EndStep({ state, onFinish }) {
  const { discardWorkout } = useSessionActions();

  if (state.completedSets.length === 0) {
    return (
      <EmptyState
        icon={FlagIcon}
        title="Not today? That’s fine"
        message="Every exercise was skipped. Discard this workout, or tap Finish to log your minutes anyway."
        action={{ label: 'Discard workout', onPress: () => discardWorkout(state) }}
      />
    );
  }
  return (
    <EmptyState
      icon={FlagIcon}
      title="That was the last one"
      message="Save this workout to add it to your movement."
      action={{ label: 'Save workout', onPress: onFinish }}
    />
  );
}
