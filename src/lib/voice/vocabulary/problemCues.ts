import { PhraseSet } from './PhraseSet';

/** Phrases that state a problem in any clause, including one about what the speaker did. */
export const MISTAKE_CUES = new PhraseSet(`
  accidentally, by accident|mistake, unfortunately, annoyingly, sadly, stupidly, wrong, wrongly, badly, incorrectly,
  unevenly, backwards, upside down, back to front,
  too <adjective>|<noun>|<pastVerb>|<participle>|much|many|far|soon|early|quickly|tightly|close, struggle*, fighting,
  cross threaded, bricked, messed|screwed|mucked|cocked|goofed it|that? up, gave up,
  sanded|cut|burned|went|rubbed|wore right|straight|clean through, sanded|rubbed through, stripped a|one|two,
  stripped the thread+|screw+|head, rounded off? a|one bolt|nut, cut|stabbed|pricked|sliced|hit|glued myself,
  cut|stabbed|pricked|sliced|hit|glued my finger+|thumb|hand, ran|run|running|runs <adverb>? out|low|short,
  am|are <adverb>? out of, nearly|almost out of, low|short on, not have? enough, hate, could cry,
  not happy|keen|convinced|impressed,
  no luck|joy|good|power|sound|signal|output|spark|difference|idea|response|continuity,
  nothing happens|happened|works|worked|fits|lines, took forever|ages, keep+|kept on? <gerund>, like an idiot,
  my own? fault, down to my|the last, should have, oops, damn, mixed them|it|those up, bent a|one, split a|one,
  twisted a|one, melted a|one, cannot, somehow, ended up with,
  managed to break|snap|crack|drop|lose|burn|scratch|tear|spill|knock,
  went right|straight? through the bottom|side|wall|veneer|top, hit a nail|pipe|knot|root|rock|void|wire|cable,
  twisted the join, on me $, the other way round|around, losing a|stitches, there is|are|was no <noun>? <noun> left|in,
  opposite way|direction,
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
  some|few|of|got|has runs|play|rust, play in, puddle+,
  slight|small|bad|big warp|bow|twist|cup|lean|dip|step|run|split|tear, tangle+, snarl+, birds nest, fight, battle,
  slog, faff, hassle, pig, bear to, swearing, bummer, worry, concern, niggle+, goof, boo-boo, blemish+, imperfection+,
  divot+, pits, crater+, fracture+, hairline, flash line+, ghost seam+, bald patch+, shrinkage, slippage, wrinkling,
  puckering, pooling, vibration, interference, crosstalk, crackle, hiss, whine, squeal, clunk, knock, misfire, blockage,
  shortage, discoloration, discolouration, haze, bloom, blush, dust nib+, hair in, chip+ in|on|out,
  dropped|skipped|missed|twisted|split stitch+,
`);

/** Descriptions of a defective state. */
export const PROBLEM_STATES = new PhraseSet(`
  bad, worse, awful, terrible, horrible, nasty, ugly, rubbish, useless, annoying, frustrating, disappointing, fiddly,
  tricky, awkward, difficult, impossible, hard to, weird, odd $, funny, dodgy, iffy, sloppy, messy, wonky, crooked,
  skewed, askew, lopsided, uneven, inconsistent, unstable, wobbly, wavy, lumpy, bumpy, blotchy, patchy, splotchy,
  streaky, cloudy, milky, hazy, foggy, chalky, grainy, gritty, muddy, fuzzy, furry, blurry, ragged, jagged, stringy,
  rough, sticky, tacky, gummy, runny, soggy, spongy, brittle, flimsy, floppy, baggy, saggy, loose, slack, stiff, blunt,
  dull, rusty, rotten, mouldy, moldy, leggy, porous, noisy, scratchy, leaky, faulty, flaky, intermittent, dead, broken,
  torn, bent, blown, worn, stuck, frozen, missing, proud $, proud on|at|by, visible, noticeable, mismatched, reversed,
  undersize, undersized, oversize, oversized, underfired, discontinued,
  out of square|true|round|line|alignment|whack|level|plumb|stock|tune|balance|register,
  off center|centre|by|square|grain, offcenter, offcentre,
  is|are|was|were|looks|way|slightly|bit|little|mm|inch|mil off $,
  bit|little|slightly|tad|touch|hair tight|short|long|big|small|thin|thick|dark|high|low|wide|narrow|heavy|soft|out,
  is|are|was|were|up|inch+|mm|mil|stitch+|<number> short, different shade|colour|color|length+|size+|dye|height+,
  all over the place, dusty, powdery, bubbly, greasy, slimy, rubbery, crumbly, wrinkly, gappy, lumpen, blank $,
  is|are|was|were <adverb>? shot|toast|knackered, tangled, knotted, scruffy, tatty, shabby, sketchy, suspect, strange,
  wrinkled, skewiff, squint, cockeyed, misshapen, oval $, lifeless, washed out, garish, harsh, itchy, uncomfortable,
  unusable, unreadable, illegible, unreliable, erratic, jerky, sluggish, laggy, glitchy, crackly, squeaky, creaky,
  notchy, crunchy, smelly, damp $, still wet|soft, nearly|almost empty, sold out, back-ordered, dried out|up,
  gone off|hard, expired, tedious, painful, nowhere near, out a|<number> <noun> long|short|big|small, miles off|out,
  way off|out, everywhere, <number> <noun>? off|out $, <number> <noun>? off|out on|at, a little|bit|touch|tad <gerund>,
  some <gerund> on|at|in|along, mirrored, marginal, bulky, abrupt, cramped, clunky, gloopy, gloppy, goopy, curdled,
  separated, oxidised, oxidized, sooty, scaly, pitted, ropey, naff, manky, gunky, gummed up, seized, bowed, cupped,
  humid, wobbling, unbalanced, unsquare, unlevel, unhappy, worried, gutted, annoyed, frustrated, disappointed,
  bugs|bugging|bothers|bothering me, tail|nose|top heavy, <number> <noun> short, all over the|it|my,
  itself round|around|to|in, stupid,
`);

