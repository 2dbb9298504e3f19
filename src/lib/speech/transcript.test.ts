import { applyRecognitionResult, EMPTY_TRANSCRIPT, getTranscriptText } from './transcript';

const buildInterim = (text) => ({ text, isFinal: false });
const buildFinal = (text) => ({ text, isFinal: true });
const applyResults = (...results) => getTranscriptText(results.reduce(applyRecognitionResult, EMPTY_TRANSCRIPT));

it('keeps two final segments', () => {
  expect(applyResults(buildFinal('Primed the hull.'), buildInterim(' Next'), buildFinal(' Next, sand it.'))).toBe(
    'Primed the hull. Next, sand it.',
  );
});

it('ignores a final result that is delivered twice', () => {
  expect(applyResults(buildFinal('Primed.'), buildFinal(' Primed.'))).toBe('Primed.');
});

it('keeps a phrase that is spoken twice', () => {
  expect(applyResults(buildFinal('Knit two.'), buildInterim('Knit'), buildFinal('Knit two.'))).toBe(
    'Knit two. Knit two.',
  );
});

it('replaces a growing interim result', () => {
  expect(applyResults(buildInterim('Prime'), buildInterim('Primed the'), buildFinal('Primed the hull'))).toBe(
    'Primed the hull',
  );
});

it.each([
  ['Cast on one hundred and twenty', 'Cast on 120'],
  ['Three', '3'],
])('replaces the interim result %j with the shorter revision %j', (text, revisedText) => {
  expect(applyResults(buildInterim(text), buildInterim(revisedText))).toBe(revisedText);
});

it('keeps the interim text when the final result is empty', () => {
  expect(applyResults(buildInterim('Primed the hull'), buildFinal(''))).toBe('Primed the hull');
});

it('keeps a segment that the recognizer replaces without marking it final', () => {
  expect(applyResults(buildInterim('Primed the whole hull'), buildInterim('Next'), buildInterim('Next sand it'))).toBe(
    'Primed the whole hull Next sand it',
  );
});

it('keeps an unmarked segment when the next one starts with the same word', () => {
  expect(applyResults(buildInterim('I primed the hull'), buildInterim('I'), buildInterim('I need glue'))).toBe(
    'I primed the hull I need glue',
  );
});
