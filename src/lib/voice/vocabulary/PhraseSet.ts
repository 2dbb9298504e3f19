import { addSuffixS, getGerundForms, getPastForms } from './inflection';
import type { Token } from '../tokens/token';

interface Slot {
  words: string[];
  tags: string[];
  isOptional: boolean;
}

type PhraseIndex = Map<string, Slot[][]>;

const END_MARKER = '$';

function expandWord(word: string): string[] {
  const stem = word.slice(0, -1);
  if (word.endsWith('+')) return [stem, addSuffixS(stem)];
  if (word.endsWith('*')) return [stem, addSuffixS(stem), ...getPastForms(stem), ...getGerundForms(stem)];
  return [word];
}

function parseSlot(source: string): Slot {
  const slot: Slot = { words: [], tags: [], isOptional: source.endsWith('?') };
  for (const alternative of (slot.isOptional ? source.slice(0, -1) : source).split('|')) {
    if (alternative.startsWith('<')) slot.tags.push(alternative.slice(1, -1));
    else slot.words.push(...expandWord(alternative));
  }
  return slot;
}

function addToIndex(index: PhraseIndex, keys: readonly string[], slots: Slot[]): void {
  for (const key of keys) index.set(key, [...(index.get(key) ?? []), slots]);
}

/** Returns the index after the tokens that fill `slots` from `slotIndex` on, or -1 if they do not. */
function matchSlots(slots: Slot[], slotIndex: number, tokens: readonly Token[], index: number): number {
  const slot = slots[slotIndex];
  if (slot === undefined) return index;

  const token = slotIndex === 0 || tokens[index - 1]?.punctuation === 'none' ? tokens[index] : undefined;
  if (token === undefined && slot.words.includes(END_MARKER)) return index;
  const isFilled = token !== undefined && (slot.words.includes(token.word) || slot.tags.includes(token.tag));
  const endIndex = isFilled ? matchSlots(slots, slotIndex + 1, tokens, index + 1) : -1;
  return endIndex === -1 && slot.isOptional ? matchSlots(slots, slotIndex + 1, tokens, index) : endIndex;
}

/**
 * A set of comma-separated phrases, indexed by first word. No phrase matches across punctuation.
 *
 * - `came|fell off`: alternatives
 * - `ran right? out`: an optional word, in any position but the first
 * - `screw+`: with its plural; `crack*`: with its regular verb forms
 * - `too <adjective>`: any token with that tag
 * - `to go $`: punctuation or the end of the tokens
 * - `tear-out`: as one word, hyphenated or as two words; not for use inside alternatives
 */
export class PhraseSet {
  private readonly phrasesByFirstWord: PhraseIndex = new Map();
  private readonly phrasesByFirstTag: PhraseIndex = new Map();

  constructor(source: string) {
    for (const entry of source.split(',')) {
      const phrase = entry.trim();
      if (phrase.includes('-')) this.addPhrase(phrase.replace(/-/g, ' '));
      // As in `Token.word`, a hyphen is kept only before a digit: "wd-40".
      if (phrase !== '') this.addPhrase(phrase.replace(/-(?!\d)/g, ''));
    }
  }

  private addPhrase(phrase: string): void {
    const slots = phrase.split(/\s+/).map(parseSlot);
    addToIndex(this.phrasesByFirstWord, slots[0]?.words ?? [], slots);
    addToIndex(this.phrasesByFirstTag, slots[0]?.tags ?? [], slots);
  }

  /** Returns the token count of the longest phrase that starts at `index`, or 0. */
  getMatchLength(tokens: readonly Token[], index: number): number {
    const token = tokens[index];
    if (token === undefined) return 0;

    const wordPhrases = this.phrasesByFirstWord.get(token.word);
    const tagPhrases = this.phrasesByFirstTag.get(token.tag);
    if (wordPhrases === undefined && tagPhrases === undefined) return 0;

    let endIndex = index;
    for (const slots of (wordPhrases ?? []).concat(tagPhrases ?? [])) {
      endIndex = Math.max(endIndex, matchSlots(slots, 0, tokens, index));
    }
    return endIndex - index;
  }

  matchesAt(tokens: readonly Token[], index: number): boolean {
    return this.getMatchLength(tokens, index) > 0;
  }

  matchesAnywhere(tokens: readonly Token[]): boolean {
    return tokens.some((_, index) => this.matchesAt(tokens, index));
  }

  /** Returns the token count of the longest phrase that ends `tokens`, or 0. */
  getEndMatchLength(tokens: readonly Token[]): number {
    const startIndex = tokens.findIndex((_, index) => this.getMatchLength(tokens, index) === tokens.length - index);
    return startIndex === -1 ? 0 : tokens.length - startIndex;
  }

  matchesEnd(tokens: readonly Token[]): boolean {
    return this.getEndMatchLength(tokens) > 0;
  }

  /** True if `token` matches a phrase on its own, whatever its neighbors are. */
  hasToken(token: Token | undefined): boolean {
    return token !== undefined && this.matchesAt([token], 0);
  }
}
