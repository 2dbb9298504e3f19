import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ElapsedTime } from './ElapsedTime';
import { TimerToggleButton } from './TimerToggleButton';
import { findRunningSessionId } from '../../domain/recording';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useIsTimerRunning } from '../../hooks/useRecording';
import { useSessionProject } from '../../hooks/useSessionProject';
import { useStores } from '../../hooks/useStores';
import { ProjectCover } from '../projects/ProjectCover';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const STATUS_TEXTS = { running: 'Session in progress', paused: 'Session paused' };
const COMPACT_STATUS_TEXTS = { running: 'In progress', paused: 'Paused' };

/** A session in progress on this device. Pressing it opens Session (live). */
export function RecordingBar({ sessionId }: { sessionId: string }) {
  const navigation = useNavigation();
  const isRunning = useIsTimerRunning(sessionId);
  const project = useSessionProject(sessionId);
  const statusTexts = useIsCompactWidth() ? COMPACT_STATUS_TEXTS : STATUS_TEXTS;
  if (project === undefined) return null;

  return (
    <View className="flex-row items-center rounded-card bg-accent-tint pr-2">
      <Touchable
        className="flex-1 flex-row items-center gap-3 p-2 pr-3"
        onPress={() => navigation.navigate('LiveSession', { sessionId })}
      >
        <ProjectCover project={project} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {project.title}
          </Text>
          <Text variant="meta" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {isRunning ? statusTexts.running : statusTexts.paused}
          </Text>
        </View>
        <ElapsedTime sessionId={sessionId} maxFontSize={20} maxWidth={76} />
      </Touchable>
      <TimerToggleButton sessionId={sessionId} />
    </View>
  );
}

/** Renders above the tabs and shows the running session, else the one that was active last. */
export function RunningTimerBar() {
  const sessionId = useStore(
    useStores().recordingStore.state,
    ({ recordings }) => findRunningSessionId(recordings) ?? recordings.at(-1)?.sessionId,
  );
  return sessionId === undefined ? null : (
    <View className="px-2 pb-2 pt-1">
      <RecordingBar sessionId={sessionId} />
    </View>
  );
}
