import { PhraseSet } from './PhraseSet';

export const TOOLS = new PhraseSet(`
  tool+, machine+, jig+, template+, saw+,
  table|band|track|miter|mitre|chop|circular|scroll|coping|pull|hand|hole|jewelers|piercing saw, bandsaw, tablesaw,
  jigsaw, hacksaw, chainsaw, plane+, planer, jointer, thicknesser, router, lathe, mill, cnc, laser, drill+, drill press,
  bit+, driver, screwdriver+, chisel+, gouge+, skew, scraper+, spokeshave, drawknife, rasp+, file+, sander,
  sanding block+|stick+|sponge+, grinder, dremel, wheel, disc+, hammer+, mallet, maul, anvil, forge, torch, welder,
  mig $, tig, clamp+, clips, clothespin+, vise, vice, chuck, mandrel, pliers, tweezers, nippers, cutter+, snips, shears,
  scissors, knife, knives, scalpel, blade+, razor, awl, punch+, pricking|soldering|stitching iron+, beveler, beveller,
  slicker, burnisher, groover, wrench+, spanner+, ratchet, allen|hex key+, extractor, puller, breaker|pry bar, crowbar,
  brush+, paintbrush, airbrush, compressor, roller+, brayer, sponge+, rag+, towel+, squeegee, spatula, spreader, trowel,
  float, spade, shovel, fork, rake, gun, dryer, hairdryer, lamp, needle+, circulars, dpns, hook, hoop, loom, shuttle,
  spindle, serger, overlocker, walking|zipper|presser foot, ripper, pins, ruler, straightedge, tape measure, calipers,
  micrometer, gauge, level, pencil, marker+, toothpick+, cocktail stick+, syringe, pipette, kiln, oven, microwave,
  pressure pot, double boiler, blender, mixer, thermometer, scale+, mold+, mould+, bone folder, press, printer, slicer,
  nozzle, multimeter, meter, oscilloscope, scope, breadboard, crimper+, tumbler, applicator,
  diamond|water|oil|sharpening stone+, whetstone, strop, ironing|cutting|blocking board|mat+, iwata, badger, festool,
  makita, dewalt, cricut, bernina, janome, ender, prusa, bambu, felt tip+, pen+, sharpie,
`);

/** Parts of a workpiece and finished products, which are worked on rather than used up. */
export const WORKPIECE_PARTS = new PhraseSet(`
  top+, bottom+, side+, front+, back+, end+, edge+, corner+, face+, middle, center, centre, inside, outside, underside,
  surface+, part+, piece+, section+, half, halves, base+, body, frame+, panel+, lid+, door+, drawer+, shelf, shelves,
  leg+, arm+, seat+, rail+, apron+, handle+, joint+, tenon+, mortise+, dovetail+, hole+, slot+, groove+, seam+, hem+,
  sleeve+, cuff+, collar+, pocket+, strap+, dart+, border+, block+, square+, row+, round+, stitch+, heel+, toe+, neck,
  wing+, tail, hull, deck, fuselage, cockpit, turret, track+, wheels, wall+, floor+, ceiling, roof, window+, rim+, foot,
  feet, spine, cover+, case, box+, bowl+, mug+, pot+, plate+, ring+, pendant+, table+, chair+, cabinet+, bench, bed+,
  sock+, hat+, sweater, blanket, quilt, dress, shirt, bag+, wallet, belt+, helmet, armor, armour, model+, figure+, kit,
  print+, candle+, bar+, line+, layer+, coat+, trim, weld+, pattern+, shape+, detail+, stripe+, knot+, swatch, sample+,
`);

export const ABSTRACT_NOUNS = new PhraseSet(`
  time+, hour+, minute+, second+, day+, week+, morning, afternoon, evening, night, weekend, session+, while, ages,
  progress, work, job, thing+, stuff, way, place, position, order, total, general, case, fact, lot+, load+, rest, go,
  try, attempt+, pass+, step+, stage+, batch+, test+, method, technique, setting+, speed, temperature, heat, pressure,
  tension, degree+, psi, amps, volts, percent, size+, length+, width, height, depth, thickness, angle+, direction+,
  color+, colour+, finish, fit, look, result+, effect, care, help, luck, patience, effort, practice, room, space, shop,
  workshop, garage, shed, studio, kitchen, garden, sun, rain, air, water, hand+, finger+, thumb+, eye, friend, wife,
  husband, dad, mum, mom, son, daughter, kid+, neighbor, neighbour, instructions, video, photo+, scratch, sanding, dust,
  sawdust, shavings, stockinette, garter, rib, ribbing, crochet, zigzag, backstitch, parallel, series, pairs, circles,
  infill, supports, code, firmware, fusion, cad, cone, mark+, residue, squeeze,
`);
