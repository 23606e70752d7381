import { useNavigation } from '@react-navigation/native';

import { profileStore } from '@/features/profile/store';
import { showToast } from '@/shared/utils/toast';

import { accountStore } from '../store';
import { getRoutesAfterSignIn } from '../utils/getRoutesAfterSignIn';

export function useFinishSignIn() {
  const navigation = useNavigation();

  /** @param {import('../utils/getRoutesAfterSignIn').SignInPurpose} purpose */
  return function finishSignIn(purpose) {
    const user = accountStore.getValue();
    showToast({ message: `Signed in as ${user.email}` });
    // The user can close the screen while the request is in flight.
    if (!navigation.isFocused()) return;

    const state = navigation.getState();
    const routes = getRoutesAfterSignIn({
      routes: state.routes,
      purpose,
      user,
      profile: profileStore.getValue(),
    });
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  };
}
