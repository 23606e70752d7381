import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { runWithRetry } from '@/shared/utils/writes';

import { useAccount } from '../hooks/useAccount';
import { accountStore } from '../store';
import { parseSignInToken } from '../utils/parseSignInToken';

/** Opens sign-in when the session expires, and opens an emailed link once `isLocked` is false. */
export function AccountEffects({ isLocked }) {
  const { api, deepLinks } = useServices();
  const navigation = useNavigation();
  const email = useAccount()?.email;

  // The iOS keychain survives an uninstall, so a visitor can have an earlier installation's tokens.
  useEffect(() => {
    if (!email) api.logOut().catch(console.error);
  }, [api, email]);

  useEffect(() => {
    if (!email) return undefined;
    return api.subscribeToSessionExpiry(async () => {
      await runWithRetry(accountStore.removeValue);
      navigation.navigate('SignIn', { email, isSessionExpired: true });
    });
  }, [api, email, navigation]);

  useEffect(() => {
    if (isLocked) return undefined;
    return deepLinks.subscribe((url) => {
      const token = parseSignInToken(url);
      // Android delivers the link that launched the app again whenever it recreates the activity.
      const isUsed = token === accountStore.getValue()?.usedLinkToken;
      if (token && !isUsed) navigation.navigate('EmailLink', { token });
    });
  }, [deepLinks, isLocked, navigation]);

  return null;
}
