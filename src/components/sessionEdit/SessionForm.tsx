import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useState } from 'react';
import { useStore } from 'zustand';

import { IssuesSection, MaterialsSection } from './EntrySections';
import { FormBanner } from './FormBanner';
import { NotesSection } from './NotesSection';
import { PhotosSection } from './PhotosSection';
import { ProjectSection } from './ProjectSection';
import { SaveButton } from './SaveButton';
import { TimeSection } from './TimeSection';
import { useFormLifecycle } from './useFormLifecycle';
import { useSaveForm } from './useSaveForm';
import { getSessionTitle } from '../../domain/projects';
import type { Project, Session } from '../../domain/records';
import { hasSessionFormChanges } from '../../domain/sessionForm';
import { useProjectAccess } from '../../hooks/useProjectAccess';
import { useStores } from '../../hooks/useStores';
import { createSessionFormStore, type SessionFormStore } from '../../store/sessionFormStore';
import { ProjectAccessBanner } from '../projects/ProjectAccessBanner';
import { getSessionDeletionMessage } from '../session/getSessionDeletionMessage';
import { useConfirm, useConfirmDiscard } from '../ui/ConfirmDialog';
import { Header } from '../ui/Header';
import { MenuButton } from '../ui/MenuButton';
import { Screen, ScreenFooter } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';

function SessionFormLifecycle({ form }: { form: SessionFormStore }) {
  const confirmDiscard = useConfirmDiscard();
  const hasChanges = useStore(form.state, ({ initialValues, values }) => hasSessionFormChanges(initialValues, values));
  const isImporting = useStore(useStores().photoImportStore.state, form.photos.isImporting);
  useFormLifecycle(form, hasChanges || isImporting, confirmDiscard);
  return null;
}

/** Edits `session`, which is either in the journal or new. The form reads it once, when it mounts. */
export function SessionForm({ project, session }: { project: Project; session: Session }) {
  const stores = useStores();
  const confirmAction = useConfirm();
  const [form] = useState(() => createSessionFormStore(stores, session));
  const [title] = useState(() => getSessionTitle(stores.journalStore.getJournal(), session));
  const saveForm = useSaveForm(form, form.saveForm);
  // Work that has begun can always be finished: a session in progress, or an edit made before a lapse.
  const isLocked = useProjectAccess(project) === 'readOnly' && session.state === 'saved' && !form.isNewSession;
  const isReadOnly = useStore(form.state, ({ isEdited }) => isLocked && !isEdited);
  const sectionProps = { form, isReadOnly };

  function confirmDeletion() {
    const photoCount = stores.journalStore.getJournal().getPhotos(session.id).length;
    confirmAction({
      title: 'Delete this session?',
      message: getSessionDeletionMessage(photoCount),
      confirmLabel: 'Delete',
      onConfirm() {
        form.closeForm();
        stores.sessionActions.deleteSession(session.id);
        stores.toastStore.showInfo('Session deleted');
      },
    });
  }

  return (
    <Screen
      header={
        <Header title={title} subtitle={project.title}>
          {!form.isNewSession && !isReadOnly && (
            <MenuButton
              label="Session options"
              items={[{ label: 'Delete session', icon: Delete02Icon, isDestructive: true, onPress: confirmDeletion }]}
            />
          )}
        </Header>
      }
      footer={
        !isReadOnly && (
          <ScreenFooter>
            <SaveButton form={form} onPress={saveForm} />
          </ScreenFooter>
        )
      }
    >
      <SessionFormLifecycle form={form} />
      <ScreenScrollView>
        {isReadOnly ? <ProjectAccessBanner access="readOnly" /> : <FormBanner form={form} />}
        <TimeSection {...sectionProps} />
        <PhotosSection {...sectionProps} viewerTitle={title} onAdd={form.photos.addPhotos} />
        <NotesSection {...sectionProps} />
        <MaterialsSection {...sectionProps} />
        <IssuesSection {...sectionProps} />
        {!isReadOnly && <ProjectSection form={form} originalProject={project} />}
      </ScreenScrollView>
    </Screen>
  );
}
