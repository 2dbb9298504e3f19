import { PhraseSet } from './PhraseSet';

/** Phrases that state an intention or a need. */
export const PLAN_CUES = new PhraseSet(`
  need+, want+, wanna, gotta, gonna, have|has|got to <adverb>? <baseVerb>, ought to, going to <adverb>? <baseVerb>,
  will, shall, should, must, might, may, lets, would like|love|better, could do with, could use|try, then|now i|we can,
  plan+|planning|hoping|hope|intend|aim|aiming to|on|is|for, idea|goal|aim is, thinking of|about, tempted to,
  time to <baseVerb>, remember, remind me, reminder, not forget, note to self, make sure, be sure to, todo, to do list,
  shopping list, on the|my list, still got|have, yet to, worth <gerund>, next step+|job+|thing|task+|stage|move,
  job|one for another|later|tomorrow|next, ready for|to, then it is, all that is left, what is left,
  last thing|job|step is, only thing left, waiting for|on, on order,
  maybe|perhaps|probably just? cut|put|set|fit|cast|split, am|are thinking, not|never get|got|gotten around|round? to,
  that is first, not started|touched|done it|them? yet, for another day|time|session|night|evening, for later,
  see how|if|whether|what, is|are needed|required, in order $, just the <noun>|<gerund> now, worth a try|go|shot,
  is|are going back, have not done|started|touched|tried|tested|decided, had better, better get|order|buy|check,
  let it|them|that dry|cure|sit|set|rest|hang|settle|harden, still needed|required|outstanding,
  remaining work|job+|task+, did not have|get time|round to, i|we could just|always|probably|maybe|also? <baseVerb>,
`);

/** Phrases that contain a plan cue but refer to the past, deny a need or only predict. */
export const FALSE_PLAN_CUES = new PhraseSet(`
  should|must|might|may|could not? have <participle>|had, must be, not|no|never <adverb>? need+|want, not have to,
  not going to, not gonna, will not|never, was|were going|hoping|planning to, was|were gonna, nobody|one will,
  that|it will do $, will|should|might|may <adverb>? be fine|okay|ok|alright|enough|plenty|good|strong|hidden,
  will|should hold|last|show|notice, we will see, not remember, should $, should be $, than it should, i want|need $,
  must say|admit, wants to curl|twist|lift|roll|pull|wander, where|when it|there|they should, than it|they should,
  i|and|to let, not get it|them to, to see how|if|whether|what, not see, to make sure, should be <number>,
  is going to be fun|interesting|great|fine,
`);

/** Predicates that mark their subject as outstanding: "decals still to do". */
export const PLAN_PREDICATES = new PhraseSet(`
  still|left to <baseVerb>, to go|do|come|finish $, remain+ $, remain+ to, is|are|comes|come next, can wait, left $,
`);

export const FUTURE_TIMES = new PhraseSet(`
  tomorrow morning|afternoon|evening|night?, next time|session|week|weekend|month|visit|up?, after that|this,
  at some point,
`);

/** Times that are in the future unless the clause is in the past tense. */
export const CALENDAR_TIMES = new PhraseSet(`
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, weekend, later, soon, eventually, in the morning,
  this week, in a|<number> few|couple? of? day+|week+|month+, after work|christmas|payday,
`);

/** Whole clauses that announce a plan or a problem in the next clause. */
export const HEADINGS = new PhraseSet(`
  tomorrow, next time|session|week|weekend|up|step+|job+|thing?, for next time|session, for tomorrow, after that|this,
  to do list?, todo, still to do, note to self, reminder, shopping list, plan, the plan, problem+, issue+,
  one|only|two|small|big|main problem+|issue+|snag+, the only|one|main problem|issue|snag, bad news,
`);

/** Openings of a verbless closing remark that names a task. */
export const TASK_FRAGMENTS = new PhraseSet(`
  just the, another, <number> more, more, new, fresh, on to, onto, back to,
`);

/** Present-tense predicates of a closing remark that names a task: "the lid gets a shim". */
export const TASK_PREDICATES = new PhraseSet(`
  get|gets|getting a|another|<participle>, go|goes|going back? in|on|into, can <adverb>? go|come|be|start|move,
`);
