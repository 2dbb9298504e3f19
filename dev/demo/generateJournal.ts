import {
  createIssue,
  createMaterialUse,
  createNextStep,
  createPhoto,
  createProject,
  createSession,
} from '../../src/domain/recordFactories';
import type { RecordSet } from '../../src/domain/records';
import { HOUR_MS, SECOND_MS } from '../../src/domain/time';

interface JournalOptions {
  seed: number;
  /** The number of sessions in each project. Every session has three photos. */
  sessionCounts: readonly number[];
  /** The start of the newest session. */
  endTime?: number;
}

/** 500 sessions and 1,500 photos. */
export const USUAL_SESSION_COUNTS = [100, ...Array<number>(20).fill(20)];
/** 5,000 sessions and 15,000 photos. */
export const LARGE_SESSION_COUNTS = [1000, 100, ...Array<number>(78).fill(50)];

const VERBS = [
  'Sanded',
  'Glued',
  'Primed',
  'Masked',
  'Drilled',
  'Stitched',
  'Soldered',
  'Painted',
  'Trimmed',
  'Dry-fitted',
];
const PARTS = [
  'left wing',
  'drawer front',
  'collar',
  'main board',
  'hull',
  'table top',
  'lining',
  'canopy',
  'façade',
  'rear leg',
];
const DETAILS = [
  'and left it overnight',
  'with two light passes',
  'after measuring twice',
  'along the long edge',
  'but ran out of time',
];
const MATERIALS = [
  'Walnut strip',
  'CA glue',
  'Grey primer',
  'Tamiya XF',
  'Merino yarn',
  'Solder',
  'Ébène veneer',
  'Brass rod',
  'Sandpaper',
];

/** Returns a deterministic generator of numbers in [0, 1): a 32-bit linear congruential generator. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Generates records without photo files. The same options give the same records. */
export function generateJournal({
  seed,
  sessionCounts,
  endTime = Date.UTC(2027, 0, 7, 19),
}: JournalOptions): Required<RecordSet> {
  const getRandom = createRandom(seed);
  const getRandomInteger = (limit: number) => Math.floor(getRandom() * limit);
  const getRandomItem = (items: string[]) => items[getRandomInteger(items.length)];
  const createId = () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getRandomInteger(16).toString(16));
  const createSentence = () => `${getRandomItem(VERBS)} the ${getRandomItem(PARTS)} ${getRandomItem(DETAILS)}.`;
  const createItems = <Item>(length: number, createItem: (index: number) => Item) =>
    Array.from({ length }, (_, index) => createItem(index));
  const createBase = () => ({ id: createId(), updatedAt: endTime });

  const projects = sessionCounts.map((sessionCount, index) =>
    createProject({
      ...createBase(),
      title: `${getRandomItem(MATERIALS)} build ${index + 1}`,
      status: index < 3 ? 'active' : 'archived',
      createdAt: endTime - (index * 200 + sessionCount * 41) * HOUR_MS,
    }),
  );
  const sessions = projects.flatMap(({ id: projectId }, projectIndex) =>
    createItems(sessionCounts[projectIndex] ?? 0, (index) => {
      const startedAt = endTime - (projectIndex * 200 + index * 41) * HOUR_MS;
      const durationSec = 600 + getRandomInteger(7200);
      const timing = { startedAt, durationSec, endedAt: startedAt + durationSec * SECOND_MS, utcOffsetMin: 0 };
      return createSession({
        ...createBase(),
        ...timing,
        projectId,
        state: 'saved',
        notes: createItems(1 + getRandomInteger(6), createSentence).join('\n'),
      });
    }),
  );

  return {
    projects,
    sessions,
    photos: sessions.flatMap(({ id: sessionId }) =>
      createItems(3, (order) =>
        createPhoto({
          ...createBase(),
          sessionId,
          order,
          width: 2048,
          height: 1536,
          caption: order === 0 ? createSentence() : null,
        }),
      ),
    ),
    materialUses: sessions.flatMap(({ id: sessionId }) =>
      createItems(getRandomInteger(5), () =>
        createMaterialUse({
          ...createBase(),
          sessionId,
          materialName: `${getRandomItem(MATERIALS)} ${getRandomInteger(60)}`,
          quantity: 1 + getRandomInteger(20),
          unit: 'ml',
        }),
      ),
    ),
    issues: sessions.flatMap(({ id: sessionId }) =>
      createItems(getRandomInteger(2), () => {
        const resolution = getRandom() < 0.9 ? { status: 'resolved' as const, resolvedAt: endTime } : {};
        return createIssue({ ...createBase(), sessionId, text: `Gap at the ${getRandomItem(PARTS)}`, ...resolution });
      }),
    ),
    nextSteps: projects.flatMap(({ id: projectId }, projectIndex) =>
      createItems(Math.ceil((sessionCounts[projectIndex] ?? 0) / 2), (index) =>
        createNextStep({
          ...createBase(),
          projectId,
          text: `Finish the ${getRandomItem(PARTS)}`,
          done: index > 0,
          createdAt: endTime - index * HOUR_MS,
        }),
      ),
    ),
  };
}
