import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import FolderOpenIcon from '@hugeicons/core-free-icons/FolderOpenIcon';
import { useState } from 'react';
import { View } from 'react-native';

import { FeaturedProjectCard } from './FeaturedProjectCard';
import { ProjectRow } from './ProjectRow';
import type { Project } from '../../domain/records';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ScreenList } from '../ui/ScreenList';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ProjectListItem =
  { type: 'featured' | 'row'; key: string; project: Project } | { type: 'archiveToggle'; key: string };

const createProjectItem = (project: Project, type: 'featured' | 'row'): ProjectListItem => ({
  type,
  key: project.id,
  project,
});

interface ArchiveToggleProps {
  projectCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

function ArchiveToggle({ projectCount, isExpanded, onPress }: ArchiveToggleProps) {
  return (
    <Touchable
      aria-expanded={isExpanded}
      className="min-h-11 flex-row items-center gap-2 self-start px-1"
      onPress={onPress}
    >
      <Icon icon={FolderOpenIcon} size={20} color="secondary" />
      <Text variant="label" color="secondary">
        Archived
      </Text>
      <Text variant="meta" color="muted">
        {projectCount}
      </Text>
      <Icon icon={isExpanded ? ArrowUp01Icon : ArrowDown01Icon} size={20} color="secondary" />
    </Touchable>
  );
}

/** `projects` must be sorted most recently used first. */
export function ProjectList({ projects }: { projects: readonly Project[] }) {
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);
  const activeProjects = projects.filter((project) => project.status === 'active');
  const archivedProjects = projects.filter((project) => project.status === 'archived');

  const items = activeProjects.map((project, index) => createProjectItem(project, index === 0 ? 'featured' : 'row'));
  if (archivedProjects.length > 0) items.push({ type: 'archiveToggle', key: 'archiveToggle' });
  if (isArchiveExpanded) items.push(...archivedProjects.map((project) => createProjectItem(project, 'row')));

  function renderContent(item: ProjectListItem) {
    if (item.type === 'archiveToggle') {
      return (
        <ArchiveToggle
          projectCount={archivedProjects.length}
          isExpanded={isArchiveExpanded}
          onPress={() => setIsArchiveExpanded(!isArchiveExpanded)}
        />
      );
    }
    return item.type === 'featured' ? (
      <FeaturedProjectCard project={item.project} />
    ) : (
      <ProjectRow project={item.project} />
    );
  }

  return (
    <ScreenList
      data={items}
      // A project that moves to the top must come into view rather than shift the scroll offset.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <View className="px-4 pb-2 pt-1">{renderContent(item)}</View>}
      ListHeaderComponent={
        activeProjects.length === 0 ? (
          <EmptyState
            illustration="journal"
            title="The bench is clear"
            message="Start something new, or bring back an archived project."
          />
        ) : null
      }
      ListFooterComponent={<View className="h-16" />}
    />
  );
}
