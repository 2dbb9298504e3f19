import { useDateFormatter } from './useDateFormatter';
import { useJournalValue } from './useJournal';
import { useShownStep } from './useShownStep';
import { getLastSession } from '../domain/projects';
import type { Project } from '../domain/records';
import { getLocalStartTime } from '../domain/time';

/** Returns the texts that describe a project in a list. */
export function useProjectSummary(project: Project) {
  const { formatRelativeDate } = useDateFormatter();
  const lastSession = useJournalValue((journal) => getLastSession(journal, project.id));
  const nextStepText = useShownStep(project.id)?.text ?? null;
  const lastSessionText = lastSession === null ? 'No sessions yet' : formatRelativeDate(getLocalStartTime(lastSession));
  return { lastSessionText, nextStepText };
}
