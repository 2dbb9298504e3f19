import { useMemo } from 'react';
import { View } from 'react-native';

import { formatDuration } from '../../domain/duration';
import { formatInteger } from '../../domain/text';
import { buildTimeChart, type ChartBar } from '../../domain/timeChart';
import type { Timeline } from '../../domain/timeline';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useStores';
import { StatRow } from '../ui/StatRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 40;

interface TimelineSummaryProps {
  timeline: Timeline;
  onSelectSession: (sessionId: string) => void;
}

function TimeBarChart({ timeline, onSelectSession }: TimelineSummaryProps) {
  const { firstWeekday } = useServices().locale;
  const { getToday, formatDate, formatMonth, formatYear } = useDateFormatter();
  const { unit, bars, endsInCurrentPeriod } = useMemo(
    () => buildTimeChart(timeline.sessions, getToday(), firstWeekday),
    [timeline, getToday, firstWeekday],
  );
  const formatPeriod = { week: formatDate, month: formatMonth, year: formatYear }[unit];
  const periodLabels = bars.map((bar) => formatPeriod(bar.periodStart));
  const maxDurationSec = Math.max(1, ...bars.map((bar) => bar.durationSec));

  function renderBar({ periodStart, durationSec, sessionId }: ChartBar, index: number) {
    const cellClass = 'h-11 flex-1 justify-end px-0.5';
    if (sessionId === null) {
      return (
        <View key={periodStart} className={cellClass}>
          <View className="rounded-full bg-accent-soft" style={{ height: EMPTY_BAR_HEIGHT }} />
        </View>
      );
    }

    const label = `${unit === 'week' ? 'Week of ' : ''}${periodLabels[index]}: ${formatDuration(durationSec)}`;
    const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * durationSec) / maxDurationSec);
    return (
      <Touchable key={periodStart} aria-label={label} className={cellClass} onPress={() => onSelectSession(sessionId)}>
        <View
          className={`rounded-md ${index === bars.length - 1 ? 'bg-accent' : 'bg-accent-soft'}`}
          style={{ height }}
        />
      </Touchable>
    );
  }

  return (
    <View className="gap-1">
      <View className="-mx-0.5 flex-row">{bars.map(renderBar)}</View>
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text variant="meta" color="muted" maxFontSizeMultiplier={1.5} className="shrink">
          {periodLabels[0]}
        </Text>
        <Text variant="meta" color="muted" maxFontSizeMultiplier={1.5} className="shrink text-right">
          {endsInCurrentPeriod ? `This ${unit}` : periodLabels.at(-1)}
        </Text>
      </View>
    </View>
  );
}

export function TimelineSummary({ timeline, onSelectSession }: TimelineSummaryProps) {
  const { sessions, totalDurationSec, photoCount } = timeline;
  if (sessions.length === 0) return null;

  return (
    <View className="mx-4 mb-1 mt-1 gap-1 rounded-card bg-card p-3.5">
      <StatRow
        stats={[
          { label: 'Total time', value: formatDuration(totalDurationSec) },
          { label: sessions.length === 1 ? 'Session' : 'Sessions', value: formatInteger(sessions.length) },
          { label: photoCount === 1 ? 'Photo' : 'Photos', value: formatInteger(photoCount) },
        ]}
      />
      <TimeBarChart timeline={timeline} onSelectSession={onSelectSession} />
    </View>
  );
}
