import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { CategoryArtwork } from '../components/illustrations/CategoryArtwork';
import { ProjectFields } from '../components/projects/ProjectFields';
import { useProjectLimit } from '../components/projects/useProjectLimit';
import { Button } from '../components/ui/Button';
import { Header } from '../components/ui/Header';
import { Screen, ScreenFooter } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { useUnsavedChangesGuard } from '../components/ui/useUnsavedChangesGuard';
import { useProjectForm } from '../hooks/useProjectForm';
import { useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function NewProjectScreen({ navigation }: ScreenProps<'NewProject'>) {
  const { services, projectActions } = useStores();
  const { requireActiveSlot } = useProjectLimit();
  // Created once, so that a double tap saves one project.
  const [projectId] = useState(services.createId);
  const [isSaved, setIsSaved] = useState(false);
  const form = useProjectForm(() => ({ title: '', category: '', nextStep: '', coverPhotoId: null }));
  const { title, category } = form.values;

  useUnsavedChangesGuard(form.hasChanges && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.replace('Resume', { projectId });
  }, [isSaved, navigation, projectId]);

  function saveProject() {
    if (form.validateForm())
      requireActiveSlot(() => setIsSaved(projectActions.addProject({ id: projectId, title, category })));
  }

  return (
    <Screen
      header={<Header title="New project" />}
      footer={
        <ScreenFooter>
          <Button label="Create project" className="flex-1" onPress={saveProject} />
        </ScreenFooter>
      }
    >
      <ScreenScrollView>
        <View className="h-36 overflow-hidden rounded-feature">
          <CategoryArtwork category={category} />
        </View>
        <ProjectFields form={form} autoFocus onSubmit={saveProject} />
      </ScreenScrollView>
    </Screen>
  );
}
