import { useEffect, useState } from 'react';

import { CoverField } from '../components/projects/CoverField';
import { ProjectFields } from '../components/projects/ProjectFields';
import { Button } from '../components/ui/Button';
import { Header } from '../components/ui/Header';
import { Screen, ScreenFooter } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { TextField } from '../components/ui/TextField';
import { useUnsavedChangesGuard } from '../components/ui/useUnsavedChangesGuard';
import { MAX_LENGTH } from '../domain/limits';
import type { Project } from '../domain/records';
import { useGoBack } from '../hooks/useGoBack';
import { useProjectAccess } from '../hooks/useProjectAccess';
import { useProjectForm } from '../hooks/useProjectForm';
import { useScreenProject } from '../hooks/useScreenRecord';
import { useShownStep } from '../hooks/useShownStep';
import { useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

function EditProjectContent({ project }: { project: Project }) {
  const { projectActions } = useStores();
  const goBack = useGoBack();
  const [editedStep] = useState(useShownStep(project.id));
  const [isReadOnly] = useState(useProjectAccess(project) === 'readOnly');
  const [isSaved, setIsSaved] = useState(false);
  const form = useProjectForm(() => ({
    title: project.title,
    category: project.category ?? '',
    nextStep: editedStep?.text ?? '',
    coverPhotoId: project.coverPhotoId,
  }));

  useUnsavedChangesGuard(form.hasChanges && !isSaved);
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);

  function saveProject() {
    if (!form.validateForm()) return;
    const { nextStep, ...changedFields } = form.changedValues;
    if (Object.keys(changedFields).length > 0) projectActions.updateProject(project.id, changedFields);
    if (nextStep !== undefined) projectActions.setStepText(project.id, editedStep, nextStep);
    setIsSaved(true);
  }

  return (
    <Screen
      header={<Header title="Edit project" />}
      footer={
        <ScreenFooter>
          <Button label="Save" className="flex-1" onPress={saveProject} />
        </ScreenFooter>
      }
    >
      <ScreenScrollView>
        <CoverField
          project={{ ...project, ...form.values }}
          onChangeCover={(coverPhotoId) => form.updateInput({ coverPhotoId })}
        />
        <ProjectFields form={form} onSubmit={saveProject} />
        {!isReadOnly && (
          <TextField
            label="Next step"
            placeholder="A line for when you come back"
            value={form.input.nextStep}
            error={form.errors.nextStep}
            characterLimit={MAX_LENGTH.nextStep}
            returnKeyType="done"
            onSubmitLine={saveProject}
            onChangeText={(nextStep) => form.updateInput({ nextStep })}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function EditProjectScreen({ route }: ScreenProps<'EditProject'>) {
  const project = useScreenProject(route.params.projectId);
  return project && <EditProjectContent project={project} />;
}
