import type { Journal } from './journal';
import type { Project, RecordSet } from './records';

export interface OpenStep {
  /** The id of the `NextStep` record, or `null` for the text in `Project.nextStep`. */
  nextStepId: string | null;
  text: string;
}

/** Returns the open `NextStep` records, newest first, followed by `Project.nextStep`. Resume shows the first. */
export function getOpenSteps(journal: Journal, project: Project): OpenStep[] {
  const recordSteps = journal
    .getNextSteps(project.id)
    .filter((nextStep) => !nextStep.done)
    .map(({ id, text }) => ({ nextStepId: id, text }));
  return project.nextStep === null ? recordSteps : [...recordSteps, { nextStepId: null, text: project.nextStep }];
}

/** `Project.nextStep` has no id, so its text identifies it. */
export function isSameStep(left: OpenStep, right: OpenStep | null): boolean {
  return left.nextStepId === right?.nextStepId && (left.nextStepId !== null || left.text === right.text);
}

function findStepRecord(journal: Journal, step: OpenStep | null) {
  return step?.nextStepId ? journal.getRecord('nextSteps', step.nextStepId) : undefined;
}

/** Returns the edits that mark `step` done: none if it is no longer open. */
export function getCompleteStepEdits(journal: Journal, project: Project, step: OpenStep): RecordSet {
  if (!getOpenSteps(journal, project).some((openStep) => isSameStep(openStep, step))) return {};
  const record = findStepRecord(journal, step);
  return record ? { nextSteps: [{ ...record, done: true }] } : { projects: [{ ...project, nextStep: null }] };
}

/** Returns the edits that give `step` a new `text`. Empty `text` clears it; without `step`, `Project.nextStep` is set. */
export function getStepTextEdits(journal: Journal, project: Project, step: OpenStep | null, text: string): RecordSet {
  const record = findStepRecord(journal, step);
  if (record === undefined) return { projects: [{ ...project, nextStep: text || null }] };
  return { nextSteps: [text === '' ? { ...record, done: true } : { ...record, text }] };
}

/** Returns a `createdAt` that makes a new step the newest, even if another device's clock is ahead. */
export function getNewStepCreatedAt(journal: Journal, projectId: string, nowMs: number): number {
  return Math.max(nowMs, (journal.getNextSteps(projectId)[0]?.createdAt ?? 0) + 1);
}
