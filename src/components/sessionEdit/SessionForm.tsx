import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { IssuesSection, MaterialsSection } from './EntrySections';
import { NotesSection } from './NotesSection';
import { PhotosSection } from './PhotosSection';
import { ProjectSection } from './ProjectSection';
import { TimeSection } from './TimeSection';
import { getSessionTitle } from '../../domain/projects';
import type { Project, Session } from '../../domain/records';
import { useGoBack } from '../../hooks/useGoBack';
import { useProjectAccess } from '../../hooks/useProjectAccess';
import { useStores } from '../../hooks/useStores';
import { createSessionFormStore } from '../../store/sessionFormStore';
import { ProjectAccessBanner } from '../projects/ProjectAccessBanner';
import { getSessionDeletionMessage } from '../session/getSessionDeletionMessage';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/ConfirmDialog';
import { Header } from '../ui/Header';
import { MenuButton } from '../ui/MenuButton';
import { Screen, ScreenFooter } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { useUnsavedChangesGuard } from '../ui/useUnsavedChangesGuard';

/** Edits `session`, which is either in the journal or new. The form reads it once, when it mounts. */
export function SessionForm({ project, session }: { project: Project; session: Session }) {
  const stores = useStores();
  const goBack = useGoBack();
  const confirmAction = useConfirm();
  const [form] = useState(() => createSessionFormStore(stores, session));
  const [title] = useState(() => getSessionTitle(stores.journalStore.getJournal(), session));
  const status = useStore(form.state, (state) => state.status);
  // A session in progress can always be finished, so a draft is editable in any project.
  const isReadOnly = useProjectAccess(project) === 'readOnly' && session.state === 'saved' && !form.isNewSession;
  const sectionProps = { form, isReadOnly };

  useUnsavedChangesGuard(useStore(form.state, form.hasUnsavedChanges));
  useEffect(() => () => void form.releaseForm(), [form]);
  useEffect(() => {
    if (status === 'closed') goBack();
  }, [status, goBack]);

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
            <Button label="Save" isBusy={status === 'saving'} className="flex-1" onPress={form.saveForm} />
          </ScreenFooter>
        )
      }
    >
      <ScreenScrollView>
        {isReadOnly && <ProjectAccessBanner access="readOnly" />}
        <TimeSection {...sectionProps} />
        <PhotosSection {...sectionProps} title={title} />
        <NotesSection {...sectionProps} />
        <MaterialsSection {...sectionProps} />
        <IssuesSection {...sectionProps} />
        {!isReadOnly && <ProjectSection form={form} originalProject={project} />}
      </ScreenScrollView>
    </Screen>
  );
}
