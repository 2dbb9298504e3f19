import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { EmptyTimeline } from '../components/timeline/EmptyTimeline';
import { TimelineList } from '../components/timeline/TimelineList';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import type { Project } from '../domain/records';
import { buildTimeline } from '../domain/timeline';
import { useScreenJournal } from '../hooks/useJournal';
import { useProjectAccess } from '../hooks/useProjectAccess';
import { useScreenProject } from '../hooks/useScreenRecord';
import type { ScreenProps } from '../navigation/routes';

function TimelineContent({ project }: { project: Project }) {
  const navigation = useNavigation();
  const journal = useScreenJournal();
  const projectId = project.id;
  const isWritable = useProjectAccess(project) === 'writable';
  const timeline = useMemo(() => buildTimeline(journal, projectId), [journal, projectId]);

  return (
    <Screen
      header={
        <Header title="Timeline" subtitle={project.title}>
          <IconButton
            icon={Image01Icon}
            label="All photos"
            onPress={() => navigation.navigate('PhotoGrid', { projectId })}
          />
          {isWritable && (
            <IconButton
              icon={Add01Icon}
              label="Add a past session"
              onPress={() => navigation.navigate('PastSession', { projectId })}
            />
          )}
        </Header>
      }
    >
      {timeline.items.length === 0 ? (
        <EmptyTimeline projectId={projectId} isWritable={isWritable} />
      ) : (
        <TimelineList projectId={projectId} timeline={timeline} />
      )}
    </Screen>
  );
}

export function TimelineScreen({ route }: ScreenProps<'Timeline'>) {
  const project = useScreenProject(route.params.projectId);
  return project && <TimelineContent project={project} />;
}
