import { memo, useDeferredValue, useMemo } from 'react';

import { ProjectAccessBanner } from '../components/projects/ProjectAccessBanner';
import { LastSessionSection } from '../components/resume/LastSessionSection';
import { NextStepList } from '../components/resume/NextStepList';
import { NoSessionsPrompt } from '../components/resume/NoSessionsPrompt';
import { OpenIssueList } from '../components/resume/OpenIssueList';
import { ProjectHeading } from '../components/resume/ProjectHeading';
import { RecentMaterialList } from '../components/resume/RecentMaterialList';
import { RemoteDraftList } from '../components/resume/RemoteDraftList';
import { ResumeFooter } from '../components/resume/ResumeFooter';
import { ResumeLayout } from '../components/resume/ResumeLayout';
import { Screen } from '../components/ui/Screen';
import type { Journal } from '../domain/journal';
import type { Project } from '../domain/records';
import { buildResume } from '../domain/resume';
import { useScreenJournal } from '../hooks/useJournal';
import { useProjectAccess } from '../hooks/useProjectAccess';
import { useScreenProject } from '../hooks/useScreenRecord';
import type { ScreenProps } from '../navigation/routes';

const ResumeContent = memo(function ResumeContent({ journal, project }: { journal: Journal; project: Project }) {
  const access = useProjectAccess(project);
  const resume = useMemo(() => buildResume(journal, project), [journal, project]);
  const hasSessions = resume.sessionCount > 0;
  const isReadOnly = access === 'readOnly';

  return (
    <Screen isEdgeToEdge footer={<ResumeFooter projectId={project.id} access={access} />}>
      <ResumeLayout project={project} headerPhotos={resume.headerPhotos}>
        <ProjectHeading project={project} resume={resume} />
        <ProjectAccessBanner access={access} />
        <RemoteDraftList projectId={project.id} />
        <NextStepList
          projectId={project.id}
          openSteps={resume.openSteps}
          hasSessions={hasSessions}
          isReadOnly={isReadOnly}
        />
        {hasSessions ? (
          <LastSessionSection resume={resume} />
        ) : (
          <NoSessionsPrompt projectId={project.id} isWritable={access === 'writable'} />
        )}
        <RecentMaterialList materials={resume.recentMaterials} />
        <OpenIssueList openIssues={resume.openIssues} isReadOnly={isReadOnly} />
      </ResumeLayout>
    </Screen>
  );
});

export function ResumeScreen({ route }: ScreenProps<'Resume'>) {
  const project = useScreenProject(route.params.projectId);
  const journal = useDeferredValue(useScreenJournal());
  return project && <ResumeContent key={project.id} journal={journal} project={project} />;
}
