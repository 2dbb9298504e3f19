import { Platform } from 'react-native';

import { openBrowserLink } from './browserWidgetServices';
import { useServices } from '../../src/hooks/useStores';

/** Returns a function that opens a `benchnote://` URL from outside the app, as a widget or a shortcut does. */
export function useOpenLink(): (url: string) => void {
  const { system } = useServices();
  return Platform.OS === 'web' ? openBrowserLink : system.openUrl;
}
