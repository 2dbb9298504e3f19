import { system } from '../../src/platform/system';
import type { System } from '../../src/services/System';

let backListeners: (() => void)[] = [];

function handleKeyDown(event: KeyboardEvent): void {
  if (event.key === 'Escape') backListeners.at(-1)?.();
}

// Captures the event, because a focused text field stops its propagation.
window.addEventListener('keydown', handleKeyDown, { capture: true });

/** Escape stands in for Android's back button, and sharing downloads the file. */
export const browserSystem: System = {
  ...system,
  onBackPress(listener) {
    backListeners.push(listener);
    return () => {
      backListeners = backListeners.filter((candidate) => candidate !== listener);
    };
  },
  playHaptic: () => undefined,
  keepScreenOn: () => () => undefined,
  openAppSettings: () => window.alert('On a phone, this opens Benchnote’s page in Settings.'),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
