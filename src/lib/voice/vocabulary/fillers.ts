import { PhraseSet } from './PhraseSet';

/** Removed wherever they occur. */
export const FILLERS = new PhraseSet(`
  um, umm, uh, uhh, uhm, er, erm, hmm, hm, ah, ugh, yeah, yep, anyway, anyways, basically, you know, i mean, lets see $,
  what else $,
`);

/** Phrases in which the words of a filler have their literal meaning. */
export const FALSE_FILLERS = new PhraseSet(`
  do|did|if|as|let|when|once you know, what i mean, i mean to, you know that|how|if|when,
`);

/** Removed from the start of an item. */
export const OPENING_FILLERS = new PhraseSet('okay, ok, alright, right, well, oh, so, like');

/** Openings that leave the subject and the tense to the rest of their clause. */
export const HEDGES = new PhraseSet(`
  i think|guess|reckon|suppose|suspect, turns out, it turns|turned out,
`);

/** Words that only qualify the amount after them. */
export const APPROXIMATIONS = new PhraseSet(`
  about, around, roughly, approximately, nearly, almost, maybe, probably, just, only, like,
`);
