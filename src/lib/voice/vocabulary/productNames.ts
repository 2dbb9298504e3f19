import { PhraseSet } from './PhraseSet';

/** Makers and product lines of materials. */
export const BRANDS = new PhraseSet(`
  tamiya, vallejo, citadel, humbrol, revell aqua|contacta, testors, gunze, mr color|surfacer|hobby|cement, alclad,
  lifecolor, ak, mig ammo, ammo, abteilung, army painter, reaper, pro acryl, stynylrez, micro-sol, micro-set, milliput,
  apoxie, evergreen, plastruct, eduard, nuln, agrax, woodland scenics, peco, noch, sculptamold, oracover, monokote,
  ultracote, zap, titebond, gorilla, loctite, araldite, jb weld, elmers, evo-stik, bostik, uhu, mod podge, barge,
  weldwood, sikaflex, bondo, osmo, rubio, minwax, varathane, watco, waterlox, general finishes, arm-r-seal, briwax,
  liberon, ronseal, cuprinol, sikkens, rust-oleum, krylon, hammerite, zinsser, kilz, dulux, behr, sherwin williams,
  benjamin moore, farrow and ball, annie sloan, polyfilla, redgard, quikrete, west system, totalboat, epifanes,
  interlux, awlgrip, smooth-on, alumilite, jesmonite, fiebings, angelus, tokonole, resolene, horween, ritza, gutermann,
  aurifil, mettler, kona, moda, liberty, pellon, vlieseline, ykk, dmc, madeira, cascade, malabrigo, rowan, lion brand,
  red heart, stylecraft, sirdar, bernat, caron, berroco, noro, regia, scheepjes, madelinetosh, knit picks, jacquard,
  rit, procion, amaco, mayco, laguna, sculpey, fimo, bullseye, wissmach, miyuki, toho, swarovski, prusament, polymaker,
  esun, sunlu, hatchbox, overture, siraya, kester, worbla, plasti-dip, flexbond, kwik seal, liquitex,
  winsor and? newton, daniel smith, gamblin, gamsol, liquin, arches, speedball, shimano, sram, castrol, wd-40, wd40,
  wd forty, miracle gro, leadbelcher, wraithbone, abaddon, macragge, mephiston, retributor, reikland, zandri, rakarth,
  speedpaint, wonderboard, hardiebacker, schluter, kerdi, proseal, alodine, cerakote, por fifteen, por-15, por15,
  deft, tru-oil, odies, howard, renaissance wax, e6000, gutterman, wonder under, heat n bond, steam a seam, kreinik,
  anchor <number>, paintbox, lopi, lettlopi, jamiesons, elegoo, anycubic, ez line, kadee+, nichicon, wima, neutrik,
`);

/** Letters that make a product code with the number after them: "XF sixty two". */
export const CODE_PREFIXES = new PhraseSet(`
  xf, ts, lp, rlm, ral, fs, mk, ne, lm, tl, esp, bc, er, pc, x, h, c, m,
`);

/** Colors and sheens, which name a paint, a yarn or a glaze where one is being used. */
export const COLORS = new PhraseSet(`
  black, white, grey, gray, red, orange, yellow, green, blue, purple, violet, pink, brown, tan, beige, cream, ivory,
  ecru, navy, teal, turquoise, aqua, cyan, magenta, crimson, scarlet, maroon, burgundy, coral, mustard, ochre, umber,
  sienna, sepia, khaki, olive, drab, sage, mint, emerald, indigo, ultramarine, cobalt, cerulean, lilac, charcoal,
  gunmetal, flesh, gloss, semi-gloss, satin, matt, matte, metallic, burnt umber|sienna|orange,
`);

/** Nouns that a number identifies: "size sixteen hooks". */
export const NUMBER_LABELS = new PhraseSet(`
  size, number, type, grade, cone, shade, surfacer, dot,
`);

/** Shown in capitals, whatever case the transcript has. */
export const ACRONYMS = new PhraseSet(`
  ca, pva, pla, petg, abs, asa, tpu, pvc, ptfe, mdf, osb, eva, xps, ipa, uv, dk, dmc, ykk, pcb, usb, xf, rlm,
`);
