import { PhraseSet } from './PhraseSet';

const COATINGS = `
  paint+, spray paint, primer, undercoat, topcoat, clear coat, clearcoat, varnish, lacquer, shellac, poly, polyurethane,
  polycrylic, urethane, enamel+, acrylic+, emulsion, eggshell, latex, gouache, watercolor+, watercolour+, tempera,
  gesso, ink+, dye+, stain, pigment+, powder+, pastel+, graphite, wash, oil+, boiled linseed oil?, linseed, wax,
  beeswax, polish, sealer, sanding sealer, sealant, preservative, fixative, thinner+, leveling|levelling thinner,
  retarder, flow improver, matte|matt|gel|glaze medium, spirit+, turpentine, turps, acetone, alcohol, isopropyl, ipa,
  naphtha, solvent, cleaner, degreaser, stripper, remover, converter, compound, rouge, patina, gold|silver leaf,
  glitter, mica, antifouling, antifoul, gelcoat, conditioner, vinegar, bleach, acid, ferric chloride, sandpaper, grit,
  wet and dry, rub n buff, shop|paper towel+, kitchen roll, tack cloth+, wipes, scotch-brite, micro-mesh, emery, spray,
  wax|oil|satin|gloss finish, kiln wash, mordant, alum, madder, borax, etchant, bluing, cold blue, whitewash, hairspray,
  dullcote, limewash, sanding|flap|cutting|grinding disc+|belt+, clear,
`;

const ADHESIVES = `
  glue, glue stick+, superglue, ca, cyano, pva, adhesive, cement, extra thin, epoxy, resin, hardener, catalyst,
  activator, accelerator, putty, filler, green stuff, spackle, caulk, silicone, mastic, paste, tape, masking tape|fluid,
  double sided tape, gum, tragacanth, threadlocker, silica, microballoons, wood flour, baking soda, mold|mould release,
  gel, solution,
`;

const WOOD = `
  wood, timber, lumber, hardwood, softwood, plywood, ply, mdf, osb, chipboard, hardboard, particleboard, melamine,
  veneer+, edge banding, oak, walnut, maple, cherry, ash, beech, birch, pine, fir, spruce, cedar, larch, redwood,
  cypress, poplar, alder, elm, yew, hickory, mahogany, sapele, teak, iroko, meranti, okoume, ebony, rosewood, padauk,
  purpleheart, wenge, zebrawood, bubinga, cocobolo, acacia, sycamore, chestnut, butternut, basswood, limewood, boxwood,
  balsa, bamboo, cork, burl, rattan, cane, reed, willow, kerfing, purfling, decking, flooring, skirting,
  two by four+|six+, 2x4+, micarta, paulownia, obeche, jelutong, jarrah, koa, mesquite, locust, hornbeam, hazel, holly,
  laburnum, hemlock, aspen, ipe, osage, lignum vitae, sitka, driftwood, bone, antler, abalone, mother of pearl,
`;

const METALS_AND_PLASTICS = `
  steel, stainless, cast|angle|wrought iron, aluminium, aluminum, brass, copper, bronze, pewter, nickel, zinc, titanium,
  silver, sterling, argentium, gold, lead came, sheet metal, flat|round|square bar, bar|round stock, box section, rebar,
  tubing, wire, solder, flux, argon, propane, foil, mesh, photo-etch, liver of sulfur|sulphur, plastic, styrene,
  polystyrene, plasticard, perspex, plexiglass, polycarbonate, acetate, pvc, delrin, nylon, kydex, filament, pla, petg,
  abs, asa, tpu, foam, foamboard, depron, eva, xps, thermoplastic, rubber, neoprene, vinyl, fiberglass, fibreglass,
  carbon fiber|fibre, chopped strand mat, film, heat-shrink,
`;

const TEXTILES = `
  fabric+, cloth, cotton, quilting cotton, linen, silk, wool, merino, alpaca, mohair, cashmere, polyester, viscose,
  rayon, tencel, denim, canvas, waxed canvas|thread|linen|cord|cotton, twill, corduroy, flannel, fleece, jersey, velvet,
  chiffon, organza, tulle, lace, muslin, calico, poplin, chambray, gingham, batik+, tweed, gauze, crepe, spandex, lycra,
  minky, burlap, hessian, jute, hemp, felt, fur, aida, evenweave, fat quarter+, jelly roll, charm pack+, interfacing,
  fusible, stabilizer, stabiliser, batting, wadding, stuffing, polyfill, fiberfill, dacron, horsehair, webbing, boning,
  piping cord, bias binding, elastic, velcro, ribbon+, cord, twine, rope, paracord, thread, floss, perle, yarn+, roving,
  fiber, fibre, dk, worsted, aran, fingering, chenille, leather, veg-tan, veg|vegetable|chrome tanned, suede, hide,
  rawhide, cowhide, goatskin, calfskin, pigskin, sinew, floral|cotton|stripe|striped|novelty print, lawn, voile, sateen,
  taffeta, brocade, ponte, terry, ribbing fabric, ticking, chintz, cordura, ripstop, oilcloth, boucle, angora,
  lambswool, shetland, corriedale, wool top+, bias tape, rickrack, braid, gimp, deerskin, kangaroo, latigo, cambric,
  scrim, buckram, selvedge, laceweight, sportweight, lace|sport|sock|aran|worsted|fingering|dk weight,
`;

