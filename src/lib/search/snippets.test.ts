import fc from 'fast-check';

import { parseQuery } from './matchesQuery';
import { getSourceRanges, normalizeText } from './normalizeText';
import { buildSnippet, highlightMatches } from './snippets';

const formatSegments = (segments) => segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
const formatSnippet = (text, query) => formatSegments(buildSnippet(text, parseQuery(query), 24));

it.each([
  ['Walnut on walnut', 'wal', '[Wal]nut on [wal]nut'],
  ['A nut in walnut', 'nut', 'A [nut] in walnut'],
  ['Walnut', 'wal walnu', '[Walnu]t'],
  ['Weiß matt', 'weis', '[Weiß] matt'],
  ['Große weiße Fläche', 'flache', 'Große weiße [Fläche]'],
  ['Æske af træ', 'trae', 'Æske af [træ]'],
  ['ﬁne ﬁnish', 'finis', 'ﬁne [ﬁnis]h'],
  ['E\u0301be\u0300ne', 'ebe', '[E\u0301be\u0300]ne'],
  ['İKİ İPLİK', 'ipl', 'İKİ [İPL]İK'],
  ['Tamiya XF-1 black', 'xf1', 'Tamiya [XF-1] black'],
  ['今天打磨胡桃木', '胡桃', '今天打磨[胡桃]木'],
  ['ｶﾞﾗｽ板', 'ガラ', '[ｶﾞﾗ]ｽ板'],
  ['책상 호두나무', '호ㄷ', '책상 [호두]나무'],
  ['कील', 'क', '[की]ल'],
  ['👩🏽‍🔧 Fixed', '👩', '[👩🏽‍🔧] Fixed'],
  ['🎨🎨 base coat', 'base', '🎨🎨 [base] coat'],
])('highlights %j for %j as %j', (text, query, expected) => {
  expect(formatSegments(highlightMatches(text, parseQuery(query)))).toBe(expected);
});

it('has a source range for every unit of any normalized text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' })), (text) => {
      expect(getSourceRanges(text)).toHaveLength(normalizeText(text).length);
    }),
  );
});

it('highlights at most 20 matches', () => {
  const segments = highlightMatches('oak '.repeat(500), parseQuery('oak'));

  expect(segments.filter(({ isMatch }) => isMatch)).toHaveLength(20);
});

it('shows the line of each term', () => {
  expect(formatSnippet('Sanded\nGlued legs\nSwept\nOiled top', 'oil glue')).toBe('[Glue]d legs\n[Oil]ed top');
});

it('starts at a word shortly before a late match', () => {
  expect(formatSnippet('Wiped on a very thin second coat of dark walnut stain.', 'walnut')).toBe(
    '…second coat of dark [walnut] stain.',
  );
});

it('shortens text without spaces before a late match', () => {
  expect(formatSnippet(`${'木'.repeat(100)}胡桃`, '胡桃')).toBe(`…${'木'.repeat(24)}[胡桃]`);
});

it('shows the opening lines without a query', () => {
  expect(formatSnippet('Sanded\nGlued\nSwept', '')).toBe('Sanded\nGlued');
});