/** Verbs that state a problem when a workpiece or a tool is their subject. */
export const PROBLEM_EVENTS = new PhraseSet(`
  break*, crack*, chip*, split*, splinter*, snap*, shatter*, tear*, rip*, fray*, unravel*, warp*, cup*, bow*, twist*,
  buckle*, bulge*, sag*, droop*, slump*, collapse*, shrink*, shrank, shrunk, stretched, swelled, swollen, curl*,
  pucker*, wrinkle*, crinkle*, bunch*, gape*, pill*, peel*, flake*, lift*, delaminate*, bubble*, blister*, craze*,
  crawl*, pinhole*, silvered, fog*, frosted, bloom*, yellowed, fade*, discolor*, discolour*, tarnish*, rusted, corrode*,
  rotted, pitted, perished, bleed*, bled, leak*, seep*, weep*, drip*, ooze*, pool*, smear*, spatter*, splatter*,
  sputter*, spit*, clog*, blocked up, jam*, seize*, bind*, stick*, rub*, catch*, caught, drag*, foul*, slip*, shift*,
  drift*, wander*, crept, skip*, jump*, wobble*, rock*, rattle*, squeak*, squeal*, creak*, hum*, buzz*, flicker*,
  stall*, derail*, overheat*, melted, burn*, smoke*, crash*, froze, die*, fail*, stopped, quit, refuse*, separate*,
  curdle*, crumble*, explode*, elongate*, distort*, sank, sunk, wilt*, tripped, popped, ran $,
  came|come*|fell|fall*|pull*|flew|pop* <adverb>|right|straight? off|apart|loose|away|undone|unstuck|unglued, fell,
  show* through, shows $, still show*, cut* out $, dug in, kicked back, gave way|out, ran on|down|onto|into|in|all,
  ran a bit|little, moved $, moved on|in|while|when|overnight|a|under,
`);

/** Verbs after which a defect is reported, not repaired: "found a crack". */
export const DISCOVERY_VERBS = new PhraseSet(`
  found, noticed, spotted, saw, discovered, realised, realized, got, getting, had, having, hit, left, made, ended,
  caused, ran, came, went, turned, looked, felt, thought, picked, developed, managed,
`);

/** Weak cues, which mark a statement about a thing as a problem unless it also reports success. */
export const WEAK_PROBLEM_CUES = new PhraseSet(`
  still, barely, hardly, slightly, somewhere, somehow, a little|bit|touch|tad|hair, kind|sort of, way, only,
  so|very|really|rather|quite tight|hot|thin|thick|dark|slow|heavy|low|high, there is|are|was|were,
  is|has|have|are gone, can <adverb>? see|feel|hear, should be, instead of, supposed|meant to, every time, something,
  one of, one side|end|corner, <number> under|over|out|off, with it $, already, again, twice,
  right where|on|in|across|through, a lot, all over, never, somebody, someone, cat, dog, half the|of,
  go|goes|went|gone|turned <adjective>, <adjective>|<noun>|more|less than, start* <gerund>|to, noticeably, visibly,
  is|are|out <adverb>? longer|shorter|bigger|smaller|wider|thicker|darker|lighter|tighter|looser|higher|lower|full|scant|shy,
  go|goes|went|gone|turned|turns black|white|pink|green|brown|yellow|grey|gray|orange|blue, a bite|chunk, open* up,
  sprang, let go,
`);

/** Past forms that state a problem whoever their subject is. */
export const DAMAGE_VERBS = new PhraseSet(`
  broke, snapped, cracked, chipped, scratched, dented, dinged, gouged, nicked, tore, burned, burnt, scorched, singed,
  fried, blew, shattered, smashed, ruined, wrecked, botched, butchered, mangled, damaged, destroyed, killed, spilled,
  spilt, smudged, smeared, snagged, dropped, knocked, lost, forgot, forgotten, missed, failed, fought, slipped, sheared,
  shorted, kinked, crossthreaded, misread, miscounted, mismeasured, miscut, miscalculated, misjudged, misplaced,
  misaligned, misdrilled, miscrossed, overdid, overshot, overcooked, overheated, overtightened, oversanded, overfired,
  overfilled, underestimated, wasted, skipped, muddled, confused, crushed, tangled, jammed, snarled, dripped, splashed,
  overcut, overlooked, overstretched, misprinted, miswired, mistook, creased, marred, bruised, punctured, severed,
  splintered, warped, distorted, buckled, frayed, fumbled, bungled, fluffed, buggered, mashed, chewed, gashed, stabbed,
  slid off, sliced into, overdone, overworked, overmixed, overspun, undercooked, misunderstood, misnumbered, mislabeled,
  mislabelled, contaminated, spoiled, spoilt, trashed, shredded, clogged, pinged, scrapped, binned,
`);
