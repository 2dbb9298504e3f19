/** Verbs whose subject is normally the maker. An irregular verb lists its past forms after slashes. */
export const CRAFT_VERBS = `
  add adjust airbrush align anneal apply applique assemble attach backfill backstitch bake balance base basecoat baste
  bead bevel bind/bound bisque blacken blast blend block blue bolt bond bore braid braze brush buff build/built burnish
  buy/bought calibrate cap card carve case cast/cast caulk cement center centre chamfer change chase check chisel chop
  clamp clean clear clearcoat clip close coat coil color colour comb complete connect construct convert cover
  countersink/countersunk/countersank crimp crochet cut/cut darn deburr decorate degrease dig/dug dilute dimple dip
  disassemble dismantle distress dovetail draft drain drape draw/drew/drawn dress drill drybrush dryfit/dryfit/dryfitted
  dust dye edge emboss embroider enamel engrave epoxy etch fabricate face fair fasten feed/fed file fill fillet finish
  fire fit/fit/fitted fix flash flatten flip flock flux foil fold forge form frame frog fuse gather gesso gild glass
  glaze glue grade graft grease grind/ground grout hammer hang/hung harden harvest heat hem highlight hollow hone hook
  hotglue inlay/inlaid insert inspect install insulate iron join joint knit/knit/knitted knot label lace lacquer
  laminate lap lay/laid layer level line load lubricate lube machine make/made mark mask measure mend mill miter mitre
  mix mock model mortise mould mold mount mow mud mulch nail oil order outline overlock pack pad paint paper pare paste
  patch pick pickle piece pierce pin place plane plank plant plaster plate plug plumb polish pot pour practice practise
  prep prepare press prick prime print program prune pull punch put/put quench quilt rake rasp ream reinforce remove
  repair replace resaw/resawed/resawn restore rig rinse rip rivet roll rough roughturn rout route sand sandblast
  saddlestitch scan scarf score scrape screw scribe scrub sculpt seal seam secure serge set/set sew/sewed/sewn shade
  shape sharpen shave shim shorten sieve sketch skim skive slice slipstitch smooth soak solder sort sow/sowed/sown
  spin/spun splice sponge spotweld spray spraypaint spread/spread square stabilize stack stain stake stamp staple
  staystitch steam steek stencil stipple stir stitch straighten string/strung strip strop stuff superglue swap swatch
  sweep/swept tack tackweld tap tape taper temper template tension test testfit/testfit/testfitted texture thin thread
  throw/threw/thrown tidy tie tighten tile tin tint tool topcoat topstitch torque trace transfer transplant trim true
  tumble tune turn tweak undercoat undo/undid/undone redo/redid/redone unpick update upgrade upholster upload use vacuum
  varnish veneer wash water wax weather weave/wove/woven wedge weed weigh weld wetblock wetsand whipstitch whittle widen
  wind/wound wipe wire wrap write/wrote/written do/done demould demold doublecheck heattreat ballast beam sandwich
  populate refill shoot/shot strap band edgeband wetblend backrivet matchdrill heatform heatseal wetform wetmould
  wetmold handstitch machinestitch machinequilt edgehighlight glosscoat flatcoat frenchpolish flushtrim
  crosscut/crosscut firepolish coldwork whack bodge tone peg recap reflow breadboard magnetise magnetize sticker flute
  cleco scuff sheathe fret hackle smock pleat ruche understitch interface notch gouge incise facet planish raise sweat
  upset slit normalize normalise knurl flush lash whip rabbet resurface repoint render screed pave deadhead repot ladle
  tease spike chainpiece paperpiece top fork
`;

export const OTHER_VERBS = `
  allow appear arrive ask avoid become/became begin/began/begun behave bend/bent bleed/bled blow/blew/blown boot bow
  break/broke/broken bring/brought bubble buckle bulge burn/burned/burnt buzz call carry catch/caught chatter chip
  choose/chose/chosen clog collapse come/came consider continue cool crack crash creak creep/crept cure curl decide
  derail die disappear discover drag drift drip droop drop dry eat/ate end fail fall/fell/fallen feel/felt fight/fought
  figure find/found flake flex flicker follow forget/forgot/forgotten fray freeze/froze/frozen gape get/got/gotten
  give/gave/given go/went/gone grab grow/grew/grown guess happen hate help hit/hit hold/held hope hum intend investigate
  jam jump keep/kept know/knew/known leak lean learn/learned/learnt leave/left let/let lift look lose/lost love manage
  match mean/meant meet/met melt miss move need notice overheat peel plan play point pool pop pucker push rattle reach
  read/read realise realize reckon reduce remain remember research rock rub run/ran sag say/said scratch see/saw/seen
  seem send/sent shift show/showed/shown shrink/shrank/shrunk sink/sank/sunk sit/sat skip slide/slid slip smell snag
  snap sound spend/spent spill/spilled/spilt split/split squeak stall stand/stood start stay stick/stuck stop stretch
  switch tackle take/took/taken tear/tore/torn tell/told think/thought touch trip try twist wait wander want warp watch
  wear/wore/worn wobble wonder work be/been borrow bump waste slope hesitate spit stutter taste tip tilt collect source
  shop swell/swelled/swollen hear/heard reboot misread/misread spring/sprang/sprung click crackle
`;
