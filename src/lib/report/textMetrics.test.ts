import { wrapText } from './textMetrics';

const STYLE = { fontSizePt: 10, lineHeightPt: 16 };

it('breaks a line after a space', () => {
  expect(wrapText('sand and glue', STYLE, 60)).toEqual(['sand and ', 'glue']);
});

it('starts a word that is wider than the line on a new line, and splits it', () => {
  expect(wrapText('a 0000000000', STYLE, 60)).toEqual(['a ', '00000000', '00']);
});

it.each(['ที่', '👩‍🔧'])('does not break a line inside the grapheme %j', (grapheme) => {
  expect(wrapText(grapheme.repeat(2), STYLE, 60)).toEqual([grapheme, grapheme]);
});
