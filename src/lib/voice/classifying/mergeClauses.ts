import { isHeading } from './clauseContext';
import type { Category, ClassifiedClause } from '../splitting/clause';
import { hasTag, hasWord, type Token } from '../tokens/token';

export interface Item {
  category: Category;
  tokens: Token[];
}

const MIN_STANDALONE_TOKEN_COUNT = 3;
/** An item stops growing at this token count, which keeps it well below the length limit of an issue or next step. */
const MAX_ITEM_TOKEN_COUNT = 40;

/** True if `clause` completes `previous`: "deburred | and dimpled the skins", "a spot | I missed on the lid". */
function completesPrevious({ body, link, subject }: ClassifiedClause, previous: ClassifiedClause): boolean {
  if (link === 'addition') return subject === 'omitted' && hasTag(previous.body.at(-1), 'pastVerb', 'participle');
  if (link === 'none') return subject === 'speaker' && hasTag(body[1], 'pastVerb') && hasTag(body[2], 'preposition');
  return link === 'subordinate' || link === 'cause';
}

/** True if `clause` continues with a pronoun, or states the consequence of a problem. */
function refersBack({ body, link, category }: ClassifiedClause): boolean {
  if (link === 'none') return false;
  if (category === 'issues' && (link === 'result' || hasTag(body[0], 'pastVerb'))) return true;
  return body.slice(0, 2).some((token) => hasTag(token, 'pronoun') || hasWord(token, 'they'));
}

function belongsToItem(clause: ClassifiedClause, previous: ClassifiedClause, item: Item): boolean {
  if (clause.category !== item.category || clause.isSentenceStart || item.tokens.length >= MAX_ITEM_TOKEN_COUNT) {
    return false;
  }
  if (clause.form === 'fragment' || Math.min(clause.body.length, item.tokens.length) < MIN_STANDALONE_TOKEN_COUNT) {
    return true;
  }

  const isOpeningCondition = previous.link === 'subordinate' && item.tokens.length === previous.body.length;
  return isHeading(previous) || isOpeningCondition || completesPrevious(clause, previous) || refersBack(clause);
}

/** Joins adjacent clauses of one category that would not make sense as separate list items. */
export function mergeClauses(clauses: readonly ClassifiedClause[]): Item[] {
  const items: Item[] = [];
  clauses.forEach((clause, index) => {
    const item = items.at(-1);
    const previous = clauses[index - 1];
    if (item !== undefined && previous !== undefined && belongsToItem(clause, previous, item)) {
      item.tokens = item.tokens.concat(clause.tokens);
    } else {
      items.push({ category: clause.category, tokens: clause.body });
    }
  });
  return items;
}
