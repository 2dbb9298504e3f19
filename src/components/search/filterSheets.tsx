import { useState } from 'react';
import { useStore } from 'zustand';

import { OptionSheet } from './OptionSheet';
import type { SearchProps } from './searchProps';
import { getKnownMaterials, getMaterialKey } from '../../domain/materials';
import { useProjects } from '../../hooks/useProjects';
import { useStores } from '../../hooks/useStores';
import { ProjectCover } from '../projects/ProjectCover';

export const SORT_ORDER_LABELS = { newest: 'Newest', oldest: 'Oldest', longest: 'Longest session' };
export const ISSUE_STATUS_LABELS = { open: 'Open issues', resolved: 'Resolved issues' };

export function SortOrderSheet({ search }: SearchProps) {
  const selectedOrder = useStore(search.state, ({ filters }) => filters.sortOrder);
  return (
    <OptionSheet
      title="Sort by"
      options={[
        { value: 'newest', label: SORT_ORDER_LABELS.newest },
        { value: 'oldest', label: SORT_ORDER_LABELS.oldest },
        { value: 'longest', label: SORT_ORDER_LABELS.longest },
      ]}
      selectedValue={selectedOrder}
      onSelect={({ value }) => search.updateFilters({ sortOrder: value })}
    />
  );
}

export function IssueStatusSheet({ search }: SearchProps) {
  const selectedStatus = useStore(search.state, ({ filters }) => filters.issueStatus);
  return (
    <OptionSheet
      title="Filter by issue status"
      options={[
        { value: null, label: 'With or without issues' },
        { value: 'open', label: ISSUE_STATUS_LABELS.open },
        { value: 'resolved', label: ISSUE_STATUS_LABELS.resolved },
      ]}
      selectedValue={selectedStatus}
      onSelect={({ value }) => search.updateFilters({ issueStatus: value })}
    />
  );
}

export function ProjectFilterSheet({ search }: SearchProps) {
  const selectedId = useStore(search.state, ({ filters }) => filters.projectId);
  const projectOptions = useProjects().map((project) => ({
    value: project.id,
    label: project.title,
    subtitle: project.status === 'archived' ? 'Archived' : project.category,
    leading: <ProjectCover project={project} />,
  }));

  return (
    <OptionSheet
      title="Filter by project"
      description={projectOptions.length === 0 ? 'Your projects will be listed here.' : undefined}
      options={[{ value: null, label: 'All projects' }, ...projectOptions]}
      selectedValue={selectedId}
      onSelect={({ value }) => search.updateFilters({ projectId: value })}
    />
  );
}

export function MaterialFilterSheet({ search }: SearchProps) {
  const { journalStore } = useStores();
  const { material, projectId } = useStore(search.state, (state) => state.filters);
  // Read once, since it scans the whole journal.
  const [materialOptions] = useState(() =>
    getKnownMaterials(journalStore.getJournal(), projectId).map(({ materialName }) => ({
      value: getMaterialKey(materialName),
      label: materialName,
    })),
  );

  return (
    <OptionSheet
      title="Filter by material"
      description={materialOptions.length === 0 ? 'Materials you add to a session will be listed here.' : undefined}
      options={[{ value: null, label: 'Any material' }, ...materialOptions]}
      selectedValue={material?.key ?? null}
      onSelect={({ value, label }) =>
        search.updateFilters({ material: value === null ? null : { key: value, name: label } })
      }
    />
  );
}
