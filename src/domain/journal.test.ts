import { createJournalIndex } from './journal';
import { buildMaterialUse, buildPhoto, buildProject, buildSession } from '../../tests/support/builders';

const project = buildProject();
const session = buildSession(project);

it('lists sessions by start time, newest first', () => {
  const olderSession = buildSession(project, { start: '2026-12-01T10:00Z', updatedAt: Date.UTC(2028, 0) });
  const { journal } = createJournalIndex([{ sessions: [olderSession, session] }]);

  expect(journal.getSessions(project.id)).toEqual([session, olderSession]);
});

it('lists a moved session under its new project only', () => {
  const otherProject = buildProject();
  const movedSession = { ...session, projectId: otherProject.id };
  const { journal, putRecords } = createJournalIndex([{ sessions: [session] }]);
  journal.getSessions(project.id);

  putRecords({ sessions: [movedSession] });

  expect([journal.getSessions(project.id), journal.getSessions(otherProject.id)]).toEqual([[], [movedSession]]);
});

it('keeps the position of an edited material', () => {
  const [glue, primer] = [buildMaterialUse(session, 'Glue'), buildMaterialUse(session, 'Primer')];
  const { journal, putRecords } = createJournalIndex([{ materialUses: [glue, primer] }]);

  putRecords({ materialUses: [{ ...glue, materialName: 'CA glue' }] });

  expect(journal.getMaterialUses(session.id).map((use) => use.materialName)).toEqual(['CA glue', 'Primer']);
});

describe('a deleted project with a deleted session', () => {
  const createIndex = () =>
    createJournalIndex([{ projects: [{ ...project, deletedAt: 1 }], sessions: [{ ...session, deletedAt: 1 }] }]);

  it('is hidden', () => {
    expect(createIndex().journal.getProjects()).toEqual([]);
  });

  it('becomes visible when a live photo of that session arrives', () => {
    const { journal, putRecords } = createIndex();
    journal.getProjects();

    putRecords({ photos: [buildPhoto(session)] });

    expect(journal.getProjects().map(({ id }) => id)).toEqual([project.id]);
  });
});
