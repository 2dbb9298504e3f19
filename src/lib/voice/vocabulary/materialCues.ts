import { PhraseSet } from './PhraseSet';

/** Words directly before a noun phrase which say that it was used. */
export const USAGE_CONTEXTS = new PhraseSet(`
  used up?, using, applied, applying, went with|through|for, got through, switched|changed|swapped to, mixed up|in?,
  brushed|wiped|rubbed|rolled|sprayed|dabbed|slapped on|in, melted, stirred in, sprinkled on?,
`);

/** Words directly before a noun phrase which say that it was absent, removed or only bought. */
export const EXCLUDING_CONTEXTS = new PhraseSet(`
  ran|run|running|am|are|nearly|almost|all out of, low|short on, instead of, rather than, without, not,
  not use|have|need, enough of?, removed, removing, stripped, desoldered, unpicked, ordered,
  scraped|scraping|sanded|peeled|pulled|took|stripped|cleaned|wiped|ripped|drilled|chipped|ground|dug off|out|away,
  peeled, waiting for|on, look+|looked like, before, built, printed, bought,
`);

/** First words of a name that mark it as a stage of the work or as something already on the workpiece. */
export const WORKPIECE_MODIFIERS = new PhraseSet(`
  old, original, existing, excess, broken, rotten, rusty, worn, dead, cracked, blown, loose, wrong, first, second,
  third, fourth, final, bare,
`);

/** Verbs whose "with", "in" or "from" introduces a material rather than a tool. */
export const APPLYING_VERBS = new PhraseSet(`
  paint*, repaint*, prime*, spray*, airbrush*, coat*, basecoat*, undercoat*, topcoat*, base*, wash*, shade*, highlight*,
  drybrush*, brushed, layered, weather*, picked, stain*, dye*, tint*, color*, colour*, scent*, glaze*, dip*, varnish*,
  lacquer*, oil*, wax*, seal*, finish*, treat*, condition*, polish*, burnish*, thin*, mix*, glue*, reglue*, bond*,
  stuck, laminate*, fill*, patch*, skim*, grout*, caulk*, cover*, wrap*, line*, back*, face*, pad*, stuff*, insulate*,
  reinforce*, bound, edged, sew*, sewn, stitch*, topstitch*, quilt*, embroider*, knit*, crochet*, cast*, wove, warp*,
  spun, swatch*, print*, reprint*, solder*, weld*, braze*, wire*, rewire*, made, make*, built, forge*, threw, sculpt*,
  pour*, replace*, attach*, fix*, secure*, fasten*, join*, mask*, lube*, lubricate*, grease*, degrease*, clean*, wipe*,
  etch*, quench*, mulch*, fed, top*, upholster*, rig*, ballast*, did, done, bled, flush*, refill*, pack*, cut, blocked,
  glass*, sheeted, turned, carved,
`);

/** Nouns that measure a material before "of" without giving a unit. */
export const PARTITIVES = new PhraseSet(`
  dab+, blob+, bead+, smear, skim, splash, dash, pinch, squirt, spritz, drizzle, dollop, lick, dusting, mist, scrap+,
  offcut+, remnant+, chunk+, lump+, handful+, mix, mixture, blend, plank+, board+, quarters, parts, wash+, glaze+, dot+,
  shot, blast, drybrush, filter, bits, slice+, sliver+, wrap+, spoonful+, tubful, bagful, capful, stub, billet, turns,
  touch, shade+, tone+,
`);

/** Words directly before a noun phrase which say that it was built in. */
export const ADDING_CONTEXTS = new PhraseSet(`
  fitted, installed, added, attached, inserted, mounted, replaced, laid, planted, sowed, strung, threaded,
  ironed|fused on?, put|swapped|soldered|set in|on?, popped|dropped|pressed|sewed|glued|screwed|wired|stuck in|on,
  soldered all, changed, put up|down,
`);

/** Prepositions that introduce a material or a tool. */
export const MEANS_PREPOSITIONS = new PhraseSet(`
  with, in, from, out of,
`);

/** Words before "of" that can measure anything, so they are no sign of a material. */
export const VAGUE_PARTITIVES = new PhraseSet(`
  last, rest, remainder, bit, some, most, lot+, load+, plenty, bunch,
`);

/** Material words that as often name an action or something else, so they need a modifier or a cue. */
export const AMBIGUOUS_MATERIALS = new PhraseSet(`
  sand, wash, polish, spray, slip, mesh, film, solution, cleaner, card, grit, tissue, hide, lead, lime, lawn, mud, soil,
  clear,
`);
