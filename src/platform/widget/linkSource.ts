import * as Linking from 'expo-linking';

import type { LinkSource } from '../../services/WidgetServices';

/**
 * Expo stores every URL natively before the "url" event fires, and `getLinkingURL` reads that value. `getInitialURL`
 * would miss the URL of an App Intent, which arrives after launch but before JavaScript listens, and cannot be cleared.
 */
export const linkSource: LinkSource = {
  consumePendingUrl() {
    const url = Linking.getLinkingURL();
    if (url) Linking.clearInitialURL();
    return url;
  },
  onUrlReceived(listener) {
    const subscription = Linking.addEventListener('url', listener);
    return () => subscription.remove();
  },
};
