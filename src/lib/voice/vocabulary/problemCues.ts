import { PhraseSet } from '../PhraseSet';

/** Phrases that state a problem in any clause, including one about what the speaker did. */
export const MISTAKE_CUES = new PhraseSet(`
  accidentally, by accident|mistake, unfortunately, annoyingly, sadly, stupidly, wrong, wrongly, badly, incorrectly,
  unevenly, backwards, upside down, back to front,
  too <adjective>|<noun>|<pastVerb>|<participle>|much|many|far|soon|early|quickly|tightly|close, broke, snapped,
  cracked, chipped, scratched, dented, dinged, gouged, nicked, tore, burned, burnt, scorched, singed, fried, blew,
  shattered, smashed, ruined, wrecked, botched, bodged, butchered, mangled, damaged, destroyed, killed, spilled, spilt,
  smudged, smeared, snagged, dropped, knocked, lost, forgot, forgotten, missed, failed, struggle*, fought, fighting,
  slipped, sheared, shorted, kinked, crossthreaded, cross threaded, bricked, misread, miscounted, mismeasured, miscut,
  miscalculated, misjudged, misplaced, misaligned, misdrilled, miscrossed, overdid, overshot, overcooked, overheated,
  overtightened, oversanded, overfired, overfilled, underestimated, messed|screwed|mucked|cocked|goofed it|that? up,
  gave up, sanded|cut|burned|went|rubbed|wore right|straight|clean through, sanded|rubbed through, stripped a|one|two,
  stripped the thread+|screw+|head, rounded off? a|one bolt|nut, cut|stabbed|pricked|sliced|hit|glued myself,
  cut|stabbed|pricked|sliced|hit|glued my finger+|thumb|hand, ran|run|running|runs <adverb>? out|low|short,
  am|are <adverb>? out of, nearly|almost out of, low|short on, not have? enough, hate, could cry,
  not happy|keen|convinced|impressed,
  no luck|joy|good|power|sound|signal|output|spark|difference|idea|response|continuity,
  nothing happens|happened|works|worked|fits|lines, took forever|ages, keep+|kept on? <gerund>,
`);

/** Nouns that name a defect. They state no problem as the object of work: "filled the gaps". */
export const PROBLEM_NOUNS = new PhraseSet(`
  problem+, issue+, trouble, snag+, mistake+, error+, fault+, flaw+, defect+, failure+, disaster, nightmare, mess, pain,
  headache, struggle, setback, hiccup+, mishap, accident, casualty, damage, downside, bad news, bug+, glitch+,
  write-off, shame, gap+, crack+, chip-out, tear-out, blow-out, break-out, snipe, gouge+, dent+, ding+, scratch+,
  scuff+, nick+, splinter+, burr+, kink+, wrinkle+, crease+, pucker+, ripple+, bulge+, bump+, lump+, hump, blob+,
  blister+, bubble+, pin-hole+, void+, drip+, sag+, streak+, smudge+, smear+, blotch+, speck+, fingerprint+, thumbprint,
  orange peel, fish-eye+, overspray, bleed-through, silvering, frosting, blushing, crazing, crawling, pinholing,
  pitting, porosity, spatter, undercut, burn-through, warpage, warping, stringing, ghosting, banding, layer shift+,
  under-extrusion, elephant foot, spaghetti, clog+, jam+, leak+, rot, woodworm, corrosion, mildew, fire-scale,
  fire-stain, soda ash, sink-hole+, tunneling, tunnelling, devit, wobble, slop, backlash, runout, chatter, rattle, hum,
  buzz, noise, smoke, short circuit, dead short, a short $, a short on|in|between|somewhere, cold|dry joint+,
  solder bridge+, mismatch, misalignment, distortion, ladder+ $, aphids, slugs, blight,
  burn|scorch|brush|tool|sink|tide|swirl|chatter|clamp|water mark+,
  high|low|bald|flat|soft|dead|bare|wet|thin spot+|patch+,
  a <adjective>? run|step|twist|bow|split|tear|hole|knot|dip|ridge in|on|at|where|along|between|near,
  some|few|of|got|has runs|play|rust, play in,
`);

