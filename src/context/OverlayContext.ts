import { createContext, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

/** Closing an `unsaved` overlay discards input. A `prompt` has a caller that waits for the user's answer. */
export type OverlayStatus = 'default' | 'unsaved' | 'prompt';

export interface OverlayControls {
  /**
   * Shows `content` above all screens. Its props are fixed at this call; live data must come from a store.
   * A pending Undo is withdrawn, unless `keepsUndo` is set.
   */
  openOverlay(content: ReactElement, options?: { keepsUndo: boolean }): void;
  closeAllOverlays(): void;
  /** Does not ask before discarding input: check `hasUnsavedOverlay` first. */
  closeOverlaysExceptPrompts(): void;
  hasUnsavedOverlay(): boolean;
}

export interface CurrentOverlay {
  /** Animates from 0 to 1 on opening, and back on closing. */
  progress: SharedValue<number>;
  closeOverlay(): void;
  /** Closes the overlay and runs `action`, unless it is already closing: a double tap submits once. */
  closeWithAction(action: () => void): void;
  setStatus(status: OverlayStatus): void;
}

export const OverlayControlsContext = createContext<OverlayControls | null>(null);
export const CurrentOverlayContext = createContext<CurrentOverlay | null>(null);
