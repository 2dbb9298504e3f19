import type { Tag } from '../tokens/token';

const ADJECTIVES = `
  new old fresh big small little large tiny huge long short wide narrow thick thin deep shallow high low heavy hard soft
  hot cold warm wet damp dry dark pale bright good great nice fine bad lovely perfect happy ready sure first second
  third fourth fifth sixth final last other same whole entire full empty extra spare main right wrong upper lower inner
  outer rear tight loose rough smooth flat straight flush proud clear sharp blunt dull neat tidy solid strong weak stiff
  quick slow slight slower easy difficult proper real decent plain cheap better worse best worst bigger smaller longer
  shorter wider thicker tighter looser darker lighter finer sticky tacky wonky crooked uneven lumpy blotchy patchy
  streaky cloudy milky grainy gritty wobbly rusty rotten dead brittle fiddly tricky awful terrible horrible nasty ugly
  gorgeous beautiful brilliant crisp snug visible obvious massive minor major few several leftover medium regular usual
  faulty noisy wavy baggy runny lopsided porous shut open okay ok alright own annoying amazing frustrating stainless
  mild raw pure natural invisible coarse dusty higher undersize oversize floating silent faster quieter louder thinner
  curly bare wiggly woolly prickly oily smelly scaly early opposite
`;

const ADVERBS = `
  not never still just also already almost only very really quite pretty too again now yet always ever maybe perhaps
  rather somewhat somehow instead here twice anymore anywhere everywhere somewhere nowhere sideways backwards well far
  much soon later often sometimes otherwise meanwhile afterwards overnight together apart away halfway enough altogether
  overall oh please even worth
`;

/** Nouns that a suffix or a prefix would otherwise tag as a verb or an adverb. */
const NOUNS = `
  assembly supply belly jelly butterfly dragonfly family holly lily dolly poly doily shed sled worsted hotbed seabed
  roadbed trackbed flatbed moped ceiling building bearing earring railing siding awning lining facing casing housing
  moulding molding opening bushing coupling fairing cowling coaming landing seedling dressing stocking string spring
  thing anything release relay resin recess recipe design detail decal degree handle repeat rebate blackfly greenfly
  whitefly
`;

/** Space-separated words by default tag. Verbs are in verbs.ts, and any other word is a noun. */
export const WORD_CLASSES: [Tag, string][] = [
  ['adjective', ADJECTIVES],
  ['adverb', ADVERBS],
  ['noun', NOUNS],
  [
    'auxiliary',
    'am is are was were has have had do does did will would shall should can cannot could may might must gotta',
  ],
  ['conjunction', 'and or but so then because cause cos although though however except plus'],
  [
    'determiner',
    'the a an my our your his her its their some any no each every another either neither both all more most',
  ],
  ['number', 'half quarter quarters thirds eighths dozen hundred thousand'],
  ['participle', 'been being gonna'],
  ['particle', 'up down out off back'],
  [
    'preposition',
    `of to in on at by for from with without into onto over under underneath through across along around round between behind
    above below beside near against about inside outside towards toward past per like than as before after until till since during via`,
  ],
  [
    'pronoun',
    'it them me him us this that these those everything nothing something anything none nobody itself myself mine',
  ],
  ['subjectPronoun', 'i we you he she they there'],
  ['subordinator', 'when whenever while whilst once if unless where which whether whatever whichever'],
  ['time', 'today tonight yesterday tomorrow next monday tuesday wednesday thursday friday saturday sunday'],
];
