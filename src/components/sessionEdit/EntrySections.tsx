import { useStore } from 'zustand';

import type { SectionProps } from './sectionProps';
import { useOverlayControls } from '../../hooks/useOverlay';
import { EntrySection } from '../session/EntrySection';
import { IssueRow } from '../session/IssueRow';
import { IssueSheet } from '../session/IssueSheet';
import { MaterialRow } from '../session/MaterialRow';
import { MaterialSheet } from '../session/MaterialSheet';

export function MaterialsSection({ form, isReadOnly }: SectionProps) {
  const { openOverlay } = useOverlayControls();
  const materialUses = useStore(form.state, ({ values }) => values.materialUses);
  const projectId = useStore(form.state, ({ values }) => values.session.projectId);

  function addMaterial() {
    openOverlay(
      <MaterialSheet
        mode="add"
        projectId={projectId}
        addedNames={materialUses.map((use) => use.materialName)}
        onSubmit={form.addMaterial}
      />,
    );
  }

  return (
    <EntrySection
      title="Materials"
      addLabel="Add material"
      emptyText="No materials"
      isReadOnly={isReadOnly}
      onAdd={addMaterial}
    >
      {materialUses.map((materialUse) => (
        <MaterialRow
          key={materialUse.id}
          projectId={projectId}
          materialUse={materialUse}
          isReadOnly={isReadOnly}
          onSave={(item) => form.putItem('materialUses', item)}
          onRemove={(item) => form.removeItem('materialUses', item)}
        />
      ))}
    </EntrySection>
  );
}

export function IssuesSection({ form, isReadOnly }: SectionProps) {
  const { openOverlay } = useOverlayControls();
  const issues = useStore(form.state, ({ values }) => values.issues);
  const addIssue = () => openOverlay(<IssueSheet mode="add" onSubmit={form.addIssue} />);

  return (
    <EntrySection title="Issues" addLabel="Add issue" emptyText="No issues" isReadOnly={isReadOnly} onAdd={addIssue}>
      {issues.map((issue) => (
        <IssueRow
          key={issue.id}
          issue={issue}
          isReadOnly={isReadOnly}
          onSave={(item) => form.putItem('issues', item)}
          onRemove={(item) => form.removeItem('issues', item)}
        />
      ))}
    </EntrySection>
  );
}
