import fc from 'fast-check';

import { matchesQuery, parseQuery } from './matchesQuery';

describe('case and diacritics', () => {
  it.each([
    ['lodz', 'Łódź'],
    ['weiss', 'Weiß'],
    ['rod', 'Rød'],
    ['ebe', 'Ébène'],
    ['ÉBÈNE', 'ebene'],
    ['weiß', 'WEISS'],
    ['ébène', 'E\u0301be\u0300ne'],
    ['aeske', 'Æske'],
    ['oeillet', 'Œillet'],
    ['finish', 'ﬁnish'],
    ['isik', 'IŞIK'],
    ['ışık', 'IŞIK'],
    ['iplik', 'İPLİK'],
    ['duong', 'Đường'],
    ['ΞΥΛΟ', 'ξύλο'],
    ['κοσ', 'ΚΟΣΜΗΜΑ'],
    ['κος', 'κόσμημα'],
    ['елка', 'Ёлка'],
    ['خشب', 'خَشَب'],
    ['خشب', 'خـشـب'],
    ['احمر', 'أحمر'],
    ['كيف', 'کیف'],
    ['12', '١٢'],
    ['12', '१२'],
    ['1.5', '١٫٥'],
    ['שלחן', 'שֻׁלְחָן'],
    ['עץ', 'עצים'],
    ['xf-1', 'ＸＦ－１'],
    ['ガラス', 'ｶﾞﾗｽ'],
    ['ガラス', 'カ\u3099ラス'],
    ['くるみ', 'クルミ材'],
    ['walnut', 'wal\u00ADnut'],
  ])('finds %j in %j', (query, text) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it.each([
    ['かき', 'かぎ針'],
    ['ハテ', 'パテ'],
    ['कल', 'कील'],
    ['कुल', 'कील'],
    ['ไม่', 'ไม้'],
    ['못', '모서리'],
  ])('keeps the signs that distinguish %j from %j', (query, text) => {
    expect(matchesQuery(text, query)).toBe(false);
  });
});

describe('word starts', () => {
  it.each([
    ['wal', 'Oiled the walnut', true],
    ['nut', 'walnut', false],
    ['walnuts', 'walnut', false],
    ['wal oil', 'Oiled the walnut', true],
    ['wal oak', 'Oiled the walnut', false],
    ['glued', 'Sanded\nGlued', true],
    ['fit', 'Dry-fitted', true],
    ['ebene', 'l’ébène', true],
    ['рех', 'орех', false],
    ['लक', 'अखरोट की लकड़ी', true],
    ['ल', 'कील', false],
    ['호두', '호두나무 책상', true],
    ['호ㄷ', '호두나무 책상', true],
    ['나무', '호두나무 책상', false],
    ['pva', '用PVA胶', true],
  ])('%j in %j is %j', (query, text, expected) => {
    expect(matchesQuery(text, query)).toBe(expected);
  });

  it.each([
    ['胡桃', '今天打磨胡桃木桌面'],
    ['やすり', '紙やすりで磨いた'],
    ['ไม้', 'ขัดไม้วอลนัท'],
  ])('finds %j anywhere in %j', (query, text) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it('requires Chinese characters in the order of the query', () => {
    expect(matchesQuery('今天打磨胡桃木桌面', '桃胡')).toBe(false);
  });
});

describe('codes, punctuation and emoji', () => {
  it.each([
    ['xf-1', 'Tamiya XF-1', true],
    ['xf-', 'Tamiya XF-1', true],
    ['xf1', 'Tamiya XF-1', true],
    ['xf-1', 'Tamiya XF1', true],
    ['xf-1', 'XF-2, 1 coat', false],
    ['5mm', '5 mm dowel', true],
    ['1/72', '1/72 Spitfire', true],
    ['72', '1/72 Spitfire', true],
    ['1/72', 'Cessna 172', false],
    ['1/72', '1 coat, 72 hours', false],
    ['1.5', '15 mm', false],
    ['1/2', '2½ in', true],
    ['2x4', '2×4 stud', true],
    ["dad's", 'Dad’s clock', true],
    ['dad’s', "Dad's clock", true],
    ['“walnut”, oil?', 'walnut oil', true],
    ["dad's", 'Dad´s clock', true],
    ['2"x4', '2″×4″ stud', true],
    ['ס"מ', '5 ס״מ', true],
    ['xf-1', 'XF−1', true],
    ['【胡桃】', '胡桃木桌面', true],
    ['胡桃，桌面', '胡桃木桌面', true],
    ['walnut,oil', 'Oiled the walnut', true],
    ['1,5', '1 coat, 5 hours', false],
    ['(thin', 'Glue (thin)', true],
    ['c++', 'C++ firmware', true],
    ['c++', 'Cut the wire', false],
    ['.*', 'walnut', false],
    ['w.lnut', 'walnut', false],
    ['[', 'walnut', false],
    ['\\', 'a\\b', true],
    ['?', 'Too dark?', true],
    ['?', 'Too dark', false],
    ['🎨', 'Base coat🎨', true],
    ['🎨', 'Base coat 🎩', false],
    ['✂️', 'Trim ✂', true],
  ])('%j in %j is %j', (query, text, expected) => {
    expect(matchesQuery(text, query)).toBe(expected);
  });
});

it.each(['', '  ', '-', '\u0301'])('matches nothing for the query %j, which has no terms', (query) => {
  expect(matchesQuery('walnut', query)).toBe(false);
});

it.each([
  [200, true],
  [201, false],
])('accepts a query of %i characters: %j', (length, expected) => {
  expect(matchesQuery('a'.repeat(300), 'a'.repeat(length))).toBe(expected);
});

it('matches any text when the query is that text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      fc.pre(parseQuery(text).length > 0);
      expect(matchesQuery(text, text)).toBe(true);
    }),
  );
});
