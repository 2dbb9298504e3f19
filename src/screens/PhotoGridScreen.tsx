import { ProjectPhotoGrid } from '../components/photos/ProjectPhotoGrid';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { useProjectPhotoViewer } from '../components/viewer/useProjectPhotoViewer';
import { useScreenProject } from '../hooks/useScreenRecord';
import type { ScreenProps } from '../navigation/routes';

export function PhotoGridScreen({ route }: ScreenProps<'PhotoGrid'>) {
  const { projectId } = route.params;
  const project = useScreenProject(projectId);
  const openViewer = useProjectPhotoViewer();

  return (
    <Screen header={<Header title="Photos" subtitle={project?.title} />}>
      <ProjectPhotoGrid
        projectId={projectId}
        backgroundClass="bg-background"
        emptyState={
          <ScreenScrollView>
            <EmptyState
              illustration="photos"
              title="No photos yet"
              message="Take one during a session, and watch the piece come together here."
            />
          </ScreenScrollView>
        }
        onPressPhoto={(photo) => openViewer({ projectId, photoId: photo.id })}
      />
    </Screen>
  );
}
