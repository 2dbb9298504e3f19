import { getCoverPhoto, getProjectsByRecentUse } from './projects';
import { buildJournal, buildPhotos, buildProject, buildSession } from '../../tests/support/builders';

describe('getCoverPhoto', () => {
  const project = buildProject();
  const session = buildSession(project);
  const [first, second, third, fourth] = buildPhotos(session, 4);
  const getCover = (coverPhotoId, photos) =>
    getCoverPhoto(buildJournal({ sessions: [session], photos }), { ...project, coverPhotoId });

  it('returns the newest photo if none was chosen', () => {
    expect(getCover(null, [first, second, third])).toBe(third);
  });

  it('keeps the chosen photo after another is added', () => {
    expect(getCover(second.id, [first, second, third, fourth])).toBe(second);
  });

  it('returns the newest photo after the chosen one is deleted', () => {
    expect(getCover(second.id, [first, { ...second, deletedAt: 1 }, third, fourth])).toBe(fourth);
  });
});

it('orders projects by latest session start, else by creation time', () => {
  const workedProject = buildProject({ title: 'Worked', createdAt: Date.UTC(2020, 0) });
  const projects = [
    buildProject({ title: 'Old', createdAt: Date.UTC(2026, 0) }),
    workedProject,
    buildProject({ title: 'New', createdAt: Date.UTC(2027, 5) }),
  ];
  const journal = buildJournal({ projects, sessions: [buildSession(workedProject)] });

  expect(getProjectsByRecentUse(journal).map(({ title }) => title)).toEqual(['New', 'Worked', 'Old']);
});