const PAPER_CLAY_AND_GLASS = `
  paper+, card, card-stock, cardboard, grey-board, book-board, book-cloth, mull, vellum, tissue, lino, linoleum, clay,
  stoneware, earthenware, porcelain, terracotta, grog, glaze+, underglaze+, slip, engobe, oxide, celadon, tenmoku,
  shino, luster, lustre, glass, stained glass, frit+, soy, paraffin, fragrance, lye, sodium hydroxide, butter, shea,
  tallow, lard, glycerin, distilled water, endpaper+, headband+, washi, newsprint, mountboard, matboard, foamcore,
  tesserae, smalti, millefiori, stringer+, kaolin, feldspar, rutile, sodium lactate,
  essential oil+, botanicals, oatmeal, lavender, honey, goat milk, stearin, vybar, colourant, colorant,
`;

const BUILDING_AND_GARDEN = `
  plaster, plaster of paris, plasterboard, drywall, sheetrock, mud, concrete, mortar, thinset, grout, lime, sand,
  gravel, aggregate, ballast, slate, insulation, membrane, underlay, underlayment, laminate, wallpaper, flock,
  static grass, scatter, turf, foliage, compost, soil, potting mix|soil, topsoil, mulch, manure, bark, wood-chip+,
  straw, fertilizer, fertiliser, perlite, vermiculite, grease, lube, lubricant, coolant, antifreeze, fluid,
  cutting fluid|oil, hardcore, sub-base, postcrete, screed, render, stucco, cladding, siding, coving, architrave,
  baseboard+, beading, quarter round, conduit, romex, pex, twin and earth, flashing tape, roofing felt, rockwool,
  celotex, backer board, joint compound, slabs, flagstone+, pebbles, cobbles, sod, bone meal, leaf mould|mold, netting,
  chicken wire, lichen, moss, sisal, vapour|vapor barrier, sandstone, limestone, granite, marble, soapstone, alabaster,
  self leveller|leveler, crown moulding|molding, butyl,
`;

const COUNTABLE_PARTS = `
  screw+, nail+, brad+, bolt+, nut+, washer+, rivet+, staple+, tack+, dowel+, biscuit+, domino+, dominoes, peg+,
  anchor+, hinge+, bracket+, knob+, latch+, magnet+, spring+, bearing+, bushing+, gasket+, o-ring+, seal+, insert+,
  caster+, drawer slide+|runner+, board+, plank+, batten+, stud+, sleeper+, blank+, offcut+, strip+, sheet+, rod+,
  tube+, pipe+, hose+, fitting+, electrode+, tile+, brick+, paver+, shingle+, button+, zip+, zipper+, snap+, buckle+,
  d-ring+, eyelet+, grommet+, safety eyes, bead+, sequin+, rhinestone+, crystal+, stone+, cabochon+, garnet+, amethyst+,
  moonstone+, opal+, sapphire+, pearl+, jump ring+, clasp+, chain+, wick+, decal+, transfers, tuft+, q-tip+,
  cotton bud+|swab+, flex|flexi track, joiner+, decoder+, resistor+, capacitor+, caps, diode+, transistor+, mosfet+,
  led+, neopixel+, op-amp+, regulator+, relay+, potentiometer+, switch+, socket+, jack+, header+, connector+, terminal+,
  fuse+, sensor+, module+, pcb+, perfboard, stripboard, veroboard, arduino, battery+, lipo+, servo+, motor+, esc+,
  cable+, wires, tire+, tyre+, brake pad+, spark plug+, filter+, spoke+, cassette, seed+, seedling+, bulb+, fret-wire,
  strings, zip|cable tie+, ic+, trimmer+, inductor+, transformer+, display+, oled, lcd, encoder+, pickup+, tuner+,
  ferrule+, standoff+, spacer+, shim+, wedge+, spline+, fastener+, locknut+, circlip+, split|cotter pin+, hook and eye,
  popper+, toggle+, charm+, crimps, ear wire+, gem+, cz+, topaz, labradorite, agate, plants, inner tube+, grips, puck+,
  driver|logic|memory|timer chip+, electrolytic+, float needle+|valve+, jet+, roves, coupler+, wheelset+, endcap+,
  wagos, wire nut+, outlet+, receptacle+, dimmer+, valve+, elbows, nipples, rim tape, bar tape, chainring+,
  brake shoe+|disc+|rotor+, piston ring+, fan|timing|drive belt+, thermostat+, thermistor+, keycap+, stabilizers,
  speaker+, buzzer+, toroid+, propeller+, pushrod+, clevis+, control horn+, receiver+, glass eyes, fish hook+, feather+,
  hackle, dubbing, tinsel, pipe cleaner+, pom-pom+, tassel+, concho+, chicago screw+, findings, bail+, head-pin+,
  paper-clip+, stirrer+, lolly|popsicle stick+, skewer+, water|fuel|oil pump, nutplate+,
`;

/** Countable parts. With "the" they usually refer to what is already on the workpiece. */
export const COMPONENTS = new PhraseSet(COUNTABLE_PARTS);

/** Materials that parts are made of. */
export const STOCK_MATERIALS = new PhraseSet([WOOD, METALS_AND_PLASTICS, TEXTILES].join());

export const MATERIALS = new PhraseSet(
  [
    COATINGS,
    ADHESIVES,
    WOOD,
    METALS_AND_PLASTICS,
    TEXTILES,
    PAPER_CLAY_AND_GLASS,
    BUILDING_AND_GARDEN,
    COUNTABLE_PARTS,
  ].join(),
);
