import { useWindowDimensions } from 'react-native';

import { ProjectCover } from './ProjectCover';
import { MAX_FREE_ACTIVE_PROJECTS } from '../../domain/limits';
import type { Project } from '../../domain/records';
import { useCurrentOverlay, useOverlayControls } from '../../hooks/useOverlay';
import { useProjects } from '../../hooks/useProjects';
import { useProjectSummary } from '../../hooks/useProjectSummary';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useStores } from '../../hooks/useStores';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const MAX_FONT_SCALE_WITH_COVER = 1.3;

interface LimitRequest {
  /** True once the user has archived enough projects for what they began. */
  isAllowed: () => boolean;
  /** Continues what the user began, after archiving or upgrading. */
  onAllowed?: () => void;
  /** A project that is not offered for archiving. */
  keptProjectId?: string;
}

function ArchiveCandidateRow({ project, onArchive }: { project: Project; onArchive: () => void }) {
  const { lastSessionText } = useProjectSummary(project);
  const { fontScale } = useWindowDimensions();
  return (
    <ListRow
      title={project.title}
      subtitle={lastSessionText}
      leading={fontScale <= MAX_FONT_SCALE_WITH_COVER && <ProjectCover project={project} />}
      action={
        <Button
          label="Archive"
          aria-label={`Archive ${project.title}`}
          variant="raised"
          isCompact
          className="mr-2"
          onPress={onArchive}
        />
      }
    />
  );
}

function LimitSheet({ isAllowed, onAllowed, keptProjectId }: LimitRequest) {
  const { projectActions } = useStores();
  const { closeOverlay } = useCurrentOverlay();
  const requirePro = useUpgradeGate();
  const activeProjects = useProjects('active');
  const isOverLimit = activeProjects.length > MAX_FREE_ACTIVE_PROJECTS;

  const archiveProject = useSingleTap((projectId: string) => {
    projectActions.archiveProject(projectId);
    if (!isAllowed()) return;
    closeOverlay();
    onAllowed?.();
  });

  function openUpgrade() {
    closeOverlay();
    requirePro('unlimitedProjects', onAllowed);
  }

  return (
    <Sheet
      title={`${isOverLimit ? activeProjects.length : 'Three'} projects on the go`}
      description={`The free plan keeps three active. Archive ${isOverLimit ? 'some' : 'one'} to make room. Nothing is deleted.`}
      footer={<Button label="Upgrade for unlimited projects" className="flex-1" onPress={openUpgrade} />}
    >
      <ListGroup>
        {activeProjects
          .filter((project) => project.id !== keptProjectId)
          .reverse()
          .map((project) => (
            <ArchiveCandidateRow key={project.id} project={project} onArchive={() => archiveProject(project.id)} />
          ))}
      </ListGroup>
    </Sheet>
  );
}

export function useProjectLimit() {
  const { projectActions } = useStores();
  const { openOverlay } = useOverlayControls();
  const openLimitSheet = (request: LimitRequest) => openOverlay(<LimitSheet {...request} />);

  /** Calls `onAllowed` once one more project may be active: at once, or after the user archives one or upgrades. */
  function requireActiveSlot(onAllowed: () => void): void {
    if (projectActions.hasActiveSlot()) onAllowed();
    else openLimitSheet({ isAllowed: projectActions.hasActiveSlot, onAllowed });
  }

  return { openLimitSheet, requireActiveSlot };
}
