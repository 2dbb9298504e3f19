import { CATEGORY_SUGGESTIONS, getCraft } from './categories';

describe('getCraft', () => {
  it('maps each suggestion to its own craft', () => {
    expect(CATEGORY_SUGGESTIONS.map(getCraft)).toEqual([
      'scaleModel',
      'miniatures',
      'woodwork',
      'sewing',
      'knitting',
      'electronics',
      'pottery',
      'homeDiy',
    ]);
  });

  it.each([
    ['woodworking', 'woodwork'],
    ['Crochet', 'knitting'],
    ['Gunpla', 'scaleModel'],
    ['warhammer', 'miniatures'],
    ['Doll’s house', 'miniatures'],
    ['Wooden toys', 'woodwork'],
    ['Tanks in 1/35', 'scaleModel'],
  ])('maps the free text "%s" to %s', (category, expectedCraft) => {
    expect(getCraft(category)).toBe(expectedCraft);
  });

  it('ignores letter case', () => {
    expect(getCraft('CERAMICS')).toBe('pottery');
  });

  it('prefers a specific keyword to a broad one', () => {
    expect(getCraft('DIY synth kit')).toBe('electronics');
  });

  it.each(['Grayscale drawing', 'Synthetic wigs', 'Figured maple'])(
    'ignores the keyword inside a word of %j',
    (category) => {
      expect(getCraft(category)).toBe('general');
    },
  );

  it.each([null, '', 'Bookbinding'])('returns general for %p', (category) => {
    expect(getCraft(category)).toBe('general');
  });
});
