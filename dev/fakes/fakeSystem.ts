import type { HapticType, SharedFile, System } from '../../src/services/System';

type AppState = 'foreground' | 'background';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Records what the app asks of the system, and lets the caller raise system events. */
export function createFakeSystem() {
  const appStateListeners = new Set<(state: AppState) => void>();
  const backListeners = new Set<() => void>();
  const screenLocks = new Set<symbol>();
  const playedHaptics: HapticType[] = [];
  const openedUrls: string[] = [];
  const sharedFiles: SharedFile[] = [];

  const system: System = {
    onAppStateChange: (listener) => addListener(appStateListeners, listener),
    onBackPress: (listener) => addListener(backListeners, listener),
    playHaptic: (type) => void playedHaptics.push(type),
    keepScreenOn: () => addListener(screenLocks, Symbol()),
    openAppSettings: () => void openedUrls.push('app-settings:'),
    openUrl: async (url) => void openedUrls.push(url),
    shareFile: async (file) => void sharedFiles.push(file),
  };

  return {
    ...system,
    playedHaptics,
    openedUrls,
    sharedFiles,
    isScreenKeptOn: () => screenLocks.size > 0,
    setAppState: (state: AppState) => appStateListeners.forEach((listener) => listener(state)),
    pressBack: () => [...backListeners].at(-1)?.(),
  };
}
