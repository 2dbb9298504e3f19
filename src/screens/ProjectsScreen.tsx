import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useNavigation } from '@react-navigation/native';

import { ProjectList } from '../components/projects/ProjectList';
import { useProjectLimit } from '../components/projects/useProjectLimit';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { LargeHeader } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { PRIMARY_SHADOW } from '../constants/colors';
import { useProjects } from '../hooks/useProjects';

export function ProjectsScreen() {
  const navigation = useNavigation();
  const projects = useProjects();
  const { requireActiveSlot } = useProjectLimit();
  const openNewProject = () => requireActiveSlot(() => navigation.navigate('NewProject'));

  if (projects.length === 0) {
    return (
      <Screen isTab header={<LargeHeader title="Projects" />}>
        <ScreenScrollView>
          <EmptyState
            illustration="journal"
            title="Start your first project"
            message="A title is all it takes. Log as you work, and pick up exactly where you left off."
          >
            <Button label="New project" icon={Add01Icon} onPress={openNewProject} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      header={<LargeHeader title="Projects" />}
      floatingAction={
        <IconButton
          icon={Add01Icon}
          label="New project"
          variant="primary"
          size="large"
          style={PRIMARY_SHADOW}
          onPress={openNewProject}
        />
      }
    >
      <ProjectList projects={projects} />
    </Screen>
  );
}
