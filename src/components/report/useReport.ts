import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Project } from '../../domain/records';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useJournal } from '../../hooks/useJournal';
import { usePhotoUriLookup } from '../../hooks/usePhotoUri';
import { useServices } from '../../hooks/useStores';
import { getPaperSize } from '../../lib/report/pageMetrics';
import { buildReport, type Report } from '../../lib/report/report';
import type { ReportStore } from '../../store/reportStore';

/** Returns the report that the options in `store` describe. */
export function useReport(project: Project, store: ReportStore): Report {
  const journal = useJournal();
  const dateFormatter = useDateFormatter();
  const getPhotoUri = usePhotoUriLookup();
  const paper = getPaperSize(useServices().locale.regionCode);
  const photoSize = useStore(store.state, (state) => state.photoSize);
  const excludedSessionIds = useStore(store.state, (state) => state.excludedSessionIds);

  return useMemo(
    () => buildReport(journal, project, { excludedSessionIds, photoSize, paper, dateFormatter, getPhotoUri }),
    [journal, project, excludedSessionIds, photoSize, paper, dateFormatter, getPhotoUri],
  );
}
