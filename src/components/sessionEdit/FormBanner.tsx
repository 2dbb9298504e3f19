import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import { useStore } from 'zustand';

import { useJournalValue } from '../../hooks/useJournal';
import type { SessionFormStore } from '../../store/sessionFormStore';
import { Banner } from '../ui/Banner';

/** Says that sync deleted the form's project or session, or else that the form was restored after a kill. */
export function FormBanner({ form }: { form: SessionFormStore }) {
  const sessionId = useStore(form.state, ({ values }) => values.session.id);
  const projectId = useStore(form.state, ({ values }) => values.session.projectId);
  // "Delete session" closes the form first, and is not a deletion by sync.
  const isOpen = useStore(form.state, ({ status }) => status !== 'closed');
  const isProjectDeleted = useJournalValue((journal) => journal.getProject(projectId) === undefined);
  const isSessionDeleted = useJournalValue(
    (journal) => !form.isNewSession && journal.getSession(sessionId) === undefined,
  );

  if (isOpen && (isProjectDeleted || isSessionDeleted)) {
    return (
      <Banner
        icon={SmartPhone01Icon}
        tone="issue"
        title="Deleted on another device"
        message={
          isProjectDeleted
            ? 'Save brings the project back, with only this session.'
            : 'Save brings this session back as you see it here.'
        }
      />
    );
  }
  if (!form.isRestored) return null;
  return (
    <Banner
      icon={PencilEdit02Icon}
      tone="accent"
      title="Back where you left off"
      message="Benchnote closed before you saved. What you added is below."
    />
  );
}
