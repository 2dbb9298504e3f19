import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { AppState, BackHandler } from 'react-native';

import { createId } from './createId';
import type { HapticType, SharedFile, System } from '../services/System';

const HAPTIC_PLAYERS: Record<HapticType, () => Promise<void>> = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'image/jpeg': 'public.jpeg',
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
};

export const system: System = {
  onAppStateChange(listener) {
    // iOS also reports "inactive", during permission prompts and the app switcher; the app is still visible then.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
  onBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  playHaptic: (type) => void HAPTIC_PLAYERS[type](),
  keepScreenOn() {
    const tag = createId();
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },
  openAppSettings: () => void Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  shareFile: ({ uri, fileName, mimeType }) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: fileName }),
};
