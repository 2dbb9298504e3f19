import { takesObject } from '../tokens/directObjects';
import { hasTag, hasWord, isPlural, skipBackward, type Token } from '../tokens/token';
import { MATERIALS } from '../vocabulary/materials';
import { TOOLS } from '../vocabulary/nonMaterials';

function findNounPhraseStart(tokens: readonly Token[], endIndex: number): number {
  if (hasTag(tokens[endIndex - 1], 'pronoun', 'subjectPronoun', 'gerund')) return endIndex - 1;
  // Any modifiers can follow an ungoverned "the": "the back two holes".
  const modifierIndex = skipBackward(tokens, endIndex, 'noun', 'adjective', 'number');
  const hasFreeArticle = hasWord(tokens[modifierIndex - 1], 'the') && !takesObject(tokens, modifierIndex - 2);
  let index = hasFreeArticle
    ? modifierIndex
    : skipBackward(tokens, skipBackward(tokens, endIndex, 'noun'), 'adjective', 'number');
  if (hasTag(tokens[index - 1], 'determiner')) index--;
  return hasWord(tokens[index - 1], 'half', 'all', 'both') ? index - 1 : index;
}

/** Returns the start of the phrase that ends `tokens` ("the nut on the axle"), or `null` if it is a verb's object. */
export function findFreeNounPhrase(tokens: readonly Token[], endIndex: number): number | null {
  const startIndex = findNounPhraseStart(tokens, endIndex);
  if (startIndex === endIndex) return null;
  if (!takesObject(tokens, startIndex - 1)) return startIndex;
  return hasTag(tokens[startIndex - 1], 'preposition') ? findFreeNounPhrase(tokens, startIndex - 1) : null;
}

/** Returns the start of the subject at the end of `tokens`, for a predicate that must have one. */
export function findPredicateSubject(tokens: readonly Token[], endIndex = tokens.length): number {
  const freeIndex = findFreeNounPhrase(tokens, endIndex);
  if (freeIndex !== null) return freeIndex;

  // An object and a subject without a determiner are adjacent: "cleaned the gears | nozzle is blocked".
  const nounIndex = skipBackward(tokens, endIndex, 'noun');
  const startIndex = findNounPhraseStart(tokens, endIndex);
  const isAfterParticle =
    hasWord(tokens[startIndex - 1], 'on', 'in') && hasTag(tokens[startIndex - 2], 'pronoun', 'auxiliary');
  if (endIndex - nounIndex < 2 || isAfterParticle) return startIndex;
  const objectEndOffset = tokens
    .slice(nounIndex, endIndex - 1)
    .findLastIndex((token) => isPlural(token) || MATERIALS.hasToken(token) || TOOLS.hasToken(token));
  return objectEndOffset === -1 ? endIndex - 1 : nounIndex + objectEndOffset + 1;
}
