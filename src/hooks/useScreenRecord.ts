import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useGoBack } from './useGoBack';
import { useJournalValue } from './useJournal';
import { useLastDefined } from './useLastDefined';
import type { Project } from '../domain/records';

/**
 * Leaves the screen when `record`, which the screen is about, no longer exists.
 * Returns the last existing value, so that the screen stays drawn during its exit transition.
 */
export function useScreenRecord<Value>(record: Value | undefined): Value | undefined {
  const goBack = useGoBack();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (record === undefined && isFocused) goBack();
  }, [record, isFocused, goBack]);

  return useLastDefined(record);
}

export function useScreenProject(projectId: string): Project | undefined {
  return useScreenRecord(useJournalValue((journal) => journal.getProject(projectId)));
}
