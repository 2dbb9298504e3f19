import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useGoBack } from './useGoBack';
import { useJournalValue } from './useJournal';
import type { Project } from '../domain/records';

/**
 * Leaves the screen when `record`, which the screen is about, no longer exists.
 * Returns the last existing value, so that the screen stays drawn during its exit transition.
 */
export function useScreenRecord<Value>(record: Value | undefined): Value | undefined {
  const goBack = useGoBack();
  const isMissing = record === undefined;
  const [lastRecord, setLastRecord] = useState(record);
  if (!isMissing && record !== lastRecord) setLastRecord(record);

  useFocusEffect(
    useCallback(() => {
      if (isMissing) goBack();
    }, [isMissing, goBack]),
  );

  return record ?? lastRecord;
}

export function useScreenProject(projectId: string): Project | undefined {
  return useScreenRecord(useJournalValue((journal) => journal.getProject(projectId)));
}
