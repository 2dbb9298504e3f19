const ONES = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen`;
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

export const CARDINALS = new Map([
  ...ONES.split(/\s+/).map((word, index) => [word, index] as const),
  ...TENS.split(' ').map((word, index) => [word, 20 + 10 * index] as const),
]);

export const MULTIPLIERS = new Map(Object.entries({ couple: 2, dozen: 12, hundred: 100, thousand: 1000 }));

export const DENOMINATORS = new Map(Object.entries({ half: 2, third: 3, quarter: 4, eighth: 8, sixteenth: 16 }));