/** Descriptions of a defective state. */
export const PROBLEM_STATES = new PhraseSet(`
  bad, worse, awful, terrible, horrible, nasty, ugly, rubbish, useless, annoying, frustrating, disappointing, fiddly,
  tricky, awkward, difficult, impossible, hard to, weird, odd $, funny, dodgy, iffy, sloppy, messy, wonky, crooked,
  skewed, askew, lopsided, uneven, inconsistent, unstable, wobbly, wavy, lumpy, bumpy, blotchy, patchy, splotchy,
  streaky, cloudy, milky, hazy, foggy, chalky, grainy, gritty, muddy, fuzzy, furry, blurry, ragged, jagged, stringy,
  rough, sticky, tacky, gummy, runny, soggy, spongy, brittle, flimsy, floppy, baggy, saggy, loose, slack, stiff, blunt,
  dull, rusty, rotten, mouldy, moldy, leggy, porous, noisy, scratchy, leaky, faulty, flaky, intermittent, dead, broken,
  torn, bent, blown, worn, stuck, frozen, missing, shot $, proud $, proud on|at|by, visible, noticeable, mismatched,
  reversed, undersize, undersized, oversize, oversized, underfired, discontinued,
  out of square|true|round|line|alignment|whack|level|plumb|stock|tune|balance|register,
  off center|centre|by|square|grain, offcenter, offcentre,
  is|are|was|were|looks|way|slightly|bit|little|mm|inch|mil off $,
  bit|little|slightly|tad|touch|hair tight|short|long|big|small|thin|thick|dark|high|low|wide|narrow|heavy|soft|out,
  is|are|was|were|up|inch+|mm|mil|stitch+|<number> short, different shade|colour|color|length+|size+|dye|height+,
  all over the place, everywhere $,
`);

/** Verbs that state a problem when a workpiece or a tool is their subject. */
export const PROBLEM_EVENTS = new PhraseSet(`
  break*, crack*, chip*, split*, splinter*, snap*, shatter*, tear*, rip*, fray*, unravel*, warp*, cup*, bow*, twist*,
  buckle*, bulge*, sag*, droop*, slump*, collapse*, shrink*, shrank, shrunk, stretched, swelled, swollen, curl*,
  pucker*, wrinkle*, crinkle*, bunch*, gape*, pill*, peel*, flake*, lift*, delaminate*, bubble*, blister*, craze*,
  crawl*, pinhole*, silvered, fog*, frosted, bloom*, yellowed, fade*, discolor*, discolour*, tarnish*, rusted, corrode*,
  rotted, pitted, perished, bleed*, bled, leak*, seep*, weep*, drip*, ooze*, pool*, smear*, spatter*, splatter*,
  sputter*, spit*, clog*, blocked up, jam*, seize*, bind*, stick*, rub*, catch*, caught, drag*, foul*, slip*, shift*,
  moved, drift*, wander*, crept, skip*, jump*, wobble*, rock*, rattle*, squeak*, squeal*, creak*, hum*, buzz*, flicker*,
  stall*, derail*, overheat*, melted, burn*, smoke*, crash*, froze, die*, fail*, stopped, quit, refuse*, separate*,
  curdle*, crumble*, explode*, elongate*, distort*, sank, sunk, wilt*, tripped, popped, ran $,
  ran on|down|onto|into|a|in|all,
  came|come*|fell|fall*|pull*|flew|pop* <adverb>|right|straight? off|apart|loose|away|undone|unstuck|unglued, fell,
  show* through, shows $, still show*, cut* out $, dug in, kicked back, gave way|out,
`);

/** Verbs after which a defect is reported, not repaired: "found a crack". */
export const DISCOVERY_VERBS = new PhraseSet(`
  found, noticed, spotted, saw, discovered, realised, realized, got, getting, had, having, hit, left, made, ended,
  caused, ran, came, went, turned, looked, felt, thought,
`);
