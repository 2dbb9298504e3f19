export type Punctuation = 'none' | 'comma' | 'period' | 'question';

export interface Token {
  /** The text as transcribed, with its punctuation. */
  rawText: string;
  /** `rawText` without leading and trailing punctuation. */
  text: string;
  /** `text` in lower case, for vocabulary lookups. */
  word: string;
  /** The punctuation that follows the token. */
  punctuation: Punctuation;
}

const HESITATION = /^(u+[hm]+|erm?|hm+|a+h+)$/;

function getPunctuation(rawText: string): Punctuation {
  if (rawText.endsWith('?')) return 'question';
  if (/[.!;]$/.test(rawText)) return 'period';
  return /[,:]$/.test(rawText) ? 'comma' : 'none';
}

export function tokenize(transcript: string): Token[] {
  return transcript
    .split(/\s+/)
    .map((rawText) => {
      const text = rawText.replace(/[.,;:!?]{1,3}$/, '');
      return { rawText, text, word: text.toLowerCase().replace(/’/g, "'"), punctuation: getPunctuation(rawText) };
    })
    .filter(({ word }) => word !== '' && !HESITATION.test(word));
}
