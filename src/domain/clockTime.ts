import type { ParseResult } from './result';
import { normalizeDigits } from './text';
import { HOUR_MS, MINUTE_MS, type LocalTime } from './time';

interface ClockTimeInput {
  hourText: string;
  minuteText: string;
  /** `null` on a 24-hour clock. */
  period: 'AM' | 'PM' | null;
}

export function getClockTimeInput(localTime: LocalTime, uses24HourClock: boolean): ClockTimeInput {
  const date = new Date(localTime);
  const hour = date.getUTCHours();
  const minuteText = String(date.getUTCMinutes()).padStart(2, '0');
  if (uses24HourClock) return { hourText: String(hour).padStart(2, '0'), minuteText, period: null };
  return { hourText: String(hour % 12 || 12), minuteText, period: hour < 12 ? 'AM' : 'PM' };
}

function parseClockPart(text: string, maxValue: number): number | null {
  const digits = normalizeDigits(text).trim();
  return /^\d{1,2}$/.test(digits) && Number(digits) <= maxValue ? Number(digits) : null;
}

/** Returns milliseconds since midnight. `period` applies to hours 1 to 12; any other hour is read as 24-hour time. */
export function parseClockTime({ hourText, minuteText, period }: ClockTimeInput): ParseResult<number> {
  const hour = parseClockPart(hourText, 23);
  const minute = parseClockPart(minuteText.trim() || '0', 59);
  if (hour === null || minute === null) return { error: 'Enter a time of day, like 7:30.' };

  const hasPeriod = period !== null && hour >= 1 && hour <= 12;
  const hourOfDay = hasPeriod ? (hour % 12) + (period === 'PM' ? 12 : 0) : hour;
  return { value: hourOfDay * HOUR_MS + minute * MINUTE_MS };
}
