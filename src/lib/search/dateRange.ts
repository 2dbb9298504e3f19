import { DAY_MS, getDayNumber, getYearStart, type LocalTime } from '../../domain/time';
import type { DateFormatter } from '../format/dateFormatter';

/** Midnight of the first and the last day. Both days are included. */
export interface DateRange {
  firstDay: LocalTime;
  lastDay: LocalTime;
}

export function isInDateRange(localTime: LocalTime, { firstDay, lastDay }: DateRange): boolean {
  return localTime >= firstDay && localTime < lastDay + DAY_MS;
}

/** Returns the range after a tap on `day` in the calendar: a single day extends to it, and a longer range restarts. */
export function selectRangeDay(range: DateRange | null, day: LocalTime): DateRange {
  if (range === null || range.firstDay !== range.lastDay) return { firstDay: day, lastDay: day };
  return { firstDay: Math.min(range.firstDay, day), lastDay: Math.max(range.lastDay, day) };
}

export function getDatePresets(now: LocalTime): { label: string; range: DateRange }[] {
  const today = getDayNumber(now) * DAY_MS;
  return [
    { label: 'Last 7 days', range: { firstDay: today - 6 * DAY_MS, lastDay: today } },
    { label: 'Last 30 days', range: { firstDay: today - 29 * DAY_MS, lastDay: today } },
    { label: 'This year', range: { firstDay: getYearStart(today), lastDay: today } },
    {
      label: 'Last year',
      range: { firstDay: getYearStart(getYearStart(today) - DAY_MS), lastDay: getYearStart(today) - DAY_MS },
    },
  ];
}

/** Returns "2 Jan – 8 Jan", or "8 Jan" for a single day. */
export function formatDateRange({ firstDay, lastDay }: DateRange, { formatDate }: DateFormatter): string {
  return firstDay === lastDay ? formatDate(firstDay) : `${formatDate(firstDay)} – ${formatDate(lastDay)}`;
}
