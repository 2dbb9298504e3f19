export function addSuffixS(word: string): string {
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  return /([sxz]|[cs]h|^go)$/.test(word) ? `${word}es` : `${word}s`;
}

/** Returns the stems that take "ed" and "ing". Doubling depends on stress in longer words, so both are returned. */
function getVerbStems(verb: string): string[] {
  if (verb.endsWith('e')) return [verb.slice(0, -1)];
  if (!/[^aeiou][aeiou][^aeiouwxy]$/.test(verb)) return [verb];
  const doubledStem = verb + verb.slice(-1);
  return /^[^aeiou]+..$/.test(verb) ? [doubledStem] : [verb, doubledStem];
}

export function getPastForms(verb: string): string[] {
  return /[^aeiou]y$/.test(verb) ? [`${verb.slice(0, -1)}ied`] : getVerbStems(verb).map((stem) => `${stem}ed`);
}

export function getGerundForms(verb: string): string[] {
  return getVerbStems(verb).map((stem) => `${stem}ing`);
}
