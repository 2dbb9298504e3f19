const TIME_PHRASE = /(?:next (?:time|session|up|step)|next|tomorrow|then)[,:]?/;
const ADVERBS = /(?:(?:also|still|just|really) )*/;
const INTENT_VERB = /(?:(?:need|have|got|want|going|plan|remember) to|will|should|must|gotta|gonna)/;
const SPEAKER = /(?:i|we)(?:['’](?:ll|m|re|ve)| am| are)?/;

/** Each alternative ends directly before a verb in its base form. */
const PLAN_PREFIX = new RegExp(
  `^(?:${TIME_PHRASE.source} )?(?:(?:${SPEAKER.source} )?(?:${ADVERBS.source}${INTENT_VERB.source} )+|(?:i|we)['’]ll )`,
  'i',
);
/** After the prefix, these words do not start an instruction: "I should not sand", "I'll be away". */
const NON_IMPERATIVE_START = /^(?:not|never|be|have|need|probably|maybe|the|a|an|my)\b/i;

/** Turns "Next time I need to unmask the canopy" into the instruction "Unmask the canopy". */
export function removePlanPrefix(text: string): string {
  const instruction = text.replace(PLAN_PREFIX, '');
  if (instruction === text || NON_IMPERATIVE_START.test(instruction)) return text;
  return instruction.charAt(0).toUpperCase() + instruction.slice(1);
}
