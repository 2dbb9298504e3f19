import type { Tag, Token } from './token';
import { addSuffixS, getGerundForms, getPastForms } from '../vocabulary/inflection';
import { CARDINALS } from '../vocabulary/numbers';
import { CRAFT_VERBS, OTHER_VERBS } from '../vocabulary/verbs';
import { WORD_CLASSES } from '../vocabulary/wordClasses';

interface LexiconEntry {
  tag: Tag;
  isCraftVerb: boolean;
}

const VERB_PREFIX = /^(re|un|pre|de|over|under|hand)(?=.{3})/;
const entriesByWord = new Map<string, LexiconEntry>();

function addWords(words: Iterable<string>, tag: Tag, isCraftVerb = false): void {
  for (const word of words) entriesByWord.set(word, { tag, isCraftVerb });
}

function splitWords(source: string): string[] {
  return source.trim().split(/\s+/);
}

function addVerbs(source: string, isCraftVerb: boolean): void {
  for (const entry of splitWords(source)) {
    const [verb = '', ...irregularForms] = entry.split('/');
    addWords([verb], 'baseVerb', isCraftVerb);
    addWords([addSuffixS(verb)], 'presentVerb', isCraftVerb);
    addWords(getGerundForms(verb), 'gerund', isCraftVerb);
    addWords(irregularForms.length > 0 ? irregularForms : getPastForms(verb), 'pastVerb', isCraftVerb);
  }
}

// A later entry replaces an earlier one for the same word.
addVerbs(CRAFT_VERBS, true);
addVerbs(OTHER_VERBS, false);
addWords(CARDINALS.keys(), 'number');
for (const [tag, source] of WORD_CLASSES) addWords(splitWords(source), tag);

/** Looks `word` up as it is, then as a prefixed craft verb such as "reglued". */
function findEntry(word: string): LexiconEntry | undefined {
  const entry = entriesByWord.get(word);
  if (entry !== undefined) return entry;
  const stemEntry = entriesByWord.get(word.replace(VERB_PREFIX, ''));
  return stemEntry?.isCraftVerb ? stemEntry : undefined;
}

function guessTag(word: string): Tag {
  if (/^[$£€]?[\d.,/¼-¾⅐-⅞-]+$/.test(word)) return 'number';
  if (/..[^e]ed$/.test(word)) return 'pastVerb';
  if (/[aeiouy].{1,3}ing$/.test(word)) return 'gerund';
  return /...ly$/.test(word) ? 'adverb' : 'noun';
}

/** Returns the tag of `word` out of context. An unknown word is tagged by its suffix, or as a noun. */
export function getDefaultTag(word: string): Tag {
  return findEntry(word)?.tag ?? guessTag(word);
}

export function isInLexicon(token: Token | undefined): boolean {
  return token !== undefined && findEntry(token.word) !== undefined;
}

/** True for any form of a verb whose subject is normally the maker: "sand", "sewed", "regluing". */
export function isCraftVerb(token: Pick<Token, 'word'> | undefined): boolean {
  return token !== undefined && findEntry(token.word)?.isCraftVerb === true;
}
