import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../constants/layout';
import { CurrentOverlayContext, OverlayControlsContext, type OverlayControls } from '../../context/OverlayContext';

interface OverlayEntry {
  id: number;
  content: ReactElement;
  isClosing: boolean;
}

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTopmost: boolean;
  onClose: (id: number) => void;
  onClosed: (id: number) => void;
}

function OverlayLayer({ entry: { id, content, isClosing }, isTopmost, onClose, onClosed }: OverlayLayerProps) {
  const progress = useSharedValue(0);
  const hasClosed = useRef(false);
  const overlay = useMemo(() => {
    function closeWithAction(action?: () => void) {
      if (hasClosed.current) return;
      hasClosed.current = true;
      onClose(id);
      action?.();
    }
    return { progress, closeOverlay: () => closeWithAction(), closeWithAction };
  }, [progress, onClose, id]);

  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) }));
    const timeoutId = isClosing ? setTimeout(() => onClosed(id), ANIMATION_DURATION_MS) : undefined;
    return () => clearTimeout(timeoutId);
  }, [isClosing, progress, onClosed, id]);

  return (
    <View aria-hidden={!isTopmost} collapsable={false} className="absolute inset-0 overflow-hidden">
      <CurrentOverlayContext value={overlay}>{content}</CurrentOverlayContext>
      {/* Absorbs the second press of a double tap. */}
      {isClosing && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}

/**
 * Renders sheets, menus, dialogs and the photo viewer above `children`. They are views rather than native modals, so
 * one can open another, a screen or a system picker at once, which iOS refuses while a modal is being dismissed.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const lastId = useRef(0);
  const topmostEntry = entries.findLast((entry) => !entry.isClosing);

  const closeEntries = useCallback((id?: number) => {
    Keyboard.dismiss();
    setEntries((current) =>
      current.map((entry) => (id === undefined || entry.id === id ? { ...entry, isClosing: true } : entry)),
    );
  }, []);
  const removeEntry = useCallback(
    (id: number) => setEntries((current) => current.filter((entry) => entry.id !== id)),
    [],
  );

  const controls = useMemo<OverlayControls>(
    () => ({
      openOverlay(content) {
        Keyboard.dismiss();
        const newEntry = { id: ++lastId.current, content, isClosing: false };
        // A double tap would open the same component twice.
        const isDuplicate = (entry: OverlayEntry) => !entry.isClosing && entry.content.type === content.type;
        setEntries((current) => (current.slice(-1).some(isDuplicate) ? current : [...current, newEntry]));
      },
      closeAllOverlays: () => closeEntries(),
    }),
    [closeEntries],
  );

  return (
    <OverlayControlsContext value={controls}>
      <View aria-hidden={topmostEntry !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {entries.map((entry) => (
        <OverlayLayer
          key={entry.id}
          entry={entry}
          isTopmost={entry === topmostEntry}
          onClose={closeEntries}
          onClosed={removeEntry}
        />
      ))}
    </OverlayControlsContext>
  );
}
