import { useStore } from 'zustand';

import { useStores } from './useStores';
import type { Journal } from '../domain/journal';

/** Returns the journal and renders again after every change to it. */
export function useJournal(): Journal {
  return useStore(useStores().journalStore.state, (state) => state.journal);
}

/** Renders again only when the selected value changes. `selectValue` must return a record, a journal list or a primitive. */
export function useJournalValue<Value>(selectValue: (journal: Journal) => Value): Value {
  return useStore(useStores().journalStore.state, (state) => selectValue(state.journal));
}
