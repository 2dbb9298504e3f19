import { canActivateProject, canAddSession, getProjectAccess, getWritableProjects } from './gates';
import { buildJournal, buildProject, buildSession } from '../../tests/support/builders';

const projects = ['A', 'B', 'C', 'D'].map((title, index) => buildProject({ title, createdAt: index }));
const archivedProject = buildProject({ status: 'archived' });

const getWritableTitles = (records, isPro) =>
  getWritableProjects(buildJournal(records), isPro).map(({ title }) => title);

describe('canActivateProject', () => {
  it.each([
    [2, false, true],
    [3, false, false],
    [4, false, false],
    [4, true, true],
  ])('with %d active projects and isPro %p is %p', (projectCount, isPro, expected) => {
    expect(canActivateProject(buildJournal({ projects: projects.slice(0, projectCount) }), isPro)).toBe(expected);
  });

  it('does not count archived or deleted projects', () => {
    const journal = buildJournal({
      projects: [...projects.slice(0, 2), archivedProject, buildProject({ deletedAt: 1 })],
    });

    expect(canActivateProject(journal, false)).toBe(true);
  });
});

describe('getWritableProjects', () => {
  it('returns every active project on the paid tier', () => {
    expect(getWritableTitles({ projects }, true)).toEqual(['D', 'C', 'B', 'A']);
  });

  it('ranks projects without sessions by creation time', () => {
    expect(getWritableTitles({ projects }, false)).toEqual(['D', 'C', 'B']);
  });

  it('ranks a project with sessions by its latest session start', () => {
    expect(getWritableTitles({ projects, sessions: [buildSession(projects[0])] }, false)).toEqual(['A', 'D', 'C']);
  });
});

it.each([false, true])('reports an archived project as archived with isPro %p', (isPro) => {
  expect(getProjectAccess(buildJournal({ projects: [archivedProject] }), archivedProject, isPro)).toBe('archived');
});

it('refuses a session in an unknown project', () => {
  expect(canAddSession(buildJournal({ projects }), 'unknown-id', true)).toBe(false);
});
