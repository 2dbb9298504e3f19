export type Tag =
  | 'adjective'
  | 'adverb'
  | 'auxiliary'
  | 'baseVerb'
  | 'conjunction'
  | 'determiner'
  | 'gerund'
  | 'noun'
  | 'number'
  | 'participle'
  | 'particle'
  | 'pastVerb'
  | 'preposition'
  | 'presentVerb'
  | 'pronoun'
  | 'subjectPronoun'
  | 'subordinator'
  | 'time';

export type Punctuation = 'none' | 'comma' | 'period';

export interface Token {
  /** The text as transcribed, with its punctuation. */
  text: string;
  /** The vocabulary key: lower case, without punctuation or hyphens, and with a contraction expanded. */
  word: string;
  tag: Tag;
  /** The punctuation that follows the token. */
  punctuation: Punctuation;
  /** True if no space precedes the token, as for the second part of "isn't" or "twenty-five". */
  isAttached: boolean;
}

export function hasTag(token: Token | undefined, ...tags: Tag[]): boolean {
  return token !== undefined && tags.includes(token.tag);
}

export function hasWord(token: Token | undefined, ...words: string[]): boolean {
  return token !== undefined && words.includes(token.word);
}

export function isFiniteVerb(token: Token | undefined): boolean {
  return hasTag(token, 'auxiliary', 'pastVerb', 'presentVerb');
}

export function isPlural(token: Token | undefined): boolean {
  return token !== undefined && /[^su]s$|^feet$/.test(token.word);
}

/** True if the token at `index` has a capital letter that the start of a sentence does not explain. */
export function isProperName(tokens: readonly Token[], index: number): boolean {
  const isSentenceStart = (tokens[index - 1]?.punctuation ?? 'period') === 'period';
  return !isSentenceStart && /^[A-Z][A-Za-z]/.test(tokens[index]?.text ?? '');
}

/** Returns the token before `index`, unless punctuation separates them. */
export function getPreviousToken(tokens: readonly Token[], index: number): Token | undefined {
  return tokens[index - 1]?.punctuation === 'none' ? tokens[index - 1] : undefined;
}

/** Returns the token after `index`, unless punctuation separates them. */
export function getNextToken(tokens: readonly Token[], index: number): Token | undefined {
  return tokens[index]?.punctuation === 'none' ? tokens[index + 1] : undefined;
}

/** Returns the start of the run of tokens with one of `tags` that ends before `endIndex`. */
export function skipBackward(tokens: readonly Token[], endIndex: number, ...tags: Tag[]): number {
  let index = endIndex;
  while (hasTag(tokens[index - 1], ...tags)) index--;
  return index;
}
