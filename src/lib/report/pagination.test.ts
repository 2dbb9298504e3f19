import fc from 'fast-check';

import { getContentHeightPt, getPaperSize } from './pageMetrics';
import { generatePages, getPhotoFrames, getSamplePage } from './pagination';
import { buildMaterialUse, buildPhoto, buildPhotos, buildProject, buildSession } from '../../../tests/support/builders';
import { buildDailySessions, buildTestReport } from '../../../tests/support/reports';

const project = buildProject();

const getPages = (records, options) => [
  ...generatePages(buildTestReport({ projects: [project], ...records }, options)),
];
const getBlocks = (pages, type) => pages.flatMap((page) => page.blocks).filter((block) => block.type === type);
const getTitles = (pages) => getBlocks(pages, 'heading').map((heading) => heading.title);

it.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('uses, in region %s, paper of %i by %i pt', (regionCode, widthPt, heightPt) => {
  expect(getPaperSize(regionCode)).toEqual({ widthPt, heightPt });
});

it('lists sessions oldest first, then the materials summary', () => {
  const sessions = buildDailySessions(project, 2);

  const pages = getPages({ sessions, materialUses: [buildMaterialUse(sessions[0], 'Glue')] });

  expect(getBlocks(pages, 'heading')).toMatchObject([
    { title: 'Session 1', detail: 'Thu 1 Jan 2026 · 19:00', total: '1 h' },
    { title: 'Session 2', detail: 'Fri 2 Jan 2026 · 19:00', total: '1 h' },
    { title: 'Materials summary', total: '1 material' },
  ]);
});

it('keeps the session numbers of the timeline when a session is excluded', () => {
  const sessions = buildDailySessions(project, 3);

  const pages = getPages({ sessions }, { excludedSessionIds: new Set([sessions[1].id]) });

  expect(getTitles(pages)).toEqual(['Session 1', 'Session 3']);
});

it('omits a session in progress', () => {
  const sessions = [buildSession(project), buildSession(project, { state: 'draft' })];

  expect(getTitles(getPages({ sessions }))).toEqual(['Session 1']);
});

it('repeats the heading of a session that continues on the next page', () => {
  const session = buildSession(project);

  const [, secondPage] = getPages({ sessions: [session], photos: buildPhotos(session, 8) });

  expect(secondPage.blocks[0]).toMatchObject({ title: 'Session 1', detail: 'continued' });
});

it('gives a sample page with photos when the first sessions have none', () => {
  const sessions = buildDailySessions(project, 30);
  const report = buildTestReport({ projects: [project], sessions, photos: buildPhotos(sessions[25], 2) });

  expect(getPhotoFrames(getSamplePage(report))).toHaveLength(2);
});

describe('for any project, photo size and paper', () => {
  const createTextArbitrary = (maxWordCount) =>
    fc
      .tuple(fc.constantFrom('glue ', 'WWWWW', '胡桃木桌面', 'sand\n'), fc.nat(maxWordCount))
      .map(([word, count]) => word.repeat(count));
  const edgeArbitrary = fc.integer({ min: 1, max: 2048 });
  const photoArbitrary = fc.record({ width: edgeArbitrary, height: edgeArbitrary, caption: createTextArbitrary(60) });
  const sessionArbitrary = fc.record({ notes: createTextArbitrary(399), photos: fc.array(photoArbitrary) });
  const optionsArbitrary = fc.record({
    photoSize: fc.constantFrom('small', 'medium', 'large'),
    paper: fc.constantFrom('US', 'GB').map(getPaperSize),
  });

  function assertProperty(checkPages) {
    const property = fc.property(fc.array(sessionArbitrary, { minLength: 1 }), optionsArbitrary, (inputs, options) => {
      const sessions = buildDailySessions(project, inputs.length).map((session, index) => ({
        ...session,
        notes: `Then ${inputs[index].notes}`,
      }));
      const photos = sessions.flatMap((session, index) =>
        inputs[index].photos.map((fields, order) => buildPhoto(session, { ...fields, order })),
      );
      checkPages(getPages({ sessions, photos }, options), { sessions, photos, ...options });
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  }

  it('overfills no page', () =>
    assertProperty((pages, { paper }) => {
      for (const { blocks } of pages) {
        const heightPt = blocks.reduce((sum, block) => sum + block.marginTopPt + block.heightPt, 0);
        expect(heightPt).toBeLessThan(getContentHeightPt(paper) + 0.01);
      }
    }));

  it('ends no page with a heading', () =>
    assertProperty((pages) => expect(pages.map(({ blocks }) => blocks.at(-1).type)).not.toContain('heading')));

  it('places every photo once, in order', () =>
    assertProperty((pages, { photos }) =>
      expect(pages.flatMap(getPhotoFrames).map(({ photo }) => photo)).toEqual(photos),
    ));

  it('loses no text of the notes', () =>
    assertProperty((pages, { sessions }) => {
      const joinTexts = (texts) => texts.join('').replace(/\s/g, '');
      const printedTexts = getBlocks(pages, 'note').map(({ text }) => text);
      expect(joinTexts(printedTexts)).toBe(joinTexts(sessions.map(({ notes }) => notes)));
    }));
});
