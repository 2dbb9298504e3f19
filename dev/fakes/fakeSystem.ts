import type { HapticType, SharedFile, System } from '../../src/services/System';

type AppState = 'foreground' | 'background';

/** Adds `item` to `items`, and returns a function that removes it. */
function registerItem<Item>(items: Set<Item>, item: Item) {
  items.add(item);
  return () => void items.delete(item);
}

/** Records what the app asks of the system, and lets the caller raise system events. */
export function createFakeSystem() {
  const appStateListeners = new Set<(state: AppState) => void>();
  const backListeners = new Set<() => void>();
  const wakeLocks = new Set<symbol>();
  const playedHaptics: HapticType[] = [];
  const openedUrls: string[] = [];
  const sharedFiles: SharedFile[] = [];

  const system: System = {
    onAppStateChange: (listener) => registerItem(appStateListeners, listener),
    onBackPress: (listener) => registerItem(backListeners, listener),
    playHaptic: (type) => void playedHaptics.push(type),
    keepScreenOn: () => registerItem(wakeLocks, Symbol()),
    openAppSettings: () => void openedUrls.push('app-settings:'),
    openUrl: async (url) => void openedUrls.push(url),
    shareFile: async (file) => void sharedFiles.push(file),
  };

  return {
    ...system,
    playedHaptics,
    openedUrls,
    sharedFiles,
    isScreenKeptOn: () => wakeLocks.size > 0,
    setAppState: (state: AppState) => appStateListeners.forEach((listener) => listener(state)),
    pressBack: () => [...backListeners].at(-1)?.(),
  };
}
