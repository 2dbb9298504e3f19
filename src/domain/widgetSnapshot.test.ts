import { buildWidgetSnapshot } from './widgetSnapshot';
import { buildJournal, buildNextStep, buildProject, buildSession } from '../../tests/support/builders';

const buildSnapshot = (records) => buildWidgetSnapshot(buildJournal(records));

it('describes the last project with its next step and links', () => {
  const { lastProject } = buildSnapshot({ projects: [buildProject({ id: 'a1', nextStep: 'Matt coat' })] });

  expect(lastProject).toEqual({
    id: 'a1',
    title: 'Spitfire',
    nextStep: 'Matt coat',
    nextActionDialog: 'Next step for Spitfire: Matt coat',
    openUrl: 'benchnote://projects/a1',
    startUrl: 'benchnote://projects/a1/start',
  });
});

it('orders the active projects by their latest session', () => {
  const [tote, bench] = ['Tote', 'Bench'].map((title) => buildProject({ title }));
  const sessions = [
    buildSession(tote, { start: '2027-01-02T10:00Z' }),
    buildSession(bench, { start: '2027-01-05T10:00Z' }),
  ];

  expect(buildSnapshot({ projects: [tote, bench], sessions })).toMatchObject({
    lastProject: { title: 'Bench' },
    activeProjects: [{ title: 'Bench' }, { title: 'Tote' }],
  });
});

it('uses the newest open step, as Resume does', () => {
  const project = buildProject({ nextStep: 'Buy decals' });
  const nextSteps = [
    buildNextStep(project, 'Prime', { createdAt: 1 }),
    buildNextStep(project, 'Sand', { createdAt: 2 }),
    buildNextStep(project, 'Glue', { createdAt: 3, done: true }),
  ];

  expect(buildSnapshot({ projects: [project], nextSteps }).lastProject.nextStep).toBe('Sand');
});

it('joins the lines of a next step', () => {
  const project = buildProject({ nextStep: 'Sand\n\nthen prime' });

  expect(buildSnapshot({ projects: [project] }).lastProject.nextStep).toBe('Sand then prime');
});

it('gives a project without a next step its own dialog', () => {
  expect(buildSnapshot({ projects: [buildProject()] }).lastProject).toMatchObject({
    nextStep: null,
    nextActionDialog: 'Spitfire has no next step yet.',
  });
});

it('lists an archived project under archivedProjects only', () => {
  expect(buildSnapshot({ projects: [buildProject({ status: 'archived' })] })).toMatchObject({
    lastProject: null,
    emptyTitle: 'Start your next project',
    activeProjects: [],
    archivedProjects: [{ title: 'Spitfire' }],
  });
});

it('is empty when the only project is deleted', () => {
  expect(buildSnapshot({ projects: [buildProject({ deletedAt: 1 })] })).toEqual({
    lastProject: null,
    emptyTitle: 'Start your first project',
    activeProjects: [],
    archivedProjects: [],
  });
});
