import { MAX_DURATION_SEC } from '../../domain/limits';

/** Returns the time worked in seconds, at most `MAX_DURATION_SEC`, or `null` if `transcript` states none. */
export function findSpokenDurationSec(transcript: string): number | null {
  const match = /\b(?:spent|worked for|took) (?:about )?(\d{1,4}|an?) (hour|minute)/.exec(transcript.toLowerCase());
  if (match === null) return null;
  return Math.min(MAX_DURATION_SEC, (Number(match[1]) || 1) * (match[2] === 'hour' ? 3600 : 60));
}
