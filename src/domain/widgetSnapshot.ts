import type { Journal } from './journal';
import { getOpenUrl, getStartUrl } from './links';
import { getOpenSteps } from './nextSteps';
import { getProjectsByRecentUse } from './projects';
import type { Project } from './records';
import { collapseWhitespace } from './text';

/** What a widget shows for a project that has no next step. */
export const NEXT_STEP_PROMPT = 'What comes next?';

export interface ProjectSnapshot {
  id: string;
  title: string;
  nextStep: string | null;
  /** The sentence that the "Next action" shortcut speaks. */
  nextActionDialog: string;
  openUrl: string;
  startUrl: string;
}

/** All that the widgets and shortcuts read. `targets/widget/_shared/WidgetSnapshot.swift` decodes its JSON. */
export interface WidgetSnapshot {
  /** The most recently used active project. */
  lastProject: ProjectSnapshot | null;
  /** What a widget shows when `lastProject` is `null`. */
  emptyTitle: string;
  /** The projects that shortcuts offer, most recently used first. */
  activeProjects: ProjectSnapshot[];
  /** Never offered, but a shortcut saved before its project was archived still resolves. */
  archivedProjects: ProjectSnapshot[];
}

export const EMPTY_WIDGET_SNAPSHOT: WidgetSnapshot = {
  lastProject: null,
  emptyTitle: 'Start your first project',
  activeProjects: [],
  archivedProjects: [],
};

function buildProjectSnapshot(journal: Journal, project: Project): ProjectSnapshot {
  const { id, title } = project;
  const [shownStep] = getOpenSteps(journal, project);
  const nextStep = collapseWhitespace(shownStep?.text ?? '') || null;
  return {
    id,
    title,
    nextStep,
    nextActionDialog: nextStep === null ? `${title} has no next step yet.` : `Next step for ${title}: ${nextStep}`,
    openUrl: getOpenUrl(id),
    startUrl: getStartUrl(id),
  };
}

export function buildWidgetSnapshot(journal: Journal): WidgetSnapshot {
  if (journal.getProjects().length === 0) return EMPTY_WIDGET_SNAPSHOT;

  const buildProjectList = (status: Project['status']) =>
    getProjectsByRecentUse(journal, status).map((project) => buildProjectSnapshot(journal, project));
  const activeProjects = buildProjectList('active');
  return {
    lastProject: activeProjects[0] ?? null,
    emptyTitle: 'Start your next project',
    activeProjects,
    archivedProjects: buildProjectList('archived'),
  };
}
