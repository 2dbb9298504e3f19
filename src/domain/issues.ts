import type { Issue } from './records';

/** Resolves an open issue, or reopens a resolved one. */
export function toggleIssueStatus(issue: Issue, nowMs: number): Issue {
  return issue.status === 'open'
    ? { ...issue, status: 'resolved', resolvedAt: nowMs }
    : { ...issue, status: 'open', resolvedAt: null };
}
