import { groupBy } from './collections';
import type { Journal } from './journal';
import { countPhotos, getSavedSessions, getTotalDurationSec } from './projects';
import type { Session } from './records';
import { getDayNumber, getLocalStartTime, getMonthStart, type LocalTime } from './time';

const MIN_BREAK_DAYS = 14;

export type TimelineItem =
  | { type: 'draft'; key: string; session: Session }
  | { type: 'month'; key: string; monthStart: LocalTime; durationSec: number }
  | { type: 'session'; key: string; session: Session; sessionNumber: number; isFirstOfDay: boolean }
  | { type: 'break'; key: string; dayCount: number };

export interface Timeline {
  items: TimelineItem[];
  /** Saved sessions, newest first. */
  sessions: Session[];
  totalDurationSec: number;
  photoCount: number;
}

const getSessionDay = (session: Session) => getDayNumber(getLocalStartTime(session));

/** Groups `sessions` by the month in which they were logged, newest month first. */
export function groupSessionsByMonth(sessions: readonly Session[]): [LocalTime, Session[]][] {
  const sessionsByMonth = groupBy(sessions, (session) => getMonthStart(getLocalStartTime(session)));
  return [...sessionsByMonth].sort(([leftMonth], [rightMonth]) => rightMonth - leftMonth);
}

export function buildTimeline(journal: Journal, projectId: string): Timeline {
  const sessions = getSavedSessions(journal, projectId);
  const sessionNumbers = new Map(sessions.map((session, index) => [session, sessions.length - index]));
  const items: TimelineItem[] = journal
    .getSessions(projectId)
    .filter((session) => session.state === 'draft')
    .map((session) => ({ type: 'draft', key: session.id, session }));

  let previousDay: number | null = null;
  for (const [monthStart, monthSessions] of groupSessionsByMonth(sessions)) {
    for (const session of monthSessions) {
      const day = getSessionDay(session);
      if (previousDay !== null && previousDay - day >= MIN_BREAK_DAYS) {
        items.push({ type: 'break', key: `break:${session.id}`, dayCount: previousDay - day });
      }
      if (session === monthSessions[0]) {
        const durationSec = getTotalDurationSec(monthSessions);
        items.push({ type: 'month', key: `month:${monthStart}`, monthStart, durationSec });
      }
      const sessionNumber = sessionNumbers.get(session) ?? 0;
      items.push({ type: 'session', key: session.id, session, sessionNumber, isFirstOfDay: day !== previousDay });
      previousDay = day;
    }
  }

  return {
    items,
    sessions,
    totalDurationSec: getTotalDurationSec(sessions),
    photoCount: countPhotos(journal, sessions),
  };
}

/** Returns "3-week break", "4-month break" or "2-year break". */
export function formatBreak(dayCount: number): string {
  if (dayCount < 60) return `${Math.round(dayCount / 7)}-week break`;
  if (dayCount < 700) return `${Math.round(dayCount / 30.4)}-month break`;
  return `${Math.round(dayCount / 365)}-year break`;
}
