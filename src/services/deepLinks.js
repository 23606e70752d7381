import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

export const deepLinks = {
  /**
   * Calls `listener(url)` once for each link that opens the app, starting with the latest one that had no
   * subscriber. Returns an unsubscribe function.
   */
  subscribe(listener) {
    function deliverUrl(url) {
      // expo-linking keeps the latest URL, and would hand it to the next subscriber.
      clearInitialURL();
      listener(url);
    }

    const pendingUrl = getLinkingURL();
    if (pendingUrl) deliverUrl(pendingUrl);
    const subscription = addEventListener('url', ({ url }) => deliverUrl(url));
    return () => subscription.remove();
  },
};
