import { createStore } from 'zustand/vanilla';

import type { Undo } from './journalStore';
import { SECOND_MS } from '../domain/time';

export const TOAST_DURATION_MS = 6 * SECOND_MS;

export interface Toast {
  id: number;
  tone: 'success' | 'danger' | 'accent';
  message: string;
  undo?: Undo;
}

/** Holds the one visible toast. A new toast replaces it. */
export function createToastStore() {
  const state = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let lastToastId = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function dismissToast(): void {
    clearTimeout(timeoutId);
    state.setState({ toast: null });
  }

  function showToast(toast: Omit<Toast, 'id'>): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(dismissToast, TOAST_DURATION_MS);
    state.setState({ toast: { ...toast, id: ++lastToastId } });
  }

  /** Call it when the user starts another task, whose changes a later Undo could overwrite or orphan. */
  function dismissUndo(): void {
    if (state.getState().toast?.undo) dismissToast();
  }

  function runUndo(): void {
    const undo = state.getState().toast?.undo;
    dismissToast();
    undo?.();
  }

  return {
    state,
    showSuccess: (message: string, undo?: Undo) => showToast({ tone: 'success', message, undo }),
    showInfo: (message: string, undo?: Undo) => showToast({ tone: 'accent', message, undo }),
    showError: (message: string) => showToast({ tone: 'danger', message }),
    dismissToast,
    dismissUndo,
    runUndo,
  };
}
