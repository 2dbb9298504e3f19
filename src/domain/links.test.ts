import { resolveLink } from './links';
import { buildJournal, buildProject } from '../../tests/support/builders';

const ID = '3f2b8c1e-7a54-4d09-9c31-5e6f7a8b9c0d';
const deletedProject = buildProject({ deletedAt: 1 });
const journal = buildJournal({ projects: [buildProject({ id: ID }), deletedProject] });

it.each([
  [`benchnote://projects/${ID}`, 'open'],
  [`benchnote://projects/${ID}/`, 'open'],
  [`benchnote://projects/${ID}?next=/start`, 'open'],
  [`Benchnote://Projects/${ID}`, 'open'],
  [`benchnote://projects/${ID}/start`, 'start'],
  [`benchnote://projects/${ID}/start/#timer`, 'start'],
])('resolves %s to type "%s"', (url, type) => {
  expect(resolveLink(journal, url)).toEqual({ type, projectId: ID });
});

it.each(['benchnote://projects', 'benchnote://projects/'])('resolves %s to the project list', (url) => {
  expect(resolveLink(journal, url)).toEqual({ type: 'projects' });
});

it.each([
  ['an unknown id', '00000000-0000-4000-8000-000000000000'],
  ['a deleted id', deletedProject.id],
  ['a deleted id with /start', `${deletedProject.id}/start`],
  ['an empty id', '/start'],
  ['invalid percent-encoding', '%E0%A4%A'],
  ['an unknown action', `${ID}/delete`],
  ['an extra segment', `${ID}/start/now`],
])('resolves %s to notFound', (_, path) => {
  expect(resolveLink(journal, `benchnote://projects/${path}`)).toEqual({ type: 'notFound' });
});

it.each([
  '',
  'benchnote://',
  'benchnote://projectsettings',
  'benchnote://expo-development-client/',
  `other://projects/${ID}`,
])('ignores "%s"', (url) => {
  expect(resolveLink(journal, url)).toBeNull();
});
