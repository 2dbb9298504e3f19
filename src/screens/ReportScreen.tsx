import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { OptionsStep } from '../components/report/OptionsStep';
import { PrintingStep } from '../components/report/PrintingStep';
import { ReadyStep } from '../components/report/ReadyStep';
import { FailureNotice, LockedNotice, NoSessionsNotice } from '../components/report/ReportNotices';
import { useReport } from '../components/report/useReport';
import { getSavedSessions } from '../domain/projects';
import type { Project } from '../domain/records';
import { useIsPro } from '../hooks/useIsPro';
import { useJournal } from '../hooks/useJournal';
import { useScreenProject } from '../hooks/useScreenRecord';
import { useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import { createReportStore } from '../store/reportStore';

function ReportContent({ project }: { project: Project }) {
  const stores = useStores();
  const journal = useJournal();
  const isPro = useIsPro();
  const [store] = useState(() => createReportStore(stores));
  const step = useStore(store.state, (state) => state.step);
  const report = useReport(project, store);
  const sessions = useMemo(() => getSavedSessions(journal, project.id), [journal, project.id]);

  // Leaving the screen cancels the job.
  useEffect(() => store.returnToOptions, [store]);

  // A report that was started on the paid tier can be finished and shared after a lapse.
  if (step.name === 'printing') return <PrintingStep report={report} store={store} progress={step.progress} />;
  if (step.name === 'ready') return <ReadyStep report={report} store={store} output={step.output} />;
  if (!isPro) return <LockedNotice report={report} />;
  if (sessions.length === 0) return <NoSessionsNotice report={report} />;
  if (step.name === 'failed') return <FailureNotice report={report} store={store} isDiskFull={step.isDiskFull} />;
  return <OptionsStep report={report} store={store} sessions={sessions} />;
}

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const project = useScreenProject(route.params.projectId);
  return project && <ReportContent project={project} />;
}
