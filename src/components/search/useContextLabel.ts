import { preventLineBreaks } from '../../domain/text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Entry } from '../../lib/search/searchIndex';

/** Returns the project and date of a result: "Walnut desk riser · 3 Nov". */
export function useContextLabel({ context }: Entry): string {
  return `${context.project.title} · ${preventLineBreaks(useDateFormatter().formatDate(context.localTime))}`;
}
