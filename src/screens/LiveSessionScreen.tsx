import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useShallow } from 'zustand/react/shallow';

import { Composer } from '../components/live/Composer';
import { LiveEntryList } from '../components/live/LiveEntryList';
import { LiveHeader } from '../components/live/LiveHeader';
import { LiveNextSteps } from '../components/live/LiveNextSteps';
import { LivePhotoGrid } from '../components/live/LivePhotoGrid';
import { LiveScrollView } from '../components/live/LiveScrollView';
import { TimerCard } from '../components/live/TimerCard';
import { useIdlePrompt } from '../components/live/useIdlePrompt';
import { Screen } from '../components/ui/Screen';
import type { Journal } from '../domain/journal';
import { getLocalStartTime } from '../domain/time';
import { useJournalValue } from '../hooks/useJournal';
import { useScreenRecord } from '../hooks/useScreenRecord';
import type { ScreenProps } from '../navigation/routes';

/** The scroll offset at which the time on the timer card passes under the header. */
const TIMER_HIDDEN_OFFSET = 56;

/** Selects only the fields that an autosave leaves unchanged, so an autosave does not render the screen. */
function selectDraft(journal: Journal, sessionId: string) {
  const session = journal.getSession(sessionId);
  return session?.state === 'draft'
    ? { projectId: session.projectId, startTime: getLocalStartTime(session) }
    : undefined;
}

export function LiveSessionScreen({ route }: ScreenProps<'LiveSession'>) {
  const { sessionId } = route.params;
  const draft = useScreenRecord(useJournalValue(useShallow((journal) => selectDraft(journal, sessionId))));
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isTimerHidden, setIsTimerHidden] = useState(false);
  useIdlePrompt(sessionId);
  if (draft === undefined) return null;

  const ids = { sessionId, projectId: draft.projectId };
  return (
    <Screen
      header={<LiveHeader {...ids} startTime={draft.startTime} hasTimer={isKeyboardOpen || isTimerHidden} />}
      footer={<Composer {...ids} isCompact={isKeyboardOpen} />}
    >
      <LiveScrollView onOffsetChange={(offset) => setIsTimerHidden(offset > TIMER_HIDDEN_OFFSET)}>
        {!isKeyboardOpen && <TimerCard sessionId={sessionId} />}
        <LiveNextSteps {...ids} />
        <LivePhotoGrid {...ids} />
        <LiveEntryList {...ids} />
      </LiveScrollView>
    </Screen>
  );
}
