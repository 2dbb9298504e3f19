import { useStore } from 'zustand';

import { removeById } from '../../domain/collections';
import { getWritableProjects } from '../../domain/gates';
import type { Project } from '../../domain/records';
import { useIsPro } from '../../hooks/useIsPro';
import { useJournal, useJournalValue } from '../../hooks/useJournal';
import { useCurrentOverlay, useOverlayControls } from '../../hooks/useOverlay';
import type { SessionFormStore } from '../../store/sessionFormStore';
import { ProjectCover } from '../projects/ProjectCover';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

interface ProjectSectionProps {
  form: SessionFormStore;
  originalProject: Project;
}

function MoveSessionSheet({ form, originalProject }: ProjectSectionProps) {
  const { closeOverlay } = useCurrentOverlay();
  const selectedId = useStore(form.state, ({ values }) => values.session.projectId);
  const otherProjects = removeById(getWritableProjects(useJournal(), useIsPro()), originalProject.id);

  function selectProject(projectId: string) {
    closeOverlay();
    form.updateSession({ projectId });
  }

  return (
    <Sheet
      title="Move to a project"
      description={
        otherProjects.length === 0
          ? 'You have no other active project to move it to.'
          : 'Its photos, materials and issues move with it.'
      }
    >
      <ListGroup role="radiogroup">
        {[originalProject, ...otherProjects].map((project) => (
          <ChoiceRow
            key={project.id}
            role="radio"
            isChecked={project.id === selectedId}
            title={project.title}
            leading={<ProjectCover project={project} />}
            onPress={() => selectProject(project.id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

export function ProjectSection({ form, originalProject }: ProjectSectionProps) {
  const { openOverlay } = useOverlayControls();
  const projectId = useStore(form.state, ({ values }) => values.session.projectId);
  const project = useJournalValue((journal) => journal.getRecord('projects', projectId)) ?? originalProject;

  return (
    <Section title="Project">
      <ListGroup>
        <ListRow
          aria-label={`Project: ${project.title}`}
          title={project.title}
          leading={<ProjectCover project={project} />}
          hasChevron
          onPress={() => openOverlay(<MoveSessionSheet form={form} originalProject={originalProject} />)}
        />
      </ListGroup>
    </Section>
  );
}
