const TIME_PHRASE = /(?:next (?:time|session|up|step)|next|tomorrow|then)[,:]?/;
const ADVERBS = /(?:(?:also|still|just|really) )*/;
const INTENT_VERB = /(?:(?:need|have|got|want|going|plan|remember) to|will|should|must|gotta|gonna)/;
const SPEAKER = /(?:i|we)(?:['’](?:ll|m|re|ve)| am| are)?/;
/** "I also need to", "going to have to", "I'll". */
const INTENT_PHRASE = `(?:${SPEAKER.source} )?(?:${ADVERBS.source}${INTENT_VERB.source} )+|(?:i|we)['’]ll `;
const STEP_HEADING = /(?:the )?next steps?(?: is to|:) /;

/** Each alternative normally ends directly before a verb in its base form. */
const PLAN_PREFIX = new RegExp(`^(?:(?:${TIME_PHRASE.source} )?(?:${INTENT_PHRASE})|${STEP_HEADING.source})`, 'i');

/** After the prefix, these words do not start an instruction: "I should not sand", "I'll be away", "Will it fit". */
const NON_IMPERATIVE_WORD = /(?:not|never|be|is|have|need|probably|maybe|the|a|an|my|i|we|it|they|this|that)\b/;
const NON_IMPERATIVE_START = new RegExp(`^${ADVERBS.source}${NON_IMPERATIVE_WORD.source}`, 'i');
/** "Going to Home Depot" names a place. */
const DESTINATION = /[Gg]oing to [A-Z]/;

/** Turns "Next time I need to unmask the canopy" into the instruction "Unmask the canopy". */
export function removePlanPrefix(text: string): string {
  const instruction = text.replace(PLAN_PREFIX, '');
  if (instruction === text || NON_IMPERATIVE_START.test(instruction) || DESTINATION.test(text)) return text;
  return instruction.charAt(0).toUpperCase() + instruction.slice(1);
}
