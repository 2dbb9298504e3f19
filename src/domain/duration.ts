import { MAX_DURATION_SEC } from './limits';
import { parseQuantity } from './quantity';
import type { ParseResult } from './result';

export interface DurationInput {
  hoursText: string;
  minutesText: string;
}

function splitDuration(durationSec: number) {
  return {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60,
  };
}

/** Returns "1 h 25 min", "2 h", "50 min" or, below one minute, "40 s". */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return minutes === 0 && seconds > 0 ? `${seconds} s` : `${minutes} min`;
}

/** Returns "03:00", or "1:03:00" from one hour up. */
export function formatElapsedTime(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const minutesAndSeconds = [minutes, seconds].map((part) => String(part).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

export function getDurationInput(durationSec: number): DurationInput {
  const { hours, minutes } = splitDuration(durationSec);
  return { hoursText: String(hours), minutesText: String(minutes) };
}

/** Returns the duration in seconds. An empty field counts as 0; "90" minutes and "1.5" hours are valid. */
export function parseDuration({ hoursText, minutesText }: DurationInput): ParseResult<number> {
  const hours = hoursText.trim() === '' ? 0 : parseQuantity(hoursText);
  const minutes = minutesText.trim() === '' ? 0 : parseQuantity(minutesText);
  if (hours === null || minutes === null) return { error: 'Enter hours and minutes as numbers, like 1 h 30 min.' };

  const durationSec = Math.round(hours * 3600 + minutes * 60);
  return durationSec > MAX_DURATION_SEC ? { error: 'A session can be up to 24 hours.' } : { value: durationSec };
}
