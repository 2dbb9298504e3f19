import { Asset } from 'expo-asset';

import { DEMO_PROJECTS } from './demoProjects';
import type { DemoProject, DemoSession } from './demoTypes';
import {
  createIssue,
  createMaterialUse,
  createNextStep,
  createPhoto,
  createProject,
  createSession,
} from '../../src/domain/recordFactories';
import type { Photo } from '../../src/domain/records';
import { DAY_MS, getDeviceUtcOffsetMin, MINUTE_MS } from '../../src/domain/time';
import type { AppStores } from '../../src/store/appStores';

function getStartedAt({ daysAgo, startTime }: DemoSession, nowMs: number): number {
  const [hour = 0, minute = 0] = startTime.split(':').map(Number);
  return new Date(nowMs - daysAgo * DAY_MS).setHours(hour, minute, 0, 0);
}

async function importPhotos({ services }: AppStores, sessionId: string, demoSession: DemoSession): Promise<Photo[]> {
  return Promise.all(
    demoSession.photos.map(async ({ assetId, caption }, order) => {
      const asset = await Asset.fromModule(assetId).downloadAsync();
      const size = { width: Number(asset.width), height: Number(asset.height) };
      const photo = createPhoto({ id: services.createId(), sessionId, caption, order, ...size });
      // expo-asset downloads an asset once for each launch, so its file must stay in the cache.
      await services.documentFiles.copyFile(asset.localUri ?? asset.uri, photo.localUri);
      return photo;
    }),
  );
}

async function addSession(stores: AppStores, projectId: string, demoSession: DemoSession): Promise<void> {
  const { createId, getCurrentTime } = stores.services;
  const { durationMin, notes, source, materials, issues } = demoSession;
  const sessionId = createId();
  const startedAt = getStartedAt(demoSession, getCurrentTime());
  const endedAt = startedAt + durationMin * MINUTE_MS;
  const timing = { startedAt, endedAt, utcOffsetMin: getDeviceUtcOffsetMin(startedAt), durationSec: durationMin * 60 };

  stores.journalStore.saveEdits({
    sessions: [createSession({ id: sessionId, projectId, state: 'saved', notes, source, ...timing })],
    photos: await importPhotos(stores, sessionId, demoSession),
    materialUses: materials.map(({ name, ...amount }) =>
      createMaterialUse({ id: createId(), sessionId, materialName: name, ...amount }),
    ),
    issues: issues.map((issue) =>
      createIssue({ id: createId(), sessionId, ...issue, resolvedAt: issue.status === 'resolved' ? endedAt : null }),
    ),
  });
}

async function addProject(
  stores: AppStores,
  { title, category, status, nextSteps, sessions }: DemoProject,
): Promise<void> {
  const { createId, getCurrentTime } = stores.services;
  const projectId = createId();
  const nowMs = getCurrentTime();
  const createdAt = Math.min(nowMs, ...sessions.map((session) => getStartedAt(session, nowMs)));

  await Promise.all(sessions.map((session) => addSession(stores, projectId, session)));
  const journal = stores.journalStore.getJournal();
  const [coverPhoto] = journal.getSessions(projectId).flatMap((session) => journal.getPhotos(session.id));
  const coverPhotoId = coverPhoto?.id ?? null;
  stores.journalStore.saveEdits({
    projects: [createProject({ id: projectId, title, category, status, coverPhotoId, createdAt })],
    nextSteps: nextSteps.map((text, index) =>
      createNextStep({ id: createId(), projectId, text, createdAt: nowMs - index }),
    ),
  });
}

/** Adds the demo projects that the journal does not have yet, dated relative to today. */
export async function loadDemoData(stores: AppStores): Promise<void> {
  const existingTitles = stores.journalStore
    .getJournal()
    .getProjects()
    .map((project) => project.title);
  for (const demoProject of DEMO_PROJECTS) {
    if (!existingTitles.includes(demoProject.title)) await addProject(stores, demoProject);
  }
}
