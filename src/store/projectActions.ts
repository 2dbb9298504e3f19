import type { CoreStores } from './coreStores';
import { deleteRecords } from './deleteRecords';
import type { Undo } from './journalStore';
import { canActivateProject, canAddSession } from '../domain/gates';
import { getCompleteStepEdits, getStepTextEdits, type OpenStep } from '../domain/nextSteps';
import { createProject } from '../domain/recordFactories';
import type { Project, RecordSet } from '../domain/records';
import { getProjectRecords } from '../domain/recordTrees';

export function createProjectActions(stores: CoreStores) {
  const { services, journalStore, entitlementStore } = stores;
  const { getJournal, saveEdits } = journalStore;

  const hasActiveSlot = () => canActivateProject(getJournal(), entitlementStore.isPro());

  function editProject(projectId: string, getEdits: (project: Project) => RecordSet): Undo {
    const project = getJournal().getProject(projectId);
    return saveEdits(project === undefined ? {} : getEdits(project));
  }

  function updateProject(
    projectId: string,
    fields: Partial<Pick<Project, 'title' | 'category' | 'coverPhotoId'>>,
  ): Undo {
    return editProject(projectId, (project) => ({ projects: [{ ...project, ...fields }] }));
  }

  function setStatus(projectId: string, status: Project['status']): void {
    editProject(projectId, (project) => ({ projects: [{ ...project, status }] }));
  }

  /** Returns `false`, and changes nothing, at the active project limit. A repeated call with the same id adds nothing. */
  function addProject(fields: Pick<Project, 'id' | 'title' | 'category'>): boolean {
    if (getJournal().getProject(fields.id) !== undefined) return true;
    if (!hasActiveSlot()) return false;
    saveEdits({ projects: [createProject({ ...fields, createdAt: services.getCurrentTime() })] });
    return true;
  }

  /** Returns `false`, and changes nothing, at the active project limit. */
  function unarchiveProject(projectId: string): boolean {
    if (!hasActiveSlot()) return false;
    setStatus(projectId, 'active');
    return true;
  }

  function deleteProject(projectId: string): void {
    const project = getJournal().getProject(projectId);
    if (project !== undefined) deleteRecords(stores, getProjectRecords(getJournal(), [project]));
  }

  return {
    hasActiveSlot,
    isWritable: (projectId: string) => canAddSession(getJournal(), projectId, entitlementStore.isPro()),
    addProject,
    updateProject,
    archiveProject: (projectId: string) => setStatus(projectId, 'archived'),
    unarchiveProject,
    deleteProject,
    completeStep: (projectId: string, step: OpenStep) =>
      editProject(projectId, (project) => getCompleteStepEdits(getJournal(), project, step)),
    setStepText: (projectId: string, step: OpenStep | null, text: string) =>
      editProject(projectId, (project) => getStepTextEdits(getJournal(), project, step, text)),
  };
}
