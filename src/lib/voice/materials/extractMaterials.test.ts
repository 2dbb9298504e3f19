import { classifyTranscript } from '../classifyTranscript';

const getMaterials = (transcript: string, knownNames: string[] = []) =>
  classifyTranscript(transcript, knownNames).materials;
const getNames = (transcript: string, knownNames?: string[]) =>
  getMaterials(transcript, knownNames).map(({ name }) => name);

it.each([
  ['four ml of XF-62', 'XF-62', 4, 'ml'],
  ['20ml of thinner', 'Thinner', 20, 'ml'],
  ['1,000 g of clay', 'Clay', 1000, 'g'],
  ['1 1/2 yards of canvas', 'Canvas', 1.5, 'yard'],
  ['one point three ounces of merino', 'Merino', 1.3, 'oz'],
  ['two hundred and fifty grams of soy wax', 'Soy wax', 250, 'g'],
  ['two and a half metres of twill', 'Twill', 2.5, 'm'],
  ['a quart and a half of epoxy', 'Epoxy', 1.5, 'quart'],
  ['three quarters of a yard of linen', 'Linen', 0.75, 'yard'],
  ['half a can of primer', 'Primer', 0.5, 'can'],
  ['half a dozen brass screws', 'Brass screws', 6, null],
  ['twenty-five rivets', 'Rivets', 25, null],
  ['nine ball bearings', 'Ball bearings', 9, null],
  ['two ten k resistors', 'Ten k resistors', 2, null],
  ['six mm plywood', 'Six mm plywood', null, null],
  ['320 paper', '320 paper', null, null],
])('reads %j as %j, %p, %p', (phrase, name, quantity, unit) => {
  expect(getMaterials(`Used ${phrase}.`)).toEqual([{ name, quantity, unit }]);
});

it('gives a work item and a material from one clause', () => {
  expect(classifyTranscript('Sealed the lid with shellac.', [])).toMatchObject({
    work: ['Sealed the lid with shellac'],
    materials: [{ name: 'Shellac' }],
  });
});

it('attaches an amount that follows its material', () => {
  expect(getMaterials('Laid the laminate in the hall, nine packs.')).toEqual([
    { name: 'Laminate', quantity: 9, unit: 'pack' },
  ]);
});

it('adds up repeated mentions in one unit', () => {
  expect(getMaterials('Mixed ten ml of resin. Poured five ml of resin.')).toEqual([
    { name: 'Resin', quantity: 15, unit: 'ml' },
  ]);
});

it.each(['Used some zorbex.', 'Sealed the lid with zorbex.', 'Two tins of zorbex on the deck.'])(
  'finds a word outside the vocabulary in %j',
  (transcript) => {
    expect(getNames(transcript)).toEqual(['Zorbex']);
  },
);

it.each([
  ['a tool', 'Used the table saw and a glue gun.'],
  ['a planned purchase', 'Need to buy more shellac.'],
  ['a shortage', 'Ran out of thread.'],
  ['a removed material', 'Scraped off the old varnish.'],
  ['a negated material', 'Assembled it without glue.'],
])('excludes %s', (_, transcript) => {
  expect(getNames(transcript)).toEqual([]);
});

describe('known material names', () => {
  it('finds a known name that is outside the vocabulary', () => {
    expect(getNames('the mystery brew went on nicely', ['Mystery Brew'])).toEqual(['Mystery Brew']);
  });

  it('matches a spoken product code to the full name', () => {
    expect(getNames('sprayed the hull with xf sixty two', ['Tamiya XF-62'])).toEqual(['Tamiya XF-62']);
  });

  it('keeps a longer name that contains a known one', () => {
    expect(getNames('Finished it with walnut oil.', ['Walnut'])).toEqual(['Walnut oil']);
  });

  it('ignores names that are empty or only punctuation', () => {
    expect(getNames('Sanded the top.', ['', '.*', '('])).toEqual([]);
  });
});
