import fc from 'fast-check';

import { classifyTranscript } from './classifyTranscript';
import { readCases } from '../../../tests/voice-cases/readCases';

const classifyText = (transcript: string) => classifyTranscript(transcript, []);

it('sorts speech without punctuation into four lists', () => {
  const transcript = 'sanded the top applied two coats of danish oil the left leg is wobbly next time attach the shelf';

  expect(classifyText(transcript)).toEqual({
    work: ['Sanded the top', 'Applied two coats of danish oil'],
    materials: [{ name: 'Danish oil', quantity: 2, unit: 'coat' }],
    issues: ['The left leg is wobbly'],
    nextSteps: ['Next time attach the shelf'],
  });
});

it.each(['', ' \n ', '...', 'Um, okay, so, uh.'])('returns empty lists for %j', (transcript) => {
  expect(classifyText(transcript)).toEqual({ work: [], materials: [], issues: [], nextSteps: [] });
});

describe('work', () => {
  it.each([
    'No problems with the fit',
    "It didn't warp",
    'Filled the cracks',
    'Replaced the broken hinge',
    'Got the legs glued',
    'Scraped and sanded the deck',
    'I had to redo the hem',
    'Next I glued the top on',
    'Left it to dry until tomorrow',
    "Clamped it so it won't slip",
    'Toned the canvas with burnt sienna',
    'Saturday morning in the garage',
    'The stringing is much better',
    'The leak is fixed',
    'It only took one coat',
    'The amp powers on',
    'Fitted an ER 32 collet',
    'Charged the 5 Ah battery',
  ])('includes %j', (transcript) => {
    expect(classifyText(transcript).work).toEqual([transcript]);
  });

  it.each(['Heute habe ich den Tisch geschliffen, morgen will ich die Beine streichen.', '天板を磨いた'])(
    'includes all of %j, which is not English',
    (transcript) => {
      expect(classifyText(transcript)).toEqual({ work: [transcript], materials: [], issues: [], nextSteps: [] });
    },
  );
});

describe('issues', () => {
  it.each([
    'The paint leaked under the tape',
    "The lid won't close",
    "I couldn't reach the last screw",
    'I cut the shelf too short',
    'Found a crack in the rim',
    'The fence wandered',
    'Ran out of thread',
    'Out of solder',
    'The only issue is the hinge placement',
    'I should have primed it',
    'The lid ended up twisted',
    'The glaze looks so muddy',
    'It wouldnt close',
    'The leak is not fixed',
    "The hum hasn't gone",
  ])('includes %j', (transcript) => {
    expect(classifyText(transcript).issues).toEqual([transcript]);
  });

  it('includes a statement that contrasts with the work before it', () => {
    expect(classifyText('Hung the door but the latch is on the hinge side.').issues).toEqual([
      'The latch is on the hinge side',
    ]);
  });

  it('keeps a problem apart from its repair', () => {
    expect(classifyText('the veneer lifted so i reglued it')).toMatchObject({
      issues: ['The veneer lifted'],
      work: ['I reglued it'],
    });
  });
});

describe('next steps', () => {
  it.each([
    'It still needs a second coat',
    'Need to fix the crack',
    'Order more hinges',
    'Net the cabbages',
    'Washes and decals still to come',
    "Once it's dry, I'll sand it",
    "Haven't got to the lining yet",
    'To do: sand, prime, paint',
  ])('includes %j', (transcript) => {
    expect(classifyText(transcript).nextSteps).toEqual([transcript]);
  });

  it('does not take a negated remark as the subject of a following plan', () => {
    expect(classifyText('no problems with the fit still needs a second coat')).toMatchObject({
      work: ['No problems with the fit'],
      nextSteps: ['Still needs a second coat'],
    });
  });

  it('starts a command at a verb with the prefix "un"', () => {
    expect(classifyText('sprayed the stripes unmask and varnish tomorrow').work).toEqual(['Sprayed the stripes']);
  });

  it('keeps the spoken order', () => {
    expect(classifyText('sand the lid then fit the hinges').nextSteps).toEqual(['Sand the lid', 'Fit the hinges']);
  });
});

describe('display text', () => {
  it.each([
    ['okay so um i glued the uh frame', 'I glued the frame'],
    ['I, um, glued the frame!', 'I glued the frame'],
    ['Right sleeve is done.', 'Right sleeve is done'],
    ['it’s glued with pva', 'It’s glued with PVA'],
  ])('formats %j as %j', (transcript, expected) => {
    expect(classifyText(transcript).work).toEqual([expected]);
  });

  it.each(['Sanded the top.Glued the legs', 'Sanded the top,glued the legs'])(
    'starts an item at the unspaced punctuation of %j',
    (transcript) => {
      expect(classifyText(transcript).work).toEqual(['Sanded the top', 'Glued the legs']);
    },
  );

  it('starts an item at each line of typed text', () => {
    expect(classifyText('- front panel\n- back panel').work).toEqual(['Front panel', 'Back panel']);
  });
});

describe('word preservation', () => {
  const FILLER_PHRASES = /\b(you know|i mean|let['’]?s see|what else)\b/g;
  const DROPPABLE_WORDS = new Set(
    `um umm uh uhh uhm er erm hmm hm ah ugh yeah yep anyway anyways basically okay ok alright right well oh like
    and or but so then because cause cos although though however except plus`.split(/\s+/),
  );
  const caseWords = readCases('tuning').flatMap(({ transcript }) => transcript.split(' '));

  const getWords = (text: string) =>
    text
      .toUpperCase()
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];

  function findLostWords(transcript: string): string[] {
    const { work, issues, nextSteps } = classifyText(transcript);
    const remainingWords: string[] = getWords([...work, ...issues, ...nextSteps].join(' '));
    return getWords(transcript.toLowerCase().replace(FILLER_PHRASES, '')).filter((word) => {
      const index = remainingWords.indexOf(word);
      if (index !== -1) remainingWords.splice(index, 1);
      return index === -1 && !DROPPABLE_WORDS.has(word);
    });
  }

  const caseWord = fc.nat(caseWords.length - 1).map((index) => caseWords[index]!);
  const caseExcerpt = fc
    .tuple(fc.nat(caseWords.length - 1), fc.integer({ min: 1, max: 12 }))
    .map(([index, length]) => caseWords.slice(index, index + length).join(' '));
  const unicodeText = fc.string({ unit: 'grapheme', minLength: 1 });

  it.each([
    ['spliced speech', caseExcerpt],
    ['shuffled words', caseWord],
    ['words among arbitrary characters', fc.oneof(caseWord, fc.string({ minLength: 1 }), unicodeText)],
  ])('loses only fillers and connectives from %s', (_, part) => {
    const transcripts = fc.array(part, { maxLength: 40, size: 'max' }).map((parts) => parts.join(' '));

    fc.assert(
      fc.property(transcripts, (transcript) => {
        expect(findLostWords(transcript)).toEqual([]);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});
