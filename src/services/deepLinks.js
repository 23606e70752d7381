import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

export const deepLinks = {
  /** Calls `listener(url)` once for each link that opens the app, at launch too. Returns an unsubscribe function. */
  subscribe(listener) {
    function deliverUrl(url) {
      // expo-linking keeps the latest URL, and would hand it to the next subscriber.
      clearInitialURL();
      listener(url);
    }

    const launchUrl = getLinkingURL();
    if (launchUrl) deliverUrl(launchUrl);
    const subscription = addEventListener('url', ({ url }) => deliverUrl(url));
    return () => subscription.remove();
  },
};
