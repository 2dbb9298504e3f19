import type { Category, ClassifiedClause } from './clause';
import { isHeading } from './clauseContext';
import { hasTag, hasWord, type Token } from './token';

export interface Item {
  category: Category;
  tokens: Token[];
}

const MIN_STANDALONE_LENGTH = 3;
/** An item stops growing at this token count, which keeps it well below the length limit of an issue or next step. */
const MAX_ITEM_LENGTH = 40;

function belongsToPrevious(clause: ClassifiedClause, previous: ClassifiedClause, item: Item): boolean {
  if (clause.category !== item.category || clause.isSentenceStart) return false;
  if (item.tokens.length >= MAX_ITEM_LENGTH) return false;
  if (clause.form === 'fragment' || clause.link === 'subordinate' || clause.link === 'cause') return true;
  if (clause.body.length < MIN_STANDALONE_LENGTH || item.tokens.length < MIN_STANDALONE_LENGTH) return true;

  // "Deburred | and dimpled the skins", "a spot | I missed".
  const sharesObject =
    clause.link === 'addition' &&
    hasTag(previous.body.at(-1), 'pastVerb', 'participle') &&
    clause.subject === 'omitted';
  const isRelative =
    clause.link === 'none' &&
    hasWord(clause.body[0], 'i') &&
    hasTag(clause.body[1], 'pastVerb') &&
    hasTag(clause.body[2], 'preposition');
  if (sharesObject || isRelative) return true;

  const isPreviousWholeItem = item.tokens.length <= previous.tokens.length;
  if (isHeading(previous) || (isPreviousWholeItem && previous.link === 'subordinate')) return true;
  // A problem and its consequence are one issue, and a pronoun stays with the noun that it refers to.
  const refersBack = clause.body.slice(0, 2).some((token) => hasTag(token, 'pronoun') || token.word === 'they');
  const isConsequence =
    clause.category === 'issues' && (clause.link === 'result' || hasTag(clause.body[0], 'pastVerb'));
  return clause.link !== 'none' && (refersBack || isConsequence);
}

/** Joins adjacent clauses of one category that would not make sense as separate list items. */
export function mergeClauses(clauses: readonly ClassifiedClause[]): Item[] {
  const items: Item[] = [];
  clauses.forEach((clause, index) => {
    const item = items.at(-1);
    const previous = clauses[index - 1];
    if (item !== undefined && previous !== undefined && belongsToPrevious(clause, previous, item)) {
      item.tokens = item.tokens.concat(clause.tokens);
    } else {
      items.push({ category: clause.category, tokens: clause.body });
    }
  });
  return items;
}
