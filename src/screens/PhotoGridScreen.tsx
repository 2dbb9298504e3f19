import { ProjectPhotoGrid } from '../components/photos/ProjectPhotoGrid';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { PlayFilledIcon } from '../components/ui/filledIcons';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { useProjectPhotoViewer } from '../components/viewer/useProjectPhotoViewer';
import type { Project } from '../domain/records';
import { useProjectAccess } from '../hooks/useProjectAccess';
import { useScreenProject } from '../hooks/useScreenRecord';
import { useStartWork } from '../hooks/useStartWork';
import type { ScreenProps } from '../navigation/routes';

function NoPhotos({ project }: { project: Project }) {
  const startWork = useStartWork();
  const isWritable = useProjectAccess(project) === 'writable';
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="photos"
        title="No photos yet"
        message="Take one during a session, and watch the piece come together here."
      >
        {isWritable && <Button label="Start session" icon={PlayFilledIcon} onPress={() => startWork(project.id)} />}
      </EmptyState>
    </ScreenScrollView>
  );
}

export function PhotoGridScreen({ route }: ScreenProps<'PhotoGrid'>) {
  const { projectId } = route.params;
  const project = useScreenProject(projectId);
  const openViewer = useProjectPhotoViewer();

  return (
    <Screen header={<Header title="Photos" subtitle={project?.title} />}>
      <ProjectPhotoGrid
        projectId={projectId}
        backgroundClass="bg-background"
        emptyState={project && <NoPhotos project={project} />}
        onPressPhoto={(photo) => openViewer({ projectId, photoId: photo.id })}
      />
    </Screen>
  );
}
