import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../constants/layout';
import {
  CurrentOverlayContext,
  OverlayControlsContext,
  type OverlayControls,
  type OverlayStatus,
} from '../../context/OverlayContext';
import { useStores } from '../../hooks/useStores';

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
  onStatusChange: (id: number, status: OverlayStatus) => void;
}

const findTopmostEntry = (entries: OverlayEntry[]) => entries.findLast((entry) => !entry.isClosing);

function OverlayLayer({ entry, isTopmost, onClose, onClosed, onStatusChange }: OverlayLayerProps) {
  const { id, content, isClosing } = entry;
  const progress = useSharedValue(0);
  const hasClosed = useRef(false);
  const overlay = useMemo(() => {
    function closeWithAction(action?: () => void) {
      if (hasClosed.current) return;
      hasClosed.current = true;
      onClose(id);
      action?.();
    }
    const setStatus = (status: OverlayStatus) => onStatusChange(id, status);
    return { progress, closeOverlay: () => closeWithAction(), closeWithAction, setStatus };
  }, [progress, onClose, onStatusChange, id]);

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
  const { toastStore } = useStores();
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const lastId = useRef(0);
  const statusById = useRef(new Map<number, OverlayStatus>());
  const topmostEntry = findTopmostEntry(entries);

  const setEntryStatus = useCallback(
    (id: number, status: OverlayStatus) => void statusById.current.set(id, status),
    [],
  );
  const closeEntries = useCallback((shouldClose: (id: number) => boolean) => {
    Keyboard.dismiss();
    for (const id of statusById.current.keys()) if (shouldClose(id)) statusById.current.delete(id);
    setEntries((current) => current.map((entry) => (shouldClose(entry.id) ? { ...entry, isClosing: true } : entry)));
  }, []);
  const closeEntry = useCallback((closedId: number) => closeEntries((id) => id === closedId), [closeEntries]);
  const removeEntry = useCallback((id: number) => {
    statusById.current.delete(id);
    setEntries((current) => current.filter((entry) => entry.id !== id));
  }, []);

  const controls = useMemo<OverlayControls>(
    () => ({
      openOverlay(content, options) {
        Keyboard.dismiss();
        if (!options?.keepsUndo) toastStore.dismissUndo();
        const newEntry = { id: ++lastId.current, content, isClosing: false };
        // A double tap would open the same component twice.
        setEntries((current) =>
          findTopmostEntry(current)?.content.type === content.type ? current : [...current, newEntry],
        );
      },
      closeAllOverlays: () => closeEntries(() => true),
      closeOverlaysExceptPrompts: () => closeEntries((id) => statusById.current.get(id) !== 'prompt'),
      hasUnsavedOverlay: () => [...statusById.current.values()].includes('unsaved'),
    }),
    [closeEntries, toastStore],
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
          onClose={closeEntry}
          onClosed={removeEntry}
          onStatusChange={setEntryStatus}
        />
      ))}
    </OverlayControlsContext>
  );
}
