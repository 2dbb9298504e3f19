import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';

import { EntryRow } from './EntryRow';
import { IssueSheet } from './IssueSheet';
import { toggleIssueStatus } from '../../domain/issues';
import type { Issue } from '../../domain/records';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useServices } from '../../hooks/useStores';
import type { Undo } from '../../store/journalStore';

interface IssueRowProps {
  issue: Issue;
  isReadOnly?: boolean;
  onSave: (issue: Issue) => void;
  onRemove: (issue: Issue) => Undo;
}

export function IssueRow({ issue, isReadOnly, onSave, onRemove }: IssueRowProps) {
  const { openOverlay } = useOverlayControls();
  const { getCurrentTime } = useServices();
  const isOpen = issue.status === 'open';
  const toggleStatus = () => onSave(toggleIssueStatus(issue, getCurrentTime()));

  return (
    <EntryRow
      typeName="Issue"
      icon={isOpen ? Alert02Icon : Tick02Icon}
      tone={isOpen ? 'issue' : 'success'}
      title={issue.text}
      subtitle={isOpen ? undefined : 'Resolved'}
      isReadOnly={isReadOnly}
      extraMenuItems={[
        { label: isOpen ? 'Resolve' : 'Reopen', icon: isOpen ? Tick02Icon : Alert02Icon, onPress: toggleStatus },
      ]}
      onEdit={() =>
        openOverlay(<IssueSheet mode="edit" initialText={issue.text} onSubmit={(text) => onSave({ ...issue, text })} />)
      }
      onRemove={() => onRemove(issue)}
    />
  );
}
