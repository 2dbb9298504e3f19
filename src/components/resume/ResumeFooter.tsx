import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import Unarchive03Icon from '@hugeicons/core-free-icons/Unarchive03Icon';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { ProjectAccess } from '../../domain/gates';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useIsPro } from '../../hooks/useIsPro';
import { useRecordingSessionId } from '../../hooks/useRecording';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useStartWork } from '../../hooks/useStartWork';
import { useStores } from '../../hooks/useStores';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import { useProjectLimit } from '../projects/useProjectLimit';
import { Button } from '../ui/Button';
import { PlayFilledIcon } from '../ui/filledIcons';
import { ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';

function VoiceButton({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const requirePro = useUpgradeGate();
  const isPro = useIsPro();

  return (
    <View>
      <Button
        label="Voice"
        aria-label={isPro ? 'Voice capture' : 'Voice capture, Pro'}
        icon={Mic01Icon}
        variant="secondary"
        className="grow"
        onPress={() => requirePro('voiceCapture', () => navigation.navigate('VoiceCapture', { projectId }))}
      />
      {!isPro && (
        <View aria-hidden className="pointer-events-none absolute -top-2 right-1 rounded-full bg-accent-tint px-2">
          <Text variant="chip" color="accent" maxFontSizeMultiplier={1}>
            Pro
          </Text>
        </View>
      )}
    </View>
  );
}

export function ResumeFooter({ projectId, access }: { projectId: string; access: ProjectAccess }) {
  const { projectActions } = useStores();
  const { openLimitSheet, requireActiveSlot } = useProjectLimit();
  const requirePro = useUpgradeGate();
  const startWork = useStartWork();
  const isRecording = useRecordingSessionId(projectId) !== undefined;
  // Start session replaces Unarchive, so a double tap would start the timer.
  const runMainAction = useSingleTap((action: () => void) => action());
  const isCompactWidth = useIsCompactWidth();

  if (isRecording || access === 'writable') {
    return (
      <ScreenFooter>
        {access === 'writable' && <VoiceButton projectId={projectId} />}
        <Button
          label={isRecording ? 'Continue session' : 'Start session'}
          icon={isRecording && isCompactWidth ? undefined : PlayFilledIcon}
          className="flex-1"
          onPress={() => runMainAction(() => startWork(projectId))}
        />
      </ScreenFooter>
    );
  }

  if (access === 'archived') {
    const unarchiveProject = () => requireActiveSlot(() => projectActions.unarchiveProject(projectId));
    return (
      <ScreenFooter>
        <Button
          label="Unarchive"
          icon={Unarchive03Icon}
          className="flex-1"
          onPress={() => runMainAction(unarchiveProject)}
        />
      </ScreenFooter>
    );
  }

  const archiveAnother = () =>
    openLimitSheet({ keptProjectId: projectId, isAllowed: () => projectActions.isWritable(projectId) });
  return (
    <ScreenFooter>
      <Button label="Archive another" variant="outline" className="shrink grow" onPress={archiveAnother} />
      <Button label="Upgrade" className="min-w-[40%] grow" onPress={() => requirePro('unlimitedProjects')} />
    </ScreenFooter>
  );
}
