import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Sun03Icon from '@hugeicons/core-free-icons/Sun03Icon';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { ElapsedTime } from './ElapsedTime';
import { TimerToggleButton } from './TimerToggleButton';
import { useFinishSession } from './useFinishSession';
import { getDayNumber, type LocalTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useJournalValue } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';
import { getSessionDeletionMessage } from '../session/getSessionDeletionMessage';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/ConfirmDialog';
import { Header } from '../ui/Header';
import { MenuButton } from '../ui/MenuButton';

function LiveMenu({ sessionId }: { sessionId: string }) {
  const { services, journalStore, recordingStore, sessionActions } = useStores();
  const confirmAction = useConfirm();
  const keepsScreenOn = useStore(recordingStore.state, (state) => state.keepsScreenOn);
  useFocusEffect(
    useCallback(() => (keepsScreenOn ? services.system.keepScreenOn() : undefined), [keepsScreenOn, services]),
  );

  function confirmDiscard() {
    const photoCount = journalStore.getJournal().getPhotos(sessionId).length;
    confirmAction({
      title: 'Discard this session?',
      message: getSessionDeletionMessage(photoCount),
      confirmLabel: 'Discard',
      onConfirm: () => sessionActions.deleteSession(sessionId),
    });
  }

  return (
    <MenuButton
      label="Session options"
      items={[
        {
          label: 'Keep screen on',
          icon: Sun03Icon,
          isChecked: keepsScreenOn,
          onPress: () => recordingStore.setKeepsScreenOn(!keepsScreenOn),
        },
        { label: 'Discard session', icon: Delete02Icon, isDestructive: true, onPress: confirmDiscard },
      ]}
    />
  );
}

interface LiveHeaderProps {
  sessionId: string;
  projectId: string;
  startTime: LocalTime;
  /** Shows the elapsed time in place of the start time, and the pause button. */
  hasTimer: boolean;
}

export function LiveHeader({ sessionId, projectId, startTime, hasTimer }: LiveHeaderProps) {
  const { formatDate, formatTime, getToday } = useDateFormatter();
  const finishSession = useFinishSession(sessionId, projectId);
  const title = useJournalValue((journal) => journal.getRecord('projects', projectId)?.title ?? '');
  const hasWriteFailed = useStore(useStores().storageStore.state, (state) => state.hasWriteFailed);
  const startText =
    getDayNumber(startTime) === getDayNumber(getToday()) ? formatTime(startTime) : formatDate(startTime);
  const statusText = hasWriteFailed ? 'Not saved yet' : `Since ${startText} · Saved`;

  return (
    <Header
      title={title}
      subtitle={hasTimer ? <ElapsedTime sessionId={sessionId} maxFontSize={16} /> : statusText}
      backIcon={ArrowDown01Icon}
      backLabel="Minimize"
    >
      {hasTimer && <TimerToggleButton sessionId={sessionId} />}
      <LiveMenu sessionId={sessionId} />
      <Button label="Finish" variant="inverse" isCompact className="mr-2.5 min-w-20" onPress={finishSession} />
    </Header>
  );
}
