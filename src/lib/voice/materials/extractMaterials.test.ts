import { classifyTranscript } from '../classifyTranscript';

const getMaterials = (transcript: string, knownNames: string[] = []) =>
  classifyTranscript(transcript, knownNames).materials;
const getNames = (transcript: string, knownNames?: string[]) =>
  getMaterials(transcript, knownNames).map(({ name }) => name);

it.each([
  ['four ml of XF-62', 'XF-62', 4, 'ml'],
  ['20ml of thinner', 'Thinner', 20, 'ml'],
  ['1,000 g of clay', 'Clay', 1000, 'g'],
  ['1,000g of clay', 'Clay', 1000, 'g'],
  ['1.250 kg of clay', 'Clay', 1.25, 'kg'],
  ['0,125 l of primer', 'Primer', 0.125, 'l'],
  ['.5oz of dye', 'Dye', 0.5, 'oz'],
  ['2 fl. oz. of resin', 'Resin', 2, 'fl oz'],
  ['three square feet of leather', 'Leather', 3, 'sq ft'],
  ['10 board feet of walnut', 'Walnut', 10, 'board ft'],
  ['$20 worth of walnut', 'Walnut', null, null],
  ['5-minute epoxy', '5-minute epoxy', null, null],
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

it('attaches a used amount to the material of the previous sentence', () => {
  expect(getMaterials('Printed the base in black PETG. It used 140 g.')).toEqual([
    { name: 'Black PETG', quantity: 140, unit: 'g' },
  ]);
});

it('does not attach the amount of other work to the previous material', () => {
  expect(getMaterials('Glued the top with Titebond. Painted the base with two coats.')).toEqual([
    { name: 'Titebond', quantity: null, unit: null },
  ]);
});

it('finds a new part that was used', () => {
  expect(getNames('Used two new supply lines.')).toEqual(['New supply lines']);
});

it.each([
  ['Pinned it with brass rod and super glue.', ['Brass rod', 'Super glue']],
  ['Used hot glue.', ['Hot glue']],
])('keeps both words of a material that is also a compound verb in %j', (transcript, expectedNames) => {
  expect(getNames(transcript)).toEqual(expectedNames);
});

it.each(['Primed the hull (Tamiya primer).', 'Primed the hull w/ Tamiya primer.'])(
  'leaves the typed symbols of %j out of the name',
  (transcript) => {
    expect(getNames(transcript)).toEqual(['Tamiya primer']);
  },
);

it('adds decimal amounts without a rounding error', () => {
  expect(getMaterials('Mixed 0.1 ml of dye. Added 0.2 ml of dye.')).toEqual([
    { name: 'Dye', quantity: 0.3, unit: 'ml' },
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
