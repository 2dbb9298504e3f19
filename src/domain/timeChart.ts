import { groupBy } from './collections';
import { getTotalDurationSec } from './projects';
import type { Session } from './records';
import { DAY_MS, getLocalStartTime, getMonthStart, getWeekStart, getYearStart, type LocalTime } from './time';

type ChartUnit = 'week' | 'month' | 'year';

export interface ChartBar {
  periodStart: LocalTime;
  durationSec: number;
  /** The newest session of the period, or `null` if it has none. */
  sessionId: string | null;
}

interface TimeChart {
  unit: ChartUnit;
  /** Oldest first. The last bar is the period of the newest session. */
  bars: ChartBar[];
  endsInCurrentPeriod: boolean;
}

const WEEK_MS = 7 * DAY_MS;
const MIN_BAR_COUNT = 8;
const MAX_BAR_COUNT = 26;
const MAX_WEEKLY_SPAN_MS = 15 * WEEK_MS;
const MAX_MONTHLY_SPAN_MS = 730 * DAY_MS;

function getChartUnit(spanMs: number): ChartUnit {
  if (spanMs <= MAX_WEEKLY_SPAN_MS) return 'week';
  return spanMs <= MAX_MONTHLY_SPAN_MS ? 'month' : 'year';
}

/** `sessions` must be sorted newest first and not be empty. `firstWeekday` is 0 for Sunday. */
export function buildTimeChart(sessions: readonly Session[], today: LocalTime, firstWeekday: number): TimeChart {
  const startTimes = sessions.map(getLocalStartTime);
  const firstTime = startTimes.reduce((left, right) => Math.min(left, right));
  const lastTime = startTimes.reduce((left, right) => Math.max(left, right));
  const unit = getChartUnit(lastTime - firstTime);
  const getPeriodStart = (localTime: LocalTime) => {
    if (unit === 'week') return getWeekStart(localTime, firstWeekday);
    return unit === 'month' ? getMonthStart(localTime) : getYearStart(localTime);
  };

  const sessionsByPeriod = groupBy(sessions, (session) => getPeriodStart(getLocalStartTime(session)));
  const firstPeriodStart = getPeriodStart(firstTime);
  const bars: ChartBar[] = [];
  let periodStart = getPeriodStart(lastTime);
  while (bars.length < MIN_BAR_COUNT || (periodStart >= firstPeriodStart && bars.length < MAX_BAR_COUNT)) {
    const periodSessions = sessionsByPeriod.get(periodStart) ?? [];
    const sessionId = periodSessions[0]?.id ?? null;
    bars.unshift({ periodStart, durationSec: getTotalDurationSec(periodSessions), sessionId });
    periodStart = getPeriodStart(periodStart - 1);
  }

  return { unit, bars, endsInCurrentPeriod: getPeriodStart(lastTime) === getPeriodStart(today) };
}
