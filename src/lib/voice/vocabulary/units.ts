import { addSuffixS } from './inflection';
import { PhraseSet } from './PhraseSet';

/** Maps each spelling of an entry such as "g/gram", and its plural, to the first spelling. "_" is a space. */
function parseUnits(source: string): Map<string, string> {
  const unitsByWord = new Map<string, string>();
  for (const entry of source.trim().split(/\s+/)) {
    const [unit = '', ...synonyms] = entry.replace(/_/g, ' ').split('/');
    for (const word of [unit, ...synonyms]) unitsByWord.set(word, unit).set(addSuffixS(word), unit);
  }
  return unitsByWord;
}

export const UNITS = parseUnits(`
  ml/mil/milliliter/millilitre/cc l/liter/litre g/gram/gramme kg/kilo/kilogram mg/milligram oz/ounce lb/pound gallon/gal
  quart pint cup tsp/teaspoon tbsp/tablespoon ton/tonne carat mm/millimeter/millimetre cm/centimeter/centimetre
  m/meter/metre inch ft/foot/feet yard/yd bag bale ball bar batch block bobbin bottle box brick bucket bundle cake can
  card carton cartridge coat coil cone drop hank jar layer length pack package packet pair piece ply batt pot pump reel
  roll sachet sack scoop sheet skein slab spool stick strand strip tin tray tub tube wheelbarrow/barrow
  fl_oz/fluid_ounce sq_ft/square_foot/square_feet sq_m/square_meter/square_metre board_ft/board_foot/board_feet
`);

export const TIME_UNITS = parseUnits('hour/hr/h minute/min');

/** After a number and without "of", these state the size of a material and belong to its name. */
export const SIZE_UNITS = new PhraseSet(`
  mm, mil, millimeter, millimetre, cm, centimeter, centimetre, inch, foot, ounce, pound, thou, gauge, awg, grit, ply,
  weight, count, gsm, karat, carat, k, ohm, meg, microfarad, nanofarad, picofarad, uf, nf, pf, volt, amp, ah, watt, pin,
  part, way, percent, degree, minute, tooth, speed, by <number>, by fours|sixes|twos, x <number>,
`);
