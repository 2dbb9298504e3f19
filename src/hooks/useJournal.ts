import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from './useStores';
import type { Journal } from '../domain/journal';

/** Returns the journal and renders again after every change to it. */
export function useJournal(): Journal {
  return useStore(useStores().journalStore.state, (state) => state.journal);
}

/** Like `useJournal`, but a screen that is covered by another ignores changes until it is focused again. */
export function useScreenJournal(): Journal {
  const { journalStore } = useStores();
  const [journal, setJournal] = useState(journalStore.getJournal);
  useFocusEffect(
    useCallback(() => {
      setJournal(journalStore.getJournal());
      return journalStore.state.subscribe((state) => setJournal(state.journal));
    }, [journalStore]),
  );
  return journal;
}

/** Renders again only when the selected value changes. `selectValue` must return a record, a journal list or a primitive. */
export function useJournalValue<Value>(selectValue: (journal: Journal) => Value): Value {
  return useStore(useStores().journalStore.state, (state) => selectValue(state.journal));
}
