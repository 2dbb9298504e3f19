import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BreakRow, RailRow } from './DayRail';
import { SessionCard } from './SessionCard';
import { TimelineSummary } from './TimelineSummary';
import { formatDuration } from '../../domain/duration';
import { getLocalStartTime } from '../../domain/time';
import type { Timeline, TimelineItem } from '../../domain/timeline';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecordingSessionId } from '../../hooks/useRecording';
import { RecordingBar } from '../live/RunningTimerBar';
import { RemoteDraftBanner } from '../session/RemoteDraftBanner';
import { ScreenList } from '../ui/ScreenList';
import { Section } from '../ui/Section';

const MONTH_HEADING_HEIGHT = 42;

export function TimelineList({ projectId, timeline }: { projectId: string; timeline: Timeline }) {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const { formatMonth } = useDateFormatter();
  const isMotionReduced = useReducedMotion();
  const recordingSessionId = useRecordingSessionId(projectId);
  // Kept here because cards are recycled.
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const [scrollTarget, setScrollTarget] = useState<{ index: number; animated: boolean } | null>(null);

  const toggleExpanded = useCallback((sessionId: string) => {
    setExpandedIds((ids) => (ids.includes(sessionId) ? ids.filter((id) => id !== sessionId) : [...ids, sessionId]));
  }, []);

  function scrollToSession(sessionId: string) {
    const index = timeline.items.findIndex((item) => item.key === sessionId);
    setScrollTarget({ index, animated: !isMotionReduced });
  }

  useEffect(() => {
    if (scrollTarget !== null)
      void listRef.current?.scrollToIndex({ ...scrollTarget, viewOffset: -MONTH_HEADING_HEIGHT });
  }, [scrollTarget]);

  function renderItem({ item }: { item: TimelineItem }) {
    switch (item.type) {
      case 'draft':
        return (
          <View className="px-4 pb-1 pt-2">
            {item.key === recordingSessionId ? (
              <RecordingBar sessionId={item.key} />
            ) : (
              <RemoteDraftBanner session={item.session} />
            )}
          </View>
        );
      case 'month':
        return (
          <View className="bg-background px-4 py-2">
            <Section title={formatMonth(item.monthStart)} detail={formatDuration(item.durationSec)} />
          </View>
        );
      case 'break':
        return <BreakRow dayCount={item.dayCount} />;
      case 'session':
        return (
          <RailRow day={item.isFirstOfDay ? getLocalStartTime(item.session) : null}>
            <SessionCard
              session={item.session}
              sessionNumber={item.sessionNumber}
              isExpanded={expandedIds.includes(item.key)}
              onToggleExpanded={toggleExpanded}
            />
          </RailRow>
        );
    }
  }

  return (
    <ScreenList
      ref={listRef}
      data={timeline.items}
      stickyType="month"
      // The target of a scroll may be in a batch that the list does not have yet.
      batchSize={scrollTarget === null ? 1 : Infinity}
      renderItem={renderItem}
      ListHeaderComponent={<TimelineSummary timeline={timeline} onSelectSession={scrollToSession} />}
    />
  );
}
