import { getReportFileName } from './fileName';

it.each([
  ['Walnut side table', 'Walnut side table.pdf'],
  ['1/72 Spitfire', '1-72 Spitfire.pdf'],
  ['Spitfire: 1:72', 'Spitfire - 1-72.pdf'],
  ['12" shelf #2 [100% oak]?', '12 shelf 2 100 oak.pdf'],
  ['胡桃木の机', '胡桃木の机.pdf'],
  ['طاولة الجوز', 'طاولة الجوز.pdf'],
  ['Łódź 🧶👩‍🔧', 'Łódź 🧶👩‍🔧.pdf'],
  ['../photos', 'photos.pdf'],
  ['Mug\u202e\u0000set', 'Mug set.pdf'],
  ['???', 'Project report.pdf'],
  ['\u200f???', 'Project report.pdf'],
])('names the report of %j %j', (title, expectedName) => {
  expect(getReportFileName(title, 0, 1)).toBe(expectedName);
});

it('numbers the files of a report that has several', () => {
  expect(getReportFileName('Canoe', 1, 3)).toBe('Canoe (2 of 3).pdf');
});

it('shortens a title of 320 bytes at a character boundary', () => {
  expect(getReportFileName('🧶'.repeat(80), 0, 1)).toBe(`${'🧶'.repeat(50)}.pdf`);
});

it('does not shorten a title in the middle of a flag', () => {
  expect(getReportFileName(`A${'🇩🇪'.repeat(30)}`, 0, 1)).toBe(`A${'🇩🇪'.repeat(24)}.pdf`);
});
